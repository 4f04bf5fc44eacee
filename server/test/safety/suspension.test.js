import {beforeEach, describe, expect, it} from 'vitest';

import {listOpenReports} from '../../src/features/safety/reportQueue.js';
import {
  reinstateAccount,
  suspendAccount,
} from '../../src/features/safety/suspension.js';
import {NON_REFUNDABLE_START} from '../support/accountDeletion.js';
import {
  createDepositService,
  createPaidBooking,
  createTestBooking,
  createTestHold,
  DEPOSIT_CENTS,
  fetchAppointment,
  fetchSettledPayment,
  listNotifiedUserIds,
  postManualBooking,
} from '../support/bookings.js';
import {createTestTeamMember, createTestUser} from '../support/factories.js';
import {postReport} from '../support/moderation.js';
import {createTestSubject} from '../support/reportSubjects.js';
import {fetchAllIds, fetchBody} from '../support/requests.js';
import {connectSocket, waitForEvent} from '../support/sockets.js';
import {runJobs, setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

let service;
let business;
let owner;

beforeEach(async () => {
  service = await createDepositService();
  business = service.business;
  owner = business.owner;
});

async function listNearbyBusinessIds() {
  const {lat, lng} = business;
  return fetchAllIds(await createTestUser(), '/businesses', {lat, lng});
}

it("refuses a suspended user's session", async () => {
  await suspendAccount(testServer, owner);

  expect((await fetchBody(owner, '/me')).error.code).toBe('account_suspended');
});

it("closes a suspended user's sockets", async () => {
  const socket = await connectSocket(owner);
  // A round trip lets the server finish its check of the new connection.
  await fetchBody(owner, '/me');

  await suspendAccount(testServer, owner);
  await runJobs();

  await expect.poll(() => socket.connected).toBe(false);
});

it("unlists a suspended owner's business", async () => {
  await suspendAccount(testServer, owner);

  expect(await listNearbyBusinessIds()).toEqual([]);
});

it("resolves reports of the user and not those of the user's content", async () => {
  const user = await createTestUser();
  const postSubject = await createTestSubject('post', {author: owner});
  await postReport({user, ...postSubject});
  await postReport({user, subjectType: 'user', subjectId: owner.id});

  await suspendAccount(testServer, owner);

  const {items} = await listOpenReports(testServer, {limit: 10});
  expect(items).toMatchObject([postSubject]);
});

it('restores the session and the listing on reinstatement', async () => {
  await suspendAccount(testServer, owner);

  await reinstateAccount(testServer, owner);

  expect((await fetchBody(owner, '/me')).id).toBe(owner.id);
  expect(await listNearbyBusinessIds()).toEqual([business.id]);
});

describe('suspending an owner', () => {
  it("refunds a client's deposit after the refund deadline", async () => {
    const booking = await createPaidBooking({
      service,
      start: NON_REFUNDABLE_START,
    });

    await suspendAccount(testServer, owner);

    expect((await fetchAppointment(booking)).status).toBe('cancelled');
    expect((await fetchSettledPayment(booking)).refundedCents).toBe(
      DEPOSIT_CENTS,
    );
  });

  it("cancels a hold's payment", async () => {
    const hold = await createTestHold({service});

    await suspendAccount(testServer, owner);

    expect((await fetchSettledPayment(hold)).status).toBe('canceled');
  });

  it('notifies the client of the cancellation', async () => {
    const booking = await createPaidBooking({service});

    await suspendAccount(testServer, owner);

    expect(await listNotifiedUserIds(booking, 'cancelled')).toEqual([
      booking.client.id,
    ]);
  });

  it("emits the cancellation to the client's sockets", async () => {
    const booking = await createTestBooking();
    const event = waitForEvent(
      await connectSocket(booking.client),
      'appointment:changed',
    );

    await suspendAccount(testServer, booking.owner);
    await runJobs();

    expect((await event).appointmentId).toBe(booking.id);
  });

  it("keeps a guest's appointment", async () => {
    const {body: appointment} = await postManualBooking({service});

    await suspendAccount(testServer, owner);
    await reinstateAccount(testServer, owner);

    expect((await fetchAppointment(appointment, owner)).status).toBe(
      'confirmed',
    );
  });
});

it("keeps a suspended team member's appointment for reassignment", async () => {
  const member = await createTestTeamMember({business});
  const booking = await createPaidBooking({service, staffUserId: member.id});

  await suspendAccount(testServer, member);

  expect((await fetchAppointment(booking)).status).toBe('confirmed');
});
