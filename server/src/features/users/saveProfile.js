import {eq} from 'drizzle-orm';

import {getCurrentUser} from './getProfile.js';
import {isConstraintViolation} from '../../db/errors.js';
import {accounts, users} from '../../db/schema/accounts.js';
import {runTransaction} from '../../db/transaction.js';
import {ConflictError, NotFoundError} from '../../http/errors.js';
import {normalizePhoneNumber} from '../../http/phoneNumbers.js';
import {isEmailIdentifier} from '../auth/identifiers.js';
import {replaceProfilePhoto} from '../media/attachments.js';
import {assertNotStaff} from '../teams/singleBusinessRule.js';

/** `writeRow(tx)` inserts or updates the user and returns the previous avatarKey. */
async function saveProfile(
  dependencies,
  {accountId, handle, avatarKey},
  writeRow,
) {
  try {
    await runTransaction(dependencies.db, async tx => {
      const currentKey = await writeRow(tx);
      await replaceProfilePhoto(tx, {
        currentKey,
        nextKey: avatarKey,
        accountId,
        fieldName: 'avatarKey',
      });
    });
  } catch (error) {
    if (isConstraintViolation(error, 'users_auth_id_unique')) {
      throw new ConflictError(
        'profile_exists',
        `account ${accountId} already has a profile`,
      );
    }
    if (isConstraintViolation(error, 'users_handle_unique')) {
      throw new ConflictError(
        'handle_taken',
        `handle (${handle}) belongs to another user`,
      );
    }
    throw error;
  }
  return getCurrentUser(dependencies, accountId);
}

export function createProfile(dependencies, {caller: {accountId}, ...profile}) {
  return saveProfile(dependencies, {accountId, ...profile}, async tx => {
    const [{identifier}] = await tx
      .select({identifier: accounts.identifier})
      .from(accounts)
      .where(eq(accounts.id, accountId));
    const phone = isEmailIdentifier(identifier) ? null : identifier;
    await tx.insert(users).values({...profile, authId: accountId, phone});
    return null;
  });
}

export function updateProfile(
  dependencies,
  {caller: {accountId, userId}, countryCode, ...changes},
) {
  const phone = normalizePhoneNumber(changes.phone, {
    countryCode,
    fieldName: 'phone',
  });
  return saveProfile(dependencies, {accountId, ...changes}, async tx => {
    const [user] = await tx
      .select({role: users.role, avatarKey: users.avatarKey})
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    if (!user) {
      throw new NotFoundError('user', userId);
    }
    if (changes.role === 'client') {
      await assertNotStaff(tx, userId);
    }
    await tx
      .update(users)
      .set({...user, ...changes, phone})
      .where(eq(users.id, userId));
    return user.avatarKey;
  });
}

/** The caller's own handle counts as available. */
export async function checkHandleAvailability({db}, {caller, handle}) {
  const [holder] = await db
    .select({id: users.id})
    .from(users)
    .where(eq(users.handle, handle));
  return {handle, isAvailable: !holder || holder.id === caller.userId};
}
