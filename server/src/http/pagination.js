import {z} from '@hono/zod-openapi';
import {sql} from 'drizzle-orm';

import {LIMITS} from '../limits.js';
import {idSchema, instantInputSchema} from './schemas.js';

const DEFAULT_PAGE_SIZE = 20;

/** The cursor of a list that is ordered by an instant and then an id. */
export const timeCursorSchema = z.object({
  time: instantInputSchema,
  id: idSchema,
});

/** Precedes every row of a newest-first list, so that page one needs no second query. */
export const NEWEST_FIRST_START = {
  time: 'infinity',
  id: 'ffffffff-ffff-ffff-ffff-ffffffffffff',
};

function encodeCursor(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

function decodeCursor(text, cursorSchema, refinementContext) {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url')));
  } catch {
    refinementContext.addIssue({
      code: 'custom',
      params: {code: 'invalid_cursor'},
      message: 'must be a nextCursor of this list',
    });
    return z.NEVER;
  }
}

/** The `cursor` and `limit` query parameters. `cursor` is decoded and validated. */
export function createPageQuerySchema(cursorSchema = timeCursorSchema) {
  return z.object({
    cursor: z
      .string()
      .transform((text, context) => decodeCursor(text, cursorSchema, context))
      .optional(),
    limit: z.coerce
      .number()
      .int()
      .min(1)
      .max(LIMITS.maxPageSize)
      .default(DEFAULT_PAGE_SIZE),
  });
}

export function createPageSchema(itemSchema) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

/** Keyset condition on the placeholders `cursorTime` and `cursorId`. */
export function isOlderThanCursor(timeColumn, idColumn) {
  return sql`(${timeColumn}, ${idColumn}) < (${sql.placeholder('cursorTime')}::timestamptz, ${sql.placeholder('cursorId')}::uuid)`;
}

/** Values for isOlderThanCursor's placeholders, and for `rowLimit`. */
export function getNewestFirstParameters({cursor = NEWEST_FIRST_START, limit}) {
  return {cursorTime: cursor.time, cursorId: cursor.id, rowLimit: limit + 1};
}

/** Builds a page from up to `limit + 1` rows. The extra row signals a next page. */
export function buildPage(rows, {limit, getCursor, serializeRow}) {
  const pageRows = rows.slice(0, limit);
  return {
    items: pageRows.map(serializeRow),
    nextCursor:
      rows.length > limit ? encodeCursor(getCursor(pageRows.at(-1))) : null,
  };
}
