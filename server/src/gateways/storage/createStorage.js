import path from 'node:path';

import {createDiskStore} from './diskStore.js';
import {UnavailableError} from '../../http/errors.js';

/**
 * @typedef {object} Storage Each method throws a 503 if the store fails.
 * @property {string} temporaryDirectory Local space for uploads in progress.
 * @property {Function} writeFile Takes a name and `{body, size}`, where `body`
 *   is a Buffer or a Readable.
 * @property {Function} readFile Takes a name and an optional inclusive
 *   `{start, end}`. Returns `{body, size}` of those bytes, or null if missing.
 * @property {Function} getFileSize Takes a name. Returns null if missing.
 * @property {Function} deleteFiles Takes names, and ignores missing ones.
 */

async function loadStore(config) {
  if (!config.s3) {
    return createDiskStore(config.mediaDirectory);
  }
  // The dynamic import spares a disk-backed process the AWS SDK's memory.
  const {createS3Store} = await import('./s3Store.js');
  return createS3Store(config.s3);
}

/** @returns {Storage} */
export function createStorage(config) {
  const storePromise = loadStore(config);

  async function callStore(callback) {
    try {
      return await callback(await storePromise);
    } catch (error) {
      throw new UnavailableError('storage', error);
    }
  }

  return {
    temporaryDirectory: path.resolve(config.mediaDirectory, 'tmp'),
    writeFile: (name, file) => callStore(store => store.writeFile(name, file)),
    readFile: (name, range) => callStore(store => store.readFile(name, range)),
    getFileSize: name => callStore(store => store.getFileSize(name)),
    deleteFiles: names => callStore(store => store.deleteFiles(names)),
  };
}
