import {z} from '@hono/zod-openapi';

import {mediaTypeEnum} from '../../db/schema/media.js';
import {
  createPageQuerySchema,
  createPageSchema,
  timeCursorSchema,
} from '../../http/pagination.js';
import {
  allowNull,
  categorySchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
} from '../../http/schemas.js';
import {LIMITS} from '../../limits.js';
import {userListPageSchema} from '../follows/schemas.js';
import {coordinateQuerySchema} from '../localities/schemas.js';
import {photoUrlsSchema} from '../media/schemas.js';
import {linkableServicePageSchema} from '../posts/schemas.js';

const searchTextSchema = createTextSchema(LIMITS.maxSearchLength);

const areaQuerySchema = coordinateQuerySchema.extend({
  radiusKm: z.coerce
    .number()
    .min(LIMITS.minRadiusKm)
    .max(LIMITS.maxRadiusKm)
    .default(LIMITS.defaultRadiusKm),
  category: categorySchema.optional(),
});

function createBusinessCursorSchema(sort, leadingKeyShape) {
  return z.object({
    sort: z.literal(sort),
    ...leadingKeyShape,
    distanceKm: z.number().min(0).max(LIMITS.maxRadiusKm),
    id: idSchema,
  });
}

const businessCursorSchema = z.discriminatedUnion('sort', [
  createBusinessCursorSchema('distance'),
  createBusinessCursorSchema('rating', {
    ratingKey: z.number(),
    ratingCountKey: z.int32(),
  }),
  createBusinessCursorSchema('price', {priceKey: z.int32()}),
]);

export const businessSearchQuerySchema = areaQuerySchema
  .extend({
    q: createOptionalTextSchema(LIMITS.maxSearchLength),
    sort: z.enum(['distance', 'rating', 'price']).default('distance'),
    ...createPageQuerySchema(businessCursorSchema).shape,
  })
  .refine(({cursor, sort}) => !cursor || cursor.sort === sort, {
    path: ['cursor'],
    params: {code: 'invalid_cursor'},
    message: 'must be a nextCursor of the same sort',
  });

export const suggestionQuerySchema = areaQuerySchema.extend({
  q: searchTextSchema,
});

export const userSearchQuerySchema = createPageQuerySchema()
  .pick({limit: true})
  .extend({q: searchTextSchema});

export const trendingQuerySchema = areaQuerySchema.extend(
  createPageQuerySchema(timeCursorSchema.extend({rankedAt: instantInputSchema}))
    .shape,
);

const businessSummaryShape = {
  id: idSchema,
  name: z.string(),
  categories: z.array(categorySchema),
  localityName: z.string().nullable(),
  cover: allowNull(photoUrlsSchema),
  distanceKm: z.number(),
};

const businessCardSchema = z
  .object({
    ...businessSummaryShape,
    lat: z.number(),
    lng: z.number(),
    timezone: z.string(),
    currency: z.string(),
    minPriceCents: z.int(),
    ratingAverage: z.number().nullable(),
    ratingCount: z.int(),
    service: z
      .object({
        id: idSchema,
        name: z.string(),
        durationMin: z.int(),
        priceCents: z.int(),
        depositCents: z.int(),
      })
      .describe('The service that best matches q, or else the cheapest'),
    nextSlots: z
      .array(instantSchema)
      .describe("Up to three of the service's slots on its first free day"),
  })
  .openapi('BusinessCard');

export const businessCardPageSchema = createPageSchema(businessCardSchema);

export const suggestionsSchema = z
  .object({
    businesses: z.array(z.object(businessSummaryShape)),
    services: z.array(z.object({name: z.string()})),
    users: userListPageSchema.shape.items,
  })
  .openapi('SearchSuggestions');

export const trendingPostPageSchema = createPageSchema(
  z
    .object({
      id: idSchema,
      mediaType: z.enum(mediaTypeEnum.enumValues),
      coverUrls: photoUrlsSchema,
      service: linkableServicePageSchema.shape.items.element,
    })
    .openapi('TrendingPost'),
);
