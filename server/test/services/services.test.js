import {randomUUID} from 'node:crypto';

import {describe, expect, it} from 'vitest';

import {
  fetchBusiness,
  fetchCalendar,
  fetchTestDateSlots,
  patchTeamMember,
} from '../support/businessRequests.js';
import {
  createTestAppointment,
  createTestBusiness,
  createTestService,
  createTestTeamMember,
} from '../support/factories.js';
import {
  countStatuses,
  sendConcurrently,
  sendRequest,
} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

function postService(business, fields) {
  return sendRequest('POST', `/businesses/${business.id}/services`, {
    user: business.owner,
    body: {name: 'Gloss', durationMin: 60, priceCents: 5000, ...fields},
  });
}

function patchService(service, body) {
  return sendRequest('PATCH', `/services/${service.id}`, {
    user: service.business.owner,
    body,
  });
}

describe('POST /businesses/{id}/services', () => {
  it('makes the business listed and bookable with its owner', async () => {
    const business = await createTestBusiness({currency: 'EUR'});

    const {status, body} = await postService(business);

    expect(status).toBe(201);
    expect(body).toMatchObject({
      currency: 'EUR',
      depositCents: 0,
      staffUserIds: [business.ownerId],
    });
    expect(await fetchBusiness(business)).toMatchObject({
      isListed: true,
      minPriceCents: 5000,
    });
    expect(await fetchTestDateSlots({...body, business})).toHaveLength(29);
  });

  it('does not assign an owner who performs no service', async () => {
    const {business} = await createTestService();
    await patchTeamMember(business.owner, {serviceIds: []});

    const {body} = await postService(business);

    expect(body.staffUserIds).toEqual([]);
  });

  it('assigns each of staffUserIds once', async () => {
    const business = await createTestBusiness();
    const member = await createTestTeamMember({business});

    const {body} = await postService(business, {
      staffUserIds: [member.id, member.id],
    });

    expect(body.staffUserIds).toEqual([member.id]);
  });

  it('creates one service when concurrent requests repeat an id', async () => {
    const business = await createTestBusiness();
    const id = randomUUID();

    const responses = await sendConcurrently(4, () =>
      postService(business, {id}),
    );

    expect(countStatuses(responses)).toEqual({201: 4});
    expect((await fetchBusiness(business)).services).toHaveLength(1);
  });

  it("returns 409 for the id of another business's service", async () => {
    const {id} = await createTestService();

    const {status} = await postService(await createTestBusiness(), {id});

    expect(status).toBe(409);
  });

  it.each([
    [{name: '  '}, {name: 'too_small'}],
    [{durationMin: 4}, {durationMin: 'too_small'}],
    [{durationMin: 601}, {durationMin: 'too_big'}],
    [{priceCents: -1}, {priceCents: 'too_small'}],
    [{priceCents: 19.99}, {priceCents: 'invalid_type'}],
    [{priceCents: 2 ** 31}, {priceCents: 'too_big'}],
    [{depositCents: 5001}, {depositCents: 'deposit_exceeds_price'}],
    [{depositCents: 49}, {depositCents: 'deposit_below_minimum'}],
    [{staffUserIds: [randomUUID()]}, {staffUserIds: 'unknown_staff'}],
  ])('rejects %j and saves nothing', async (fields, expectedFields) => {
    const business = await createTestBusiness({canReceiveTransfers: true});

    const {body} = await postService(business, fields);

    expect(body.error.fields).toEqual(expectedFields);
    expect((await fetchBusiness(business)).services).toEqual([]);
  });

  it.each([
    ['USD', 50],
    ['GBP', 30],
    ['USD', 5000],
  ])('accepts a %s deposit of %i', async (currency, depositCents) => {
    const business = await createTestBusiness({
      currency,
      canReceiveTransfers: true,
    });

    const {body} = await postService(business, {depositCents});

    expect(body.depositCents).toBe(depositCents);
  });

  it('rejects a deposit until the business can receive transfers', async () => {
    const {body} = await postService(await createTestBusiness(), {
      depositCents: 2000,
    });

    expect(body.error.fields).toEqual({depositCents: 'payouts_required'});
  });
});

describe('PATCH /services/{id}', () => {
  it('keeps omitted fields, the deposit too while transfers are paused', async () => {
    const service = await createTestService({depositCents: 2000});

    const {body} = await patchService(service, {name: 'Dry cut'});

    expect(body).toMatchObject({
      name: 'Dry cut',
      priceCents: 7500,
      depositCents: 2000,
      staffUserIds: [service.business.ownerId],
    });
  });

  it('leaves a booked appointment unchanged', async () => {
    const service = await createTestService();
    await createTestAppointment({service, start: '2027-03-02T15:00:00Z'});

    await patchService(service, {
      name: 'Dry cut',
      durationMin: 30,
      priceCents: 100,
      active: false,
    });

    expect((await fetchCalendar(service.business)).appointments).toMatchObject([
      {
        status: 'confirmed',
        serviceName: 'Cut and finish',
        durationMin: 60,
        priceCents: 7500,
      },
    ]);
  });

  it('rejects a price below the stored deposit', async () => {
    const service = await createTestService({depositCents: 2000});

    const {body} = await patchService(service, {priceCents: 1999});

    expect(body.error.fields).toEqual({depositCents: 'deposit_exceeds_price'});
  });

  it.each([false, true])(
    'sets isListed when active of the only service becomes %s',
    async active => {
      const service = await createTestService({active: !active});

      await patchService(service, {active});

      expect((await fetchBusiness(service.business)).isListed).toBe(active);
    },
  );

  it('keeps the services of a pending invite when staffUserIds changes', async () => {
    const service = await createTestService();
    const invitee = await createTestTeamMember({
      business: service.business,
      status: 'invited',
    });

    await patchService(service, {staffUserIds: []});

    const {body} = await sendRequest('GET', '/me/team-invites', {
      user: invitee,
    });
    expect(body.items[0].serviceIds).toEqual([service.id]);
  });
});
