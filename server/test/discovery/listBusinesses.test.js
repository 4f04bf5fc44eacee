import {beforeEach, describe, expect, it, vi} from 'vitest';

import {
  createListedBusiness,
  listAllNearby,
  listBusinessNames,
  requestNearby,
} from '../support/discovery.js';
import {
  buildDailyHours,
  createTestAppointment,
  createTestBlock,
  createTestUser,
  createTestUserBlock,
} from '../support/factories.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

let user;
beforeEach(async () => {
  user = await createTestUser();
});

async function getFirstCard() {
  const [card] = await listAllNearby('/businesses', user);
  return card;
}

function formatSlots(date, times) {
  return times.map(time => `${date}T${time}:00.000Z`);
}

describe('GET /businesses', () => {
  it('returns a card with the cheapest active service', async () => {
    const business = await createListedBusiness(
      {lat: 40.73, coverKey: 'cover', ratingCount: 3, ratingSum: 14},
      [
        {name: 'Balayage', priceCents: 18000},
        {name: 'Fringe trim', priceCents: 2000, depositCents: 500},
        {name: 'Consultation', priceCents: 0, active: false},
      ],
    );

    expect(await getFirstCard()).toEqual({
      id: business.id,
      name: 'Studio Juniper',
      categories: ['hair'],
      lat: 40.73,
      lng: -73.958,
      localityName: 'Brooklyn',
      timezone: 'America/New_York',
      currency: 'USD',
      cover: expect.objectContaining({
        feed: `${testServer.url}/media/cover/feed.jpg`,
      }),
      distanceKm: expect.closeTo(1.112, 3),
      minPriceCents: 2000,
      ratingAverage: 4.7,
      ratingCount: 3,
      service: {
        id: business.services[1].id,
        name: 'Fringe trim',
        durationMin: 60,
        priceCents: 2000,
        depositCents: 500,
      },
      nextSlots: formatSlots('2027-03-01', ['14:00', '15:00', '16:00']),
    });
  });

  it('omits a business without hours, without an active service, or closed', async () => {
    await createListedBusiness({hours: {}});
    await createListedBusiness({}, [{active: false}]);
    await createListedBusiness({closedAt: new Date()});

    expect(await listBusinessNames(user)).toEqual([]);
  });

  it('limits results to radiusKm, which defaults to 10', async () => {
    await createListedBusiness({name: '8.9 km', lat: 40.8});
    await createListedBusiness({name: '11.1 km', lat: 40.82});

    expect(await listBusinessNames(user)).toEqual(['8.9 km']);
    expect(await listBusinessNames(user, {radiusKm: 12})).toEqual([
      '8.9 km',
      '11.1 km',
    ]);
  });

  it('filters by category', async () => {
    await createListedBusiness({name: 'Hair only'});
    await createListedBusiness({name: 'Both', categories: ['hair', 'nails']});

    expect(await listBusinessNames(user, {category: 'nails'})).toEqual([
      'Both',
    ]);
  });

  it('hides a business only from the user whom its owner has blocked', async () => {
    const business = await createListedBusiness();
    await createTestUserBlock({blocker: business.owner, blocked: user});

    expect(await listBusinessNames(user)).toEqual([]);
    expect(await listBusinessNames(await createTestUser())).toEqual([
      business.name,
    ]);
  });

  it('takes as many queries for 12 cards as for 1', async () => {
    await Promise.all(Array.from({length: 13}, () => createListedBusiness()));
    const querySpy = vi.spyOn(testServer.db.$client, 'query');

    await requestNearby('/businesses', user, {limit: 1});
    const queryCount = querySpy.mock.calls.length;
    await requestNearby('/businesses', user, {limit: 12});

    expect(queryCount).toBeGreaterThan(0);
    expect(querySpy).toHaveBeenCalledTimes(2 * queryCount);
  });

  it.each([
    ['lat', undefined],
    ['lat', ''],
    ['lat', 90.1],
    ['lng', 'east'],
    ['radiusKm', 51],
    ['category', 'dentist'],
    ['sort', 'name'],
    ['q', 'a\0b'],
    ['cursor', 'forged'],
  ])('returns 422 when %s is %j', async (fieldName, value) => {
    const response = await requestNearby('/businesses', user, {
      [fieldName]: value,
    });

    expect(response.status).toBe(422);
    expect(response.body.error.fields).toHaveProperty(fieldName);
  });

  it('accepts the smallest positive coordinate', async () => {
    await createListedBusiness({name: 'Origin', lat: 0, lng: 0});

    expect(
      await listBusinessNames(user, {
        lat: Number.MIN_VALUE,
        lng: Number.MIN_VALUE,
      }),
    ).toEqual(['Origin']);
  });

  it('returns 422 for the cursor of another sort', async () => {
    await createListedBusiness();
    await createListedBusiness();
    const {body} = await requestNearby('/businesses', user, {limit: 1});

    const response = await requestNearby('/businesses', user, {
      sort: 'price',
      cursor: body.nextCursor,
    });

    expect(response.body.error.fields).toEqual({cursor: 'invalid_cursor'});
  });
});

describe('nextSlots', () => {
  it('skips booked times', async () => {
    const {services} = await createListedBusiness();
    await createTestAppointment({
      service: services[0],
      start: '2027-03-01T15:30:00Z',
    });

    expect((await getFirstCard()).nextSlots).toEqual(
      formatSlots('2027-03-01', ['14:00', '16:30', '17:30']),
    );
  });

  it.each([
    ['11:00', ['14:00', '14:30', '15:00']],
    ['10:15', ['14:00', '14:15']],
  ])('narrows the gap when hours end at %s', async (end, expectedTimes) => {
    await createListedBusiness({hours: buildDailyHours('09:00', end)});

    expect((await getFirstCard()).nextSlots).toEqual(
      formatSlots('2027-03-01', expectedTimes),
    );
  });

  it.each([
    ['2027-03-20', formatSlots('2027-03-20', ['13:00', '14:00', '15:00'])],
    ['2028-01-01', []],
  ])('follows a block that ends on %s', async (end, expectedSlots) => {
    const business = await createListedBusiness();
    await createTestBlock({business, start: '2027-03-01', end});

    expect((await getFirstCard()).nextSlots).toEqual(expectedSlots);
  });
});

describe('GET /businesses with q and sort=price', () => {
  it('pages by the price of the matching service, not the lowest price', async () => {
    await createListedBusiness({name: 'Prism'}, [
      {name: 'Fringe trim', priceCents: 1000},
      {name: 'Balayage', priceCents: 25000},
    ]);
    await createListedBusiness({name: 'Juniper'}, [
      {name: 'Balayage', priceCents: 18000},
    ]);

    const cards = await listAllNearby('/businesses', user, {
      q: 'balayage',
      sort: 'price',
      limit: 1,
    });

    expect(cards.map(card => card.service.priceCents)).toEqual([18000, 25000]);
  });
});
