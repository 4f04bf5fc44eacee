import {connectDatabase} from './db/connection.js';
import {migrateDatabase} from './db/migrate.js';
import {importBundledLocalities} from './features/localities/importBundledLocalities.js';
import {createLogger} from './logger.js';

/** Brings the database at `databaseUrl` up to date. Idempotent. */
export async function prepareDatabase(databaseUrl) {
  const db = connectDatabase({databaseUrl}, createLogger('warn'));
  try {
    await migrateDatabase(db);
    await importBundledLocalities(db);
  } finally {
    await db.$client.end();
  }
}
