import {randomUUID} from 'node:crypto';

import {beforeEach, describe, expect, it} from 'vitest';

import {
  buildInstant,
  createTestHold,
  declineDeposit,
  deliverWebhooks,
  DEPOSIT_CENTS,
  describeFailure,
  fetchAppointment,
  fetchServiceSlots,
  fetchSettledPayment,
  listNotifiedUserIds,
  listReminderTimes,
  payDeposit,
  postAction,
  postBooking,
  setStripeBehavior,
} from '../support/bookings.js';
import {sendConcurrently} from '../support/requests.js';
import {
  freezeClock,
  runJobs,
  setClock,
  setUpTestServer,
  testServer,
} from '../support/testServer.js';

setUpTestServer({environment: {OPERATOR_FEE_BASIS_POINTS: '333'}});

let hold;
beforeEach(async () => {
  hold = await createTestHold();
});

async function expectReleasedHold(cancellationReason) {
  expect((await fetchSettledPayment(hold)).status).toBe('canceled');
  expect(await fetchAppointment(hold)).toMatchObject({
    status: 'cancelled',
    depositStatus: 'none',
    cancellationReason,
  });
  expect(await fetchServiceSlots(hold.service)).toContain(hold.start);
}

describe('a hold', () => {
  it('lasts 10 minutes and notifies nobody', async () => {
    expect(hold).toMatchObject({
      status: 'pending_payment',
      allowedActions: ['pay', 'cancel', 'message'],
    });
    expect(Date.parse(hold.holdExpiresAt) - Date.parse(hold.createdAt)).toBe(
      600_000,
    );
    expect(await listNotifiedUserIds(hold, 'booked')).toEqual([]);
  });

  it("charges on behalf of the business, with the operator's fee rounded down", async () => {
    const {stripeAccountId} = hold.service.business;

    const {parameters} = await testServer.fakeStripe.getPayment({
      paymentId: hold.paymentId,
    });

    expect(parameters).toMatchObject({
      amount: '2000',
      currency: 'usd',
      application_fee_amount: '66',
      on_behalf_of: stripeAccountId,
      'transfer_data[destination]': stripeAccountId,
    });
  });

  it('blocks its slot until exactly holdExpiresAt, without the job', async () => {
    freezeClock(Date.parse(hold.holdExpiresAt) - 1);
    expect((await postBooking({service: hold.service})).status).toBe(409);

    freezeClock(hold.holdExpiresAt);

    expect((await postBooking({service: hold.service})).status).toBe(201);
    expect((await fetchAppointment(hold)).cancellationReason).toBe(
      'hold_expired',
    );
  });

  it('is cancelled with its payment when it expires', async () => {
    setClock(hold.holdExpiresAt);

    await expectReleasedHold('hold_expired');
  });

  it('is cancelled with its payment by its client', async () => {
    await postAction(hold, 'cancel');

    await expectReleasedHold('client');
  });

  it("is replaced by its client's overlapping booking", async () => {
    await createTestHold({
      service: hold.service,
      client: hold.client,
      time: '10:30',
    });

    expect((await fetchSettledPayment(hold)).status).toBe('canceled');
  });

  it("stays when its client's overlapping booking fails", async () => {
    await postBooking({
      service: hold.service,
      client: hold.client,
      time: '10:07',
    });

    expect((await fetchAppointment(hold)).status).toBe('pending_payment');
  });
});

describe('paying', () => {
  it('confirms the appointment', async () => {
    await payDeposit(hold);

    expect(await fetchAppointment(hold)).toMatchObject({
      status: 'confirmed',
      depositStatus: 'paid',
      holdExpiresAt: null,
      paymentClientSecret: null,
    });
  });

  it('cancels the hold on a declined card, and lets the client hold the time again', async () => {
    await declineDeposit(hold);

    await expectReleasedHold('payment_declined');
    expect(
      (await postBooking({service: hold.service, client: hold.client})).status,
    ).toBe(201);
  });

  it('confirms at expiry when the success webhook is late', async () => {
    await payDeposit(hold, {deferWebhook: true});
    setClock(hold.holdExpiresAt);
    await runJobs();

    expect((await fetchAppointment(hold)).status).toBe('confirmed');
  });

  it("refunds when the success is first seen after the appointment's end", async () => {
    await payDeposit(hold, {deferWebhook: true});
    setClock(hold.end);

    expect((await fetchSettledPayment(hold)).refundedCents).toBe(DEPOSIT_CENTS);
  });

  it('refunds and tells the client when success arrives for a cancelled hold', async () => {
    await payDeposit(hold, {deferWebhook: true});
    await postAction(hold, 'cancel');
    await deliverWebhooks(hold);

    expect((await fetchSettledPayment(hold)).refundedCents).toBe(DEPOSIT_CENTS);
    expect(await fetchAppointment(hold)).toMatchObject({
      status: 'cancelled',
      depositStatus: 'refunded',
    });
    expect(await listNotifiedUserIds(hold, 'refunded')).toEqual([
      hold.client.id,
    ]);
  });

  it('applies an event once when it is delivered concurrently', async () => {
    await payDeposit(hold, {deferWebhook: true});

    await sendConcurrently(6, () => deliverWebhooks(hold));

    expect(await listNotifiedUserIds(hold, 'booked')).toEqual(
      [hold.client.id, hold.owner.id].sort(),
    );
    expect(await listReminderTimes(hold)).toHaveLength(2);
  });

  it.each([false, true])(
    'stays confirmed when a failure event follows the payment (deferWebhook %s)',
    async deferWebhook => {
      await declineDeposit(hold, {deferWebhook: true});
      await payDeposit(hold, {deferWebhook});

      await deliverWebhooks(hold);

      expect((await fetchSettledPayment(hold)).refundedCents).toBe(0);
      expect((await fetchAppointment(hold)).status).toBe('confirmed');
    },
  );
});

describe.each(['unavailable', 'response_lost'])(
  'booking during a Stripe outage (%s)',
  outage => {
    it('returns 503, frees the slot and accepts the same id later', async () => {
      const request = {
        service: hold.service,
        client: hold.client,
        time: '14:00',
        id: randomUUID(),
      };
      await setStripeBehavior({outage});

      expect(describeFailure(await postBooking(request))).toBe(
        '503 payments_unavailable',
      );
      expect(await fetchServiceSlots(hold.service)).toContain(
        buildInstant('14:00'),
      );

      await setStripeBehavior({});
      expect((await postBooking(request)).body.allowedActions).toContain('pay');
    });
  },
);
