import {and, desc, eq, sql} from 'drizzle-orm';
import {unionAll} from 'drizzle-orm/pg-core';

import {buildThreadQuery, serializeThreadSummary} from './threadQuery.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {threads} from '../../db/schema/chat.js';
import {
  buildPage,
  getNewestFirstParameters,
  isOlderThanCursor,
} from '../../http/pagination.js';

// Drizzle does not convert column names to snake case in a union's ORDER BY.
function limitToNewest(query) {
  return query
    .orderBy(sql`last_message_at desc, id desc`)
    .limit(sql.placeholder('rowLimit'));
}

// The cursor condition is null for a thread with no message, which omits it.
function buildMemberPageQuery(db, memberColumn, otherMemberColumn) {
  return limitToNewest(
    db
      .select({
        id: threads.id,
        otherMemberId: sql`${otherMemberColumn}`.as('other_member_id'),
        lastSequence: threads.lastSequence,
        lastMessageAt: threads.lastMessageAt,
      })
      .from(threads)
      .where(
        and(
          eq(memberColumn, sql.placeholder('userId')),
          isOlderThanCursor(threads.lastMessageAt, threads.id),
        ),
      ),
  );
}

// Merges one index scan for each member column. An OR of the two columns would
// read and sort all of the user's threads.
const selectThreads = definePreparedQuery('select_threads', db => {
  const page = limitToNewest(
    unionAll(
      buildMemberPageQuery(db, threads.firstMemberId, threads.secondMemberId),
      buildMemberPageQuery(db, threads.secondMemberId, threads.firstMemberId),
    ),
  ).as('page');
  return buildThreadQuery(db, {
    source: page,
    otherMemberId: page.otherMemberId,
    extraColumns: {lastMessageAt: page.lastMessageAt},
  }).orderBy(desc(page.lastMessageAt), desc(page.id));
});

export async function listThreads({config, db}, {caller: {userId}, ...page}) {
  const rows = await selectThreads(db, {
    userId,
    ...getNewestFirstParameters(page),
  });
  return buildPage(rows, {
    limit: page.limit,
    getCursor: row => ({time: row.lastMessageAt, id: row.id}),
    serializeRow: row => serializeThreadSummary(config, row, userId),
  });
}
