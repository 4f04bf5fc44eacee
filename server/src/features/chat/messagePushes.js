import {and, desc, eq, gt, isNull, notExists, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';

import {isUnreadBy} from './messageQuery.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {users} from '../../db/schema/accounts.js';
import {messages} from '../../db/schema/chat.js';
import {enqueueJob} from '../../jobs/enqueueJob.js';
import {LIMITS} from '../../limits.js';
import {addMilliseconds, SECOND_MS} from '../../time.js';
import {isGroupEnabled} from '../notifications/groups.js';
import {enqueuePushRetry, sendPush} from '../notifications/sendPush.js';
import {formatExcerpt} from '../notifications/textFormats.js';
import {hasNoUserBlock} from '../safety/userBlockRules.js';

// A recipient who has the thread on screen marks the message read in this time.
const PUSH_DELAY_MS = 2 * SECOND_MS;

const senders = alias(users, 'senders');
const laterMessages = alias(messages, 'later_messages');
const userId = sql.placeholder('userId');

/** Selects each thread's latest unread message, if no device has acknowledged its push. */
function buildUnnotifiedQuery(db, condition) {
  const isLatestUnread = notExists(
    db
      .select({id: laterMessages.id})
      .from(laterMessages)
      .where(
        and(
          isUnreadBy(laterMessages, userId),
          eq(laterMessages.threadId, messages.threadId),
          gt(laterMessages.sequence, messages.sequence),
        ),
      ),
  );
  return db
    .select({
      id: messages.id,
      threadId: messages.threadId,
      text: messages.text,
      sentAt: messages.sentAt,
      senderName: senders.displayName,
    })
    .from(messages)
    .innerJoin(senders, eq(senders.id, messages.senderId))
    .innerJoin(users, eq(users.id, messages.recipientId))
    .where(
      and(
        condition,
        isUnreadBy(messages, userId),
        isNull(messages.notifiedAt),
        isLatestUnread,
        isGroupEnabled(users, 'messages'),
        isNull(senders.suspendedAt),
        hasNoUserBlock(senders.id, userId),
      ),
    );
}

const selectUnnotifiedMessage = definePreparedQuery(
  'select_unnotified_message',
  db => buildUnnotifiedQuery(db, eq(messages.id, sql.placeholder('messageId'))),
);

/** Takes `{userId, since}` and returns rows for renderMessagePush. */
export const listUnnotifiedMessages = definePreparedQuery(
  'select_unnotified_messages',
  db =>
    buildUnnotifiedQuery(db, gt(messages.sentAt, sql.placeholder('since')))
      .orderBy(desc(messages.sentAt))
      .limit(LIMITS.maxPageSize),
);

export function renderMessagePush({id, threadId, text, senderName}) {
  return {
    title: senderName,
    body: text ? formatExcerpt(text) : 'Sent a photo',
    data: {notificationId: id, link: `preen://threads/${threadId}`},
  };
}

/** Replaces the thread's waiting push, so that a burst of messages causes one. */
export function enqueueMessagePush(tx, {messageId, threadId, recipientId}) {
  return enqueueJob(
    tx,
    'pushUnreadMessage',
    {messageId, userId: recipientId},
    {
      runAt: addMilliseconds(new Date(), PUSH_DELAY_MS),
      jobKey: `pushUnreadMessage:${threadId}:${recipientId}`,
    },
  );
}

export async function pushUnreadMessage(dependencies, payload) {
  const {db} = dependencies;
  const [row] = await selectUnnotifiedMessage(db, payload);
  if (
    row &&
    (await sendPush(dependencies, payload.userId, renderMessagePush(row)))
  ) {
    await enqueuePushRetry(db, 'pushUnreadMessage', payload);
  }
}
