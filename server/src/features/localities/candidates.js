import {sql} from 'drizzle-orm';

import {findNearestLocality} from './findNearestLocality.js';
import {formatLocalityLabel, serializeLocality} from './serializeLocality.js';

export const DEFAULT_CANDIDATE_COUNT = 8;

/**
 * The prior likelihood of a row, in people. A postcode counts as a mid-sized
 * city, an alias is discounted so that Salem does not find Jerusalem first, and
 * the placeholder `countryCode` favours one country.
 */
export const localityWeight = sql`(
  greatest(coalesce(population, 100000), 500)::float8
  * case when is_alias then 0.05 else 1 end
  * case when country_code = ${sql.placeholder('countryCode')} then 30 else 1 end
)`;

// A postcode is in the time zone of its nearest city.
async function getTimezone(db, row) {
  return row.timezone ?? (await findNearestLocality(db, row)).timezone;
}

/** Serializes the first `limit` of `rows` that have distinct labels. */
export function buildCandidates(db, rows, limit = DEFAULT_CANDIDATE_COUNT) {
  const labels = rows.map(formatLocalityLabel);
  return Promise.all(
    rows
      .filter((row, index) => labels.indexOf(labels[index]) === index)
      .slice(0, limit)
      .map(async row =>
        serializeLocality({...row, timezone: await getTimezone(db, row)}),
      ),
  );
}
