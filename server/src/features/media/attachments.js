import {and, eq, inArray, isNull} from 'drizzle-orm';

import {media} from '../../db/schema/media.js';
import {ValidationError} from '../../http/errors.js';
import {enqueueJob} from '../../jobs/enqueueJob.js';

/**
 * Marks uploads as used and returns their rows in the order of `keys`. Throws
 * a ValidationError for `fieldName` unless `accountId` uploaded each key for
 * `purpose` and none is attached yet.
 */
export async function attachMedia(tx, {keys, accountId, purpose, fieldName}) {
  const rows = await tx
    .update(media)
    .set({attachedAt: new Date()})
    .where(
      and(
        inArray(media.key, keys),
        eq(media.uploaderAccountId, accountId),
        eq(media.purpose, purpose),
        isNull(media.attachedAt),
      ),
    )
    .returning();
  if (rows.length !== keys.length) {
    throw new ValidationError(
      {[fieldName]: 'invalid_media_key'},
      `${fieldName} must name the caller's unattached uploads with purpose ${purpose}`,
    );
  }
  return keys.map(key => rows.find(row => row.key === key));
}

/** Deletes the rows now, and their files in a job after the commit. */
export async function deleteMedia(tx, keys) {
  if (keys.length > 0) {
    await tx.delete(media).where(inArray(media.key, keys));
    await enqueueJob(tx, 'deleteMediaFiles', {keys});
  }
}

/** Swaps an avatar or cover. An undefined `nextKey` keeps it and null removes it. */
export async function replaceProfilePhoto(
  tx,
  {currentKey, nextKey, accountId, fieldName},
) {
  if (nextKey === undefined || nextKey === currentKey) {
    return;
  }
  if (nextKey) {
    await attachMedia(tx, {
      keys: [nextKey],
      accountId,
      purpose: 'profile',
      fieldName,
    });
  }
  if (currentKey) {
    await deleteMedia(tx, [currentKey]);
  }
}
