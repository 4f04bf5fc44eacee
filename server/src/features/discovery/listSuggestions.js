import {and, count, desc, min, sql} from 'drizzle-orm';

import {
  BUSINESS_SUMMARY_COLUMNS,
  serializeNearbyBusinesses,
} from './businessSummary.js';
import {defineCustomPlanQuery} from './customPlanQuery.js';
import {
  findNearbyBusinesses,
  findNearbyBusinessesByName,
} from './findNearbyBusinesses.js';
import {searchUsers} from './searchUsers.js';
import {matchesSearch, serviceVector} from './textSearch.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {businesses, services} from '../../db/schema/businesses.js';

const SUGGESTION_COUNT = 5;
const SERVICE_SOURCE_BUSINESS_COUNT = 20;

const businessIds = sql.placeholder('businessIds');

const selectSummaries = definePreparedQuery('select_suggested_businesses', db =>
  db
    .select(BUSINESS_SUMMARY_COLUMNS)
    .from(businesses)
    .where(sql`${businesses.id} = any(${businessIds})`),
);

const selectServiceNames = defineCustomPlanQuery(db =>
  db
    .select({name: sql`mode() within group (order by ${services.name})`})
    .from(services)
    .where(
      and(
        sql`${services.businessId} = any(${businessIds})`,
        services.active,
        matchesSearch(serviceVector),
      ),
    )
    .groupBy(sql`lower(${services.name})`)
    .orderBy(desc(count()), min(services.name))
    .limit(SUGGESTION_COUNT),
);

async function suggestBusinesses({config, db}, search) {
  const nearbyRows = await findNearbyBusinessesByName(db, {
    ...search,
    rowLimit: SUGGESTION_COUNT,
  });
  const rows = await selectSummaries(db, {
    businessIds: nearbyRows.map(row => row.id),
  });
  return serializeNearbyBusinesses(config, nearbyRows, rows);
}

/** The most common matching service names at the nearest matching businesses. */
async function suggestServices({db}, search) {
  const nearbyRows = await findNearbyBusinesses(db, {
    ...search,
    rowLimit: SERVICE_SOURCE_BUSINESS_COUNT,
  });
  return selectServiceNames(db, {
    businessIds: nearbyRows.map(row => row.id),
    q: search.q,
  });
}

export async function listSuggestions(dependencies, search) {
  const [businessItems, serviceItems, userItems] = await Promise.all([
    suggestBusinesses(dependencies, search),
    suggestServices(dependencies, search),
    searchUsers(dependencies, {...search, limit: SUGGESTION_COUNT}),
  ]);
  return {businesses: businessItems, services: serviceItems, users: userItems};
}
