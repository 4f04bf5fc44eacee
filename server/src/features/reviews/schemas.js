import {z} from '@hono/zod-openapi';

import {createPageSchema} from '../../http/pagination.js';
import {
  allowNull,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.js';
import {LIMITS} from '../../limits.js';
import {userSummarySchema} from '../users/schemas.js';

const ratingSchema = z.int().min(1).max(5);

export const reviewCreationSchema = z.object({
  rating: ratingSchema,
  body: createOptionalTextSchema(LIMITS.maxReviewLength),
});

export const replyCreationSchema = z.object({
  body: createTextSchema(LIMITS.maxReviewLength),
});

export const reviewSchema = z
  .object({
    id: idSchema,
    businessId: idSchema,
    author: allowNull(userSummarySchema).describe(
      'Null if the author is deleted, suspended or hidden by a user block',
    ),
    serviceName: z.string(),
    rating: ratingSchema,
    body: z.string().nullable(),
    reply: z.string().nullable(),
    repliedAt: instantSchema.nullable(),
    canReply: z.boolean(),
    createdAt: instantSchema,
  })
  .openapi('Review');

const ratingSummarySchema = z
  .object({
    ratingAverage: z.number().nullable(),
    ratingCount: z.int(),
    distribution: z
      .array(z.object({rating: ratingSchema, reviewCount: z.int()}))
      .describe('One entry for each rating, from 5 to 1'),
  })
  .openapi('RatingSummary');

export const reviewPageSchema = createPageSchema(reviewSchema).extend({
  summary: allowNull(ratingSummarySchema).describe('Null after the first page'),
});
