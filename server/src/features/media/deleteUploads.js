import {and, isNull, lte} from 'drizzle-orm';

import {deleteMedia} from './attachments.js';
import {listStorageNames} from './storageNames.js';
import {media} from '../../db/schema/media.js';
import {runTransaction} from '../../db/transaction.js';
import {addMilliseconds, DAY_MS} from '../../time.js';

const BATCH_SIZE = 200;

export async function deleteMediaFiles({storage}, {keys}) {
  for (const key of keys) {
    await storage.deleteFiles(listStorageNames(key));
  }
}

async function deleteUnattachedBatch(tx) {
  // The row lock keeps attachMedia from attaching a key that is being deleted.
  const rows = await tx
    .select({key: media.key})
    .from(media)
    .where(
      and(
        isNull(media.attachedAt),
        lte(media.createdAt, addMilliseconds(new Date(), -DAY_MS)),
      ),
    )
    .limit(BATCH_SIZE)
    .for('update', {skipLocked: true});
  const keys = rows.map(row => row.key);
  await deleteMedia(tx, keys);
  return keys.length;
}

export async function deleteUnattachedUploads({db}) {
  let deletedCount;
  do {
    deletedCount = await runTransaction(db, deleteUnattachedBatch);
  } while (deletedCount === BATCH_SIZE);
}
