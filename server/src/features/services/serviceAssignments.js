import {and, eq, inArray} from 'drizzle-orm';

import {listServices} from './listServices.js';
import {teamMemberServices} from '../../db/schema/businesses.js';
import {ValidationError} from '../../http/errors.js';
import {listStaff} from '../teams/listStaff.js';

function assertKnownIds(ids, {knownIds, fieldName, code}) {
  const unknownId = ids.find(id => !knownIds.includes(id));
  if (unknownId) {
    throw new ValidationError(
      {[fieldName]: code},
      `${fieldName} contains ${unknownId}, which does not belong to the business`,
    );
  }
}

async function replaceAssignments(tx, condition, assignments) {
  await tx.delete(teamMemberServices).where(condition);
  if (assignments.length > 0) {
    await tx.insert(teamMemberServices).values(assignments);
  }
}

/** Sets the staff who perform a service. Pending invites keep the services that they name. */
export async function assignStaff(tx, {businessId, serviceId, staffUserIds}) {
  const staff = await listStaff(tx, businessId);
  assertKnownIds(staffUserIds, {
    knownIds: staff.map(({user}) => user.id),
    fieldName: 'staffUserIds',
    code: 'unknown_staff',
  });
  await replaceAssignments(
    tx,
    and(
      eq(teamMemberServices.serviceId, serviceId),
      inArray(
        teamMemberServices.teamMemberId,
        staff.map(({teamMemberId}) => teamMemberId),
      ),
    ),
    staff
      .filter(({user}) => staffUserIds.includes(user.id))
      .map(({teamMemberId}) => ({serviceId, teamMemberId})),
  );
}

/** Sets the services that a team member performs: all of them without `serviceIds`. */
export async function assignServices(
  tx,
  {businessId, teamMemberId, serviceIds},
) {
  const knownIds = (await listServices(tx, businessId)).map(({id}) => id);
  const assignedIds = [...new Set(serviceIds ?? knownIds)];
  assertKnownIds(assignedIds, {
    knownIds,
    fieldName: 'serviceIds',
    code: 'unknown_service',
  });
  await replaceAssignments(
    tx,
    eq(teamMemberServices.teamMemberId, teamMemberId),
    assignedIds.map(serviceId => ({serviceId, teamMemberId})),
  );
}
