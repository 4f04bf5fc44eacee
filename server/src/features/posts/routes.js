import {createPost} from './createPost.js';
import {deletePost, updatePost} from './editPost.js';
import {setLike} from './likes.js';
import {listLinkableServices} from './linkedServices.js';
import {
  listBusinessPosts,
  listTaggedPosts,
  listUserPosts,
} from './listGrids.js';
import {getPost} from './loadPosts.js';
import {
  likeResultSchema,
  linkableServicePageSchema,
  postCreationSchema,
  postSchema,
  postSummarySchema,
  postUpdateSchema,
} from './schemas.js';
import {removeOwnTag} from './tags.js';
import {
  createPageQuerySchema,
  createPageSchema,
} from '../../http/pagination.js';
import {idParamsSchema} from '../../http/schemas.js';

const GRID_ROUTE = {
  method: 'get',
  params: idParamsSchema,
  query: createPageQuerySchema(),
  response: createPageSchema(postSummarySchema),
};

export const postRoutes = [
  {
    method: 'post',
    path: '/posts',
    operationId: 'createPost',
    summary: 'Publish photos or a video',
    body: postCreationSchema,
    response: postSchema,
    status: 201,
    handle: (dependencies, {caller, body}) =>
      createPost(dependencies, {caller, ...body}),
  },
  {
    method: 'get',
    path: '/posts/{id}',
    operationId: 'getPost',
    summary: 'Get a post',
    params: idParamsSchema,
    response: postSchema,
    handle: (dependencies, {caller, params}) =>
      getPost(dependencies, {caller, postId: params.id}),
  },
  {
    method: 'patch',
    path: '/posts/{id}',
    operationId: 'updatePost',
    summary: "Change the caption of the caller's post",
    params: idParamsSchema,
    body: postUpdateSchema,
    response: postSchema,
    handle: (dependencies, {caller, params, body}) =>
      updatePost(dependencies, {caller, postId: params.id, ...body}),
  },
  {
    method: 'delete',
    path: '/posts/{id}',
    operationId: 'deletePost',
    summary:
      "Delete the caller's post with its media, likes, comments and tags",
    params: idParamsSchema,
    handle: (dependencies, {caller, params}) =>
      deletePost(dependencies, {caller, postId: params.id}),
  },
  {
    method: 'put',
    path: '/posts/{id}/like',
    operationId: 'likePost',
    summary: 'Like a post',
    params: idParamsSchema,
    response: likeResultSchema,
    handle: (dependencies, {caller, params}) =>
      setLike(dependencies, {caller, postId: params.id, isLiked: true}),
  },
  {
    method: 'delete',
    path: '/posts/{id}/like',
    operationId: 'unlikePost',
    summary: "Remove the caller's like from a post",
    params: idParamsSchema,
    response: likeResultSchema,
    handle: (dependencies, {caller, params}) =>
      setLike(dependencies, {caller, postId: params.id, isLiked: false}),
  },
  {
    method: 'delete',
    path: '/posts/{id}/tag',
    operationId: 'removeOwnTag',
    summary: "Remove the caller's tag from a post",
    params: idParamsSchema,
    handle: (dependencies, {caller, params}) =>
      removeOwnTag(dependencies, {caller, postId: params.id}),
  },
  {
    method: 'get',
    path: '/me/linkable-services',
    operationId: 'listLinkableServices',
    summary: 'List all services that the caller may link to a post',
    response: linkableServicePageSchema,
    handle: (dependencies, {caller}) =>
      listLinkableServices(dependencies, {caller}),
  },
  {
    ...GRID_ROUTE,
    path: '/users/{id}/posts',
    operationId: 'listUserPosts',
    summary: "List a user's posts, newest first",
    handle: (dependencies, {caller, params, query}) =>
      listUserPosts(dependencies, {caller, userId: params.id, ...query}),
  },
  {
    ...GRID_ROUTE,
    path: '/users/{id}/tagged-posts',
    operationId: 'listTaggedPosts',
    summary: 'List the posts that tag a user, newest first',
    handle: (dependencies, {caller, params, query}) =>
      listTaggedPosts(dependencies, {caller, userId: params.id, ...query}),
  },
  {
    ...GRID_ROUTE,
    path: '/businesses/{id}/posts',
    operationId: 'listBusinessPosts',
    summary: "List the posts of a business's staff, newest first",
    handle: (dependencies, {caller, params, query}) =>
      listBusinessPosts(dependencies, {
        caller,
        businessId: params.id,
        ...query,
      }),
  },
];
