import {and, eq, sql} from 'drizzle-orm';

import {definePreparedQuery} from '../../db/preparedQuery.js';
import {messages, threads} from '../../db/schema/chat.js';
import {ApiError, NotFoundError} from '../../http/errors.js';
import {hasNoUserBlock} from '../safety/userBlockRules.js';

// The SQL fragments here read the placeholders `threadId` and `userId`.
const userId = sql.placeholder('userId');

export const IS_OWN_THREAD = and(
  eq(threads.id, sql.placeholder('threadId')),
  sql`${userId} in (${threads.firstMemberId}, ${threads.secondMemberId})`,
);

export const OTHER_MEMBER_ID = sql`(case ${threads.firstMemberId} when ${userId} then ${threads.secondMemberId} else ${threads.firstMemberId} end)`;

/** Neither member has blocked the other, and the other member is not suspended. */
export const CAN_MESSAGE = and(
  hasNoUserBlock(OTHER_MEMBER_ID, userId),
  sql`(select recipients.suspended_at is null from users as recipients where recipients.id = ${OTHER_MEMBER_ID})`,
);

export class MessagingBlockedError extends ApiError {
  constructor(recipientId) {
    super(
      403,
      'messaging_blocked',
      `The caller cannot message user ${recipientId}`,
    );
  }
}

const selectThreadAccess = definePreparedQuery('select_thread_access', db =>
  db
    .select({
      otherMemberId: OTHER_MEMBER_ID,
      lastSequence: threads.lastSequence,
      messageSequence: messages.sequence,
    })
    .from(threads)
    .leftJoin(
      messages,
      and(
        eq(messages.id, sql.placeholder('messageId')),
        eq(messages.threadId, threads.id),
      ),
    )
    .where(IS_OWN_THREAD),
);

/**
 * Returns `{otherMemberId, lastSequence, messageSequence}`. Throws 404 unless
 * the caller is a member of the thread and `messageId`, if given, is in it.
 */
export async function getThreadAccess(
  db,
  {caller, threadId, messageId = null},
) {
  const [access] = await selectThreadAccess(db, {
    userId: caller.userId,
    threadId,
    messageId,
  });
  if (!access) {
    throw new NotFoundError('thread', threadId);
  }
  if (messageId && access.messageSequence === null) {
    throw new NotFoundError('message', messageId);
  }
  return access;
}
