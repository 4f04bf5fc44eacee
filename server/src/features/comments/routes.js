import {listComments} from './loadComments.js';
import {createComment, deleteComment} from './saveComment.js';
import {commentCreationSchema, commentSchema} from './schemas.js';
import {
  createPageQuerySchema,
  createPageSchema,
} from '../../http/pagination.js';
import {idParamsSchema} from '../../http/schemas.js';

export const commentRoutes = [
  {
    method: 'get',
    path: '/posts/{id}/comments',
    operationId: 'listComments',
    summary: "List a post's comments, newest first",
    params: idParamsSchema,
    query: createPageQuerySchema(),
    response: createPageSchema(commentSchema),
    handle: (dependencies, {caller, params, query}) =>
      listComments(dependencies, {caller, postId: params.id, ...query}),
  },
  {
    method: 'post',
    path: '/posts/{id}/comments',
    operationId: 'createComment',
    summary: 'Comment on a post',
    params: idParamsSchema,
    body: commentCreationSchema,
    response: commentSchema,
    status: 201,
    handle: (dependencies, {caller, params, body}) =>
      createComment(dependencies, {caller, postId: params.id, ...body}),
  },
  {
    method: 'delete',
    path: '/comments/{id}',
    operationId: 'deleteComment',
    summary: "Delete the caller's comment, or a comment on the caller's post",
    params: idParamsSchema,
    handle: (dependencies, {caller, params}) =>
      deleteComment(dependencies, {caller, commentId: params.id}),
  },
];
