import {and, eq, isNotNull} from 'drizzle-orm';

import {closeBusiness} from './closeBusiness.js';
import {announceClosure, buildClosure} from './closureEvents.js';
import {
  findBusinessOfUser,
  getCancellingParty,
  isCancelledByDeletion,
  isDepositKept,
  listEndingMemberships,
} from './deletionScope.js';
import {eraseMedia, eraseSocialActivity} from './eraseContent.js';
import {lockForDeletion} from './lockForDeletion.js';
import {accounts} from '../../db/schema/accounts.js';
import {appointments} from '../../db/schema/appointments.js';
import {runTransaction} from '../../db/transaction.js';
import {ConflictError} from '../../http/errors.js';
import {lockAppointments} from '../appointments/locks.js';
import {cancelLockedAppointment} from '../appointments/transitions.js';
import {eraseReports} from '../safety/eraseReports.js';

function assertKeptDepositCount(rows, scope, expectedKeptDepositCount) {
  const keptDepositCount = rows.filter(row => isDepositKept(row, scope)).length;
  if (keptDepositCount > expectedKeptDepositCount) {
    throw new ConflictError(
      'refund_changed',
      `keptDepositCount (${keptDepositCount}) exceeds expectedKeptDepositCount (${expectedKeptDepositCount})`,
    );
  }
}

async function cancelUpcomingAppointments(tx, scope, expectedKeptDepositCount) {
  const rows = await lockAppointments(tx, isCancelledByDeletion(scope));
  assertKeptDepositCount(rows, scope, expectedKeptDepositCount);
  for (const appointment of rows) {
    await cancelLockedAppointment(tx, appointment, {
      reason: getCancellingParty(appointment, scope),
      actorUserId: scope.userId,
      now: scope.now,
    });
  }
  return rows;
}

async function eraseClientNotes(tx, userId) {
  await tx
    .update(appointments)
    .set({note: null})
    .where(
      and(eq(appointments.clientUserId, userId), isNotNull(appointments.note)),
    );
}

/** Returns the closure to pass to announceClosure. */
export async function deleteAccountRows(
  tx,
  caller,
  expectedKeptDepositCount = Infinity,
) {
  const {accountId, userId} = caller;
  await lockForDeletion(tx, caller);

  const {ownedBusiness} = await findBusinessOfUser(tx, userId);
  const scope = {userId, ownedBusiness, now: new Date()};
  const endedMemberships = await listEndingMemberships(tx, scope);
  const cancelledAppointments = await cancelUpcomingAppointments(
    tx,
    scope,
    expectedKeptDepositCount,
  );
  if (ownedBusiness) {
    await closeBusiness(tx, ownedBusiness);
  }
  await eraseClientNotes(tx, userId);
  await eraseSocialActivity(tx, userId);
  await eraseReports(tx, userId);
  await eraseMedia(tx, caller);
  // Foreign keys delete the remaining rows, or set their references to null.
  await tx.delete(accounts).where(eq(accounts.id, accountId));
  return buildClosure({userId, cancelledAppointments, endedMemberships});
}

/** `caller.userId` is null for an account with no profile, and then matches no row. */
export async function deleteAccount(
  dependencies,
  {caller, expectedKeptDepositCount},
) {
  const closure = await runTransaction(dependencies.db, tx =>
    deleteAccountRows(tx, caller, expectedKeptDepositCount),
  );
  announceClosure(dependencies, closure);
}
