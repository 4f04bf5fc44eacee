import {and, desc, eq, isNotNull, sql} from 'drizzle-orm';

import {findNearbyBusinesses} from './findNearbyBusinesses.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {businesses, services} from '../../db/schema/businesses.js';
import {posts} from '../../db/schema/posts.js';
import {
  buildPage,
  getNewestFirstParameters,
  isOlderThanCursor,
} from '../../http/pagination.js';
import {buildPhotoUrls} from '../media/mediaUrls.js';
import {LINKED_SERVICE_COLUMNS} from '../posts/linkedServices.js';
import {isPostVisibleTo} from '../posts/visibility.js';
import {hasNoUserBlock} from '../safety/userBlockRules.js';

const SOURCE_BUSINESS_COUNT = 100;

const viewerId = sql.placeholder('viewerId');

// A trending post ranks as if it were a week newer. One that starts to trend
// after `rankedAt`, the time of page one, keeps its rank until paging ends.
const rankTime = sql`(${posts.createdAt} + case
  when ${posts.trendingAt} <= ${sql.placeholder('rankedAt')} then interval '168 hours'
  else interval '0'
end)`.mapWith(posts.createdAt);

const performerIds = sql`(
  select member.user_id from team_member_services
  join team_members as member on member.id = team_member_id
  join users on users.id = member.user_id
  where team_member_services.service_id = ${services.id}
    and member.status = 'active' and users.suspended_at is null
)`;

const selectPosts = definePreparedQuery('select_nearby_trending_posts', db => {
  // Sorting before the visibility checks lets the outer query stop at rowLimit.
  const rankedPosts = db
    .select({postId: posts.id, rankTime: rankTime.as('rank_time')})
    .from(services)
    .innerJoin(posts, eq(posts.serviceId, services.id))
    .where(
      and(
        sql`${services.businessId} = any(${sql.placeholder('businessIds')})`,
        services.active,
        isNotNull(posts.coverKey),
        sql`(${posts.category} = ${sql.placeholder('category')}) is not false`,
        isOlderThanCursor(rankTime, posts.id),
      ),
    )
    .orderBy(desc(sql`rank_time`), desc(posts.id))
    .as('ranked_posts');

  return db
    .select({
      id: posts.id,
      mediaType: posts.mediaType,
      coverKey: posts.coverKey,
      rankTime: rankedPosts.rankTime,
      service: {
        ...LINKED_SERVICE_COLUMNS,
        staffUserId: sql`case when ${posts.staffUserId} in ${performerIds} then ${posts.staffUserId} end`,
      },
    })
    .from(rankedPosts)
    .innerJoin(posts, eq(posts.id, rankedPosts.postId))
    .innerJoin(services, eq(services.id, posts.serviceId))
    .innerJoin(businesses, eq(businesses.id, services.businessId))
    .where(
      and(
        isPostVisibleTo(viewerId),
        hasNoUserBlock(businesses.ownerId, viewerId),
        sql`cardinality(array${performerIds}) > 0`,
      ),
    )
    .orderBy(desc(rankedPosts.rankTime), desc(rankedPosts.postId))
    .limit(sql.placeholder('rowLimit'));
});

/** Lists the bookable posts of the nearest businesses, trending and recent ones first. */
export async function listTrendingPosts(
  {config, db},
  {cursor, limit, ...search},
) {
  const rankedAt = cursor?.rankedAt ?? new Date();
  const nearbyRows = await findNearbyBusinesses(db, {
    ...search,
    rowLimit: SOURCE_BUSINESS_COUNT,
  });
  const rows = await selectPosts(db, {
    ...getNewestFirstParameters({cursor, limit}),
    businessIds: nearbyRows.map(row => row.id),
    category: search.category ?? null,
    rankedAt,
    viewerId: search.caller.userId,
  });
  return buildPage(rows, {
    limit,
    getCursor: row => ({time: row.rankTime, id: row.id, rankedAt}),
    serializeRow: ({id, mediaType, coverKey, service}) => ({
      id,
      mediaType,
      coverUrls: buildPhotoUrls(config, coverKey),
      service,
    }),
  });
}
