import {beforeEach, describe, expect, it} from 'vitest';

import {businesses} from '../../src/db/schema/businesses.js';
import {
  createPaidAppointment,
  deleteMe,
  NON_REFUNDABLE_START,
  REFUNDABLE_START,
} from '../support/accountDeletion.js';
import {fetchCalendar} from '../support/businessRequests.js';
import {createTestService, createTestTeamMember} from '../support/factories.js';
import {createPastAppointment} from '../support/reviews.js';
import {fetchAllIds, fetchBody, updateRow} from '../support/social.js';
import {connectSocket, waitForEvent} from '../support/sockets.js';
import {runJobs, setUpTestServer} from '../support/testServer.js';

setUpTestServer();

let service;
let business;

beforeEach(async () => {
  service = await createTestService();
  business = service.business;
});

function fetchAppointment(user, {id}) {
  return fetchBody(user, `/bookings/${id}`);
}

async function fetchNotifications(user) {
  await runJobs();
  return (await fetchBody(user, '/notifications')).items;
}

describe('a client', () => {
  it.each([
    {start: REFUNDABLE_START, depositStatus: 'refund_pending'},
    {start: NON_REFUNDABLE_START, depositStatus: 'kept'},
  ])(
    'has an appointment at $start cancelled with depositStatus $depositStatus',
    async ({start, depositStatus}) => {
      const appointment = await createPaidAppointment({service, start});

      await deleteMe(appointment.client);

      expect(await fetchAppointment(business.owner, appointment)).toMatchObject({
        status: 'cancelled',
        client: null,
        depositStatus,
      });
    },
  );

  it("has the appointment's staff member notified", async () => {
    const start = NON_REFUNDABLE_START;
    const appointment = await createPaidAppointment({service, start});

    await deleteMe(appointment.client);

    expect(await fetchNotifications(business.owner)).toMatchObject([
      {type: 'cancelled'},
    ]);
  });

  it('loses nothing if more deposits than expected would be kept', async () => {
    const start = NON_REFUNDABLE_START;
    const {client, id} = await createPaidAppointment({service, start});

    const response = await deleteMe(client, {expectedKeptDepositCount: 0});

    expect(response.body.error.code).toBe('refund_changed');
    expect((await fetchAppointment(client, {id})).status).toBe('confirmed');
  });
});

describe('a team member', () => {
  it("leaves upcoming appointments on the owner's calendar", async () => {
    const member = await createTestTeamMember({business});
    const {id} = await createPaidAppointment({
      service,
      start: REFUNDABLE_START,
      staffUserId: member.id,
    });

    await deleteMe(member);

    const calendar = await fetchCalendar(business, {date: '2027-03-05'});
    expect(calendar.appointments).toMatchObject([
      {id, status: 'confirmed', staffUserId: null},
    ]);
  });
});

describe('an owner', () => {
  it("has a team member's client refunded after the refund deadline", async () => {
    const member = await createTestTeamMember({business});
    const appointment = await createPaidAppointment({
      service,
      start: NON_REFUNDABLE_START,
      staffUserId: member.id,
    });

    await deleteMe(business.owner);

    expect(await fetchAppointment(appointment.client, appointment)).toMatchObject({
      status: 'cancelled',
      depositStatus: 'refund_pending',
    });
  });

  it('has the business unlisted', async () => {
    const {client} = await createPastAppointment({service});
    const {lat, lng} = business;

    await deleteMe(business.owner);

    expect(await fetchAllIds(client, '/businesses', {lat, lng})).toEqual([]);
  });

  it("releases the team and tells each member's sockets", async () => {
    const member = await createTestTeamMember({business});
    const event = waitForEvent(await connectSocket(member), 'membership:changed');

    await deleteMe(business.owner);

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

      await deleteMe(business.owner);

      const {items} = await fetchBody(client, '/bookings', {scope: 'past'});
      expect(items).toMatchObject([
        {status: 'completed', business: {name: expectedName, phone: null}},
      ]);
    },
  );
});
