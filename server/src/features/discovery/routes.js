import {listBusinesses} from './listBusinesses.js';
import {listSuggestions} from './listSuggestions.js';
import {listTrendingPosts} from './listTrendingPosts.js';
import {
  businessCardPageSchema,
  businessSearchQuerySchema,
  suggestionQuerySchema,
  suggestionsSchema,
  trendingPostPageSchema,
  trendingQuerySchema,
  userSearchQuerySchema,
} from './schemas.js';
import {searchUsers} from './searchUsers.js';
import {userListPageSchema} from '../follows/schemas.js';

export const discoveryRoutes = [
  {
    method: 'get',
    path: '/businesses',
    operationId: 'listBusinesses',
    summary: 'Search the listed businesses around a coordinate',
    query: businessSearchQuerySchema,
    response: businessCardPageSchema,
    handle: (dependencies, {caller, query}) =>
      listBusinesses(dependencies, {caller, ...query}),
  },
  {
    method: 'get',
    path: '/search-suggestions',
    operationId: 'listSearchSuggestions',
    summary: 'Suggest nearby businesses, nearby service names and users',
    query: suggestionQuerySchema,
    response: suggestionsSchema,
    handle: (dependencies, {caller, query}) =>
      listSuggestions(dependencies, {caller, ...query}),
  },
  {
    method: 'get',
    path: '/users',
    operationId: 'searchUsers',
    summary: 'Get one page of the users that best match a handle or name',
    query: userSearchQuerySchema,
    response: userListPageSchema,
    handle: async (dependencies, {caller, query}) => ({
      items: await searchUsers(dependencies, {caller, ...query}),
      nextCursor: null,
    }),
  },
  {
    method: 'get',
    path: '/trending-posts',
    operationId: 'listNearbyTrendingPosts',
    summary: 'List bookable posts from the businesses around a coordinate',
    query: trendingQuerySchema,
    response: trendingPostPageSchema,
    handle: (dependencies, {caller, query}) =>
      listTrendingPosts(dependencies, {caller, ...query}),
  },
];
