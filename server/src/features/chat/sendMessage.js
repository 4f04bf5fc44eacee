import {and, eq, sql} from 'drizzle-orm';

import {enqueueMessagePush} from './messagePushes.js';
import {
  buildMessageQuery,
  MESSAGE_COLUMNS,
  serializeMessage,
} from './messageQuery.js';
import {
  CAN_MESSAGE,
  getThreadAccess,
  IS_OWN_THREAD,
  MessagingBlockedError,
  OTHER_MEMBER_ID,
} from './threadAccess.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {messages, threads} from '../../db/schema/chat.js';
import {runTransaction} from '../../db/transaction.js';
import {ApiError, ConflictError} from '../../http/errors.js';
import {emitToUsers} from '../../realtime/rooms.js';
import {attachMedia} from '../media/attachments.js';

// The row lock lasts until the commit, so messages commit in sequence order.
const incrementSequence = definePreparedQuery('increment_thread_sequence', db =>
  db
    .update(threads)
    .set({
      lastSequence: sql`${threads.lastSequence} + 1`,
      lastMessageAt: sql`greatest(${threads.lastMessageAt}, ${sql.placeholder('now')})`,
    })
    .where(and(IS_OWN_THREAD, CAN_MESSAGE))
    .returning({
      sequence: threads.lastSequence,
      sentAt: threads.lastMessageAt,
      recipientId: OTHER_MEMBER_ID,
    }),
);

const insertMessage = definePreparedQuery('insert_message', db =>
  db
    .insert(messages)
    .values({
      id: sql.placeholder('id'),
      threadId: sql.placeholder('threadId'),
      senderId: sql.placeholder('senderId'),
      recipientId: sql.placeholder('recipientId'),
      sequence: sql.placeholder('sequence'),
      text: sql.placeholder('text'),
      imageKey: sql.placeholder('imageKey'),
      sentAt: sql.placeholder('sentAt'),
    })
    .onConflictDoNothing({target: messages.id})
    .returning(MESSAGE_COLUMNS.message),
);

async function storeMessage(
  tx,
  {caller, id, threadId, text = null, imageKey = null},
) {
  const {userId, accountId} = caller;
  const [thread] = await incrementSequence(tx, {
    userId,
    threadId,
    now: new Date(),
  });
  if (!thread) {
    const {otherMemberId} = await getThreadAccess(tx, {caller, threadId});
    throw new MessagingBlockedError(otherMemberId);
  }

  const [message] = await insertMessage(tx, {
    ...thread,
    id,
    threadId,
    senderId: userId,
    text,
    imageKey,
  });
  if (!message) {
    throw new ConflictError('id_conflict', `message id ${id} is already used`);
  }
  const [image] = imageKey
    ? await attachMedia(tx, {
        keys: [imageKey],
        accountId,
        purpose: 'message',
        fieldName: 'imageKey',
      })
    : [];
  const {recipientId} = thread;
  await enqueueMessagePush(tx, {messageId: id, threadId, recipientId});
  return {message, image, recipientId};
}

async function findSentMessage(db, {caller, id}) {
  const [row] = await buildMessageQuery(db).where(
    and(eq(messages.id, id), eq(messages.senderId, caller.userId)),
  );
  return row;
}

/** Stores and emits a message. A repeated `id` returns the first message and emits nothing. */
export async function sendMessage({config, db, io}, input) {
  try {
    const row = await runTransaction(db, tx => storeMessage(tx, input));
    const message = serializeMessage(config, row);
    emitToUsers(
      io,
      [message.senderId, row.recipientId],
      'message:new',
      message,
    );
    return message;
  } catch (error) {
    // A resend is rejected above, which rolls its sequence number back.
    const row = error instanceof ApiError && (await findSentMessage(db, input));
    if (!row) {
      throw error;
    }
    return serializeMessage(config, row);
  }
}
