import {readdirSync, statSync} from 'node:fs';
import path from 'node:path';

import {ConfigError} from '../../src/config.js';
import {categoryEnum} from '../../src/db/schema/columns.js';

const COLLECTIONS = [...categoryEnum.enumValues, 'interiors', 'portraits'];
const PHOTO_FILE_PATTERN = /^[^.].*\.(jpe?g|png|webp)$/i;

function assertDirectoryExists(directory) {
  if (!statSync(directory, {throwIfNoEntry: false})?.isDirectory()) {
    throw new ConfigError(
      `SEED_PHOTO_DIRECTORY: ${directory} is not a directory.`,
    );
  }
}

function listCollection(directory) {
  assertDirectoryExists(directory);
  const fileNames = readdirSync(directory).filter(name =>
    PHOTO_FILE_PATTERN.test(name),
  );
  if (fileNames.length === 0) {
    throw new ConfigError(
      `SEED_PHOTO_DIRECTORY: ${directory} contains no JPEG, PNG or WebP file.`,
    );
  }
  return fileNames.sort().map(name => path.join(directory, name));
}

/** Returns the photo paths of each collection, a subdirectory of `photoDirectory`. */
export function listPhotos(photoDirectory) {
  assertDirectoryExists(path.resolve(photoDirectory));
  return Object.fromEntries(
    COLLECTIONS.map(name => [
      name,
      listCollection(path.resolve(photoDirectory, name)),
    ]),
  );
}
