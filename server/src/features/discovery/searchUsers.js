import {and, desc, eq, isNull, sql} from 'drizzle-orm';

import {defineCustomPlanQuery} from './customPlanQuery.js';
import {matchesSearch, rankSearchMatch, userVector} from './textSearch.js';
import {hasPrefix} from '../../db/prefixMatch.js';
import {users} from '../../db/schema/accounts.js';
import {isFollowedBy} from '../follows/followState.js';
import {
  serializeUserListItem,
  USER_LIST_ITEM_COLUMNS,
} from '../follows/userListItem.js';
import {hasNoUserBlock} from '../safety/userBlockRules.js';

const viewerId = sql.placeholder('viewerId');
const handle = sql.placeholder('handle');
const rowLimit = sql.placeholder('rowLimit');

function selectVisibleIds(condition) {
  return sql`select id from users where ${and(
    condition,
    isNull(users.suspendedAt),
    hasNoUserBlock(users.id, viewerId),
  )}`;
}

// A short prefix matches thousands of users, so only a page from each source is ranked.
const candidates = sql`(
  (${selectVisibleIds(hasPrefix(users.handle, handle))} order by handle using ~<~ limit ${rowLimit})
  union
  (${selectVisibleIds(and(matchesSearch(userVector), isFollowedBy(users.id, viewerId)))} limit ${rowLimit})
  union
  (${selectVisibleIds(matchesSearch(userVector, {allowsTypos: false}))} limit ${rowLimit})
  union
  (${selectVisibleIds(matchesSearch(userVector))} limit ${rowLimit})
) as candidates`;

const selectUsers = defineCustomPlanQuery(db =>
  db
    .select(USER_LIST_ITEM_COLUMNS)
    .from(users)
    .innerJoin(candidates, eq(users.id, sql`candidates.id`))
    .orderBy(
      desc(eq(users.handle, handle)),
      desc(isFollowedBy(users.id, viewerId)),
      desc(rankSearchMatch(userVector)),
      desc(users.followerCount),
      users.handle,
    )
    .limit(rowLimit),
);

/** Returns the exact handle first, then users whom the caller follows, then the closest matches. */
export async function searchUsers({config, db}, {caller, q, limit}) {
  const rows = await selectUsers(db, {
    q,
    handle: q.toLowerCase().replace(/^@(?=.)/, ''),
    viewerId: caller.userId,
    rowLimit: limit,
  });
  return rows.map(row => serializeUserListItem(config, row));
}
