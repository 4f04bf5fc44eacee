import {and, eq} from 'drizzle-orm';

import {resolveSubjectReports} from './reportQueue.js';
import {users} from '../../db/schema/accounts.js';
import {appointments} from '../../db/schema/appointments.js';
import {businesses} from '../../db/schema/businesses.js';
import {runTransaction} from '../../db/transaction.js';
import {ConflictError, NotFoundError} from '../../http/errors.js';
import {enqueueJob} from '../../jobs/enqueueJob.js';
import {buildClosure} from '../accountDeletion/closureEvents.js';
import {deleteAccountRows} from '../accountDeletion/deleteAccount.js';
import {isUpcoming} from '../accountDeletion/deletionScope.js';
import {lockCalendars} from '../accountDeletion/lockForDeletion.js';
import {lockAppointments} from '../appointments/locks.js';
import {cancelLockedAppointment} from '../appointments/transitions.js';
import {refreshListing} from '../businesses/refreshListing.js';

async function getUserByHandle(tx, handle) {
  const [user] = await tx
    .select({
      userId: users.id,
      accountId: users.authId,
      suspendedAt: users.suspendedAt,
    })
    .from(users)
    .where(eq(users.handle, handle));
  if (!user) {
    throw new NotFoundError('user', `@${handle}`);
  }
  return user;
}

/** Sets or clears the user's suspendedAt and their business's closedAt. Returns that business's id, if any. */
async function setSuspendedAt(tx, userId, suspendedAt) {
  const [business] = await tx
    .update(businesses)
    .set({closedAt: suspendedAt})
    .where(eq(businesses.ownerId, userId))
    .returning({id: businesses.id});
  await tx.update(users).set({suspendedAt}).where(eq(users.id, userId));
  if (business) {
    await refreshListing(tx, business.id);
  }
  return business?.id;
}

// Guests' appointments stay: they have no deposit, and a guest cannot be notified.
async function cancelClientAppointments(tx, {businessId, ownerId, now}) {
  const rows = await lockAppointments(
    tx,
    and(
      eq(appointments.businessId, businessId),
      eq(appointments.source, 'app'),
      isUpcoming(now),
    ),
  );
  for (const appointment of rows) {
    await cancelLockedAppointment(tx, appointment, {
      reason: 'staff',
      actorUserId: ownerId,
      now,
    });
  }
  return rows;
}

/**
 * Resolves to `{cancelledCount}`. Reports of the user's content stay open,
 * because a suspension removes no content.
 */
export function suspendAccount({db}, {handle}) {
  return runTransaction(db, async tx => {
    const {userId} = await getUserByHandle(tx, handle);
    await lockCalendars(tx, userId);
    const now = new Date();
    const businessId = await setSuspendedAt(tx, userId, now);
    const cancelledAppointments = businessId
      ? await cancelClientAppointments(tx, {businessId, ownerId: userId, now})
      : [];
    await resolveSubjectReports(
      tx,
      {subjectType: 'user', subjectId: userId},
      'suspended',
    );
    const closure = buildClosure({userId, cancelledAppointments});
    await enqueueJob(tx, 'announceClosure', closure);
    return {cancelledCount: cancelledAppointments.length};
  });
}

export function reinstateAccount({db}, {handle}) {
  return runTransaction(db, async tx => {
    const {userId} = await getUserByHandle(tx, handle);
    await setSuspendedAt(tx, userId, null);
  });
}

/** Resolves to `{cancelledCount}`. Refuses an active account, which a mistyped `handle` could name. */
export function deleteSuspendedAccount({db}, {handle}) {
  return runTransaction(db, async tx => {
    const user = await getUserByHandle(tx, handle);
    if (!user.suspendedAt) {
      throw new ConflictError(
        'not_suspended',
        `user @${handle} is not suspended; suspend the account first`,
      );
    }
    const closure = await deleteAccountRows(tx, user);
    await enqueueJob(tx, 'announceClosure', closure);
    return {cancelledCount: closure.cancelledAppointments.length};
  });
}
