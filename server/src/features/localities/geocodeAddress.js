import {getTableColumns, sql} from 'drizzle-orm';

import {buildCandidates, localityWeight} from './candidates.js';
import {parseAddress} from './parseAddress.js';
import {isUnambiguous, rankAddressMatches} from './rankAddressMatches.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {localities} from '../../db/schema/localities.js';

const selectByKeys = definePreparedQuery('select_localities_by_keys', db =>
  db
    .select({...getTableColumns(localities), weight: localityWeight})
    .from(localities)
    .where(sql`search_key = any(${sql.placeholder('searchKeys')})`),
);

export async function findAddressMatches(db, {address, countryCode = null}) {
  const parsedAddress = parseAddress(address);
  const searchKeys = parsedAddress.phrases.map(phrase => phrase.searchKey);
  const rows = await selectByKeys(db, {searchKeys, countryCode});
  return rankAddressMatches(parsedAddress, rows);
}

/**
 * Resolves a free-text `address` to its postcode or city. Returns `candidates`,
 * best first, and `locality`, which is null unless the first is unambiguous.
 * The optional `countryCode` is a ranking hint.
 */
export async function geocodeAddress(db, {address, countryCode}) {
  const matches = await findAddressMatches(db, {address, countryCode});
  const candidates = await buildCandidates(
    db,
    matches.map(match => match.row),
  );
  return {locality: isUnambiguous(matches) ? candidates[0] : null, candidates};
}
