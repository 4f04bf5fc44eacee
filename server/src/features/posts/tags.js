import {and, eq, inArray} from 'drizzle-orm';

import {isUserVisibleTo} from './visibility.js';
import {users} from '../../db/schema/accounts.js';
import {notifications} from '../../db/schema/notifications.js';
import {tags} from '../../db/schema/posts.js';
import {runTransaction} from '../../db/transaction.js';
import {ValidationError} from '../../http/errors.js';
import {createNotifications} from '../notifications/createNotifications.js';

// A blocked or suspended user counts as unknown, so the error reveals no userBlock.
async function resolveHandles(tx, {caller, taggedHandles}) {
  const taggedUsers = await tx
    .select({id: users.id, handle: users.handle})
    .from(users)
    .where(
      and(
        inArray(users.handle, taggedHandles),
        isUserVisibleTo(users.id, caller.userId),
      ),
    );
  const unknownEntries = [...taggedHandles.entries()].filter(
    ([, handle]) => !taggedUsers.some(user => user.handle === handle),
  );
  if (unknownEntries.length > 0) {
    throw new ValidationError(
      Object.fromEntries(
        unknownEntries.map(([index]) => [
          `taggedHandles.${index}`,
          'unknown_handle',
        ]),
      ),
      `taggedHandles has unknown handles: ${unknownEntries.map(([, handle]) => handle).join(', ')}`,
    );
  }
  return taggedUsers.map(user => user.id);
}

export async function createTags(tx, {caller, postId, taggedHandles}) {
  if (taggedHandles.length === 0) {
    return;
  }
  const userIds = await resolveHandles(tx, {caller, taggedHandles});
  await tx
    .insert(tags)
    .values(userIds.map(taggedUserId => ({postId, taggedUserId})));
  await createNotifications(
    tx,
    userIds
      .filter(userId => userId !== caller.userId)
      .map(userId => ({
        userId,
        type: 'tag',
        actorUserId: caller.userId,
        postId,
      })),
  );
}

/** It does not require a visible post, so that a userBlock cannot make a tag permanent. */
export async function removeOwnTag({db}, {caller, postId}) {
  await runTransaction(db, async tx => {
    await tx
      .delete(tags)
      .where(
        and(eq(tags.postId, postId), eq(tags.taggedUserId, caller.userId)),
      );
    await tx
      .delete(notifications)
      .where(
        and(
          eq(notifications.postId, postId),
          eq(notifications.userId, caller.userId),
          eq(notifications.type, 'tag'),
        ),
      );
  });
}
