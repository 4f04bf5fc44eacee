import {eq, isNull, sql} from 'drizzle-orm';

import {categoryEnum} from '../../db/schema/columns.js';
import {posts} from '../../db/schema/posts.js';
import {addMilliseconds, DAY_MS} from '../../time.js';

const RECENT_WINDOW_MS = 7 * DAY_MS;
// A category's newest posts are candidates at any age, so a quiet one has some.
const MIN_CANDIDATE_COUNT = 10;
const CANDIDATES_PER_TRENDING_POST = 10;
const MIN_TRENDING_COUNT = 1;
const MAX_TRENDING_COUNT = 20;
const COMMENT_WEIGHT = 2;

async function markCategory(db, {category, now}) {
  const eligiblePosts = sql`
    select id, created_at, trending_at, like_count + comment_count * ${COMMENT_WEIGHT} as engagement
    from posts
    where ${category ? eq(posts.category, category) : isNull(posts.category)} and not deleted
      and (select suspended_at is null from users where users.id = author_id)`;

  // Ordering by category too lets the index serve `category is null`. A tie
  // goes to a post that is already trending, so that ties do not mark them all.
  await db.execute(sql`
    with candidates as (
      (${eligiblePosts} and created_at > ${addMilliseconds(now, -RECENT_WINDOW_MS)})
      union
      (${eligiblePosts} order by category desc, created_at desc limit ${MIN_CANDIDATE_COUNT})
    ), leaders as (
      select id from candidates
      order by engagement desc, trending_at nulls last, created_at desc
      limit (
        select least(${MAX_TRENDING_COUNT}, greatest(${MIN_TRENDING_COUNT}, count(*) / ${CANDIDATES_PER_TRENDING_POST}))
        from candidates
      )
    )
    update posts set trending_at = ${now}
    where id in (select id from leaders) and trending_at is null`);
}

/**
 * Sets trendingAt on each category's recent posts with the most engagement. It
 * is never cleared, because a post that left the feed would be skipped in paging.
 */
export async function markTrendingPosts({db}) {
  const now = new Date();
  for (const category of [...categoryEnum.enumValues, null]) {
    await markCategory(db, {category, now});
  }
}
