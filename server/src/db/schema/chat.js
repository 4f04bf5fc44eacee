import {sql} from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';

import {users} from './accounts.js';
import {
  defineCounter,
  defineCreationTime,
  defineId,
  defineInstant,
  defineReference,
} from './columns.js';

/** Member ids are stored in ascending order, so a pair has one thread. */
export const threads = pgTable(
  'threads',
  {
    id: defineId(),
    firstMemberId: defineReference(users),
    secondMemberId: defineReference(users),
    lastSequence: defineCounter(),
    lastMessageAt: defineInstant(),
  },
  table => [
    uniqueIndex().on(table.firstMemberId, table.secondMemberId),
    index().on(table.secondMemberId),
    check('threads_member_order', sql`first_member_id < second_member_id`),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: defineId(),
    threadId: defineReference(threads),
    senderId: defineReference(users),
    sequence: integer().notNull(),
    text: text(),
    imageKey: text(),
    sentAt: defineCreationTime(),
    readAt: defineInstant(),
  },
  table => [
    uniqueIndex().on(table.threadId, table.sequence),
    index().on(table.senderId),
  ],
);
