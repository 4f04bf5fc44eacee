import {getThread} from './getThread.js';
import {listMessages} from './listMessages.js';
import {listThreads} from './listThreads.js';
import {openThread} from './openThread.js';
import {
  messagePageQuerySchema,
  messageSchema,
  threadCreationSchema,
  threadSchema,
  threadSummarySchema,
} from './schemas.js';
import {
  createPageQuerySchema,
  createPageSchema,
} from '../../http/pagination.js';
import {idParamsSchema} from '../../http/schemas.js';

export const chatRoutes = [
  {
    method: 'post',
    path: '/threads',
    operationId: 'openThread',
    summary: "Get or create the caller's thread with a user",
    body: threadCreationSchema,
    response: threadSchema,
    status: 201,
    handle: (dependencies, {caller, body}) =>
      openThread(dependencies, {caller, ...body}),
  },
  {
    method: 'get',
    path: '/threads',
    operationId: 'listThreads',
    summary: "List the caller's threads that have a message, latest first",
    query: createPageQuerySchema(),
    response: createPageSchema(threadSummarySchema),
    handle: (dependencies, {caller, query}) =>
      listThreads(dependencies, {caller, ...query}),
  },
  {
    method: 'get',
    path: '/threads/{id}',
    operationId: 'getThread',
    summary: "Get a thread with its members' next appointment",
    params: idParamsSchema,
    response: threadSchema,
    handle: (dependencies, {caller, params}) =>
      getThread(dependencies, {caller, threadId: params.id}),
  },
  {
    method: 'get',
    path: '/threads/{id}/messages',
    operationId: 'listMessages',
    summary: 'List messages newest first, or oldest first after a message id',
    params: idParamsSchema,
    query: messagePageQuerySchema,
    response: createPageSchema(messageSchema),
    handle: (dependencies, {caller, params, query}) =>
      listMessages(dependencies, {caller, threadId: params.id, ...query}),
  },
];
