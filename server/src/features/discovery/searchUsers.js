import {and, desc, eq, isNull, not, sql} from 'drizzle-orm';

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

const matchesPrefixes = matchesSearch(userVector, {allowsTypos: false});
const isFollowee = sql`id = any(array(select followee_id from follows where follower_id = ${viewerId}))`;

// A short prefix matches thousands of users, so only a page from each source is
// ranked. `materialized` hides the limit from the planner, which would otherwise
// scan the table in the expectation of early matches.
const candidates = sql`(
  with prefix_matches as materialized (${selectVisibleIds(matchesPrefixes)}),
    typo_matches as materialized (${selectVisibleIds(and(matchesSearch(userVector), not(matchesPrefixes)))})
  (${selectVisibleIds(hasPrefix(users.handle, handle))} order by handle using ~<~ limit ${rowLimit})
  union
  (${selectVisibleIds(and(matchesSearch(userVector), isFollowee))} limit ${rowLimit})
  union
  (select id from prefix_matches union all select id from typo_matches limit ${rowLimit})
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
