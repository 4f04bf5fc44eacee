import {and, asc, desc, eq, gt, lt, sql} from 'drizzle-orm';

import {buildMessageQuery, serializeMessage} from './messageQuery.js';
import {getThreadAccess} from './threadAccess.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {messages} from '../../db/schema/chat.js';
import {buildPage} from '../../http/pagination.js';

function defineMessagePageQuery(name, compareSequence, orderSequence) {
  return definePreparedQuery(name, db =>
    buildMessageQuery(db)
      .where(
        and(
          eq(messages.threadId, sql.placeholder('threadId')),
          compareSequence(messages.sequence, sql.placeholder('sequence')),
        ),
      )
      .orderBy(orderSequence(messages.sequence))
      .limit(sql.placeholder('rowLimit')),
  );
}

const selectOlderMessages = defineMessagePageQuery(
  'select_older_messages',
  lt,
  desc,
);
const selectNewerMessages = defineMessagePageQuery(
  'select_newer_messages',
  gt,
  asc,
);

/**
 * Lists newest first, from the latest message or from the message id `before`.
 * With the message id `after`, lists oldest first from that message.
 */
export async function listMessages(
  {config, db},
  {caller, threadId, after, before, cursor, limit},
) {
  const {lastSequence, messageSequence} = await getThreadAccess(db, {
    caller,
    threadId,
    messageId: after ?? before,
  });
  const {sequence, isOldestFirst} = cursor ?? {
    sequence: messageSequence ?? lastSequence + 1,
    isOldestFirst: Boolean(after),
  };
  const selectMessages = isOldestFirst
    ? selectNewerMessages
    : selectOlderMessages;
  const rows = await selectMessages(db, {
    threadId,
    sequence,
    rowLimit: limit + 1,
  });
  return buildPage(rows, {
    limit,
    getCursor: row => ({sequence: row.message.sequence, isOldestFirst}),
    serializeRow: row => serializeMessage(config, row),
  });
}
