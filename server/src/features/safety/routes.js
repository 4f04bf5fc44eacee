import {createReport} from './createReport.js';
import {
  reportCreationSchema,
  reportSchema,
  userBlockParamsSchema,
} from './schemas.js';
import {blockUser, listBlockedUsers, unblockUser} from './userBlocks.js';
import {
  createPageQuerySchema,
  createPageSchema,
} from '../../http/pagination.js';
import {userSummarySchema} from '../users/schemas.js';

export const safetyRoutes = [
  {
    method: 'post',
    path: '/reports',
    operationId: 'createReport',
    summary: 'Report content or a user to the operator',
    body: reportCreationSchema,
    response: reportSchema,
    status: 201,
    handle: (dependencies, {caller, body}) =>
      createReport(dependencies, {caller, ...body}),
  },
  {
    method: 'get',
    path: '/user-blocks',
    operationId: 'listBlockedUsers',
    summary: 'List the users whom the caller has blocked, latest first',
    query: createPageQuerySchema(),
    response: createPageSchema(userSummarySchema),
    handle: (dependencies, {caller, query}) =>
      listBlockedUsers(dependencies, {caller, ...query}),
  },
  {
    method: 'put',
    path: '/user-blocks/{userId}',
    operationId: 'blockUser',
    summary: 'Block a user and remove the follows in both directions',
    params: userBlockParamsSchema,
    handle: (dependencies, {caller, params}) =>
      blockUser(dependencies, {caller, ...params}),
  },
  {
    method: 'delete',
    path: '/user-blocks/{userId}',
    operationId: 'unblockUser',
    summary: 'Unblock a user',
    params: userBlockParamsSchema,
    handle: (dependencies, {caller, params}) =>
      unblockUser(dependencies, {caller, ...params}),
  },
];
