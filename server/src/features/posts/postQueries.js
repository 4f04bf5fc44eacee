import {and, eq, isNotNull, not, sql} from 'drizzle-orm';

import {LINKED_SERVICE_COLUMNS} from './linkedServices.js';
import {POST_SUMMARY_COLUMNS} from './postSummary.js';
import {isPostVisibleTo} from './visibility.js';
import {isInIdList} from '../../db/conditions.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {users} from '../../db/schema/accounts.js';
import {businesses, services} from '../../db/schema/businesses.js';
import {posts} from '../../db/schema/posts.js';
import {isFollowedBy} from '../follows/followState.js';
import {selectBusinessOf} from '../follows/userListItem.js';
import {hasBlocked, hasNoUserBlock} from '../safety/userBlockRules.js';
import {pickUserSummaryColumns} from '../users/userSummary.js';

const viewerId = sql.placeholder('viewerId');

const mediaSql = sql`(
  select coalesce(json_agg(json_build_object(
    'key', key, 'type', type, 'width', width, 'height', height, 'durationMs', duration_ms
  ) order by array_position(${posts.mediaKeys}, key)), '[]')
  from media where key = any(${posts.mediaKeys})
)`;

const taggedUsersSql = sql`(
  select coalesce(json_agg(json_build_object(
    'id', tagged.id, 'role', tagged.role, 'handle', tagged.handle,
    'displayName', tagged.display_name, 'avatarKey', tagged.avatar_key
  ) order by tagged.handle), '[]')
  from tags
  join users as tagged on tagged.id = tagged_user_id
  where post_id = ${posts.id} and tagged.suspended_at is null
    and ${hasNoUserBlock(sql`tagged_user_id`, viewerId)}
)`;

const bookingCountSql = sql`case when ${posts.authorId} = ${viewerId} then (
  select count(*)::integer from appointments
  where post_id = ${posts.id} and status in ('confirmed', 'completed', 'no_show')
) end`;

// Empty when the post has no service that the viewer can book.
const bookableStaffIdsSql = sql`array(
  select member.user_id from team_member_services
  join team_members as member on member.id = team_member_id
  join users as staff on staff.id = member.user_id
  where team_member_services.service_id = ${services.id}
    and member.status = 'active' and staff.suspended_at is null
    and ${and(services.active, businesses.isListed, not(hasBlocked(businesses.ownerId, viewerId)))}
)`;

function definePostQuery(name, postCondition) {
  return definePreparedQuery(name, db =>
    db
      .select({
        summary: POST_SUMMARY_COLUMNS,
        author: pickUserSummaryColumns(users),
        authorBusiness: selectBusinessOf(posts.authorId),
        isFollowingAuthor: isFollowedBy(posts.authorId, viewerId),
        media: mediaSql,
        taggedUsers: taggedUsersSql,
        isLiked: sql`exists (select from likes where post_id = ${posts.id} and user_id = ${viewerId})`,
        isTrending: isNotNull(posts.trendingAt),
        bookingCount: bookingCountSql,
        service: {
          ...LINKED_SERVICE_COLUMNS,
          staffUserId: posts.staffUserId,
          bookableStaffIds: bookableStaffIdsSql,
        },
      })
      .from(posts)
      .innerJoin(users, eq(users.id, posts.authorId))
      .leftJoin(services, eq(services.id, posts.serviceId))
      .leftJoin(businesses, eq(businesses.id, services.businessId))
      .where(and(postCondition, isPostVisibleTo(viewerId))),
  );
}

export const selectPost = definePostQuery(
  'select_post',
  eq(posts.id, sql.placeholder('postId')),
);

export const selectPosts = definePostQuery(
  'select_posts',
  isInIdList(posts.id, 'postIds'),
);
