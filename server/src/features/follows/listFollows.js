import {and, desc, eq, isNull, sql} from 'drizzle-orm';

import {serializeUserListItem, USER_LIST_ITEM_COLUMNS} from './userListItem.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {users} from '../../db/schema/accounts.js';
import {follows} from '../../db/schema/posts.js';
import {
  buildPage,
  getNewestFirstParameters,
  isOlderThanCursor,
} from '../../http/pagination.js';
import {hasNoUserBlock} from '../safety/userBlockRules.js';
import {getUser} from '../users/getProfile.js';

/** Returns a use case that lists `listedColumn` of the follows whose `subjectColumn` is userId. */
function defineFollowList(queryName, {subjectColumn, listedColumn}) {
  const selectUsers = definePreparedQuery(queryName, db =>
    db
      .select({...USER_LIST_ITEM_COLUMNS, followedAt: follows.createdAt})
      .from(follows)
      .innerJoin(users, eq(users.id, listedColumn))
      .where(
        and(
          eq(subjectColumn, sql.placeholder('userId')),
          isOlderThanCursor(follows.createdAt, listedColumn),
          hasNoUserBlock(listedColumn, sql.placeholder('viewerId')),
          isNull(users.suspendedAt),
        ),
      )
      .orderBy(desc(follows.createdAt), desc(listedColumn))
      .limit(sql.placeholder('rowLimit')),
  );

  return async ({config, db}, {caller, userId, ...page}) => {
    await getUser({config, db}, {caller, userId});
    const rows = await selectUsers(db, {
      userId,
      viewerId: caller.userId,
      ...getNewestFirstParameters(page),
    });
    return buildPage(rows, {
      limit: page.limit,
      getCursor: row => ({time: row.followedAt, id: row.summary.id}),
      serializeRow: row => serializeUserListItem(config, row),
    });
  };
}

export const listFollowers = defineFollowList('select_followers', {
  subjectColumn: follows.followeeId,
  listedColumn: follows.followerId,
});

export const listFollowing = defineFollowList('select_following', {
  subjectColumn: follows.followerId,
  listedColumn: follows.followeeId,
});
