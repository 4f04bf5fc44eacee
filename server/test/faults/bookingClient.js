import {randomUUID} from 'node:crypto';

import {TEST_CARDS} from '../../dev/fakes/stripe/commands.js';
import {testServer} from '../support/testServer.js';

// Each step records in `client.bookings` what the server has acknowledged. A
// booking's `expected` columns omit a status that no response has determined.

function findConfirmedBooking({bookings}) {
  return bookings.find(({expected}) => expected.status === 'confirmed');
}

async function payDeposit({sendPost}, booking, paymentOutcome) {
  const {paymentId} = booking.expected;
  if (paymentOutcome === 'unpaid') {
    booking.expected.status = 'cancelled';
    return;
  }
  await testServer.fakeStripe.confirmPayment({
    paymentId,
    cardNumber: TEST_CARDS.succeeding,
  });
  if (paymentOutcome === 'paid') {
    await sendPost(`/dev/payments/${paymentId}/webhooks`);
    booking.expected.status = 'confirmed';
  }
}

async function bookSlot(client, {service, start, paymentOutcome}) {
  const id = randomUUID();
  const {status, body} = await client.sendPost('/bookings', {
    id,
    serviceId: service.id,
    start,
  });
  if (status >= 400) {
    return;
  }
  const booking = {id, expected: {start}};
  client.bookings.push(booking);
  if (body.status === 'confirmed') {
    booking.expected.status = 'confirmed';
  } else {
    booking.expected.paymentId = body.paymentId;
    await payDeposit(client, booking, paymentOutcome);
  }
}

async function rescheduleBooking({sendPost}, booking, start) {
  const {status} = await sendPost(`/bookings/${booking.id}/reschedule`, {
    start,
  });
  if (status === 200) {
    booking.expected.start = start;
  }
}

async function cancelBooking({sendPost}, booking) {
  await sendPost(`/bookings/${booking.id}/cancel`, {});
  booking.expected.status = 'cancelled';
}

/** Sends the request of `step`. A client with no confirmed booking books instead. */
export function performStep(client, step) {
  const booking = findConfirmedBooking(client);
  if (step.action === 'book' || !booking) {
    return bookSlot(client, step);
  }
  return step.action === 'reschedule'
    ? rescheduleBooking(client, booking, step.start)
    : cancelBooking(client, booking);
}
