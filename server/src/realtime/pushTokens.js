import {and, eq, isNotNull, sql} from 'drizzle-orm';

import {acquireAdvisoryLock} from '../db/advisoryLock.js';
import {definePreparedQuery} from '../db/preparedQuery.js';
import {sessions, users} from '../db/schema/accounts.js';
import {runTransaction} from '../db/transaction.js';

/** Returns the sessions of `userId` that have a push token. */
export const listPushSessions = definePreparedQuery(
  'select_push_sessions',
  db =>
    db
      .select({userId: users.id, sessionId: sessions.id})
      .from(users)
      .innerJoin(sessions, eq(sessions.accountId, users.authId))
      .where(
        and(
          eq(users.id, sql.placeholder('userId')),
          isNotNull(sessions.pushToken),
        ),
      ),
);

/** Moves `token` to `sessionId` from any session that held it. */
export function assignPushToken(db, {token, sessionId}) {
  return runTransaction(db, async tx => {
    // Concurrent assignments of one token would violate its unique constraint.
    await acquireAdvisoryLock(tx, `push_token:${token}`);
    await tx
      .update(sessions)
      .set({pushToken: null})
      .where(eq(sessions.pushToken, token));
    await tx
      .update(sessions)
      .set({pushToken: token})
      .where(eq(sessions.id, sessionId));
  });
}

export async function clearPushToken(db, sessionId) {
  await db
    .update(sessions)
    .set({pushToken: null})
    .where(eq(sessions.id, sessionId));
}
