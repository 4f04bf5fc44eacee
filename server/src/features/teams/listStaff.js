import {and, eq, isNull, sql} from 'drizzle-orm';

import {definePreparedQuery} from '../../db/preparedQuery.js';
import {users} from '../../db/schema/accounts.js';
import {teamMembers} from '../../db/schema/businesses.js';
import {isActiveMembershipOf} from '../businesses/businessAccess.js';
import {pickUserSummaryColumns} from '../users/userSummary.js';

const selectStaff = definePreparedQuery('select_business_staff', db =>
  db
    .select({
      user: pickUserSummaryColumns(users),
      teamMemberId: teamMembers.id,
      hours: teamMembers.hours,
    })
    .from(teamMembers)
    .innerJoin(users, isActiveMembershipOf(users.id))
    .where(
      and(
        eq(teamMembers.businessId, sql.placeholder('businessId')),
        isNull(users.suspendedAt),
      ),
    )
    .orderBy(teamMembers.createdAt, teamMembers.id),
);

/** Returns `{user, teamMemberId, hours}` for each bookable staff member, the owner first. */
export function listStaff(db, businessId) {
  return selectStaff(db, {businessId});
}
