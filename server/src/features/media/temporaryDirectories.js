import {randomUUID} from 'node:crypto';
import {mkdir, readdir, rm} from 'node:fs/promises';
import path from 'node:path';

import {UnavailableError} from '../../http/errors.js';
import {HOUR_MS} from '../../time.js';

const MAX_DIRECTORY_AGE_MS = 2 * HOUR_MS;

function deleteDirectory(directory) {
  return rm(directory, {recursive: true, force: true});
}

/** Calls `callback` with a new directory, which is deleted afterwards. */
export async function runInTemporaryDirectory(storage, callback) {
  const directory = path.join(
    storage.temporaryDirectory,
    `${Date.now()}-${randomUUID()}`,
  );
  await mkdir(directory, {recursive: true}).catch(error => {
    throw new UnavailableError('storage', error);
  });
  try {
    return await callback(directory);
  } finally {
    await deleteDirectory(directory);
  }
}

/** Deletes what a killed process left. Each name starts with its creation time. */
export async function deleteStaleTemporaryDirectories({storage}) {
  await mkdir(storage.temporaryDirectory, {recursive: true});
  for (const name of await readdir(storage.temporaryDirectory)) {
    if (Date.now() - Number.parseInt(name, 10) > MAX_DIRECTORY_AGE_MS) {
      await deleteDirectory(path.join(storage.temporaryDirectory, name));
    }
  }
}
