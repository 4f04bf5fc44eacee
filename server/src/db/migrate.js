import {fileURLToPath} from 'node:url';

import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {runMigrations} from 'graphile-worker';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

export async function migrateDatabase(db) {
  await migrate(db, {migrationsFolder: MIGRATIONS_DIRECTORY});
  await runMigrations({pgPool: db.$client});
}
