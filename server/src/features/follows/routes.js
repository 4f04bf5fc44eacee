import {listFollowers, listFollowing} from './listFollows.js';
import {followUser, unfollowUser} from './saveFollow.js';
import {userListPageSchema} from './schemas.js';
import {createPageQuerySchema} from '../../http/pagination.js';
import {idParamsSchema} from '../../http/schemas.js';

export const followRoutes = [
  {
    method: 'put',
    path: '/users/{id}/follow',
    operationId: 'followUser',
    summary: 'Follow a user',
    params: idParamsSchema,
    handle: (dependencies, {caller, params}) =>
      followUser(dependencies, {caller, userId: params.id}),
  },
  {
    method: 'delete',
    path: '/users/{id}/follow',
    operationId: 'unfollowUser',
    summary: 'Stop following a user',
    params: idParamsSchema,
    handle: (dependencies, {caller, params}) =>
      unfollowUser(dependencies, {caller, userId: params.id}),
  },
  {
    method: 'get',
    path: '/users/{id}/followers',
    operationId: 'listFollowers',
    summary: "List a user's followers, newest first",
    params: idParamsSchema,
    query: createPageQuerySchema(),
    response: userListPageSchema,
    handle: (dependencies, {caller, params, query}) =>
      listFollowers(dependencies, {caller, userId: params.id, ...query}),
  },
  {
    method: 'get',
    path: '/users/{id}/following',
    operationId: 'listFollowing',
    summary: 'List the users whom a user follows, newest first',
    params: idParamsSchema,
    query: createPageQuerySchema(),
    response: userListPageSchema,
    handle: (dependencies, {caller, params, query}) =>
      listFollowing(dependencies, {caller, userId: params.id, ...query}),
  },
];
