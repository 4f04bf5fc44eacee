import {eq} from 'drizzle-orm';

import {resolveSubjectReports} from './reportQueue.js';
import {users} from '../../db/schema/accounts.js';
import {businesses} from '../../db/schema/businesses.js';
import {runTransaction} from '../../db/transaction.js';
import {NotFoundError} from '../../http/errors.js';
import {enqueueJob} from '../../jobs/enqueueJob.js';
import {refreshListing} from '../businesses/refreshListing.js';

/** Sets or clears the user's suspendedAt and their business's closedAt. Returns the user's id. */
async function setSuspendedAt(tx, handle, suspendedAt) {
  const [user] = await tx
    .update(users)
    .set({suspendedAt})
    .where(eq(users.handle, handle))
    .returning({id: users.id});
  if (!user) {
    throw new NotFoundError('user', `@${handle}`);
  }
  const [business] = await tx
    .update(businesses)
    .set({closedAt: suspendedAt})
    .where(eq(businesses.ownerId, user.id))
    .returning({id: businesses.id});
  if (business) {
    await refreshListing(tx, business.id);
  }
  return user.id;
}

/** Reports of the user's content stay open, because a suspension removes nothing. */
export function suspendAccount({db}, {handle}) {
  return runTransaction(db, async tx => {
    const userId = await setSuspendedAt(tx, handle, new Date());
    await resolveSubjectReports(
      tx,
      {subjectType: 'user', subjectId: userId},
      'suspended',
    );
    // The moderation script has no Socket.IO server, so a server's worker closes the sockets.
    await enqueueJob(tx, 'disconnectUser', {userId});
  });
}

export async function reinstateAccount({db}, {handle}) {
  await runTransaction(db, tx => setSuspendedAt(tx, handle, null));
}
