import {eq} from 'drizzle-orm';

import {findBusinessOfUser, listStaffUserIds} from './deletionScope.js';
import {acquireAdvisoryLock} from '../../db/advisoryLock.js';
import {accounts, users} from '../../db/schema/accounts.js';
import {lockStaffCalendar} from '../appointments/locks.js';
import {lockBusiness} from '../businesses/businessAccess.js';

// Users who follow each other would deadlock on each other's counts.
async function serializeDeletions(tx) {
  await acquireAdvisoryLock(tx, 'account_deletion');
}

/** Locks the user's calendar or, for an owner, the business and all of its calendars. */
export async function lockCalendars(tx, userId) {
  const {ownedBusiness} = await findBusinessOfUser(tx, userId);
  if (!ownedBusiness) {
    await lockStaffCalendar(tx, userId);
    return;
  }
  await lockBusiness(tx, ownedBusiness.id);
  for (const staffUserId of await listStaffUserIds(tx, ownedBusiness.id)) {
    await lockStaffCalendar(tx, staffUserId);
  }
}

// FOR UPDATE conflicts with every insert that references either row.
async function lockAccount(tx, accountId) {
  await tx
    .select({id: accounts.id})
    .from(accounts)
    .innerJoin(users, eq(users.authId, accounts.id))
    .where(eq(accounts.id, accountId))
    .for('update');
}

/**
 * Waits for the bookings and other writes in flight, and excludes later ones.
 * A booking locks a calendar before it references a user, hence the order.
 */
export async function lockForDeletion(tx, {accountId, userId}) {
  await serializeDeletions(tx);
  await lockCalendars(tx, userId);
  await lockAccount(tx, accountId);
}
