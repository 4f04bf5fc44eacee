import {notifications} from '../../db/schema/notifications.js';
import {enqueueJob} from '../../jobs/enqueueJob.js';

/**
 * Stores notifications and enqueues their delivery, in the caller's transaction.
 * An entry has `userId`, `type`, the `actorUserId` who caused it, and its
 * subject: appointmentId, teamMemberId, postId, commentId or reviewId.
 */
export async function createNotifications(tx, entries) {
  if (entries.length === 0) {
    return;
  }
  const rows = await tx
    .insert(notifications)
    .values(entries)
    .returning({id: notifications.id});
  await enqueueJob(tx, 'deliverNotifications', {
    notificationIds: rows.map(row => row.id),
  });
}
