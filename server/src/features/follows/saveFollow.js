import {and, eq, sql} from 'drizzle-orm';

import {users} from '../../db/schema/accounts.js';
import {notifications} from '../../db/schema/notifications.js';
import {follows} from '../../db/schema/posts.js';
import {runTransaction} from '../../db/transaction.js';
import {ApiError, ValidationError} from '../../http/errors.js';
import {createNotifications} from '../notifications/createNotifications.js';
import {getUser} from '../users/getProfile.js';
import {lockUsers} from '../users/lockUsers.js';

async function adjustFollowCounts(tx, {followerId, followeeId}, delta) {
  await tx
    .update(users)
    .set({followingCount: sql`${users.followingCount} + ${delta}`})
    .where(eq(users.id, followerId));
  await tx
    .update(users)
    .set({followerCount: sql`${users.followerCount} + ${delta}`})
    .where(eq(users.id, followeeId));
}

async function removeFollow(tx, {followerId, followeeId}) {
  const {rowCount} = await tx
    .delete(follows)
    .where(
      and(
        eq(follows.followerId, followerId),
        eq(follows.followeeId, followeeId),
      ),
    );
  if (rowCount > 0) {
    await adjustFollowCounts(tx, {followerId, followeeId}, -1);
  }
}

// The notification outlives an unfollow, so following again sends no second one.
async function notifyFolloweeOnce(tx, {followerId, followeeId}) {
  const notificationCount = await tx.$count(
    notifications,
    and(
      eq(notifications.userId, followeeId),
      eq(notifications.actorUserId, followerId),
      eq(notifications.type, 'follow'),
    ),
  );
  if (notificationCount === 0) {
    await createNotifications(tx, [
      {userId: followeeId, type: 'follow', actorUserId: followerId},
    ]);
  }
}

export async function followUser({config, db}, {caller, userId}) {
  if (userId === caller.userId) {
    throw new ValidationError(
      {id: 'cannot_follow_self'},
      `id (${userId}) must not be the caller's`,
    );
  }
  const follow = {followerId: caller.userId, followeeId: userId};
  await runTransaction(db, async tx => {
    await lockUsers(tx, [caller.userId, userId]);
    const {isBlocked} = await getUser({config, db: tx}, {caller, userId});
    if (isBlocked) {
      throw new ApiError(
        403,
        'user_blocked',
        `The caller has blocked user ${userId}`,
      );
    }
    const {rowCount} = await tx
      .insert(follows)
      .values(follow)
      .onConflictDoNothing();
    if (rowCount > 0) {
      await adjustFollowCounts(tx, follow, 1);
      await notifyFolloweeOnce(tx, follow);
    }
  });
}

export async function unfollowUser({db}, {caller, userId}) {
  await runTransaction(db, async tx => {
    await lockUsers(tx, [caller.userId, userId]);
    await removeFollow(tx, {followerId: caller.userId, followeeId: userId});
  });
}

/**
 * Removes the follows in both directions and corrects the counts. Call it in
 * the transaction that inserts a userBlock: its locks exclude a concurrent follow.
 */
export async function removeFollowsBetween(tx, userId, otherUserId) {
  await lockUsers(tx, [userId, otherUserId]);
  await removeFollow(tx, {followerId: userId, followeeId: otherUserId});
  await removeFollow(tx, {followerId: otherUserId, followeeId: userId});
}
