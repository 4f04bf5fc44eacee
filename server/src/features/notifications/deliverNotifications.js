import {and, eq, isNull, sql} from 'drizzle-orm';

import {buildUndeliveredQuery} from './notificationQuery.js';
import {renderNotification, renderPush} from './renderNotification.js';
import {enqueuePushRetry, sendPush} from './sendPush.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {notifications} from '../../db/schema/notifications.js';
import {enqueueJob} from '../../jobs/enqueueJob.js';
import {emitToUsers} from '../../realtime/rooms.js';
import {addMilliseconds, MINUTE_MS} from '../../time.js';
import {sendToIdentifier} from '../auth/identifiers.js';

const FALLBACK_TYPES = ['booked', 'rescheduled', 'cancelled', 'reminder'];
const FALLBACK_DELAY_MS = MINUTE_MS;
// With the worker's exponential backoff, the attempts span about 16 hours.
const MAX_FALLBACK_ATTEMPT_COUNT = 12;

const HAS_GIVEN_ID = sql`${notifications.id} = any(${sql.placeholder('notificationIds')}::uuid[])`;

const selectRecipients = definePreparedQuery(
  'select_notification_recipients',
  db =>
    db
      .select({userId: notifications.userId})
      .from(notifications)
      .where(HAS_GIVEN_ID),
);

const selectUndeliveredByIds = definePreparedQuery(
  'select_undelivered_by_ids',
  db =>
    buildUndeliveredQuery(
      db,
      and(HAS_GIVEN_ID, isNull(notifications.fallbackSentAt)),
    ),
);

function enqueueFallback(db, notificationId, waitingSince) {
  return enqueueJob(
    db,
    'sendNotificationFallback',
    {notificationId},
    {
      runAt: addMilliseconds(waitingSince, FALLBACK_DELAY_MS),
      maxAttempts: MAX_FALLBACK_ATTEMPT_COUNT,
      jobKey: `sendNotificationFallback:${notificationId}`,
    },
  );
}

/** Pushes the notifications that are undelivered, and returns their rows with `isSent`. */
export async function pushNotifications(dependencies, payload) {
  const {db} = dependencies;
  const {notificationIds} = payload;
  const rows = await selectUndeliveredByIds(db, {
    notificationIds,
    now: new Date(),
  });
  const results = [];
  for (const row of rows) {
    const isSent = await sendPush(dependencies, row.userId, renderPush(row));
    results.push({...row, isSent});
  }
  if (results.some(result => result.isSent)) {
    await enqueuePushRetry(db, 'pushNotifications', payload);
  }
  return results;
}

/** Updates the recipients' badges, makes the first push and schedules the fallbacks. */
export async function deliverNotifications(dependencies, {notificationIds}) {
  const {db, io} = dependencies;
  const recipients = await selectRecipients(db, {notificationIds});
  emitToUsers(
    io,
    recipients.map(row => row.userId),
    'activity:changed',
    {},
  );

  const results = await pushNotifications(dependencies, {notificationIds});
  for (const {id, type, createdAt, isSent} of results) {
    if (FALLBACK_TYPES.includes(type)) {
      // A device gets the whole delay to acknowledge, even if this job ran late.
      await enqueueFallback(db, id, isSent ? new Date() : createdAt);
    }
  }
}

/** Sends a notification that is still undelivered to the recipient's sign-in identifier. */
export async function sendNotificationFallback(dependencies, {notificationId}) {
  const {db} = dependencies;
  const now = new Date();
  const [row] = await selectUndeliveredByIds(db, {
    notificationIds: [notificationId],
    now,
  });
  if (!row) {
    return;
  }
  const {title, body} = renderNotification(row);
  await sendToIdentifier(dependencies, row.identifier, {
    subject: title,
    text: `Preen: ${title}. ${body}`,
  });
  await db
    .update(notifications)
    .set({fallbackSentAt: now})
    .where(eq(notifications.id, notificationId));
}
