import {beforeEach, describe, expect, it} from 'vitest';

import {processRefund} from '../../src/features/payments/refunds.js';
import {
  createPaidBooking,
  createTestHold,
  deliverWebhooks,
  DEPOSIT_CENTS,
  fetchAppointment,
  fetchSettledPayment,
  listNotifiedUserIds,
  postAction,
  setStripeBehavior,
} from '../support/bookings.js';
import {sendConcurrently} from '../support/requests.js';
import {
  runJobs,
  setClock,
  setUpTestServer,
  testServer,
} from '../support/testServer.js';

setUpTestServer({environment: {OPERATOR_FEE_BASIS_POINTS: '500'}});

let booking;
let paymentId;
beforeEach(async () => {
  booking = await createPaidBooking();
  paymentId = booking.paymentId;
});

async function fetchDepositStatus() {
  await runJobs();
  return (await fetchAppointment(booking)).depositStatus;
}

async function cancelWithBehavior(behavior) {
  await setStripeBehavior(behavior);
  await postAction(booking, 'cancel');
  return fetchDepositStatus();
}

function updateRefund(status) {
  return testServer.fakeStripe.updateLatestRefund({paymentId, status});
}

describe('a refund', () => {
  it("reverses the transfer and the operator's fee", async () => {
    await cancelWithBehavior({});

    const {refunds} = await testServer.fakeStripe.getPayment({paymentId});
    expect(refunds).toMatchObject([
      {parameters: {reverse_transfer: 'true', refund_application_fee: 'true'}},
    ]);
  });

  it('stays pending while Stripe is unreachable, and is retried', async () => {
    expect(await cancelWithBehavior({outage: 'unavailable'})).toBe(
      'refund_pending',
    );
    expect((await fetchAppointment(booking)).status).toBe('cancelled');

    await setStripeBehavior({});

    expect(await fetchDepositStatus()).toBe('refunded');
  });

  it('is not repeated when a worker crashed after Stripe made it', async () => {
    await postAction(booking, 'cancel');
    await testServer.dependencies.paymentGateway.refundPayment(paymentId);

    expect(await fetchDepositStatus()).toBe('refunded');
    expect((await fetchSettledPayment(booking)).refundedCents).toBe(
      DEPOSIT_CENTS,
    );
  });

  it('is made and announced once by concurrent workers', async () => {
    await postAction(booking, 'cancel');

    await sendConcurrently(5, () =>
      processRefund(testServer.dependencies, {appointmentId: booking.id}),
    );

    expect(await listNotifiedUserIds(booking, 'refunded')).toHaveLength(1);
    expect((await fetchSettledPayment(booking)).refundedCents).toBe(
      DEPOSIT_CENTS,
    );
  });

  it('is polled while it is pending at Stripe', async () => {
    expect(await cancelWithBehavior({refundStatus: 'pending'})).toBe(
      'refund_pending',
    );

    await updateRefund('succeeded');

    expect(await fetchDepositStatus()).toBe('refunded');
  });

  it('stays failed when its earlier success event arrives last', async () => {
    await cancelWithBehavior({refundStatus: 'pending'});
    const successEvent = await updateRefund('succeeded');

    await testServer.fakeStripe.deliverEvent(await updateRefund('failed'));
    await testServer.fakeStripe.deliverEvent(successEvent);

    expect(await fetchDepositStatus()).toBe('refund_failed');
  });

  it('notifies the client and the owner once when it fails', async () => {
    await cancelWithBehavior({});
    await updateRefund('failed');

    await deliverWebhooks(booking);
    await deliverWebhooks(booking);

    expect(await listNotifiedUserIds(booking, 'refund_failed')).toEqual(
      [booking.client.id, booking.owner.id].sort(),
    );
  });

  it('can be retried by the owner after a late failure, whose event may repeat', async () => {
    await cancelWithBehavior({});
    await testServer.fakeStripe.deliverEvent(await updateRefund('failed'));
    expect(await fetchDepositStatus()).toBe('refund_failed');

    await postAction(booking, 'refund', {user: booking.owner});
    await deliverWebhooks(booking);

    expect((await fetchSettledPayment(booking)).refundedCents).toBe(
      DEPOSIT_CENTS,
    );
    expect(await fetchDepositStatus()).toBe('refunded');
  });
});

describe('a dispute', () => {
  beforeEach(async () => {
    await testServer.fakeStripe.disputePayment({paymentId});
    await deliverWebhooks(booking);
    await runJobs();
  });

  it('reverses the transfer and refunds nothing', async () => {
    expect(await testServer.fakeStripe.getPayment({paymentId})).toMatchObject({
      isTransferReversed: true,
      refunds: [],
    });
  });

  it('allows a refund once it is won', async () => {
    await testServer.fakeStripe.winDispute({paymentId});

    expect(await cancelWithBehavior({})).toBe('refunded');
  });

  it('makes a later refund fail', async () => {
    expect(await cancelWithBehavior({})).toBe('refund_failed');
  });
});

describe('reconciliation after jobs are lost', () => {
  function deleteJobs() {
    return testServer.db.execute(
      'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
    );
  }

  it('makes a pending refund', async () => {
    await postAction(booking, 'cancel');
    await deleteJobs();

    expect(await fetchDepositStatus()).toBe('refunded');
  });

  it('cancels an expired hold', async () => {
    const hold = await createTestHold();
    await deleteJobs();
    setClock(hold.holdExpiresAt);

    expect((await fetchSettledPayment(hold)).status).toBe('canceled');
  });
});
