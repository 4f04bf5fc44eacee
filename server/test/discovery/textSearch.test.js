import {eq} from 'drizzle-orm';
import {beforeEach, describe, expect, it} from 'vitest';

import {users} from '../../src/db/schema/accounts.js';
import {
  businesses,
  services,
  teamMembers,
} from '../../src/db/schema/businesses.js';
import {
  createListedBusiness,
  listAllNearby,
  listBusinessNames,
  requestNearby,
} from '../support/discovery.js';
import {
  createTestService,
  createTestTeamMember,
  createTestUser,
  createTestUserBlock,
  updateRow,
} from '../support/factories.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

let user;
let salon;
let teamMember;

beforeEach(async () => {
  user = await createTestUser({handle: 'kim'});
  salon = await createListedBusiness({name: 'Studio Juniper'}, [
    {name: 'Gloss and blow-dry', priceCents: 6000},
    {name: 'Balayage', priceCents: 18000},
    {name: 'Balayage with toner', priceCents: 22000},
  ]);
  teamMember = await createTestTeamMember({
    business: salon,
    displayName: 'Zoë Okafor',
  });
  await createListedBusiness(
    {name: 'Copper & Comb', categories: ['barber'], lat: 40.73},
    [{name: 'Beard trim'}],
  );
  await createListedBusiness(
    {name: "Renée's Café", categories: ['brows_lashes'], lat: 40.74},
    [{name: 'Lamination'}],
  );
  await createListedBusiness(
    {name: '100% Ногти', categories: ['nails'], lat: 40.75},
    [{name: 'Gel manicure'}],
  );
});

describe('GET /businesses with q', () => {
  it.each([
    ['JUNIPER', 'Studio Juniper'],
    ['  juniper   stu ', 'Studio Juniper'],
    ['balyage', 'Studio Juniper'],
    ['balayyage', 'Studio Juniper'],
    ['baleyage', 'Studio Juniper'],
    ['jnuiper', 'Studio Juniper'],
    ['hiar', 'Studio Juniper'],
    ['blowdry', 'Studio Juniper'],
    ['zoe okafor', 'Studio Juniper'],
    ['copper and comb', 'Copper & Comb'],
    ['barber shop', 'Copper & Comb'],
    ['renees cafe', "Renée's Café"],
    ['Rene\u0301e’s', "Renée's Café"],
    ['brow', "Renée's Café"],
    ['Brows & lashes', "Renée's Café"],
    ['nail salon', '100% Ногти'],
    ['НОГТИ', '100% Ногти'],
    ['%', '100% Ногти'],
  ])('matches %j to %s alone', async (q, expectedName) => {
    expect(await listBusinessNames(user, {q})).toEqual([expectedName]);
  });

  it.each([
    'pedicure',
    'juniper beard',
    '_',
    'j%r',
    'c_mb',
    '\\',
    '"',
    "' or 1=1 --",
    'x:* | !(y)',
    '~juniper x',
    'ﷺ'.repeat(100),
    '㌖'.repeat(100),
  ])('matches nothing to %j', async q => {
    expect(await listBusinessNames(user, {q})).toEqual([]);
  });

  it('ignores a blank q', async () => {
    expect(await listBusinessNames(user, {q: ' '})).toHaveLength(4);
  });

  it.each([
    ['balyage', 'Balayage'],
    ['juniper balayage', 'Balayage'],
    ['balayage toner', 'Balayage with toner'],
    ['juniper', 'Gloss and blow-dry'],
  ])('names the service for %j as %s', async (q, expectedName) => {
    const [card] = await listAllNearby('/businesses', user, {q});

    expect(card.service.name).toBe(expectedName);
  });
});

describe('search documents', () => {
  it.each([
    [
      'the business is renamed',
      'juniper',
      () => updateRow(businesses, salon.id, {name: 'Fern'}),
    ],
    [
      'the categories change',
      'stylist',
      () => updateRow(businesses, salon.id, {categories: ['nails']}),
    ],
    [
      'the service is deactivated',
      'gloss',
      () => updateRow(services, salon.services[0].id, {active: false}),
    ],
    [
      'the member is renamed',
      'okafor',
      () => updateRow(users, teamMember.id, {displayName: 'Zoë'}),
    ],
    [
      'the member is suspended',
      'okafor',
      () => updateRow(users, teamMember.id, {suspendedAt: new Date()}),
    ],
    [
      'the member is removed',
      'okafor',
      () =>
        updateRow(teamMembers, teamMember.teamMemberId, {status: 'removed'}),
    ],
    [
      'the member is deleted',
      'okafor',
      () => testServer.db.delete(users).where(eq(users.id, teamMember.id)),
    ],
  ])('stop matching when %s', async (_, q, applyChange) => {
    expect(await listBusinessNames(user, {q})).toEqual([salon.name]);

    await applyChange();

    expect(await listBusinessNames(user, {q})).toEqual([]);
  });

  it('follow a business that moves', async () => {
    await updateRow(businesses, salon.id, {lat: 42});

    expect(await listBusinessNames(user, {q: 'juniper', lat: 42})).toEqual([
      salon.name,
    ]);
  });

  it('include every service of concurrent inserts', async () => {
    const names = ['Perm', 'Keratin', 'Updo', 'Braids', 'Extensions', 'Locs'];
    await Promise.all(
      names.map(name => createTestService({business: salon, name})),
    );

    expect(await listBusinessNames(user, {q: names.join(' ')})).toEqual([
      salon.name,
    ]);
  });

  it('accept a name that normalizes to one very long word', async () => {
    const name = '㌖-'.repeat(2) + '㌖'.repeat(76);
    await updateRow(businesses, salon.id, {name});
    await updateRow(services, salon.services[0].id, {name: '㍖'.repeat(80)});

    expect(await listBusinessNames(user, {q: name})).toEqual([name]);
  });
});

describe('GET /search-suggestions', () => {
  async function getSuggestions(q) {
    return (await requestNearby('/search-suggestions', user, {q})).body;
  }

  it('suggests businesses by name, distinct service names and users', async () => {
    await createListedBusiness({name: 'Balance Spa'}, [{name: 'Balayage'}]);
    await createTestUser({displayName: 'Ana Baldwin'});

    expect(await getSuggestions('bal')).toMatchObject({
      businesses: [{name: 'Balance Spa', distanceKm: 0}],
      services: [{name: 'Balayage'}, {name: 'Balayage with toner'}],
      users: [{displayName: 'Ana Baldwin'}],
    });
  });

  it("names a staff member's business", async () => {
    const suggestions = await getSuggestions('okafor');

    expect(suggestions.users).toMatchObject([
      {id: teamMember.id, business: {id: salon.id}},
    ]);
  });

  it('omits distant businesses and those whose owner has blocked the caller', async () => {
    await createListedBusiness({name: 'Balance Spa', lat: 42}, [
      {name: 'Balinese massage'},
    ]);
    await createTestUserBlock({blocker: salon.owner, blocked: user});

    expect(await getSuggestions('bal')).toEqual({
      businesses: [],
      services: [],
      users: [],
    });
  });
});
