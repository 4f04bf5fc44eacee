import {randomUUID} from 'node:crypto';

import {eq, sql} from 'drizzle-orm';

import {definePreparedQuery} from '../../db/preparedQuery.js';
import {appointments} from '../../db/schema/appointments.js';
import {notifications} from '../../db/schema/notifications.js';
import {enqueueJob} from '../../jobs/enqueueJob.js';

// One JSON parameter lets one prepared statement insert any number of rows.
// Drizzle requires the selection to list every column, in the table's order.
const insertNotifications = definePreparedQuery('insert_notifications', db =>
  db.insert(notifications).select(
    db
      .select({
        id: sql`(entry ->> 'id')::uuid`,
        userId: sql`(entry ->> 'userId')::uuid`,
        type: sql`(entry ->> 'type')::notification_type`,
        actorUserId: sql`(entry ->> 'actorUserId')::uuid`,
        appointmentId: sql`(entry ->> 'appointmentId')::uuid`,
        teamMemberId: sql`(entry ->> 'teamMemberId')::uuid`,
        postId: sql`(entry ->> 'postId')::uuid`,
        commentId: sql`(entry ->> 'commentId')::uuid`,
        reviewId: sql`(entry ->> 'reviewId')::uuid`,
        appointmentStart: sql`${db
          .select({start: appointments.start})
          .from(appointments)
          .where(eq(appointments.id, sql`(entry ->> 'appointmentId')::uuid`))}`,
        details: sql`entry -> 'details'`,
        deliveredAt: sql`null`,
        fallbackSentAt: sql`null`,
        readAt: sql`null`,
        createdAt: sql`${sql.placeholder('now')}::timestamptz`,
      })
      .from(sql`jsonb_array_elements(${sql.placeholder('entries')}) as entry`),
  ),
);

/**
 * Stores notifications and enqueues their delivery, in the caller's transaction.
 * An entry has `userId`, `type`, the `actorUserId` who caused it, and its
 * subject: appointmentId, teamMemberId, postId, commentId or reviewId.
 * Call it after writing the appointment, whose current start it records.
 */
export async function createNotifications(tx, entries) {
  if (entries.length === 0) {
    return;
  }
  const rows = entries.map(entry => ({id: randomUUID(), ...entry}));
  await insertNotifications(tx, {
    entries: JSON.stringify(rows),
    now: new Date(),
  });
  await enqueueJob(tx, 'deliverNotifications', {
    notificationIds: rows.map(row => row.id),
    userIds: rows.map(row => row.userId),
  });
}
