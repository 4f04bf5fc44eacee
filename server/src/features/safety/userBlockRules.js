import {sql} from 'drizzle-orm';

import {definePreparedQuery} from '../../db/preparedQuery.js';

/** SQL condition that `blockerId` has blocked `blockedId`. */
export function hasBlocked(blockerId, blockedId) {
  return sql`exists (select from user_blocks where blocker_id = ${blockerId} and blocked_id = ${blockedId})`;
}

/**
 * SQL condition that neither user has blocked the other. `userId` is usually a
 * column and `viewerId` a placeholder, whose blocks are then read only once.
 */
export function hasNoUserBlock(userId, viewerId) {
  return sql`${userId} not in (
    select blocked_id from user_blocks where blocker_id = ${viewerId}
    union all
    select blocker_id from user_blocks where blocked_id = ${viewerId}
  )`;
}

const selectBlockState = definePreparedQuery('select_block_state', db =>
  db
    .select({
      isAllowed: hasNoUserBlock(
        sql`${sql.placeholder('userId')}::uuid`,
        sql.placeholder('otherUserId'),
      ),
    })
    .from(sql`(values (1)) as single_row`),
);

export async function isEitherUserBlocked(db, userId, otherUserId) {
  const [{isAllowed}] = await selectBlockState(db, {userId, otherUserId});
  return !isAllowed;
}
