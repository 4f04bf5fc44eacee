import {isNotNull, sql} from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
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
  'refund_failed',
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
    // The start that was announced. A later reschedule does not change it.
    appointmentStart: defineInstant(),
    details: jsonb(),
    // When a device acknowledged the notification.
    deliveredAt: defineInstant(),
    fallbackSentAt: defineInstant(),
    readAt: defineInstant(),
    createdAt: defineCreationTime(),
  },
  table => [
    index().on(table.userId, table.createdAt, table.id),
    index('notifications_unread_index')
      .on(table.userId, table.createdAt)
      .where(sql`read_at is null`),
    index().on(table.actorUserId, table.userId),
    ...[
      table.appointmentId,
      table.teamMemberId,
      table.postId,
      table.commentId,
      table.reviewId,
    ].map(column => index().on(column).where(isNotNull(column))),
  ],
);

/** The clock of the phone that last registered a push token for the user. */
export const clockSettings = pgTable('clock_settings', {
  userId: defineReference(users).primaryKey(),
  timezone: text(),
  uses24HourClock: boolean().notNull().default(false),
});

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
