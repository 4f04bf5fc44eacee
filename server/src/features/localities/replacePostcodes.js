import {and, inArray, isNotNull} from 'drizzle-orm';

import {insertLocalities, lockLocalities} from './localityRows.js';
import {localities} from '../../db/schema/localities.js';
import {runTransaction} from '../../db/transaction.js';

/** Replaces every postcode of `countryCodes` with `rows`. Cities stay. */
export function replacePostcodes(db, {countryCodes, rows}) {
  return runTransaction(db, async tx => {
    await lockLocalities(tx);
    await tx
      .delete(localities)
      .where(
        and(
          isNotNull(localities.postcode),
          inArray(localities.countryCode, countryCodes),
        ),
      );
    await insertLocalities(tx, rows);
  });
}
