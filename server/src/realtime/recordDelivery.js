import {and, eq, inArray, isNull} from 'drizzle-orm';

import {messages} from '../db/schema/chat.js';
import {notifications} from '../db/schema/notifications.js';

/**
 * Stores that a device of `userId` displayed the notifications, which ends their
 * retries and fallback. The notification id of a chat push is its message's id.
 */
export async function recordDelivery(db, userId, notificationIds) {
  const now = new Date();
  await db
    .update(notifications)
    .set({deliveredAt: now})
    .where(
      and(
        inArray(notifications.id, notificationIds),
        eq(notifications.userId, userId),
        isNull(notifications.deliveredAt),
      ),
    );
  await db
    .update(messages)
    .set({notifiedAt: now})
    .where(
      and(
        inArray(messages.id, notificationIds),
        eq(messages.recipientId, userId),
        isNull(messages.notifiedAt),
      ),
    );
}
