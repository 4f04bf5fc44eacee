import {beforeAll, describe, expect, it} from 'vitest';

import {importBundledLocalities} from '../../src/features/localities/importBundledLocalities.js';
import {fetchBusiness, patchBusiness} from '../support/businessRequests.js';
import {
  createTestBusiness,
  createTestMedia,
  createTestService,
  createTestTeamMember,
  createTestUser,
} from '../support/factories.js';
import {
  countStatuses,
  sendConcurrently,
  sendRequest,
} from '../support/requests.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

beforeAll(() => importBundledLocalities(testServer.db));

async function postBusiness(fields, user) {
  return sendRequest('POST', '/businesses', {
    user: user ?? (await createTestUser({role: 'pro'})),
    body: {
      name: 'Studio Juniper',
      categories: ['hair'],
      address: '84 Berry St, Brooklyn, NY 11211',
      phone: '(718) 555-0142',
      ...fields,
    },
  });
}

describe('POST /businesses', () => {
  it('creates an unlisted business with its owner as staff', async () => {
    const owner = await createTestUser({role: 'pro'});

    const {status, body} = await postBusiness({}, owner);

    expect(status).toBe(201);
    expect(body).toMatchObject({
      ownerId: owner.id,
      staff: [{id: owner.id}],
      phone: '+17185550142',
      isListed: false,
      lat: expect.closeTo(40.71, 1),
      lng: expect.closeTo(-73.95, 1),
    });
  });

  it("defaults timezone, currency and the phone's country from the address", async () => {
    const {body} = await postBusiness({
      address: 'Leopoldstraße 12, München',
      phone: '089 1234567',
    });

    expect(body).toMatchObject({
      timezone: 'Europe/Berlin',
      currency: 'EUR',
      phone: '+49891234567',
    });
  });

  it('prefers an explicit timezone and currency', async () => {
    const {body} = await postBusiness({
      timezone: 'America/Toronto',
      currency: 'cad',
    });

    expect(body).toMatchObject({timezone: 'America/Toronto', currency: 'CAD'});
  });

  it('accepts an unresolvable address with lat and lng', async () => {
    const {body} = await postBusiness({
      address: 'Xqzzy 9',
      lat: 41.88,
      lng: -87.63,
    });

    expect(body).toMatchObject({
      lat: 41.88,
      lng: -87.63,
      timezone: 'America/Chicago',
    });
  });

  it.each([
    [{address: 'Xqzzy 9'}, {address: 'unknown_address'}],
    [{address: 'Springfield'}, {address: 'ambiguous_address'}],
    [{lat: 40}, {lat: 'incomplete_coordinates'}],
    [{phone: '12'}, {phone: 'invalid_phone'}],
    [{email: 'nora@'}, {email: 'invalid_email'}],
    [{categories: []}, {categories: 'too_small'}],
    [{categories: 7}, {categories: 'invalid_type'}],
    [{timezone: 'constructor'}, {timezone: 'invalid_timezone'}],
    [{currency: 'XXX'}, {currency: 'unsupported_currency'}],
    [{coverKey: 'unknown'}, {coverKey: 'invalid_media_key'}],
  ])('rejects %j', async (fields, expectedFields) => {
    expect((await postBusiness(fields)).body.error.fields).toEqual(
      expectedFields,
    );
  });

  it('returns 403 for a client', async () => {
    expect((await postBusiness({}, await createTestUser())).status).toBe(403);
  });

  it('returns 409 for a team member', async () => {
    const member = await createTestTeamMember({
      business: await createTestBusiness(),
    });

    expect((await postBusiness({}, member)).body.error.code).toBe(
      'already_in_business',
    );
  });

  it('creates one business from concurrent requests', async () => {
    const owner = await createTestUser({role: 'pro'});

    const responses = await sendConcurrently(4, () => postBusiness({}, owner));

    expect(countStatuses(responses)).toEqual({201: 1, 409: 3});
  });
});

describe('PATCH /businesses/{id}', () => {
  it.each([
    [{}],
    [{name: 'Juniper & Co', minNoticeMinutes: 120}],
    [{email: 'hello@example.com', categories: ['nails', 'makeup']}],
    [{currency: 'EUR'}],
    [{address: '86 Berry St, Suite 2, Brooklyn, NY 11249'}],
  ])('changes only %j', async changes => {
    const business = await createTestBusiness();
    const original = await fetchBusiness(business);

    const {body} = await patchBusiness(business, changes);

    expect(body).toEqual({...original, ...changes});
  });

  it('moves the pin and timezone with an address in another locality', async () => {
    const {body} = await patchBusiness(await createTestBusiness(), {
      address: '20 W Kinzie St, Chicago, IL 60654',
    });

    expect(body).toMatchObject({
      lat: expect.closeTo(41.89, 1),
      timezone: 'America/Chicago',
    });
  });

  it("keeps the owner's timezone when only the pin moves", async () => {
    const business = await createTestBusiness({timezone: 'America/Toronto'});

    const {body} = await patchBusiness(business, {lat: 40.721, lng: -73.959});

    expect(body).toMatchObject({
      lat: 40.721,
      lng: -73.959,
      timezone: 'America/Toronto',
    });
  });

  it('rejects another currency once there is a service', async () => {
    const {business} = await createTestService({active: false});

    const {body} = await patchBusiness(business, {currency: 'EUR'});

    expect(body.error.fields).toEqual({currency: 'currency_fixed'});
  });

  it('attaches an uploaded cover', async () => {
    const business = await createTestBusiness();
    const {key} = await createTestMedia({
      uploader: business.owner,
      purpose: 'profile',
    });

    const {body} = await patchBusiness(business, {coverKey: key});

    expect(body.cover.feed).toContain(key);
  });
});
