import {beforeEach, describe, expect, it} from 'vitest';

import {
  buildInstant,
  createPaidBooking,
  DEPOSIT_CENTS,
  describeFailure,
  fetchAppointment,
  fetchServiceSlots,
  fetchSettledPayment,
  listNotifiedUserIds,
  listReminderTimes,
  postAction,
} from '../support/bookings.js';
import {createTestTeamMember} from '../support/factories.js';
import {
  countStatuses,
  sendConcurrently,
  sendRequest,
} from '../support/requests.js';
import {freezeClock, setClock, setUpTestServer} from '../support/testServer.js';

setUpTestServer();

let booking;
beforeEach(async () => {
  booking = await createPaidBooking();
});

function postOwnerAction(action) {
  return postAction(booking, action, {user: booking.owner});
}

async function fetchRefundedCents() {
  return (await fetchSettledPayment(booking)).refundedCents;
}

describe('cancel', () => {
  it('refunds a client at exactly the deadline', async () => {
    freezeClock(booking.refundDeadline);
    expect((await fetchAppointment(booking)).cancellationRefundCents).toBe(
      DEPOSIT_CENTS,
    );

    await postAction(booking, 'cancel', {expectedRefundCents: DEPOSIT_CENTS});

    expect(await fetchRefundedCents()).toBe(DEPOSIT_CENTS);
    expect(await fetchAppointment(booking)).toMatchObject({
      status: 'cancelled',
      cancellationReason: 'client',
      depositStatus: 'refunded',
    });
  });

  it('returns 409 when the deadline passed after expectedRefundCents was read', async () => {
    freezeClock(Date.parse(booking.refundDeadline) + 1);

    const response = await postAction(booking, 'cancel', {
      expectedRefundCents: DEPOSIT_CENTS,
    });

    expect(describeFailure(response)).toBe('409 refund_changed');
    expect(await fetchAppointment(booking)).toMatchObject({
      status: 'confirmed',
      cancellationRefundCents: 0,
    });
  });

  it('returns 409 when a hold was paid after expectedStatus was read', async () => {
    setClock(buildInstant('07:00'));

    const response = await postAction(booking, 'cancel', {
      expectedStatus: 'pending_payment',
      expectedRefundCents: 0,
    });

    expect(describeFailure(response)).toBe('409 refund_changed');
    expect((await fetchAppointment(booking)).status).toBe('confirmed');
  });

  it('keeps the deposit when the client cancels 3 hours before the start', async () => {
    setClock(buildInstant('07:00'));

    expect((await postAction(booking, 'cancel')).body.depositStatus).toBe(
      'kept',
    );
    expect(await fetchRefundedCents()).toBe(0);
  });

  it('returns 409 to the client after the start', async () => {
    setClock(booking.start);

    expect(describeFailure(await postAction(booking, 'cancel'))).toBe(
      '409 appointment_started',
    );
  });

  it('refunds when staff cancel after the start', async () => {
    setClock(booking.start);

    expect((await postOwnerAction('cancel')).body.cancellationReason).toBe(
      'staff',
    );
    expect(await fetchRefundedCents()).toBe(DEPOSIT_CENTS);
    expect(await listNotifiedUserIds(booking, 'cancelled')).toEqual([
      booking.client.id,
    ]);
  });

  it('frees the slot and deletes the reminders, with no request body', async () => {
    await sendRequest('POST', `/bookings/${booking.id}/cancel`, {
      user: booking.client,
    });

    expect(await fetchServiceSlots(booking.service)).toContain(booking.start);
    expect(await listReminderTimes(booking)).toEqual([]);
  });

  it('refunds and notifies once for concurrent requests', async () => {
    const responses = await sendConcurrently(8, () =>
      postAction(booking, 'cancel'),
    );

    expect(countStatuses(responses)).toEqual({200: 8});
    expect(await fetchRefundedCents()).toBe(DEPOSIT_CENTS);
    expect(await listNotifiedUserIds(booking, 'cancelled')).toEqual([
      booking.owner.id,
    ]);
    expect(await listNotifiedUserIds(booking, 'refunded')).toEqual([
      booking.client.id,
    ]);
  });
});

describe('complete and no-show', () => {
  it.each(['complete', 'no-show'])(
    'returns 409 for %s before the start',
    async action => {
      expect(describeFailure(await postOwnerAction(action))).toBe(
        '409 appointment_not_started',
      );
    },
  );

  it.each(['complete', 'no-show', 'refund'])(
    'returns 403 to the client for %s',
    async action => {
      setClock(booking.start);

      expect((await postAction(booking, action)).status).toBe(403);
    },
  );

  it('forfeits the deposit on a no-show, until it is corrected', async () => {
    setClock(booking.start);
    await postOwnerAction('complete');

    expect((await postOwnerAction('no-show')).body).toMatchObject({
      status: 'no_show',
      depositStatus: 'kept',
    });
    expect((await postOwnerAction('complete')).body).toMatchObject({
      status: 'completed',
      depositStatus: 'paid',
    });
  });

  it('returns 409 for a cancelled appointment', async () => {
    setClock(booking.start);
    await postOwnerAction('cancel');

    expect(describeFailure(await postOwnerAction('complete'))).toBe(
      '409 action_not_allowed',
    );
  });
});

describe('refund', () => {
  it('refunds a kept deposit once, whatever is corrected afterwards', async () => {
    setClock(booking.start);
    for (const action of ['no-show', 'refund', 'complete', 'no-show']) {
      await postOwnerAction(action);
    }

    expect((await postOwnerAction('refund')).status).toBe(409);
    expect(await fetchRefundedCents()).toBe(DEPOSIT_CENTS);
  });

  it('returns 409 for a deposit that is not kept', async () => {
    expect(describeFailure(await postOwnerAction('refund'))).toBe(
      '409 action_not_allowed',
    );
  });

  it("returns 403 to the appointment's team member", async () => {
    const user = await createTestTeamMember({
      business: booking.service.business,
    });
    const memberBooking = await createPaidBooking({
      service: booking.service,
      staffUserId: user.id,
    });
    setClock(memberBooking.start);
    await postAction(memberBooking, 'no-show', {user});

    expect((await postAction(memberBooking, 'refund', {user})).status).toBe(
      403,
    );
  });
});
