import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {readdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {PROJECT_DIRECTORY, startServerProcess} from './serverProcess.js';
import {
  createDatabaseIfMissing,
  dropDatabases,
  getDatabaseUrl,
} from '../../server/dev/databases.js';

const TEMPLATE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/e2e-template');
const SOURCE_DIRECTORIES = ['server/migrations', 'server/dev/demoData'];
const HASH_LENGTH = 8;

export const TEMPLATE_MEDIA_DIRECTORY = path.join(TEMPLATE_DIRECTORY, 'media');

function shortenHash(hash) {
  return hash.digest('hex').slice(0, HASH_LENGTH);
}

async function hashSources() {
  const hash = createHash('sha1').update(
    process.env.SEED_PHOTO_DIRECTORY ?? '',
  );
  for (const directory of SOURCE_DIRECTORIES) {
    const entries = await readdir(path.join(PROJECT_DIRECTORY, directory), {
      recursive: true,
      withFileTypes: true,
    });
    const filePaths = entries
      .filter(entry => entry.isFile())
      .map(entry => path.join(entry.parentPath, entry.name));
    for (const filePath of filePaths.sort()) {
      hash.update(await readFile(filePath));
    }
  }
  return shortenHash(hash);
}

/**
 * Returns the name of a seeded database for workers to clone. It is kept between
 * runs, and rebuilt when the migrations or the demo data change.
 */
export async function prepareDemoTemplate() {
  const checkoutPrefix = `preen_e2e_${shortenHash(createHash('sha1').update(PROJECT_DIRECTORY))}_`;
  const templateName = checkoutPrefix + (await hashSources());
  const databaseUrl = getDatabaseUrl(templateName);
  const markerPath = path.join(TEMPLATE_DIRECTORY, `${templateName}.complete`);

  const isNewDatabase = await createDatabaseIfMissing(databaseUrl);
  if (isNewDatabase || !existsSync(markerPath)) {
    await dropDatabases(checkoutPrefix);
    await rm(TEMPLATE_DIRECTORY, {recursive: true, force: true});
    const serverProcess = await startServerProcess({
      databaseUrl,
      mediaDirectory: TEMPLATE_MEDIA_DIRECTORY,
    });
    await serverProcess.stop();
    await writeFile(markerPath, '');
  }
  return templateName;
}
