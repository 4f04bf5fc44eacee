import {and, eq, isNull, sql} from 'drizzle-orm';

import {definePreparedQuery} from '../db/preparedQuery.js';
import {sessions, users} from '../db/schema/accounts.js';
import {SECOND_MS} from '../time.js';

export const SESSION_CHECK_INTERVAL_MS = 30 * SECOND_MS;

const selectValidSessions = definePreparedQuery('select_valid_sessions', db =>
  db
    .select({id: sessions.id})
    .from(sessions)
    .innerJoin(users, eq(users.authId, sessions.accountId))
    .where(
      and(
        sql`${sessions.id} = any(${sql.placeholder('sessionIds')}::uuid[])`,
        isNull(users.suspendedAt),
      ),
    ),
);

async function disconnectRevokedSockets({db, io}) {
  const sockets = [...io.sockets.sockets.values()];
  const rows = await selectValidSessions(db, {
    sessionIds: sockets.map(socket => socket.data.caller.sessionId),
  });
  const validSessionIds = new Set(rows.map(row => row.id));
  for (const socket of sockets) {
    if (!validSessionIds.has(socket.data.caller.sessionId)) {
      socket.disconnect(true);
    }
  }
}

/**
 * Periodically closes this process's sockets whose session is deleted or whose
 * user is suspended, because the broadcast that closes them can be lost.
 * Returns a function that stops the checks.
 */
export function startSessionChecks({db, io, logger}) {
  const timer = setInterval(() => {
    disconnectRevokedSockets({db, io}).catch(error =>
      logger.warn({error}, 'Socket session check failed'),
    );
  }, SESSION_CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}
