import {teamMembers} from '../../db/schema/businesses.js';
import {ConflictError} from '../../http/errors.js';
import {isActiveMembershipOf} from '../businesses/businessAccess.js';
import {lockUsers} from '../users/lockUsers.js';

/**
 * Throws 409 if `userId` owns or belongs to a business. Locks the user's row,
 * so that the result holds until the transaction ends.
 */
export async function assertNotStaff(tx, userId) {
  await lockUsers(tx, [userId]);
  if ((await tx.$count(teamMembers, isActiveMembershipOf(userId))) > 0) {
    throw new ConflictError(
      'already_in_business',
      `user ${userId} owns or belongs to a business`,
    );
  }
}
