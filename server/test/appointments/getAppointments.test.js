import {describe, expect, it} from 'vitest';

import {reviews} from '../../src/db/schema/reviews.js';
import {
  buildInstant,
  createTestBooking,
  createTestHold,
  fetchAppointment,
  postAction,
} from '../support/bookings.js';
import {
  createTestAppointment,
  createTestService,
  createTestTeamMember,
  createTestUser,
  insertRow,
  removeTestTeamMember,
} from '../support/factories.js';
import {fetchAllIds} from '../support/requests.js';
import {runJobs, setClock, setUpTestServer} from '../support/testServer.js';

setUpTestServer();

function listAppointmentIds(user, scope) {
  return fetchAllIds(user, '/bookings', {scope, limit: 1});
}

describe('GET /bookings', () => {
  it('pages upcoming soonest first and past latest first', async () => {
    const service = await createTestService();
    const client = await createTestUser();
    const ids = [];
    for (const time of ['09:00', '10:00', '11:00', '12:00', '13:00']) {
      ids.push((await createTestBooking({service, client, time})).id);
    }
    await createTestBooking({service, time: '15:00'});
    await postAction({id: ids[4], client}, 'cancel');
    setClock(buildInstant('11:30'));

    expect(await listAppointmentIds(client, 'upcoming')).toEqual([
      ids[2],
      ids[3],
    ]);
    expect(await listAppointmentIds(client, 'past')).toEqual([
      ids[4],
      ids[1],
      ids[0],
    ]);
  });

  it('lists a hold as upcoming', async () => {
    const {id, client} = await createTestHold();

    expect(await listAppointmentIds(client, 'upcoming')).toEqual([id]);
  });

  it('lists an expired hold in neither scope', async () => {
    const {client, holdExpiresAt} = await createTestHold();

    setClock(holdExpiresAt);
    await runJobs();

    expect(await listAppointmentIds(client, 'upcoming')).toEqual([]);
    expect(await listAppointmentIds(client, 'past')).toEqual([]);
  });
});

describe('GET /bookings/{id}', () => {
  it('returns paymentClientSecret to the client only', async () => {
    const hold = await createTestHold();

    expect((await fetchAppointment(hold)).paymentClientSecret).toContain(
      hold.paymentId,
    );
    expect(
      (await fetchAppointment(hold, hold.owner)).paymentClientSecret,
    ).toBeNull();
  });

  it("returns the client's phone and history at this business to staff only", async () => {
    const client = await createTestUser({phone: '+17185550100'});
    const booking = await createTestBooking({client});
    const {service} = booking;
    await createTestAppointment({
      service,
      client,
      start: '2027-02-01',
      status: 'completed',
    });
    await createTestAppointment({service, client, start: '2027-02-02'});
    await createTestAppointment({
      service,
      client,
      start: '2027-02-03',
      status: 'no_show',
    });
    await createTestAppointment({
      service: await createTestService(),
      client,
      start: '2027-02-04',
    });

    expect(await fetchAppointment(booking, booking.owner)).toMatchObject({
      clientPhone: '+17185550100',
      clientHistory: {visitCount: 2, noShowCount: 1},
    });
    expect(await fetchAppointment(booking)).toMatchObject({
      clientPhone: null,
      clientHistory: null,
    });
  });

  it('returns 404 to another client and to a colleague', async () => {
    const booking = await createTestBooking();
    const colleague = await createTestTeamMember({
      business: booking.service.business,
    });

    for (const user of [await createTestUser(), colleague]) {
      expect((await fetchAppointment(booking, user)).error.code).toBe(
        'not_found',
      );
    }
  });

  it("ends a team member's access on removal", async () => {
    const service = await createTestService();
    const user = await createTestTeamMember({business: service.business});
    const booking = await createTestBooking({service, staffUserId: user.id});
    expect((await fetchAppointment(booking, user)).id).toBe(booking.id);

    await removeTestTeamMember(user);

    expect((await fetchAppointment(booking, user)).error.code).toBe(
      'not_found',
    );
    expect((await postAction(booking, 'cancel', {user})).status).toBe(404);
  });

  it('allows one review after the appointment has ended', async () => {
    const booking = await createTestBooking();
    setClock(booking.end);
    expect((await fetchAppointment(booking)).allowedActions).toEqual([
      'review',
      'book_again',
      'message',
    ]);

    await insertRow(reviews, {
      appointmentId: booking.id,
      businessId: booking.businessId,
      rating: 4,
    });

    expect(await fetchAppointment(booking)).toMatchObject({
      reviewRating: 4,
      allowedActions: ['book_again', 'message'],
    });
  });

  it("allows no review at the client's own business", async () => {
    const service = await createTestService();
    const client = await createTestTeamMember({business: service.business});
    const appointment = await createTestAppointment({
      service,
      client,
      start: '2027-02-01',
      status: 'completed',
    });

    expect((await fetchAppointment(appointment)).allowedActions).toEqual([
      'post_look',
      'book_again',
      'message',
    ]);
  });
});
