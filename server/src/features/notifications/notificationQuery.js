import {and, eq, gt, isNull, notInArray, or, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';

import {getGroupOfType, isGroupEnabled} from './groups.js';
import {accounts, users} from '../../db/schema/accounts.js';
import {appointments} from '../../db/schema/appointments.js';
import {businesses, teamMembers} from '../../db/schema/businesses.js';
import {clockSettings, notifications} from '../../db/schema/notifications.js';
import {comments, posts} from '../../db/schema/posts.js';
import {reviews} from '../../db/schema/reviews.js';
import {hasNoUserBlock} from '../safety/userBlockRules.js';
import {pickUserSummaryColumns} from '../users/userSummary.js';

const actors = alias(users, 'actors');
const clients = alias(users, 'clients');
export const staffUsers = alias(users, 'staff_users');

/** What renderNotification reads about an appointment, for any recipient. */
export const APPOINTMENT_TEXT_COLUMNS = {
  appointment: {
    id: appointments.id,
    clientUserId: appointments.clientUserId,
    staffUserId: appointments.staffUserId,
    guestName: appointments.guestName,
    serviceName: appointments.serviceName,
    depositCents: appointments.depositCents,
    currency: appointments.currency,
  },
  business: {
    id: businesses.id,
    name: businesses.name,
    timezone: businesses.timezone,
    coverKey: businesses.coverKey,
  },
  staffName: staffUsers.displayName,
  clock: {
    uses24HourClock: clockSettings.uses24HourClock,
    timezone: clockSettings.timezone,
  },
};

const NOTIFICATION_COLUMNS = {
  ...APPOINTMENT_TEXT_COLUMNS,
  id: notifications.id,
  userId: notifications.userId,
  type: notifications.type,
  appointmentStart: notifications.appointmentStart,
  details: notifications.details,
  readAt: notifications.readAt,
  createdAt: notifications.createdAt,
  actor: pickUserSummaryColumns(actors),
  clientName: clients.displayName,
  post: {id: posts.id, coverKey: posts.coverKey},
  commentBody: comments.body,
  rating: reviews.rating,
};

/** Hides a social notification whose actor or post the recipient can no longer see. */
export const IS_VISIBLE = sql`(${notifications.type} not in ('tag', 'comment', 'follow') or (
  ${actors.id} is not null
  and ${actors.suspendedAt} is null
  and ${posts.deleted} is not true
  and ${hasNoUserBlock(actors.id, notifications.userId)}
))`;

/** Adds the joins that IS_VISIBLE reads to a query from `notifications`. */
export function joinActorAndPost(query) {
  return query
    .leftJoin(actors, eq(actors.id, notifications.actorUserId))
    .leftJoin(comments, eq(comments.id, notifications.commentId))
    .leftJoin(
      posts,
      eq(posts.id, sql`coalesce(${notifications.postId}, ${comments.postId})`),
    );
}

/** Selects notifications with everything that renderNotification reads. */
export function buildNotificationQuery(db, extraColumns) {
  return joinActorAndPost(
    db.select({...NOTIFICATION_COLUMNS, ...extraColumns}).from(notifications),
  )
    .leftJoin(appointments, eq(appointments.id, notifications.appointmentId))
    .leftJoin(clients, eq(clients.id, appointments.clientUserId))
    .leftJoin(staffUsers, eq(staffUsers.id, appointments.staffUserId))
    .leftJoin(teamMembers, eq(teamMembers.id, notifications.teamMemberId))
    .leftJoin(reviews, eq(reviews.id, notifications.reviewId))
    .leftJoin(
      businesses,
      eq(
        businesses.id,
        sql`coalesce(${appointments.businessId}, ${teamMembers.businessId}, ${reviews.businessId})`,
      ),
    )
    .leftJoin(clockSettings, eq(clockSettings.userId, notifications.userId));
}

/** SQL condition that the appointment is confirmed and starts after `now`. */
export function isAppointmentUpcoming(now) {
  return and(eq(appointments.status, 'confirmed'), gt(appointments.start, now));
}

/** SQL condition that a notification of one of `types` still describes an upcoming appointment, as of the placeholder `now`. */
export function isCurrentIfTypeIn(types) {
  return or(
    notInArray(notifications.type, types),
    and(
      isAppointmentUpcoming(sql.placeholder('now')),
      eq(appointments.start, notifications.appointmentStart),
    ),
  );
}

/**
 * Selects the notifications that match `condition` and that their recipient
 * wants and has not seen, as of the placeholder `now`.
 */
export function buildUndeliveredQuery(db, condition) {
  return buildNotificationQuery(db, {
    identifier: accounts.identifier,
    hasPushToken: sql`exists (select from sessions where account_id = ${accounts.id} and push_token is not null)`,
  })
    .innerJoin(users, eq(users.id, notifications.userId))
    .innerJoin(accounts, eq(accounts.id, users.authId))
    .where(
      and(
        condition,
        isNull(notifications.readAt),
        isNull(notifications.deliveredAt),
        isNull(users.suspendedAt),
        isGroupEnabled(users, getGroupOfType(notifications.type)),
        isCurrentIfTypeIn(['reminder']),
        IS_VISIBLE,
      ),
    );
}
