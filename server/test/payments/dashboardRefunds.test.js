import {expect, it} from 'vitest';

import {
  createPaidBooking,
  createTestHold,
  deliverWebhooks,
  DEPOSIT_CENTS,
  fetchAppointment,
  listNotifiedUserIds,
  payDeposit,
  postAction,
  setStripeBehavior,
} from '../support/bookings.js';
import {runJobs, setUpTestServer, testServer} from '../support/testServer.js';

const PARTIAL_CENTS = 500;

setUpTestServer();

async function refundInDashboard({paymentId}, amountCents) {
  const {fakeStripe} = testServer;
  await fakeStripe.deliverEvent(
    await fakeStripe.refundInDashboard({paymentId, amountCents}),
  );
}

async function fetchDeposit(booking) {
  await runJobs();
  const {depositStatus} = await fetchAppointment(booking);
  const {refunds} = await testServer.fakeStripe.getPayment({
    paymentId: booking.paymentId,
  });
  return {depositStatus, refundAmounts: refunds.map(refund => refund.amount)};
}

it('marks the deposit refunded, keeps the appointment and notifies once', async () => {
  const booking = await createPaidBooking();

  await refundInDashboard(booking);
  await deliverWebhooks(booking);

  expect(await fetchAppointment(booking)).toMatchObject({
    status: 'confirmed',
    depositStatus: 'refunded',
  });
  expect(await listNotifiedUserIds(booking, 'refunded')).toEqual([
    booking.client.id,
  ]);
});

it('lets a later cancellation succeed without a second refund', async () => {
  const booking = await createPaidBooking();
  await refundInDashboard(booking);

  expect((await postAction(booking, 'cancel')).status).toBe(200);

  expect(await fetchDeposit(booking)).toEqual({
    depositStatus: 'refunded',
    refundAmounts: [DEPOSIT_CENTS],
  });
});

it('refunds the rest of a partly refunded deposit on cancellation', async () => {
  const booking = await createPaidBooking();
  await refundInDashboard(booking, PARTIAL_CENTS);

  await postAction(booking, 'cancel');

  expect(await fetchDeposit(booking)).toEqual({
    depositStatus: 'refunded',
    refundAmounts: [DEPOSIT_CENTS - PARTIAL_CENTS, PARTIAL_CENTS],
  });
});

it('marks the deposit refunded once partial refunds add up to it', async () => {
  const booking = await createPaidBooking();
  await refundInDashboard(booking, PARTIAL_CENTS);
  expect((await fetchDeposit(booking)).depositStatus).toBe('paid');

  await refundInDashboard(booking);

  expect((await fetchDeposit(booking)).depositStatus).toBe('refunded');
});

it('follows a pending refund to its outcome', async () => {
  const booking = await createPaidBooking();
  await setStripeBehavior({refundStatus: 'pending'});
  await refundInDashboard(booking);
  expect((await fetchDeposit(booking)).depositStatus).toBe('refund_pending');

  await testServer.fakeStripe.updateLatestRefund({
    paymentId: booking.paymentId,
    status: 'succeeded',
  });

  expect((await fetchDeposit(booking)).depositStatus).toBe('refunded');
});

it('ignores the late creation event of a refund that has failed', async () => {
  const booking = await createPaidBooking();
  const {paymentId} = booking;
  await testServer.fakeStripe.refundInDashboard({paymentId});
  await testServer.fakeStripe.updateLatestRefund({paymentId, status: 'failed'});

  await deliverWebhooks(booking);

  expect((await fetchDeposit(booking)).depositStatus).toBe('paid');
});

it("applies a refund whose event precedes the payment's event", async () => {
  const hold = await createTestHold();
  await payDeposit(hold, {deferWebhook: true});

  await refundInDashboard(hold);

  expect((await fetchDeposit(hold)).depositStatus).toBe('refunded');
});
