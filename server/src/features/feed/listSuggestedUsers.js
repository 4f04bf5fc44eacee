import {and, desc, eq, isNotNull, ne, not, sql} from 'drizzle-orm';

import {definePreparedQuery} from '../../db/preparedQuery.js';
import {users} from '../../db/schema/accounts.js';
import {posts} from '../../db/schema/posts.js';
import {
  serializeUserListItem,
  USER_LIST_ITEM_COLUMNS,
} from '../follows/userListItem.js';
import {isUserVisibleTo} from '../posts/visibility.js';

const SAMPLED_POST_COUNT = 200;
const SUGGESTION_COUNT = 12;

const viewerId = sql.placeholder('viewerId');

const selectSuggestedUsers = definePreparedQuery(
  'select_suggested_users',
  db => {
    const trendingPosts = db
      .select({authorId: posts.authorId})
      .from(posts)
      .where(isNotNull(posts.trendingAt))
      .orderBy(desc(posts.createdAt))
      .limit(SAMPLED_POST_COUNT)
      .as('trending_posts');
    const authors = db
      .selectDistinct({authorId: trendingPosts.authorId})
      .from(trendingPosts)
      .as('authors');
    return db
      .select(USER_LIST_ITEM_COLUMNS)
      .from(users)
      .innerJoin(authors, eq(authors.authorId, users.id))
      .where(
        and(
          ne(users.id, viewerId),
          not(USER_LIST_ITEM_COLUMNS.isFollowing),
          isUserVisibleTo(users.id, viewerId),
        ),
      )
      .orderBy(desc(users.followerCount), users.id)
      .limit(SUGGESTION_COUNT);
  },
);

/** The most followed authors of the newest trending posts, less those whom the caller follows. */
export async function listSuggestedUsers({config, db}, {caller}) {
  const rows = await selectSuggestedUsers(db, {viewerId: caller.userId});
  return {
    items: rows.map(row => serializeUserListItem(config, row)),
    nextCursor: null,
  };
}
