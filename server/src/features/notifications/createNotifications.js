import {sql} from 'drizzle-orm';

import {notifications} from '../../db/schema/notifications.js';
import {enqueueJob} from '../../jobs/enqueueJob.js';

function addAppointmentStart(entry) {
  return {
    appointmentStart:
      entry.appointmentId &&
      sql`(select start from appointments where id = ${entry.appointmentId})`,
    ...entry,
  };
}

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
  const rows = await tx
    .insert(notifications)
    .values(entries.map(addAppointmentStart))
    .returning({id: notifications.id});
  await enqueueJob(tx, 'deliverNotifications', {
    notificationIds: rows.map(row => row.id),
  });
}
