import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';

import {deleteMedia} from './attachments.js';
import {buildStorageName} from './storageNames.js';
import {media} from '../../db/schema/media.js';
import {runTransaction} from '../../db/transaction.js';

async function writeLocalFile(storage, name, filePath) {
  const {size} = await stat(filePath);
  const body = createReadStream(filePath);
  await once(body, 'open');
  try {
    await storage.writeFile(name, {body, size});
  } finally {
    body.destroy();
  }
}

async function writeMediaFiles(storage, {key, purpose}, files) {
  const isPrivate = purpose === 'message';
  for (const {fileName, buffer, filePath} of files) {
    const name = buildStorageName({key, fileName, isPrivate});
    if (buffer) {
      await storage.writeFile(name, {body: buffer, size: buffer.length});
    } else {
      await writeLocalFile(storage, name, filePath);
    }
  }
}

/**
 * Stores all or none of `conversions`, the results of convertPhoto and
 * convertVideo, and returns their rows. `columns` go into each row.
 */
export async function storeConversions({db, storage}, conversions, columns) {
  // Rows precede files, so that the files of a killed process expire with their rows.
  const rows = await db
    .insert(media)
    .values(
      conversions.map(({type, width, height, durationMs}) => ({
        key: randomUUID(),
        type,
        width,
        height,
        durationMs,
        ...columns,
      })),
    )
    .returning();
  try {
    for (const [index, row] of rows.entries()) {
      await writeMediaFiles(storage, row, conversions[index].files);
    }
  } catch (error) {
    const keys = rows.map(row => row.key);
    await runTransaction(db, tx => deleteMedia(tx, keys));
    throw error;
  }
  return rows;
}
