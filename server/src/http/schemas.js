import {z} from '@hono/zod-openapi';

import {categoryEnum} from '../db/schema/columns.js';
import {LIMITS} from '../limits.js';
import {DAY_MS} from '../time.js';

const SUPPORTED_YEAR_PATTERN = /^20\d\d-/;
const UNSUPPORTED_YEAR_MESSAGE = 'year must be between 2000 and 2099';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({id: idSchema});
export const categorySchema = z
  .enum(categoryEnum.enumValues)
  .openapi('Category');
export const countryCodeSchema = z
  .string()
  .regex(/^[A-Za-z]{2}$/)
  .toUpperCase();
export const mediaKeySchema = z.string().regex(/^[\w-]{1,64}$/);

/** Use it for a named schema, whose `.nullable()` would alter the OpenAPI component. */
export function allowNull(schema) {
  return z.union([schema, z.null()]);
}

/** An instant in a response. JSON.stringify formats the Date. */
export const instantSchema = z.iso.datetime();

/** An instant in a request, parsed to a Date. */
export const instantInputSchema = z.iso
  .datetime({offset: true})
  .refine(text => SUPPORTED_YEAR_PATTERN.test(text), UNSUPPORTED_YEAR_MESSAGE)
  .transform(text => new Date(text));

export const dateSchema = z.iso
  .date()
  .refine(text => SUPPORTED_YEAR_PATTERN.test(text), UNSUPPORTED_YEAR_MESSAGE);

/** `startDate` and an inclusive `endDate`, with the other fields of `shape`. */
export function createDateRangeSchema(shape = {}) {
  return z
    .object({startDate: dateSchema, endDate: dateSchema, ...shape})
    .refine(
      ({startDate, endDate}) => {
        const dayCount =
          (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
        return dayCount >= 1 && dayCount <= LIMITS.maxRangeDays;
      },
      {
        path: ['endDate'],
        params: {code: 'invalid_range'},
        message: `startDate to endDate must cover 1 to ${LIMITS.maxRangeDays} days`,
      },
    );
}

/** Trimmed text that PostgreSQL can store, of at most `maxLength` code points. */
export function createTextSchema(maxLength, {minLength = 1} = {}) {
  return z
    .string()
    .trim()
    .min(minLength)
    .refine(text => text.isWellFormed() && !text.includes('\0'), {
      params: {code: 'invalid_character'},
      message: 'must not contain NUL or an unpaired surrogate',
    })
    .refine(text => [...text].length <= maxLength, {
      params: {code: 'too_big'},
      message: `must be at most ${maxLength} code points`,
    })
    .openapi({maxLength});
}

/** Optional text. Null and blank text both parse to null, which clears it. */
export function createOptionalTextSchema(maxLength) {
  return createTextSchema(maxLength, {minLength: 0})
    .nullable()
    .transform(text => text || null)
    .optional();
}

/** A single-line name. Each run of white space becomes one space. */
export const nameSchema = createTextSchema(LIMITS.maxNameLength).overwrite(
  text => text.replace(/\s+/g, ' '),
);

export const errorSchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
      retryAfterSeconds: z.int().optional(),
    }),
  })
  .openapi('Error');
