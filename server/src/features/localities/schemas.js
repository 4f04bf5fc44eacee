import {z} from '@hono/zod-openapi';

import {DEFAULT_CANDIDATE_COUNT} from './candidates.js';
import {
  createPageQuerySchema,
  createPageSchema,
} from '../../http/pagination.js';
import {
  allowNull,
  countryCodeSchema,
  createTextSchema,
} from '../../http/schemas.js';
import {LIMITS} from '../../limits.js';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

// z.coerce would read a blank parameter as 0, which is a valid coordinate.
function createCoordinateParameter(schema) {
  return z
    .preprocess(text => (String(text).trim() ? Number(text) : NaN), schema)
    .openapi({param: {required: true}});
}

export const coordinateQuerySchema = z.object({
  lat: createCoordinateParameter(latitudeSchema),
  lng: createCoordinateParameter(longitudeSchema),
});

export const localityQuerySchema = z.object({
  q: createTextSchema(LIMITS.maxAddressLength),
  countryCode: countryCodeSchema.optional(),
  limit: createPageQuerySchema()
    .shape.limit.unwrap()
    .default(DEFAULT_CANDIDATE_COUNT),
});

export const geocodeQuerySchema = z.object({
  address: createTextSchema(LIMITS.maxAddressLength),
  countryCode: countryCodeSchema.optional(),
});

export const localitySchema = z
  .object({
    name: z.string(),
    region: z.string().nullable(),
    countryCode: z.string(),
    postcode: z.string().nullable(),
    lat: z.number(),
    lng: z.number(),
    timezone: z.string(),
    label: z.string(),
  })
  .openapi('Locality');

export const localityListSchema = createPageSchema(localitySchema).extend({
  isUnknownPostcode: z.boolean(),
});

export const geocodeResultSchema = z
  .object({
    locality: allowNull(localitySchema),
    candidates: z.array(localitySchema),
  })
  .openapi('GeocodeResult');
