import {desc, sql} from 'drizzle-orm';

import {buildCandidates, localityWeight} from './candidates.js';
import {findAddressMatches} from './geocodeAddress.js';
import {buildSearchKey} from './searchKeys.js';
import {hasPrefix} from '../../db/prefixMatch.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {localities} from '../../db/schema/localities.js';

// More than a page, because many aliases of one city can share a prefix.
const MAX_PREFIX_ROW_COUNT = 100;
const MIN_ALIAS_PREFIX_LENGTH = 4;
const POSTCODE_PATTERN = /^(?=.*\d)[a-z\d]{3,9}$/;

const prefix = sql.placeholder('prefix');

const selectByPrefix = definePreparedQuery('select_localities_by_prefix', db =>
  db
    .select()
    .from(localities)
    .where(hasPrefix(localities.searchKey, prefix))
    .orderBy(
      desc(
        sql`${localityWeight} * case when search_key = ${prefix} then 10 else 1 end`,
      ),
      localities.searchKey,
    )
    .limit(MAX_PREFIX_ROW_COUNT),
);

// GeoNames lists former and foreign names as aliases, as Port Lawrence for Toledo.
// Part of an alias counts only if it resembles the name, as "Münc" does Munich.
function isRecognizableMatch(row, searchKey) {
  return (
    !row.isAlias ||
    row.searchKey === searchKey ||
    (searchKey.length >= MIN_ALIAS_PREFIX_LENGTH &&
      buildSearchKey(row.name)[0] === searchKey[0])
  );
}

async function findPrefixMatches(db, {searchKey, countryCode}) {
  const rows = await selectByPrefix(db, {prefix: searchKey, countryCode});
  const recognizableRows = rows.filter(row =>
    isRecognizableMatch(row, searchKey),
  );
  // A name in another script, as "Москв", matches only aliases.
  return recognizableRows.length > 0 ? recognizableRows : rows;
}

/** Matches `q` as the start of a name or postcode, and as an address such as "Portland, ME". */
export async function searchLocalities({db}, {q, countryCode = null, limit}) {
  const searchKey = buildSearchKey(q);
  const [prefixRows, addressMatches] = await Promise.all([
    searchKey && !q.includes(',')
      ? findPrefixMatches(db, {searchKey, countryCode})
      : [],
    findAddressMatches(db, {address: q, countryCode}),
  ]);
  // One word of an unfinished name, as "San" in "San Fran", can be a city too.
  const addressRows = addressMatches
    .filter(match => prefixRows.length === 0 || match.evidenceScore > 0)
    .map(match => match.row);
  const items = await buildCandidates(
    db,
    [...prefixRows, ...addressRows],
    limit,
  );
  return {
    items,
    nextCursor: null,
    isUnknownPostcode: items.length === 0 && POSTCODE_PATTERN.test(searchKey),
  };
}
