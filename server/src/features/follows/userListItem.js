import {sql} from 'drizzle-orm';

import {isFollowedBy} from './followState.js';
import {users} from '../../db/schema/accounts.js';
import {isActiveMembershipOf} from '../businesses/businessAccess.js';
import {
  pickUserSummaryColumns,
  serializeUserSummary,
} from '../users/userSummary.js';

/** SQL for the `{id, name}` of the business at which `userId` is staff, or null. */
export function selectBusinessOf(userId) {
  return sql`(
    select json_build_object('id', employer.id, 'name', employer.name)
    from team_members
    join businesses as employer on employer.id = team_members.business_id
    where ${isActiveMembershipOf(userId)}
  )`;
}

/** For a query that joins users and has the placeholder `viewerId`. */
export const USER_LIST_ITEM_COLUMNS = {
  summary: pickUserSummaryColumns(users),
  business: selectBusinessOf(users.id),
  followerCount: users.followerCount,
  isFollowing: isFollowedBy(users.id, sql.placeholder('viewerId')),
};

export function serializeUserListItem(
  config,
  {summary, business, followerCount, isFollowing},
) {
  return {
    ...serializeUserSummary(config, summary),
    business,
    followerCount,
    isFollowing,
  };
}
