import {eq} from 'drizzle-orm';

import {NOTIFICATION_GROUPS} from './groups.js';
import {users} from '../../db/schema/accounts.js';
import {runTransaction} from '../../db/transaction.js';
import {NotFoundError} from '../../http/errors.js';

function buildSettingsQuery(db, userId) {
  return db
    .select({disabledGroups: users.disabledNotificationGroups})
    .from(users)
    .where(eq(users.id, userId));
}

function serializeSettings(row, userId) {
  if (!row) {
    throw new NotFoundError('user', userId);
  }
  return Object.fromEntries(
    NOTIFICATION_GROUPS.map(group => [
      group,
      !row.disabledGroups.includes(group),
    ]),
  );
}

export async function getNotificationSettings({db}, {caller: {userId}}) {
  const [row] = await buildSettingsQuery(db, userId);
  return serializeSettings(row, userId);
}

export function updateNotificationSettings({db}, {caller: {userId}, changes}) {
  return runTransaction(db, async tx => {
    const [row] = await buildSettingsQuery(tx, userId).for('no key update');
    const settings = {...serializeSettings(row, userId), ...changes};
    await tx
      .update(users)
      .set({
        disabledNotificationGroups: NOTIFICATION_GROUPS.filter(
          group => !settings[group],
        ),
      })
      .where(eq(users.id, userId));
    return settings;
  });
}
