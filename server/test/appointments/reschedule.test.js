import {beforeEach, describe, expect, it} from 'vitest';

import {services} from '../../src/db/schema/businesses.js';
import {
  buildInstant,
  createPaidBooking,
  DEPOSIT_CENTS,
  describeFailure,
  fetchAppointment,
  fetchSettledPayment,
  fetchSlots,
  listNotifiedUserIds,
  listReminderTimes,
  postAction,
  postManualBooking,
} from '../support/bookings.js';
import {
  createTestTeamMember,
  removeTestTeamMember,
} from '../support/factories.js';
import {connectSocket, waitForEvent} from '../support/sockets.js';
import {setClock, setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

function postReschedule(booking, time, fields) {
  return postAction(booking, 'reschedule', {
    start: buildInstant(time),
    ...fields,
  });
}

let booking;
let member;
beforeEach(async () => {
  booking = await createPaidBooking();
  member = await createTestTeamMember({business: booking.service.business});
});

describe('a client rescheduling', () => {
  it('keeps the deposit and moves the deadline and reminders', async () => {
    const {body} = await postReschedule(booking, '10:30');

    const expectedDeadline = buildInstant('10:30', '2027-03-03');
    expect(body).toMatchObject({
      end: buildInstant('11:30'),
      depositStatus: 'paid',
      refundDeadline: expectedDeadline,
    });
    expect(await listReminderTimes(booking)).toEqual([
      expectedDeadline,
      buildInstant('08:30'),
    ]);
  });

  it('notifies the staff member once for a repeated request', async () => {
    await postReschedule(booking, '12:00');
    await postReschedule(booking, '12:00');

    expect(await listNotifiedUserIds(booking, 'rescheduled')).toEqual([
      booking.owner.id,
    ]);
  });

  it.each(['14:00', '10:05', '20:00'])(
    'keeps the old time when %s is not listed',
    async time => {
      await postManualBooking({service: booking.service, time: '14:00'});

      expect(describeFailure(await postReschedule(booking, time))).toBe(
        '409 slot_unavailable',
      );
      expect((await fetchAppointment(booking)).start).toBe(booking.start);
    },
  );

  it('returns 409 after the refund deadline', async () => {
    setClock(buildInstant('10:01', '2027-03-03'));

    expect(describeFailure(await postReschedule(booking, '15:00'))).toBe(
      '409 reschedule_deadline_passed',
    );
  });

  it('assigns another staff member when theirs has left', async () => {
    const {body} = await postReschedule(booking, '10:00', {
      staffUserId: member.id,
    });
    expect(body.staffUserId).toBe(member.id);
    await removeTestTeamMember(member);

    expect((await postReschedule(booking, '12:00')).body.staffUserId).toBe(
      booking.owner.id,
    );
  });
});

describe('staff rescheduling', () => {
  it('accepts any 5 minutes and makes the new start the refund deadline', async () => {
    setClock(buildInstant('09:00'));
    const {body} = await postReschedule(booking, '19:05', {
      user: booking.owner,
    });
    await postAction(booking, 'cancel');

    expect(body.refundDeadline).toBe(buildInstant('19:05'));
    expect((await fetchSettledPayment(booking)).refundedCents).toBe(
      DEPOSIT_CENTS,
    );
  });

  it('keeps the deadline and notifies the others on reassignment', async () => {
    const {body} = await postReschedule(booking, '10:00', {
      user: booking.owner,
      staffUserId: member.id,
    });

    expect(body).toMatchObject({
      staffUserId: member.id,
      refundDeadline: booking.refundDeadline,
    });
    expect(await listNotifiedUserIds(booking, 'rescheduled')).toEqual(
      [booking.client.id, member.id].sort(),
    );
  });

  it('emits appointment:changed to the new and to the previous staff member', async () => {
    const socket = await connectSocket(member);

    for (const staffUserId of [member.id, booking.owner.id]) {
      const eventPromise = waitForEvent(socket, 'appointment:changed');
      await postReschedule(booking, '10:00', {
        user: booking.owner,
        staffUserId,
      });
      expect((await eventPromise).appointmentId).toBe(booking.id);
    }
  });

  it('returns 403 when a team member reassigns', async () => {
    await postReschedule(booking, '10:00', {staffUserId: member.id});

    expect(
      (
        await postReschedule(booking, '10:00', {
          user: member,
          staffUserId: booking.owner.id,
        })
      ).status,
    ).toBe(403);
  });

  it('returns 409 when the new time overlaps an appointment', async () => {
    await postManualBooking({service: booking.service, time: '14:00'});

    expect(
      (await postReschedule(booking, '13:05', {user: booking.owner})).status,
    ).toBe(409);
  });

  it("rejects a past start for a client's appointment", async () => {
    setClock(buildInstant('09:00'));

    const {body} = await postReschedule(booking, '08:00', {
      user: booking.owner,
    });

    expect(body.error.fields).toEqual({start: 'in_past'});
  });
});

describe('GET /bookings/{id}/slots', () => {
  const fetchRescheduleSlots = () =>
    fetchSlots(`/bookings/${booking.id}/slots`, booking.client);

  it('ignores the appointment and uses its stored duration', async () => {
    await testServer.db.update(services).set({durationMin: 30, active: false});

    expect(await fetchRescheduleSlots()).toHaveLength(29);
  });

  it("lists only the times of the appointment's staff member", async () => {
    await postManualBooking({service: booking.service, time: '14:00'});

    expect(await fetchRescheduleSlots()).toHaveLength(22);
  });
});
