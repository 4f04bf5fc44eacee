import {sql} from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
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
    index().on(table.firstMemberId, table.lastMessageAt, table.id),
    index().on(table.secondMemberId, table.lastMessageAt, table.id),
    check('threads_member_order', sql`first_member_id < second_member_id`),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: defineId(),
    threadId: defineReference(threads),
    senderId: defineReference(users),
    // The thread's other member. Deleting that user cascades through the thread.
    recipientId: uuid().notNull(),
    sequence: integer().notNull(),
    text: text(),
    imageKey: text(),
    sentAt: defineCreationTime(),
    readAt: defineInstant(),
    // When a device acknowledged the message's push.
    notifiedAt: defineInstant(),
  },
  table => [
    uniqueIndex().on(table.threadId, table.sequence),
    index().on(table.senderId),
    index('messages_unread_index')
      .on(table.recipientId, table.threadId, table.sequence)
      .where(sql`read_at is null`),
  ],
);
