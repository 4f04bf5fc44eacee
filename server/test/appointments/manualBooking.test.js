import {beforeEach, describe, expect, it} from 'vitest';

import {
  buildInstant,
  createDepositService,
  createTestHold,
  listNotifiedUserIds,
  postManualBooking,
} from '../support/bookings.js';
import {
  createTestBlock,
  createTestTeamMember,
  removeTestTeamMember,
} from '../support/factories.js';
import {setClock, setUpTestServer} from '../support/testServer.js';

setUpTestServer();

describe('POST /bookings/manual', () => {
  let service;
  let member;
  beforeEach(async () => {
    service = await createDepositService();
    member = await createTestTeamMember({business: service.business});
  });

  it('confirms a guest without a deposit', async () => {
    const {status, body} = await postManualBooking({
      service,
      guestPhone: '(718) 555-0100',
    });

    expect(status).toBe(201);
    expect(body).toMatchObject({
      status: 'confirmed',
      source: 'manual',
      guestName: 'Sam',
      guestPhone: '+17185550100',
      depositCents: 0,
      client: null,
    });
  });

  it('accepts any 5 minutes outside opening hours', async () => {
    expect(
      (await postManualBooking({service, user: member, time: '20:05'})).status,
    ).toBe(201);
  });

  it.each([
    [{time: '14:07'}, {start: 'invalid_step'}],
    [{guestPhone: '12'}, {guestPhone: 'invalid_phone'}],
    [
      {staffUserId: '00000000-0000-4000-8000-000000000000'},
      {staffUserId: 'not_staff'},
    ],
  ])('rejects %o with %o', async (input, expectedFields) => {
    expect(
      (await postManualBooking({service, ...input})).body.error.fields,
    ).toEqual(expectedFields);
  });

  it.each([
    ['14:00', 409],
    ['14:05', 201],
  ])(
    'answers a start at %s, with a block until 14:05, with %i',
    async (time, expectedStatus) => {
      await createTestBlock({
        business: service.business,
        start: '2027-03-02',
        end: buildInstant('14:05'),
      });

      const {status} = await postManualBooking({service, time});

      expect(status).toBe(expectedStatus);
    },
  );

  it('returns 409 on a hold until it expires', async () => {
    const hold = await createTestHold({
      service,
      time: '14:30',
      staffUserId: member.id,
    });
    expect((await postManualBooking({service, user: member})).status).toBe(409);

    setClock(hold.holdExpiresAt);

    expect((await postManualBooking({service, user: member})).status).toBe(201);
  });

  it('notifies a team member for whom the owner books', async () => {
    const {body} = await postManualBooking({service, staffUserId: member.id});

    expect(await listNotifiedUserIds(body, 'booked')).toEqual([member.id]);
  });

  it("returns 403 to a team member for a colleague's calendar", async () => {
    expect(
      (
        await postManualBooking({
          service,
          user: member,
          staffUserId: service.business.ownerId,
        })
      ).status,
    ).toBe(403);
  });

  it('returns 403 to a removed team member', async () => {
    await removeTestTeamMember(member);

    expect((await postManualBooking({service, user: member})).status).toBe(403);
  });

  it('returns the first appointment for a repeated id', async () => {
    const {body} = await postManualBooking({service});

    expect((await postManualBooking({service, id: body.id})).body).toEqual(
      body,
    );
  });
});
