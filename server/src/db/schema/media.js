import {sql} from 'drizzle-orm';
import {index, integer, pgEnum, pgTable, text} from 'drizzle-orm/pg-core';

import {accounts} from './accounts.js';
import {
  defineCreationTime,
  defineInstant,
  defineNullableReference,
} from './columns.js';

export const mediaTypeEnum = pgEnum('media_type', ['photo', 'video']);
export const mediaPurposeEnum = pgEnum('media_purpose', [
  'post',
  'profile',
  'message',
]);

export const media = pgTable(
  'media',
  {
    key: text().primaryKey(),
    // An account, not a user: an avatar is uploaded before its profile exists.
    uploaderAccountId: defineNullableReference(accounts),
    purpose: mediaPurposeEnum().notNull(),
    type: mediaTypeEnum().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    durationMs: integer(),
    attachedAt: defineInstant(),
    createdAt: defineCreationTime(),
  },
  table => [
    index().on(table.uploaderAccountId),
    index('media_unattached_index')
      .on(table.createdAt)
      .where(sql`attached_at is null`),
  ],
);
