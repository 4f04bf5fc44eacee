import {and, eq, sql} from 'drizzle-orm';

import {definePreparedQuery} from '../../db/preparedQuery.js';
import {businesses, teamMembers} from '../../db/schema/businesses.js';
import {ForbiddenError, NotFoundError} from '../../http/errors.js';

/** SQL condition that a team_members row makes `userId` staff. */
export function isActiveMembershipOf(userId) {
  return and(
    eq(teamMembers.userId, userId),
    sql`${teamMembers.status} = 'active'`,
  );
}

const selectAccess = definePreparedQuery('select_business_access', db =>
  db
    .select({ownerId: businesses.ownerId, teamMemberId: teamMembers.id})
    .from(businesses)
    .leftJoin(
      teamMembers,
      and(
        eq(teamMembers.businessId, businesses.id),
        isActiveMembershipOf(sql.placeholder('userId')),
      ),
    )
    .where(eq(businesses.id, sql.placeholder('businessId'))),
);

/** Returns `{isOwner, isStaff}`. Throws 404 if the business does not exist. */
export async function getBusinessAccess(db, {businessId, userId}) {
  const [row] = await selectAccess(db, {businessId, userId});
  if (!row) {
    throw new NotFoundError('business', businessId);
  }
  return {isOwner: row.ownerId === userId, isStaff: row.teamMemberId !== null};
}

export async function assertOwner(db, {businessId, userId}) {
  const {isOwner} = await getBusinessAccess(db, {businessId, userId});
  if (!isOwner) {
    throw new ForbiddenError(`The caller does not own business ${businessId}`);
  }
}

/** Returns `{isOwner}`. Throws 404 for `resourceName`, which only staff may see. */
export async function getStaffAccess(db, {businessId, userId, resourceName}) {
  const {isOwner, isStaff} = await getBusinessAccess(db, {businessId, userId});
  if (!isStaff) {
    throw new NotFoundError(`${resourceName} of business`, businessId);
  }
  return {isOwner};
}

/** Returns the business's row. Its lock serializes changes to settings, services and team. */
export async function lockBusiness(tx, businessId) {
  const [business] = await tx
    .select()
    .from(businesses)
    .where(eq(businesses.id, businessId))
    .for('no key update');
  return business;
}
