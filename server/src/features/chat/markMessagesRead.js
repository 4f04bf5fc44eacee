import {and, eq, lte, sql} from 'drizzle-orm';

import {isUnreadBy} from './messageQuery.js';
import {getThreadAccess} from './threadAccess.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {messages} from '../../db/schema/chat.js';
import {emitToUsers} from '../../realtime/rooms.js';

const updateReadAt = definePreparedQuery('update_messages_read_at', db =>
  db
    .update(messages)
    .set({readAt: sql.placeholder('readAt')})
    .where(
      and(
        isUnreadBy(messages, sql.placeholder('readerId')),
        eq(messages.threadId, sql.placeholder('threadId')),
        lte(messages.sequence, sql.placeholder('sequence')),
      ),
    ),
);

/** Marks the other member's messages up to and including `messageId` as read. */
export async function markMessagesRead(
  {db, io},
  {caller, threadId, messageId},
) {
  const {otherMemberId, messageSequence} = await getThreadAccess(db, {
    caller,
    threadId,
    messageId,
  });
  const receipt = {
    threadId,
    messageId,
    sequence: messageSequence,
    readerId: caller.userId,
    readAt: new Date(),
  };
  const {rowCount} = await updateReadAt(db, receipt);
  if (rowCount > 0) {
    emitToUsers(io, [caller.userId, otherMemberId], 'message:read', receipt);
  }
}
