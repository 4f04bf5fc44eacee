import {isNull} from 'drizzle-orm';

import {insertLocalities, lockLocalities} from './localityRows.js';
import {
  readCanadianPostcodeRows,
  readCityRows,
  readUsPostcodeRows,
} from './readBundledLocalities.js';
import {localities} from '../../db/schema/localities.js';
import {runTransaction} from '../../db/transaction.js';

/** Imports the world's cities and the US and Canadian postcodes. Idempotent. */
export function importBundledLocalities(db) {
  return runTransaction(db, async tx => {
    await lockLocalities(tx);
    const [existingCity] = await tx
      .select({name: localities.name})
      .from(localities)
      .where(isNull(localities.postcode))
      .limit(1);
    if (existingCity) {
      return;
    }
    await insertLocalities(tx, readCityRows());
    await insertLocalities(tx, await readUsPostcodeRows());
    await insertLocalities(tx, readCanadianPostcodeRows());
    await tx.execute('analyze localities');
  });
}
