import {randomBytes} from 'node:crypto';

import {eq} from 'drizzle-orm';

import {accounts, sessions, users} from '../../db/schema/accounts.js';
import {
  assertNotSuspended,
  hashSessionToken,
} from '../../http/authentication.js';
import {disconnectRoom, getSessionRoom} from '../../realtime/rooms.js';

const TOKEN_BYTE_COUNT = 32;

/** Returns the session's id and its token, of which only the hash is stored. */
export async function createSession(db, accountId) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const [{sessionId}] = await db
    .insert(sessions)
    .values({accountId, tokenHash: hashSessionToken(token)})
    .returning({sessionId: sessions.id});
  return {sessionId, token};
}

/** Opens a session for a verified identifier, creating its account if it is new. */
export async function signInAccount({db}, identifier) {
  const [account] = await db
    .insert(accounts)
    .values({identifier})
    .onConflictDoUpdate({target: accounts.identifier, set: {identifier}})
    .returning({id: accounts.id});
  const [user] = await db
    .select({suspendedAt: users.suspendedAt})
    .from(users)
    .where(eq(users.authId, account.id));
  assertNotSuspended(user);

  const {token} = await createSession(db, account.id);
  return {token, hasProfile: Boolean(user)};
}

/** Deletes the session with its push token, and closes its sockets. */
export async function revokeSession({db, io}, sessionId) {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
  disconnectRoom(io, getSessionRoom(sessionId));
}
