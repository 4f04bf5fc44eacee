import {and, count, desc, eq, isNull, lte, sql} from 'drizzle-orm';

import {
  buildNotificationQuery,
  IS_VISIBLE,
  joinActorAndPost,
} from './notificationQuery.js';
import {renderNotification} from './renderNotification.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {messages} from '../../db/schema/chat.js';
import {notifications} from '../../db/schema/notifications.js';
import {
  buildPage,
  getNewestFirstParameters,
  isOlderThanCursor,
} from '../../http/pagination.js';
import {emitToUsers} from '../../realtime/rooms.js';
import {isUnreadBy} from '../chat/messageQuery.js';
import {buildPhotoUrl} from '../media/mediaUrls.js';
import {serializeUserSummary} from '../users/userSummary.js';

// A badge shows "99+" from here on, so the cost of counting is bounded.
const MAX_UNREAD_COUNT = 100;

const userId = sql.placeholder('userId');

const selectActivity = definePreparedQuery('select_activity', db =>
  buildNotificationQuery(db)
    .where(
      and(
        eq(notifications.userId, userId),
        isOlderThanCursor(notifications.createdAt, notifications.id),
        IS_VISIBLE,
      ),
    )
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(sql.placeholder('rowLimit')),
);

function countRows(db, query) {
  const subquery = query.limit(MAX_UNREAD_COUNT).as('unread_rows');
  return sql`${db.select({rowCount: count()}).from(subquery)}`.mapWith(Number);
}

const selectUnreadCounts = definePreparedQuery('select_unread_counts', db => {
  const unreadNotifications = joinActorAndPost(
    db.select({id: notifications.id}).from(notifications),
  ).where(
    and(
      eq(notifications.userId, userId),
      isNull(notifications.readAt),
      IS_VISIBLE,
    ),
  );
  const unreadMessages = db
    .select({threadId: messages.threadId})
    .from(messages)
    .where(isUnreadBy(messages, userId));
  return db
    .select({
      activity: countRows(db, unreadNotifications),
      chats: countRows(db, unreadMessages),
    })
    .from(sql`(values (1)) as single_row`);
});

function serializeNotification(config, row) {
  const {id, type, actor, post, business, readAt, createdAt} = row;
  return {
    id,
    type,
    ...renderNotification(row),
    actor: serializeUserSummary(config, actor),
    thumbnailUrl: buildPhotoUrl(
      config,
      (post ?? business)?.coverKey,
      'thumbnail',
    ),
    readAt,
    createdAt,
  };
}

export async function listNotifications({config, db}, {caller, ...page}) {
  const rows = await selectActivity(db, {
    userId: caller.userId,
    ...getNewestFirstParameters(page),
  });
  return buildPage(rows, {
    limit: page.limit,
    getCursor: row => ({time: row.createdAt, id: row.id}),
    serializeRow: row => serializeNotification(config, row),
  });
}

export async function getUnreadCounts({db}, {caller}) {
  const [counts] = await selectUnreadCounts(db, {userId: caller.userId});
  return counts;
}

/** Marks the notifications created at or before `until` as read. */
export async function markNotificationsRead({db, io}, {caller, until}) {
  const {rowCount} = await db
    .update(notifications)
    .set({readAt: new Date()})
    .where(
      and(
        eq(notifications.userId, caller.userId),
        isNull(notifications.readAt),
        lte(notifications.createdAt, until),
      ),
    );
  if (rowCount > 0) {
    emitToUsers(io, [caller.userId], 'activity:changed', {});
  }
}
