import {and, eq, isNull, not, sql} from 'drizzle-orm';

import {pickUserSummaryColumns, serializeUserSummary} from './userSummary.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {accounts, users} from '../../db/schema/accounts.js';
import {businesses, teamMembers} from '../../db/schema/businesses.js';
import {ApiError, NotFoundError} from '../../http/errors.js';
import {formatIdentifier} from '../auth/identifiers.js';
import {isActiveMembershipOf} from '../businesses/businessAccess.js';
import {isFollowedBy} from '../follows/followState.js';
import {hasBlocked} from '../safety/userBlockRules.js';

const viewerId = sql.placeholder('viewerId');

function buildProfileQuery(db, extraColumns) {
  return db
    .select({
      summary: pickUserSummaryColumns(users),
      business: {
        id: businesses.id,
        name: businesses.name,
        timezone: businesses.timezone,
      },
      ownerId: businesses.ownerId,
      bio: users.bio,
      postCount: users.postCount,
      followerCount: users.followerCount,
      followingCount: users.followingCount,
      createdAt: users.createdAt,
      ...extraColumns,
    })
    .from(users)
    .leftJoin(teamMembers, isActiveMembershipOf(users.id))
    .leftJoin(businesses, eq(businesses.id, teamMembers.businessId));
}

const selectCurrentUser = definePreparedQuery('select_current_user', db =>
  buildProfileQuery(db, {
    authId: users.authId,
    identifier: accounts.identifier,
    phone: users.phone,
    hasAnsweredPhonePrompt: users.hasAnsweredPhonePrompt,
    teamMemberId: teamMembers.id,
  })
    .innerJoin(accounts, eq(accounts.id, users.authId))
    .where(eq(users.authId, sql.placeholder('accountId'))),
);

const selectUser = definePreparedQuery('select_user', db =>
  buildProfileQuery(db, {
    isFollowing: isFollowedBy(users.id, viewerId),
    isBlocked: hasBlocked(viewerId, users.id),
  }).where(
    and(
      eq(users.id, sql.placeholder('userId')),
      isNull(users.suspendedAt),
      not(hasBlocked(users.id, viewerId)),
    ),
  ),
);

function serializeProfile(config, {summary, business, ownerId, ...columns}) {
  return {
    ...serializeUserSummary(config, summary),
    ...columns,
    business: business && {...business, isOwner: ownerId === summary.id},
  };
}

export async function getCurrentUser({config, db}, accountId) {
  const [row] = await selectCurrentUser(db, {accountId});
  if (!row) {
    throw new ApiError(
      404,
      'profile_required',
      `account ${accountId} has no profile`,
    );
  }
  return {
    ...serializeProfile(config, row),
    formattedIdentifier: formatIdentifier(row.identifier),
  };
}

/** A suspended user, and one who has blocked the caller, are not found. */
export async function getUser({config, db}, {caller, userId}) {
  const [row] = await selectUser(db, {userId, viewerId: caller.userId});
  if (!row) {
    throw new NotFoundError('user', userId);
  }
  return serializeProfile(config, row);
}
