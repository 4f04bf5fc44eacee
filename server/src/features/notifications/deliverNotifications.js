import {and, eq, isNull} from 'drizzle-orm';

import {buildUndeliveredQuery} from './notificationQuery.js';
import {renderNotification, renderPush} from './renderNotification.js';
import {enqueuePushRetry, sendPush} from './sendPush.js';
import {isInIdList} from '../../db/conditions.js';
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

const selectUndeliveredByIds = definePreparedQuery(
  'select_undelivered_by_ids',
  db =>
    buildUndeliveredQuery(
      db,
      and(
        isInIdList(notifications.id, 'notificationIds'),
        isNull(notifications.fallbackSentAt),
      ),
    ),
);

function scheduleFallbacks(db, results) {
  const notificationIds = results.map(({id}) => id).sort();
  // A device gets the whole delay to acknowledge, even if this job ran late.
  const waitingSince = results.some(({isSent}) => isSent)
    ? new Date()
    : results[0].createdAt;
  return enqueueJob(
    db,
    'enqueueNotificationFallbacks',
    {notificationIds},
    {
      runAt: addMilliseconds(waitingSince, FALLBACK_DELAY_MS),
      jobKey: `enqueueNotificationFallbacks:${notificationIds[0]}`,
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
    const isSent =
      row.hasPushToken &&
      (await sendPush(dependencies, row.userId, renderPush(row)));
    results.push({...row, isSent});
  }
  if (results.some(result => result.isSent)) {
    await enqueuePushRetry(db, 'pushNotifications', payload);
  }
  return results;
}

/** Updates the recipients' badges, makes the first push and schedules the fallbacks. */
export async function deliverNotifications(
  dependencies,
  {notificationIds, userIds},
) {
  const {db, io} = dependencies;
  emitToUsers(io, userIds, 'activity:changed', {});

  const results = await pushNotifications(dependencies, {notificationIds});
  const fallbackResults = results.filter(({type}) =>
    FALLBACK_TYPES.includes(type),
  );
  if (fallbackResults.length > 0) {
    await scheduleFallbacks(db, fallbackResults);
  }
}

/** Gives each unacknowledged notification its own job, so that one failing address delays no other. */
export async function enqueueNotificationFallbacks({db}, {notificationIds}) {
  const rows = await selectUndeliveredByIds(db, {
    notificationIds,
    now: new Date(),
  });
  for (const {id} of rows) {
    await enqueueJob(
      db,
      'sendNotificationFallback',
      {notificationId: id},
      {
        maxAttempts: MAX_FALLBACK_ATTEMPT_COUNT,
        jobKey: `sendNotificationFallback:${id}`,
      },
    );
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
