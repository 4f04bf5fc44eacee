import {randomInt} from 'node:crypto';

import {eq, lt, sql} from 'drizzle-orm';

import {sendToIdentifier} from './identifiers.js';
import {signInCodes} from '../../db/schema/accounts.js';
import {runTransaction} from '../../db/transaction.js';
import {computeKeyedHash} from '../../hashing.js';
import {ApiError, TooManyRequestsError} from '../../http/errors.js';
import {LIMITS} from '../../limits.js';
import {addMilliseconds, DAY_MS, MINUTE_MS} from '../../time.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILURE_COUNT = 5;
const LOCK_DURATION_MS = 15 * MINUTE_MS;

function generateCode() {
  const {signInCodeLength} = LIMITS;
  return String(randomInt(10 ** signInCodeLength)).padStart(
    signInCodeLength,
    '0',
  );
}

function hashCode(config, identifier, code) {
  return computeKeyedHash(config, `${identifier}:${code}`);
}

/** Replaces the identifier's code. Its failure count and lock stay. */
export async function sendSignInCode(dependencies, identifier) {
  const {config, db, rateLimiter} = dependencies;
  const identifierHash = computeKeyedHash(config, identifier);
  await rateLimiter.consumePoint('codeRequestsPerIdentifier', identifierHash);

  const code = generateCode();
  const codeColumns = {
    codeHash: hashCode(config, identifier, code),
    expiresAt: addMilliseconds(new Date(), CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await db
    .insert(signInCodes)
    .values({identifierHash, ...codeColumns})
    .onConflictDoUpdate({target: signInCodes.identifierHash, set: codeColumns});

  await sendToIdentifier(dependencies, identifier, {
    subject: 'Your Preen sign-in code',
    text: `${code} is your Preen code. It expires in ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
  });
}

// The upsert locks the row, so parallel attempts are counted one at a time.
async function lockSignInCode(tx, identifierHash, now) {
  const [signInCode] = await tx
    .insert(signInCodes)
    .values({identifierHash, expiresAt: now})
    .onConflictDoUpdate({
      target: signInCodes.identifierHash,
      set: {identifierHash},
    })
    .returning();
  return signInCode;
}

function countFailure({failureCount}, now) {
  return failureCount + 1 < MAX_FAILURE_COUNT
    ? {failureCount: failureCount + 1}
    : {
        failureCount: 0,
        codeHash: null,
        lockedUntil: addMilliseconds(now, LOCK_DURATION_MS),
      };
}

/** Invalidates a correct code. Throws 401 for a wrong one and 429 while locked. */
export async function consumeSignInCode({config, db}, {identifier, code}) {
  const identifierHash = computeKeyedHash(config, identifier);
  const now = new Date();

  const isAccepted = await runTransaction(db, async tx => {
    const signInCode = await lockSignInCode(tx, identifierHash, now);
    if (signInCode.lockedUntil > now) {
      throw new TooManyRequestsError(
        'sign_in_locked',
        signInCode.lockedUntil - now,
      );
    }
    const isCorrect =
      signInCode.expiresAt > now &&
      signInCode.codeHash === hashCode(config, identifier, code);
    await tx
      .update(signInCodes)
      .set(
        isCorrect
          ? {codeHash: null, failureCount: 0}
          : countFailure(signInCode, now),
      )
      .where(eq(signInCodes.identifierHash, identifierHash));
    return isCorrect;
  });

  // Thrown after the commit: a rollback would discard the failure count.
  if (!isAccepted) {
    throw new ApiError(
      401,
      'invalid_code',
      'code is wrong, expired or already used',
    );
  }
}

export async function deleteStaleSignInCodes({db}) {
  const lastUsedAt = sql`greatest(${signInCodes.expiresAt}, ${signInCodes.lockedUntil})`;
  await db
    .delete(signInCodes)
    .where(lt(lastUsedAt, addMilliseconds(new Date(), -DAY_MS)));
}
