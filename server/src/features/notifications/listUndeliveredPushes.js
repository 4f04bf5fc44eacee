import {and, desc, eq, gt, sql} from 'drizzle-orm';

import {buildUndeliveredQuery, isCurrentIfTypeIn} from './notificationQuery.js';
import {renderPush} from './renderNotification.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {notifications} from '../../db/schema/notifications.js';
import {LIMITS} from '../../limits.js';
import {addMilliseconds, DAY_MS} from '../../time.js';
import {
  listUnnotifiedMessages,
  renderMessagePush,
} from '../chat/messagePushes.js';

const MAX_AGE_MS = DAY_MS;

const selectUndelivered = definePreparedQuery(
  'select_undelivered_by_user',
  db =>
    buildUndeliveredQuery(
      db,
      and(
        eq(notifications.userId, sql.placeholder('userId')),
        gt(notifications.createdAt, sql.placeholder('since')),
        // A fetch can run hours later, after a change by the recipient, which notifies them of nothing.
        isCurrentIfTypeIn(['booked', 'rescheduled']),
      ),
    )
      .orderBy(desc(notifications.createdAt))
      .limit(LIMITS.maxPageSize),
);

/** Returns the latest page of pushes that no device has acknowledged, oldest first. */
export async function listUndeliveredPushes({db}, {caller: {userId}}) {
  const now = new Date();
  const since = addMilliseconds(now, -MAX_AGE_MS);
  const [notificationRows, messageRows] = await Promise.all([
    selectUndelivered(db, {userId, since, now}),
    listUnnotifiedMessages(db, {userId, since}),
  ]);
  const items = [
    ...notificationRows.map(row => ({
      ...renderPush(row),
      createdAt: row.createdAt,
    })),
    ...messageRows.map(row => ({
      ...renderMessagePush(row),
      createdAt: row.sentAt,
    })),
  ]
    .sort((first, second) => first.createdAt - second.createdAt)
    .slice(-LIMITS.maxPageSize);
  return {items, nextCursor: null};
}
