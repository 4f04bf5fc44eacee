import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgEnum,
  pgTable,
  uuid,
} from 'drizzle-orm/pg-core';

import {users} from './accounts.js';
import {appointments} from './appointments.js';
import {teamMembers} from './businesses.js';
import {
  defineCreationTime,
  defineId,
  defineInstant,
  defineNullableReference,
  defineReference,
} from './columns.js';
import {comments, posts} from './posts.js';
import {reviews} from './reviews.js';

export const notificationTypeEnum = pgEnum('notification_type', [
  'booked',
  'rescheduled',
  'cancelled',
  'refunded',
  'reminder',
  'team_invite',
  'tag',
  'comment',
  'follow',
  'review',
]);

function defineSubject(table) {
  return uuid().references(() => table.id, {onDelete: 'cascade'});
}

/** Rows hold references and no text, so that no name outlives its account. */
export const notifications = pgTable(
  'notifications',
  {
    id: defineId(),
    userId: defineReference(users),
    type: notificationTypeEnum().notNull(),
    actorUserId: defineNullableReference(users),
    appointmentId: defineSubject(appointments),
    teamMemberId: defineSubject(teamMembers),
    postId: defineSubject(posts),
    commentId: defineSubject(comments),
    reviewId: defineSubject(reviews),
    details: jsonb(),
    readAt: defineInstant(),
    createdAt: defineCreationTime(),
  },
  table => [index().on(table.userId, table.createdAt, table.id)],
);

export const reminders = pgTable(
  'reminders',
  {
    id: defineId(),
    appointmentId: defineReference(appointments),
    sendAt: defineInstant().notNull(),
    sent: boolean().notNull().default(false),
  },
  table => [
    index().on(table.appointmentId),
    index()
      .on(table.sendAt)
      .where(sql`not sent`),
  ],
);
