import {createReview} from './createReview.js';
import {listReviews} from './listReviews.js';
import {replyToReview} from './replyToReview.js';
import {
  replyCreationSchema,
  reviewCreationSchema,
  reviewPageSchema,
  reviewSchema,
} from './schemas.js';
import {createPageQuerySchema} from '../../http/pagination.js';
import {idParamsSchema} from '../../http/schemas.js';

export const reviewRoutes = [
  {
    method: 'post',
    path: '/bookings/{id}/review',
    operationId: 'createReview',
    summary: 'Review an appointment that has taken place',
    params: idParamsSchema,
    body: reviewCreationSchema,
    response: reviewSchema,
    status: 201,
    handle: (dependencies, {caller, params, body}) =>
      createReview(dependencies, {caller, appointmentId: params.id, ...body}),
  },
  {
    method: 'get',
    path: '/businesses/{id}/reviews',
    operationId: 'listReviews',
    summary: "List a business's reviews, newest first",
    params: idParamsSchema,
    query: createPageQuerySchema(),
    response: reviewPageSchema,
    handle: (dependencies, {caller, params, query}) =>
      listReviews(dependencies, {caller, businessId: params.id, ...query}),
  },
  {
    method: 'post',
    path: '/reviews/{id}/reply',
    operationId: 'replyToReview',
    summary: "Add the owner's single reply to a review",
    params: idParamsSchema,
    body: replyCreationSchema,
    response: reviewSchema,
    status: 201,
    handle: (dependencies, {caller, params, body}) =>
      replyToReview(dependencies, {caller, reviewId: params.id, ...body}),
  },
];
