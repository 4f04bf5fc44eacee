import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {businesses, services} from '../../src/db/schema/businesses.js';
import {listAllNearby} from '../support/discovery.js';
import {buildDailyHours, createTestUser} from '../support/factories.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

const RADIUS_KM = 30;
const BUSINESS_COUNT = 150;

function convertToUnitVector({lat, lng}) {
  const [phi, lambda] = [lat, lng].map(degrees => (degrees * Math.PI) / 180);
  return [
    Math.cos(phi) * Math.cos(lambda),
    Math.cos(phi) * Math.sin(lambda),
    Math.sin(phi),
  ];
}

// By chord length, which is independent of the formula under test.
function calculateReferenceDistanceKm(first, second) {
  const [firstVector, secondVector] = [first, second].map(convertToUnitVector);
  const chordLength = Math.hypot(
    ...firstVector.map((value, axis) => value - secondVector[axis]),
  );
  return 2 * 6371.0088 * Math.asin(chordLength / 2);
}

function getMeanRating({ratingSum, ratingCount}) {
  return ratingCount && ratingSum / ratingCount;
}

const COMPARATOR_BY_SORT = {
  distance: () => 0,
  price: (first, second) => first.minPriceCents - second.minPriceCents,
  rating: (first, second) =>
    getMeanRating(second) - getMeanRating(first) ||
    second.ratingCount - first.ratingCount,
};

/** Every third business shares one coordinate. */
async function insertBusinesses({lat, lng, lngSpread}) {
  const offset = fc
    .noBias(fc.integer({min: -1e6, max: 1e6}))
    .map(value => value / 1e6);
  const samples = fc.sample(
    fc.record({
      offsets: fc.tuple(offset, offset),
      minPriceCents: fc.constantFrom(0, 2500, 4000),
      rating: fc.constantFrom([0, 0], [1, 5], [2, 10], [3, 14], [3, 13]),
    }),
    {seed: 1, numRuns: BUSINESS_COUNT},
  );
  const values = samples.map(({offsets, minPriceCents, rating}, index) => {
    const [latOffset, lngOffset] = index % 3 === 0 ? [0.3, 0.1] : offsets;
    return {
      name: `Business ${index}`,
      categories: ['hair'],
      address: '1 Main St',
      lat: 90 - Math.abs(90 - lat - 0.4 * latOffset ** 3),
      lng: ((lng + lngSpread * lngOffset + 540) % 360) - 180,
      timezone: 'UTC',
      currency: 'USD',
      hours: buildDailyHours('09:00', '17:00'),
      isListed: true,
      minPriceCents,
      ratingCount: rating[0],
      ratingSum: rating[1],
    };
  });
  const rows = await testServer.db
    .insert(businesses)
    .values(values)
    .returning();
  await testServer.db.insert(services).values(
    rows.map(row => ({
      businessId: row.id,
      name: 'Cut',
      durationMin: 60,
      priceCents: row.minPriceCents,
      currency: 'USD',
    })),
  );
  return rows;
}

describe.each([
  {area: 'in a city', lat: 40.72, lng: -73.958, lngSpread: 0.3},
  {area: 'west of the 180th meridian', lat: -16.8, lng: 179.99, lngSpread: 0.3},
  {area: 'east of the 180th meridian', lat: 65, lng: -179.9, lngSpread: 0.8},
  {area: 'around the north pole', lat: 89.9, lng: 20, lngSpread: 180},
  {area: 'near the north pole', lat: 89.7, lng: 0, lngSpread: 90},
])('paging $area', ({lat, lng, lngSpread}) => {
  it.each(['distance', 'rating', 'price'])(
    'matches the brute-force order by %s',
    async sort => {
      const rows = await insertBusinesses({lat, lng, lngSpread});
      const expectedCards = rows
        .map(row => ({
          ...row,
          distanceKm: calculateReferenceDistanceKm({lat, lng}, row),
        }))
        .filter(row => row.distanceKm <= RADIUS_KM)
        .sort(
          (first, second) =>
            COMPARATOR_BY_SORT[sort](first, second) ||
            first.distanceKm - second.distanceKm ||
            (first.id < second.id ? -1 : 1),
        )
        .map(({id, distanceKm}) => ({
          id,
          distanceKm: expect.closeTo(distanceKm, 3),
        }));

      const cards = await listAllNearby('/businesses', await createTestUser(), {
        lat,
        lng,
        radiusKm: RADIUS_KM,
        sort,
        limit: 7,
      });

      expect(expectedCards.length).toBeGreaterThan(BUSINESS_COUNT / 2);
      expect(expectedCards.length).toBeLessThan(BUSINESS_COUNT);
      expect(cards).toMatchObject(expectedCards);
    },
  );
});
