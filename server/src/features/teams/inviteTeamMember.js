import {and, eq, isNull} from 'drizzle-orm';

import {getTeamMember, isInTeamOf} from './getTeamMembers.js';
import {emitMembershipChanged} from './membershipEvents.js';
import {users} from '../../db/schema/accounts.js';
import {businesses, teamMembers} from '../../db/schema/businesses.js';
import {notifications} from '../../db/schema/notifications.js';
import {runTransaction} from '../../db/transaction.js';
import {ConflictError, ValidationError} from '../../http/errors.js';
import {LIMITS} from '../../limits.js';
import {assertOwner, lockBusiness} from '../businesses/businessAccess.js';
import {createNotifications} from '../notifications/createNotifications.js';
import {hasNoUserBlock} from '../safety/userBlockRules.js';
import {assignServices} from '../services/serviceAssignments.js';

/** A member of another team can be invited, and accepts after leaving that team. */
async function getInviteeId(tx, {businessId, ownerId, handle}) {
  const [invitee] = await tx
    .select({
      id: users.id,
      status: teamMembers.status,
      ownedBusinessId: businesses.id,
    })
    .from(users)
    .leftJoin(
      teamMembers,
      and(eq(teamMembers.userId, users.id), isInTeamOf(businessId)),
    )
    .leftJoin(businesses, eq(businesses.ownerId, users.id))
    .where(
      and(
        eq(users.handle, handle),
        isNull(users.suspendedAt),
        hasNoUserBlock(users.id, ownerId),
      ),
    );
  if (!invitee) {
    throw new ValidationError(
      {handle: 'unknown_handle'},
      `handle (${handle}) matches no user`,
    );
  }
  if (invitee.status) {
    throw new ConflictError(
      invitee.status === 'invited' ? 'already_invited' : 'already_in_team',
      `handle (${handle}) already has status ${invitee.status} in business ${businessId}`,
    );
  }
  if (invitee.ownedBusinessId) {
    throw new ConflictError(
      'invitee_owns_business',
      `handle (${handle}) owns another business`,
    );
  }
  return invitee.id;
}

/** Inserts the membership, or resets that of a former member. Returns its id. */
async function saveInvite(tx, {businessId, userId}) {
  if (
    (await tx.$count(teamMembers, isInTeamOf(businessId))) >= LIMITS.maxTeamSize
  ) {
    throw new ConflictError(
      'too_many_team_members',
      `business ${businessId} already has ${LIMITS.maxTeamSize} team members`,
    );
  }
  const columns = {status: 'invited', hours: null, createdAt: new Date()};
  const [{id}] = await tx
    .insert(teamMembers)
    .values({businessId, userId, ...columns})
    .onConflictDoUpdate({
      target: [teamMembers.businessId, teamMembers.userId],
      set: columns,
    })
    .returning({id: teamMembers.id});
  return id;
}

/** Replaces the notification of any earlier invite to the same team. */
async function notifyInvitee(tx, {userId, actorUserId, teamMemberId}) {
  await tx
    .delete(notifications)
    .where(
      and(
        eq(notifications.userId, userId),
        eq(notifications.teamMemberId, teamMemberId),
      ),
    );
  await createNotifications(tx, [
    {type: 'team_invite', userId, actorUserId, teamMemberId},
  ]);
}

export async function inviteTeamMember(
  {config, db, io},
  {caller, businessId, handle, serviceIds},
) {
  const ownerId = caller.userId;
  await assertOwner(db, {businessId, userId: ownerId});
  const teamMember = await runTransaction(db, async tx => {
    await lockBusiness(tx, businessId);
    const userId = await getInviteeId(tx, {businessId, ownerId, handle});
    const teamMemberId = await saveInvite(tx, {businessId, userId});
    await assignServices(tx, {businessId, teamMemberId, serviceIds});
    await notifyInvitee(tx, {userId, actorUserId: ownerId, teamMemberId});
    return getTeamMember({config, db: tx}, {caller, teamMemberId});
  });
  emitMembershipChanged(io, teamMember);
  return teamMember;
}
