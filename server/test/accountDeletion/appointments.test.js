import {beforeEach, describe, expect, it} from 'vitest';

import {businesses} from '../../src/db/schema/businesses.js';
import {
  deleteMe,
  NON_REFUNDABLE_START,
  REFUNDABLE_START,
} from '../support/accountDeletion.js';
import {
  createDepositService,
  createPaidBooking,
  createTestHold,
  deliverWebhooks,
  DEPOSIT_CENTS,
  describeFailure,
  fetchAppointment,
  fetchSettledPayment,
  listNotifiedUserIds,
  payDeposit,
  postAction,
  postManualBooking,
} from '../support/bookings.js';
import {findTablesContaining} from '../support/databaseSearch.js';
import {createTestTeamMember, updateRow} from '../support/factories.js';
import {fetchAllIds, fetchBody} from '../support/requests.js';
import {createPastAppointment} from '../support/reviews.js';
import {connectSocket, waitForEvent} from '../support/sockets.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

let service;
let business;
let owner;

beforeEach(async () => {
  service = await createDepositService();
  business = service.business;
  owner = business.owner;
});

describe('deleting a client', () => {
  it.each([
    {start: REFUNDABLE_START, refundedCents: DEPOSIT_CENTS},
    {start: NON_REFUNDABLE_START, refundedCents: 0},
  ])(
    'cancels an appointment at $start and refunds $refundedCents cents',
    async ({start, refundedCents}) => {
      const booking = await createPaidBooking({service, start});

      await deleteMe(booking.client);

      expect((await fetchAppointment(booking, owner)).status).toBe('cancelled');
      expect(await fetchSettledPayment(booking)).toMatchObject({refundedCents});
    },
  );

  it('refunds a hold whose payment webhook arrives afterwards', async () => {
    const hold = await createTestHold({service, start: NON_REFUNDABLE_START});
    await payDeposit(hold, {deferWebhook: true});

    await deleteMe(hold.client);
    await deliverWebhooks(hold);

    expect((await fetchSettledPayment(hold)).refundedCents).toBe(DEPOSIT_CENTS);
  });

  it("notifies the appointment's staff member", async () => {
    const booking = await createPaidBooking({service});

    await deleteMe(booking.client);

    expect(await listNotifiedUserIds(booking, 'cancelled')).toEqual([owner.id]);
  });

  it('changes nothing if more deposits than expected would be kept', async () => {
    const booking = await createPaidBooking({
      service,
      start: NON_REFUNDABLE_START,
    });

    const response = await deleteMe(booking.client, {
      expectedKeptDepositCount: 0,
    });

    expect(describeFailure(response)).toBe('409 refund_changed');
    expect((await fetchAppointment(booking)).status).toBe('confirmed');
  });
});

describe('deleting a team member', () => {
  it('leaves an upcoming appointment for the owner to reassign', async () => {
    const member = await createTestTeamMember({business});
    const booking = await createPaidBooking({service, staffUserId: member.id});

    await deleteMe(member);

    const {body} = await postAction(booking, 'reschedule', {
      user: owner,
      start: booking.start,
      staffUserId: owner.id,
    });
    expect(body).toMatchObject({status: 'confirmed', staffUserId: owner.id});
  });
});

describe('deleting an owner', () => {
  it("refunds a team member's client after the refund deadline", async () => {
    const member = await createTestTeamMember({business});
    const booking = await createPaidBooking({
      service,
      start: NON_REFUNDABLE_START,
      staffUserId: member.id,
    });

    await deleteMe(owner);

    expect((await fetchSettledPayment(booking)).refundedCents).toBe(
      DEPOSIT_CENTS,
    );
  });

  it("applies the client's refund rule to their booking at another business", async () => {
    const booking = await createPaidBooking({
      client: owner,
      start: NON_REFUNDABLE_START,
    });

    await deleteMe(owner);

    expect(await fetchAppointment(booking, booking.owner)).toMatchObject({
      status: 'cancelled',
      depositStatus: 'kept',
    });
  });

  it('unlists the business', async () => {
    const {client} = await createPastAppointment({service});
    const {lat, lng} = business;

    await deleteMe(owner);

    expect(
      await fetchAllIds(client, '/businesses', {lat, lng, radiusKm: 50}),
    ).toEqual([]);
  });

  it("erases the guests' names and phone numbers", async () => {
    const guest = {guestName: 'Sam Wintergarth', guestPhone: '+12125550190'};
    const {status} = await postManualBooking({service, ...guest});
    expect(status).toBe(201);

    await deleteMe(owner);

    expect(await findTablesContaining(...Object.values(guest))).toEqual([]);
  });

  it("releases the team and emits to each member's sockets", async () => {
    const member = await createTestTeamMember({business});
    const event = waitForEvent(
      await connectSocket(member),
      'membership:changed',
    );

    await deleteMe(owner);

    expect(await event).toMatchObject({userId: member.id, status: 'removed'});
    expect((await fetchBody(member, '/me')).business).toBeNull();
  });

  it.each([
    {name: 'Studio Juniper', expectedName: 'Studio Juniper'},
    {name: 'Eleonora Linden', expectedName: 'Eleonora Linden'},
    {name: "NORA LIND's Salon", expectedName: 'Closed business'},
  ])(
    "leaves $name in a client's history as $expectedName",
    async ({name, expectedName}) => {
      await updateRow(businesses, business.id, {name});
      const {client} = await createPastAppointment({service});

      await deleteMe(owner);

      const {items} = await fetchBody(client, '/bookings', {scope: 'past'});
      expect(items).toMatchObject([
        {status: 'completed', business: {name: expectedName, phone: null}},
      ]);
    },
  );
});
