import {z} from '@hono/zod-openapi';

import {mediaTypeEnum} from '../../db/schema/media.js';
import {createPageSchema} from '../../http/pagination.js';
import {
  allowNull,
  categorySchema,
  createTextSchema,
  idSchema,
  instantSchema,
  mediaKeySchema,
} from '../../http/schemas.js';
import {LIMITS} from '../../limits.js';
import {userBusinessSchema} from '../follows/schemas.js';
import {photoUrlsSchema} from '../media/schemas.js';
import {handleSchema, userSummarySchema} from '../users/schemas.js';

const captionSchema = createTextSchema(LIMITS.maxCaptionLength, {minLength: 0});
const mediaTypeSchema = z.enum(mediaTypeEnum.enumValues);

export const postCreationSchema = z.object({
  id: idSchema,
  mediaKeys: z
    .array(mediaKeySchema)
    .min(1)
    .max(LIMITS.maxPostPhotoCount)
    .describe('Photos in display order, or one video'),
  posterKey: mediaKeySchema
    .nullish()
    .describe("A photo upload of the video's poster frame"),
  caption: captionSchema.default(''),
  category: allowNull(categorySchema).optional(),
  taggedHandles: z.array(handleSchema).max(LIMITS.maxPostTagCount).default([]),
  serviceId: idSchema.nullish(),
});

export const postUpdateSchema = z.object({caption: captionSchema});

const serviceShape = {
  id: idSchema,
  name: z.string(),
  priceCents: z.int(),
  depositCents: z.int(),
  currency: z.string(),
  durationMin: z.int(),
  businessId: idSchema,
  businessName: z.string(),
  timezone: z.string(),
  staffUserId: idSchema.nullable(),
};

export const linkableServicePageSchema = createPageSchema(
  z.object(serviceShape).openapi('LinkableService'),
);

const postServiceSchema = z
  .object({...serviceShape, nextSlot: instantSchema.nullable()})
  .openapi('PostService');

const postMediaSchema = z
  .object({
    key: z.string(),
    type: mediaTypeSchema,
    width: z.int(),
    height: z.int(),
    photoUrls: allowNull(photoUrlsSchema).describe(
      "The photo, or the video's poster frame if it has one",
    ),
    videoUrl: z.url().nullable(),
    durationMs: z.int().nullable(),
  })
  .openapi('PostMedia');

const summaryShape = {
  id: idSchema,
  authorId: idSchema,
  mediaKeys: z.array(z.string()),
  mediaType: mediaTypeSchema,
  coverUrls: allowNull(photoUrlsSchema).describe(
    'Null for a video without a poster frame',
  ),
  caption: z.string(),
  category: allowNull(categorySchema),
  serviceId: idSchema.nullable(),
  likeCount: z.int(),
  commentCount: z.int(),
  deleted: z.boolean(),
  createdAt: instantSchema,
};

export const postSummarySchema = z.object(summaryShape).openapi('PostSummary');

export const postSchema = z
  .object({
    ...summaryShape,
    author: userSummarySchema,
    authorBusiness: userBusinessSchema,
    isFollowingAuthor: z.boolean(),
    media: z.array(postMediaSchema),
    taggedUsers: z.array(userSummarySchema),
    isLiked: z.boolean(),
    isTrending: z.boolean(),
    shareUrl: z.url(),
    service: allowNull(postServiceSchema).describe(
      'The linked service, while the caller can book it',
    ),
    bookingCount: z
      .int()
      .nullable()
      .describe("Null unless the caller is the post's author"),
  })
  .openapi('Post');

export const likeResultSchema = z.object({likeCount: z.int()});
