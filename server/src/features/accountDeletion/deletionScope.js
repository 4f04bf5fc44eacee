import {and, eq, getTableColumns, gt, ne, or} from 'drizzle-orm';

import {appointments} from '../../db/schema/appointments.js';
import {businesses, teamMembers} from '../../db/schema/businesses.js';
import {calculateRefundCents} from '../appointments/refundPolicy.js';
import {isActiveMembershipOf} from '../businesses/businessAccess.js';

/** Returns the business where `userId` is staff, as `{ownedBusiness}` or `{employer}`, or `{}`. */
export async function findBusinessOfUser(db, userId) {
  const [business] = await db
    .select(getTableColumns(businesses))
    .from(teamMembers)
    .innerJoin(businesses, eq(businesses.id, teamMembers.businessId))
    .where(isActiveMembershipOf(userId));
  return business?.ownerId === userId
    ? {ownedBusiness: business}
    : {employer: business};
}

/** Returns the ids of the owner and the active team members, in ascending order. */
export async function listStaffUserIds(db, businessId) {
  const rows = await db
    .select({userId: teamMembers.userId})
    .from(teamMembers)
    .where(
      and(
        eq(teamMembers.businessId, businessId),
        eq(teamMembers.status, 'active'),
      ),
    )
    .orderBy(teamMembers.userId);
  return rows.map(row => row.userId);
}

/** Returns the memberships and invites of the user and of their business. */
export function listEndingMemberships(db, {userId, ownedBusiness}) {
  return db
    .select({
      id: teamMembers.id,
      businessId: teamMembers.businessId,
      userId: teamMembers.userId,
      business: {ownerId: businesses.ownerId},
    })
    .from(teamMembers)
    .innerJoin(businesses, eq(businesses.id, teamMembers.businessId))
    .where(
      and(
        ne(teamMembers.status, 'removed'),
        or(
          eq(teamMembers.userId, userId),
          ownedBusiness && eq(teamMembers.businessId, ownedBusiness.id),
        ),
      ),
    );
}

/** SQL condition that an appointment is a hold, or is confirmed and has not started. */
export function isUpcoming(now) {
  return or(
    eq(appointments.status, 'pending_payment'),
    and(eq(appointments.status, 'confirmed'), gt(appointments.start, now)),
  );
}

/** SQL condition that deleting the account of `userId` cancels an appointment. */
export function isCancelledByDeletion({userId, ownedBusiness, now}) {
  return and(
    isUpcoming(now),
    or(
      eq(appointments.clientUserId, userId),
      ownedBusiness && eq(appointments.businessId, ownedBusiness.id),
    ),
  );
}

export function getCancellingParty(appointment, {ownedBusiness}) {
  return appointment.businessId === ownedBusiness?.id ? 'staff' : 'client';
}

export function isDepositRefunded(appointment, scope) {
  const cancelledBy = getCancellingParty(appointment, scope);
  return calculateRefundCents(appointment, {cancelledBy, now: scope.now}) > 0;
}

export function isDepositKept(appointment, scope) {
  return (
    appointment.depositStatus === 'paid' &&
    !isDepositRefunded(appointment, scope)
  );
}
