import {and, eq, isNull, not, or, sql} from 'drizzle-orm';

import {defineCustomPlanQuery} from './customPlanQuery.js';
import {cardServiceOrder, matchesSearch, searchText} from './textSearch.js';
import {businesses} from '../../db/schema/businesses.js';
import {searchDocuments} from '../../db/schema/search.js';
import {
  calculateDistanceKm,
  getAreaParameters,
  isInBoundingBox,
  isWithinRadius,
} from '../localities/distance.js';
import {hasBlocked} from '../safety/userBlockRules.js';

const RADIUS_INCREMENTS_KM = [1, 3, 10, 20, 30, 40];

const distanceKm = calculateDistanceKm(businesses);
const category = sql`${sql.placeholder('category')}::category`;

// A search compares the prices of the service searched for.
const cardPriceCents = sql`(case when ${searchText} is null then businesses.min_price_cents else (
  select services.price_cents from services
  where services.business_id = businesses.id and services.active
  order by ${cardServiceOrder} limit 1
) end)`;

// Every key ascends, so that one row comparison is the keyset condition.
const LEADING_KEYS_BY_SORT = {
  distance: {},
  rating: {
    ratingKey: sql`(-rating_sum::float8 / greatest(rating_count, 1))`,
    ratingCountKey: sql`(-rating_count)`,
  },
  price: {priceKey: cardPriceCents},
};

function isAfterCursor(sortKeys) {
  const cursorValues = Object.keys(sortKeys).map(sql.placeholder);
  return sql`(${sql.placeholder('id')}::uuid is null or ${Object.values(sortKeys)} > ${cursorValues})`;
}

function defineNearbyQuery(leadingKeys, vectorColumn) {
  const sortKeys = {...leadingKeys, distanceKm, id: businesses.id};
  return defineCustomPlanQuery(db =>
    db
      .select(sortKeys)
      .from(businesses)
      .leftJoin(searchDocuments, eq(searchDocuments.businessId, businesses.id))
      .where(
        and(
          businesses.isListed,
          isWithinRadius(businesses),
          or(
            isNull(category),
            sql`${businesses.categories} @> array[${category}]`,
          ),
          // One bounding box only: two would square the estimated selectivity.
          or(
            and(isNull(searchText), isInBoundingBox(businesses)),
            and(isInBoundingBox(searchDocuments), matchesSearch(vectorColumn)),
          ),
          not(hasBlocked(businesses.ownerId, sql.placeholder('viewerId'))),
          isAfterCursor(sortKeys),
        ),
      )
      .orderBy(...Object.values(sortKeys))
      .limit(sql.placeholder('rowLimit')),
  );
}

const FIRST_PAGE_CURSOR = {
  ratingKey: null,
  ratingCountKey: null,
  priceKey: null,
  distanceKm: 0,
  id: null,
};

const QUERY_BY_SORT = Object.fromEntries(
  Object.entries(LEADING_KEYS_BY_SORT).map(([sort, leadingKeys]) => [
    sort,
    defineNearbyQuery(leadingKeys, searchDocuments.fullVector),
  ]),
);
const selectByName = defineNearbyQuery({}, searchDocuments.nameVector);

// A smaller circle that fills the page holds the nearest rows, so a dense area
// costs no more than a sparse one.
function listSearchRadii({sort, cursor, radiusKm}) {
  const innerRadii =
    sort === 'distance'
      ? RADIUS_INCREMENTS_KM.map(increment => cursor.distanceKm + increment)
      : [];
  return [...innerRadii.filter(radius => radius < radiusKm), radiusKm];
}

async function findRows(
  db,
  selectRows,
  {
    caller,
    lat,
    lng,
    radiusKm,
    category = null,
    q = null,
    sort = 'distance',
    cursor = FIRST_PAGE_CURSOR,
    rowLimit,
  },
) {
  let rows;
  for (const searchRadiusKm of listSearchRadii({sort, cursor, radiusKm})) {
    rows = await selectRows(db, {
      ...cursor,
      ...getAreaParameters({lat, lng, radiusKm: searchRadiusKm}),
      category,
      q,
      viewerId: caller.userId,
      rowLimit,
    });
    if (rows.length === rowLimit) {
      break;
    }
  }
  return rows;
}

/**
 * Returns up to `search.rowLimit` listed businesses in the order of
 * `search.sort`. A row holds only its sort keys, and so serves as a cursor.
 */
export function findNearbyBusinesses(db, search) {
  return findRows(db, QUERY_BY_SORT[search.sort ?? 'distance'], search);
}

/** As findNearbyBusinesses, nearest first, with `search.q` matched to the name alone. */
export function findNearbyBusinessesByName(db, search) {
  return findRows(db, selectByName, search);
}
