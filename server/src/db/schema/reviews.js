import {sql} from 'drizzle-orm';
import {check, index, integer, pgTable, text} from 'drizzle-orm/pg-core';

import {users} from './accounts.js';
import {appointments} from './appointments.js';
import {businesses} from './businesses.js';
import {
  defineCreationTime,
  defineId,
  defineInstant,
  defineNullableReference,
  defineReference,
} from './columns.js';

export const reviews = pgTable(
  'reviews',
  {
    id: defineId(),
    appointmentId: defineReference(appointments).unique(
      'reviews_appointment_id_unique',
    ),
    businessId: defineReference(businesses),
    authorId: defineNullableReference(users),
    rating: integer().notNull(),
    body: text(),
    reply: text(),
    repliedAt: defineInstant(),
    // Set by moderation. A removed review is neither listed nor counted.
    removedAt: defineInstant(),
    createdAt: defineCreationTime(),
  },
  table => [
    index().on(table.businessId, table.createdAt, table.id),
    index()
      .on(table.businessId, table.rating)
      .where(sql`removed_at is null`),
    index().on(table.authorId),
    check('reviews_rating_range', sql`rating between 1 and 5`),
  ],
);
