import {inArray} from 'drizzle-orm';

import {users} from '../../db/schema/accounts.js';

/** Locks in id order, so that two users who follow each other cannot deadlock. */
export async function lockUsers(tx, userIds) {
  await tx
    .select({id: users.id})
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');
}
