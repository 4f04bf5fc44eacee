import {hash} from 'node:crypto';

import {eq, sql} from 'drizzle-orm';

import {ApiError} from './errors.js';
import {definePreparedQuery} from '../db/preparedQuery.js';
import {sessions, users} from '../db/schema/accounts.js';

const selectCaller = definePreparedQuery('select_caller', db =>
  db
    .select({
      sessionId: sessions.id,
      accountId: sessions.accountId,
      userId: users.id,
      role: users.role,
      suspendedAt: users.suspendedAt,
    })
    .from(sessions)
    .leftJoin(users, eq(users.authId, sessions.accountId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

export function hashSessionToken(token) {
  return hash('sha256', token, 'base64url');
}

export function assertNotSuspended(user) {
  if (user?.suspendedAt) {
    throw new ApiError(403, 'account_suspended', 'The account is suspended');
  }
}

/**
 * Returns the caller, `{sessionId, accountId, userId, role}`. With `access`
 * 'session', userId and role are null until the account has a profile.
 */
export async function authenticateToken(db, {token, access}) {
  const [caller] = token
    ? await selectCaller(db, {tokenHash: hashSessionToken(token)})
    : [];
  if (!caller) {
    throw new ApiError(
      401,
      'unauthenticated',
      'The session token is missing or revoked',
    );
  }
  assertNotSuspended(caller);
  if (access === 'profile' && !caller.userId) {
    throw new ApiError(
      403,
      'profile_required',
      'Create a profile with POST /me first',
    );
  }
  return caller;
}

export function readBearerToken(context) {
  return context.req.header('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
}
