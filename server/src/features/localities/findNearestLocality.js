import {and, desc, sql} from 'drizzle-orm';

import {
  calculateDistanceKm,
  getAreaParameters,
  isInBoundingBox,
  isWithinRadius,
} from './distance.js';
import {serializeLocality} from './serializeLocality.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {localities} from '../../db/schema/localities.js';

// No point on the globe is further from a city than the last radius.
const SEARCH_RADII_KM = [25, 200, 1500, 5000];

const selectNearestCity = definePreparedQuery('select_nearest_city', db =>
  db
    .select()
    .from(localities)
    .where(
      and(
        sql`postcode is null and not is_alias`,
        isInBoundingBox(localities),
        isWithinRadius(localities),
      ),
    )
    .orderBy(
      desc(sql`(country_code = ${sql.placeholder('countryCode')}) is true`),
      desc(sql`(region = ${sql.placeholder('region')}) is true`),
      calculateDistanceKm(localities),
    )
    .limit(1),
);

/**
 * Returns the nearest city, or null if the table is empty. Near a border, a
 * city in the optional `countryCode` and `region` takes precedence.
 */
export async function findNearestLocality(
  db,
  {lat, lng, countryCode = null, region = null},
) {
  for (const radiusKm of SEARCH_RADII_KM) {
    const [row] = await selectNearestCity(db, {
      ...getAreaParameters({lat, lng, radiusKm}),
      countryCode,
      region,
    });
    if (row) {
      return serializeLocality(row);
    }
  }
  return null;
}
