import {buildDemoRows} from './buildDemoRows.js';
import {
  attachDemoMedia,
  listMediaEntries,
  storeDemoMedia,
} from './demoMedia.js';
import {insertDemoRows} from './insertDemoRows.js';
import {listPhotos} from './listPhotos.js';
import {loadCatalog} from './loadCatalog.js';
import {connectDatabase} from '../../src/db/connection.js';
import {accounts} from '../../src/db/schema/accounts.js';
import {runTransaction} from '../../src/db/transaction.js';
import {createStorage} from '../../src/gateways/storage/createStorage.js';
import {createLogger} from '../../src/logger.js';

/**
 * Fills a database that has no account with demo data, in one transaction.
 * Photos from `photoDirectory`, if given, replace the illustrations.
 */
export async function seedDemoData(config, {photoDirectory} = {}) {
  const photoPaths = photoDirectory && listPhotos(photoDirectory);
  const db = connectDatabase(config, createLogger(config.logLevel));
  try {
    if ((await db.$count(accounts)) > 0) {
      return;
    }
    const catalog = loadCatalog();
    const entries = listMediaEntries(catalog);
    const mediaKeys = await storeDemoMedia(
      {db, storage: createStorage(config)},
      {entries, photoPaths},
    );
    const now = new Date();
    const rows = buildDemoRows({catalog, mediaKeys, now});
    await runTransaction(db, async tx => {
      await insertDemoRows(tx, rows);
      await attachDemoMedia(tx, {entries, mediaKeys, now});
    });
  } finally {
    await db.$client.end();
  }
}
