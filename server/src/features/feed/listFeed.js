import {and, eq, not, sql} from 'drizzle-orm';

import {definePreparedQuery} from '../../db/preparedQuery.js';
import {posts} from '../../db/schema/posts.js';
import {
  buildPage,
  getNewestFirstParameters,
  isOlderThanCursor,
} from '../../http/pagination.js';
import {loadPosts} from '../posts/loadPosts.js';
import {isUserVisibleTo} from '../posts/visibility.js';

// Scanning this many timeline entries costs less than one index lookup by author.
const SCANNED_POSTS_PER_FOLLOWEE = sql.raw('8');

const viewerId = sql`${sql.placeholder('viewerId')}::uuid`;
const rowLimit = sql.placeholder('rowLimit');
const followeeIds = sql`select followee_id from follows where follower_id = ${viewerId}`;
const isAuthorVisible = isUserVisibleTo(sql`author_id`, viewerId);
const newestFirst = sql`order by created_at desc, id desc`;

/**
 * A page is the newest of three lists, none of which grows with the posts table:
 * - `scanned` filters the newest posts by author. It fills a page at once for a
 *   viewer who follows many active authors, and its scan is bounded.
 * - `looked_up` reads each author's newest posts. It runs only if `scanned` is
 *   short. `offset 0` keeps the visibility check after the sort, on one page of rows.
 * - `trending` reads its own partial index.
 */
function defineFeedQuery(name, categoryCondition) {
  const candidates = sql`
    select id, created_at, author_id from posts
    where ${and(not(posts.deleted), isOlderThanCursor(posts.createdAt, posts.id), categoryCondition)}`;

  return definePreparedQuery(name, db =>
    db
      .select({id: sql`id`, time: sql`created_at`.mapWith(posts.createdAt)})
      .from(
        sql`(
      with scanned as (
        select * from (
          ${candidates} ${newestFirst}
          limit (select following_count * ${SCANNED_POSTS_PER_FOLLOWEE} from users where id = ${viewerId})
        ) as timeline
        where (author_id = ${viewerId} or author_id in (${followeeIds})) and ${isAuthorVisible}
        ${newestFirst} limit ${rowLimit}
      ), looked_up as (
        select * from (
          select authored.* from (${followeeIds} union all select ${viewerId}) as authors (user_id)
          cross join lateral (
            ${candidates} and author_id = authors.user_id ${newestFirst} limit ${rowLimit}
          ) as authored
          ${newestFirst} offset 0
        ) as merged
        where (select count(*) from scanned) < ${rowLimit} and ${isAuthorVisible}
        ${newestFirst} limit ${rowLimit}
      ), trending as (
        ${candidates} and trending_at is not null and ${isAuthorVisible}
        ${newestFirst} limit ${rowLimit}
      )
      select * from scanned union select * from looked_up union select * from trending
    ) as entries`,
      )
      .orderBy(sql`created_at desc, id desc`)
      .limit(rowLimit),
  );
}

const selectFeed = defineFeedQuery('select_feed');
const selectCategoryFeed = defineFeedQuery(
  'select_category_feed',
  eq(posts.category, sql.placeholder('category')),
);

export async function listFeed(dependencies, {caller, category, ...page}) {
  const selectEntries = category ? selectCategoryFeed : selectFeed;
  const entries = await selectEntries(dependencies.db, {
    viewerId: caller.userId,
    category,
    ...getNewestFirstParameters(page),
  });
  const {items: postIds, nextCursor} = buildPage(entries, {
    limit: page.limit,
    getCursor: entry => entry,
    serializeRow: entry => entry.id,
  });
  return {items: await loadPosts(dependencies, {caller, postIds}), nextCursor};
}
