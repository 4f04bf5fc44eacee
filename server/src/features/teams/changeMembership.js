import {eq} from 'drizzle-orm';

import {getTeamMember} from './getTeamMembers.js';
import {emitMembershipChanged} from './membershipEvents.js';
import {assertNotStaff} from './singleBusinessRule.js';
import {users} from '../../db/schema/accounts.js';
import {teamMembers} from '../../db/schema/businesses.js';
import {runTransaction} from '../../db/transaction.js';
import {ConflictError, ForbiddenError} from '../../http/errors.js';
import {lockStaffCalendar} from '../appointments/locks.js';
import {assertOwner, lockBusiness} from '../businesses/businessAccess.js';
import {isEitherUserBlocked} from '../safety/userBlockRules.js';
import {assignServices} from '../services/serviceAssignments.js';

/** Runs `applyChange(tx, teamMember, business)` under the business's lock, and returns the changed member. */
async function changeMembership({config, db, io}, request, applyChange) {
  const changedMember = await runTransaction(db, async tx => {
    const loadTeamMember = () => getTeamMember({config, db: tx}, request);
    const {businessId} = await loadTeamMember();
    const business = await lockBusiness(tx, businessId);
    // Load again: status may have changed while this transaction waited for the lock.
    await applyChange(tx, await loadTeamMember(), business);
    return loadTeamMember();
  });
  emitMembershipChanged(io, changedMember);
  return changedMember;
}

function updateMembershipRow(tx, teamMember, columns) {
  return tx
    .update(teamMembers)
    .set(columns)
    .where(eq(teamMembers.id, teamMember.id));
}

function assertOwnMembership(teamMember, caller) {
  if (teamMember.userId !== caller.userId) {
    throw new ForbiddenError(`team member ${teamMember.id} is not the caller`);
  }
}

function createInviteUnavailableError(teamMember) {
  return new ConflictError(
    'invite_unavailable',
    `team member ${teamMember.id} is not a pending invite`,
  );
}

async function endMembership(tx, teamMember) {
  if (teamMember.isOwner) {
    throw new ConflictError(
      'owner_cannot_leave',
      `team member ${teamMember.id} owns the business`,
    );
  }
  await lockStaffCalendar(tx, teamMember.userId);
  await updateMembershipRow(tx, teamMember, {status: 'removed'});
}

/** A client who accepts becomes a professional. Accepting twice has no further effect. */
export function acceptTeamInvite(dependencies, request) {
  return changeMembership(
    dependencies,
    request,
    async (tx, teamMember, business) => {
      assertOwnMembership(teamMember, request.caller);
      const {userId, status} = teamMember;
      if (status === 'active') {
        return;
      }
      if (
        status === 'removed' ||
        business.closedAt ||
        (await isEitherUserBlocked(tx, userId, business.ownerId))
      ) {
        throw createInviteUnavailableError(teamMember);
      }
      await assertNotStaff(tx, userId);
      await tx.update(users).set({role: 'pro'}).where(eq(users.id, userId));
      await updateMembershipRow(tx, teamMember, {status: 'active'});
    },
  );
}

export function declineTeamInvite(dependencies, request) {
  return changeMembership(dependencies, request, (tx, teamMember) => {
    assertOwnMembership(teamMember, request.caller);
    if (teamMember.status === 'active') {
      throw createInviteUnavailableError(teamMember);
    }
    return endMembership(tx, teamMember);
  });
}

export function leaveTeam(dependencies, request) {
  return changeMembership(dependencies, request, (tx, teamMember) => {
    assertOwnMembership(teamMember, request.caller);
    return endMembership(tx, teamMember);
  });
}

export function removeTeamMember(dependencies, request) {
  return changeMembership(dependencies, request, async (tx, teamMember) => {
    await assertOwner(tx, {
      businessId: teamMember.businessId,
      userId: request.caller.userId,
    });
    await endMembership(tx, teamMember);
  });
}

/** The owner may also edit a pending invite. */
export function updateTeamMember(
  dependencies,
  {serviceIds, hours, ...request},
) {
  return changeMembership(dependencies, request, async (tx, teamMember) => {
    const {id: teamMemberId, businessId, status, business} = teamMember;
    if (status !== 'active' && request.caller.userId !== business.ownerId) {
      throw new ForbiddenError(
        `team member ${teamMemberId} has status ${status}`,
      );
    }
    if (status === 'removed') {
      throw new ConflictError(
        'team_member_removed',
        `team member ${teamMemberId} has status removed`,
      );
    }
    if (serviceIds) {
      await assignServices(tx, {businessId, teamMemberId, serviceIds});
    }
    if (hours !== undefined) {
      await updateMembershipRow(tx, teamMember, {hours});
    }
  });
}
