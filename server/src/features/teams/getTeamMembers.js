import {and, eq, isNull, ne, or, sql} from 'drizzle-orm';

import {users} from '../../db/schema/accounts.js';
import {businesses, teamMembers} from '../../db/schema/businesses.js';
import {NotFoundError} from '../../http/errors.js';
import {buildPage} from '../../http/pagination.js';
import {getStaffAccess} from '../businesses/businessAccess.js';
import {buildPhotoUrls} from '../media/mediaUrls.js';
import {hasNoUserBlock} from '../safety/userBlockRules.js';
import {
  pickUserSummaryColumns,
  serializeUserSummary,
} from '../users/userSummary.js';

const serviceIdsSql = sql`to_json(array(
  select services.id
  from team_member_services join services on services.id = service_id
  where team_member_id = ${teamMembers.id}
  order by services.created_at, services.id
))`;

const activeServicesSql = sql`to_json(array(
  select json_build_object('id', id, 'name', name, 'durationMin', duration_min)
  from services
  where business_id = ${businesses.id} and active
  order by created_at, id
))`;

/** A membership is visible to its user and to the business's owner. */
function selectVisibleTeamMembers(db, viewerId, condition) {
  return db
    .select({
      id: teamMembers.id,
      businessId: teamMembers.businessId,
      userId: teamMembers.userId,
      status: teamMembers.status,
      hours: teamMembers.hours,
      serviceIds: serviceIdsSql,
      createdAt: teamMembers.createdAt,
      user: pickUserSummaryColumns(users),
      business: {
        id: businesses.id,
        ownerId: businesses.ownerId,
        name: businesses.name,
        address: businesses.address,
        coverKey: businesses.coverKey,
        hours: businesses.hours,
        services: activeServicesSql,
      },
    })
    .from(teamMembers)
    .innerJoin(users, eq(users.id, teamMembers.userId))
    .innerJoin(businesses, eq(businesses.id, teamMembers.businessId))
    .where(
      and(
        condition,
        or(eq(teamMembers.userId, viewerId), eq(businesses.ownerId, viewerId)),
      ),
    );
}

function serializeTeamMember(config, row) {
  const {coverKey, ...business} = row.business;
  return {
    ...row,
    isOwner: row.userId === business.ownerId,
    user: serializeUserSummary(config, row.user),
    business: {...business, cover: buildPhotoUrls(config, coverKey)},
  };
}

async function loadPage({config, db}, {caller, cursor, limit}, condition) {
  const isAfterCursor =
    cursor &&
    sql`(${teamMembers.createdAt}, ${teamMembers.id}) > (${cursor.time}, ${cursor.id})`;
  const rows = await selectVisibleTeamMembers(
    db,
    caller.userId,
    and(condition, isAfterCursor),
  )
    .orderBy(teamMembers.createdAt, teamMembers.id)
    .limit(limit + 1);
  return buildPage(rows, {
    limit,
    getCursor: row => ({time: row.createdAt, id: row.id}),
    serializeRow: row => serializeTeamMember(config, row),
  });
}

/** SQL condition that a team_members row is an active or invited member of `businessId`. */
export function isInTeamOf(businessId) {
  return and(
    eq(teamMembers.businessId, businessId),
    ne(teamMembers.status, 'removed'),
  );
}

export async function getTeamMember({config, db}, {caller, teamMemberId}) {
  const [row] = await selectVisibleTeamMembers(
    db,
    caller.userId,
    eq(teamMembers.id, teamMemberId),
  );
  if (!row) {
    throw new NotFoundError('team member', teamMemberId);
  }
  return serializeTeamMember(config, row);
}

export async function listTeamMembers(dependencies, {businessId, ...request}) {
  await getStaffAccess(dependencies.db, {
    businessId,
    userId: request.caller.userId,
    resourceName: 'team',
  });
  return loadPage(dependencies, request, isInTeamOf(businessId));
}

export function listTeamInvites(dependencies, request) {
  const {userId} = request.caller;
  return loadPage(
    dependencies,
    request,
    and(
      eq(teamMembers.userId, userId),
      eq(teamMembers.status, 'invited'),
      isNull(businesses.closedAt),
      hasNoUserBlock(businesses.ownerId, userId),
    ),
  );
}
