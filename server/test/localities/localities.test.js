import {beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {localities} from '../../src/db/schema/localities.js';
import {importBundledLocalities} from '../../src/features/localities/importBundledLocalities.js';
import {createTestUser} from '../support/factories.js';
import {fetchBody} from '../support/requests.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();
beforeAll(() => importBundledLocalities(testServer.db));

let user;
beforeEach(async () => {
  user = await createTestUser({role: 'pro'});
});

describe('importBundledLocalities', () => {
  it('adds no rows on a second run', async () => {
    const rowCount = await testServer.db.$count(localities);

    await importBundledLocalities(testServer.db);

    expect(await testServer.db.$count(localities)).toBe(rowCount);
  });
});

describe('GET /localities', () => {
  async function searchLabels(query) {
    const {items} = await fetchBody(user, '/localities', query);
    return items.map(item => item.label);
  }

  it.each([
    ['munich', 'Munich, Bavaria, Germany'],
    ['München', 'Munich, Bavaria, Germany'],
    [' MUENCHEN ', 'Munich, Bavaria, Germany'],
    ['Münche', 'Munich, Bavaria, Germany'],
    ['Москв', 'Moscow, Russia'],
    ['NYC', 'New York City, New York, United States'],
    ['Portland, ME', 'Portland, Maine, United States'],
    ['portland maine', 'Portland, Maine, United States'],
    ['Portland, Mai', 'Portland, Maine, United States'],
    ['Washington, D.C.', 'Washington, District of Columbia, United States'],
    ['London, ON', 'London, Ontario, Canada'],
    ['brookl', 'Brooklyn, New York, United States'],
    ['san fran', 'San Francisco, California, United States'],
    ['saint louis', 'St. Louis, Missouri, United States'],
    ['東京', 'Tokyo, Japan'],
    ['02134', 'Allston 02134, Massachusetts, United States'],
    ['02134-1234', 'Allston 02134, Massachusetts, United States'],
    ['m5v3l9', 'Downtown Toronto M5V, Ontario, Canada'],
  ])('ranks first for %j: %s', async (q, expectedLabel) => {
    expect((await searchLabels({q}))[0]).toBe(expectedLabel);
  });

  it("gives a postcode its nearest city's time zone", async () => {
    const {items} = await fetchBody(user, '/localities', {q: '79901'});

    expect(items).toEqual([
      {
        name: 'El Paso',
        region: 'Texas',
        countryCode: 'US',
        postcode: '79901',
        lat: expect.closeTo(31.76, 1),
        lng: expect.closeTo(-106.48, 1),
        timezone: 'America/Denver',
        label: 'El Paso 79901, Texas, United States',
      },
    ]);
  });

  it('ranks primary names above the alias of a larger city', async () => {
    expect(await searchLabels({q: 'Salem', limit: 2})).toEqual([
      'Salem, Tamil Nadu, India',
      'Salem, Oregon, United States',
    ]);
  });

  it.each([
    ['Portl', 'Toledo'],
    ['Bos', 'Buenos Aires'],
  ])(
    'omits for %j a city that matches only by part of an alias: %s',
    async (q, cityName) => {
      const labels = await searchLabels({q, countryCode: 'US'});

      expect(labels.join()).not.toContain(cityName);
    },
  );

  it('ranks by countryCode without filtering by it', async () => {
    const labels = await searchLabels({q: 'Birmingham', countryCode: 'us'});

    expect(labels[0]).toBe('Birmingham, Alabama, United States');
    expect(labels).toContain('Birmingham, England, United Kingdom');
  });

  it.each([
    ['99999', true],
    ['SW1A 1AA', true],
    ['Xyzzyville', false],
    ['%', false],
    ["_'", false],
  ])(
    'finds nothing for %j, with isUnknownPostcode %s',
    async (q, isUnknownPostcode) => {
      expect(await fetchBody(user, '/localities', {q})).toEqual({
        items: [],
        nextCursor: null,
        isUnknownPostcode,
      });
    },
  );
});

describe('GET /localities/geocode', () => {
  function fetchGeocode(address) {
    return fetchBody(user, '/localities/geocode', {address});
  }

  it.each([
    ['84 Berry St, Brooklyn, NY 11249', {name: 'Brooklyn', postcode: '11249'}],
    ['84 berry st brooklyn ny', {name: 'Brooklyn', region: 'New York'}],
    ['84 Berry St\nBrooklyn, NY 99999', {name: 'Brooklyn', postcode: null}],
    ['350 5th Ave, New York', {name: 'New York City'}],
    ['12 Broadway, 10004', {postcode: '10004'}],
    ['10001 Sunset Blvd, Los Angeles, CA', {name: 'Los Angeles'}],
    ['1 Pike St, Seattle, Washington', {name: 'Seattle'}],
    ['1 Market St, St. Louis, MO', {name: 'St. Louis'}],
    ['1 Main St, Richmond, CA', {region: 'California'}],
    ['290 Bremner Blvd, Toronto, ON M5V 3L9', {postcode: 'M5V'}],
    ['Marienplatz 1, 80331 München, Deutschland', {name: 'Munich'}],
    ['Invalidenstr. 5, 10115 Berlin', {timezone: 'Europe/Berlin'}],
    ['12 Rue de Rivoli, 75001 Paris', {name: 'Paris', countryCode: 'FR'}],
    ['10 Downing St, London SW1A 2AA, UK', {name: 'London', countryCode: 'GB'}],
    ['1 George St, Sydney NSW 2000', {name: 'Sydney', countryCode: 'AU'}],
  ])('resolves %j', async (address, expectedLocality) => {
    expect((await fetchGeocode(address)).locality).toMatchObject(
      expectedLocality,
    );
  });

  it('returns candidates for an ambiguous name', async () => {
    const {locality, candidates} = await fetchGeocode('1 Main St, Portland');

    expect(locality).toBeNull();
    expect(candidates.slice(0, 2)).toMatchObject([
      {region: 'Oregon'},
      {region: 'Maine'},
    ]);
  });

  it.each(['1 Main St, Munich, VT', '1 Main St, Portland, ME 97201'])(
    'does not resolve the contradictory %j',
    async address => {
      const {locality, candidates} = await fetchGeocode(address);

      expect(locality).toBeNull();
      expect(candidates).not.toHaveLength(0);
    },
  );

  it.each([
    '1 Berry Lane, Xyzzyville',
    '10001 Sunset Blvd',
    '1 Main St, Xyzzyville, LA',
    ',',
  ])('returns no candidates for %j', async address => {
    expect(await fetchGeocode(address)).toEqual({
      locality: null,
      candidates: [],
    });
  });
});

describe('GET /localities/nearest', () => {
  it.each([
    [40.65, -73.95, {name: 'Brooklyn', timezone: 'America/New_York'}],
    [-16.8, -179.99, {name: 'Labasa', countryCode: 'FJ'}],
    [90, 0, {name: 'Longyearbyen'}],
    [-90, 0, {name: expect.any(String)}],
    [-48.9, -123.4, {name: expect.any(String)}],
  ])(
    'returns the city nearest to %d, %d',
    async (lat, lng, expectedLocality) => {
      expect(
        await fetchBody(user, '/localities/nearest', {lat, lng}),
      ).toMatchObject(expectedLocality);
    },
  );
});
