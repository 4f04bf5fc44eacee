import {and, desc, eq, sql} from 'drizzle-orm';

import {definePreparedQuery} from '../../db/preparedQuery.js';
import {users} from '../../db/schema/accounts.js';
import {userBlocks} from '../../db/schema/safety.js';
import {runTransaction} from '../../db/transaction.js';
import {ValidationError} from '../../http/errors.js';
import {
  buildPage,
  getNewestFirstParameters,
  isOlderThanCursor,
} from '../../http/pagination.js';
import {removeFollowsBetween} from '../follows/saveFollow.js';
import {
  pickUserSummaryColumns,
  serializeUserSummary,
} from '../users/userSummary.js';

const selectBlockedUsers = definePreparedQuery('select_blocked_users', db =>
  db
    .select({user: pickUserSummaryColumns(users), time: userBlocks.createdAt})
    .from(userBlocks)
    .innerJoin(users, eq(users.id, userBlocks.blockedId))
    .where(
      and(
        eq(userBlocks.blockerId, sql.placeholder('blockerId')),
        isOlderThanCursor(userBlocks.createdAt, userBlocks.blockedId),
      ),
    )
    .orderBy(desc(userBlocks.createdAt), desc(userBlocks.blockedId))
    .limit(sql.placeholder('rowLimit')),
);

/** An unknown `userId` violates the foreign key, which the error handler maps to 404. */
export async function blockUser({db}, {caller, userId}) {
  if (userId === caller.userId) {
    throw new ValidationError(
      {userId: 'cannot_block_self'},
      `userId (${userId}) must not be the caller's`,
    );
  }
  await runTransaction(db, async tx => {
    await removeFollowsBetween(tx, caller.userId, userId);
    await tx
      .insert(userBlocks)
      .values({blockerId: caller.userId, blockedId: userId})
      .onConflictDoNothing();
  });
}

export async function unblockUser({db}, {caller, userId}) {
  await db
    .delete(userBlocks)
    .where(
      and(
        eq(userBlocks.blockerId, caller.userId),
        eq(userBlocks.blockedId, userId),
      ),
    );
}

export async function listBlockedUsers({config, db}, {caller, cursor, limit}) {
  const rows = await selectBlockedUsers(db, {
    blockerId: caller.userId,
    ...getNewestFirstParameters({cursor, limit}),
  });
  return buildPage(rows, {
    limit,
    getCursor: ({user, time}) => ({time, id: user.id}),
    serializeRow: ({user}) => serializeUserSummary(config, user),
  });
}
