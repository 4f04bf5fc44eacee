import {sql} from 'drizzle-orm';

import {definePreparedQuery} from './preparedQuery.js';

const selectLock = definePreparedQuery('acquire_advisory_lock', db =>
  db
    .select({isLocked: sql`true`})
    .from(
      sql`pg_advisory_xact_lock(hashtextextended(${sql.placeholder('key')}, 0))`,
    ),
);

/** Waits for the lock named `key`, and holds it until `tx` ends. */
export async function acquireAdvisoryLock(tx, key) {
  await selectLock(tx, {key});
}
