import {listFeed} from './listFeed.js';
import {listSuggestedUsers} from './listSuggestedUsers.js';
import {
  createPageQuerySchema,
  createPageSchema,
} from '../../http/pagination.js';
import {categorySchema} from '../../http/schemas.js';
import {userListPageSchema} from '../follows/schemas.js';
import {postSchema} from '../posts/schemas.js';

export const feedRoutes = [
  {
    method: 'get',
    path: '/feed',
    operationId: 'listFeed',
    summary: 'List followed, own and trending posts, newest first',
    query: createPageQuerySchema().extend({
      category: categorySchema.optional(),
    }),
    response: createPageSchema(postSchema),
    handle: (dependencies, {caller, query}) =>
      listFeed(dependencies, {caller, ...query}),
  },
  {
    method: 'get',
    path: '/feed/suggested-users',
    operationId: 'listSuggestedUsers',
    summary: 'List one page of users for the caller to follow',
    response: userListPageSchema,
    handle: (dependencies, {caller}) =>
      listSuggestedUsers(dependencies, {caller}),
  },
];
