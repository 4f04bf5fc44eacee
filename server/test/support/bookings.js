import {randomUUID} from 'node:crypto';

import {and, eq} from 'drizzle-orm';
import {onTestFinished} from 'vitest';

import {
  createTestBusiness,
  createTestService,
  createTestUser,
} from './factories.js';
import {fetchBody, sendRequest} from './requests.js';
import {runJobs, testServer} from './testServer.js';
import {TEST_CARDS} from '../../dev/fakes/stripe/commands.js';
import {notifications, reminders} from '../../src/db/schema/notifications.js';

export const BOOKING_DATE = '2027-03-04';
export const DEPOSIT_CENTS = 2000;

/** Returns the ISO instant of "HH:mm" in New York, three days after the clock's start by default. */
export function buildInstant(time, date = BOOKING_DATE) {
  return new Date(`${date}T${time}:00-05:00`).toISOString();
}

/** Returns the response, with the `client` who sent the request. */
export async function postBooking({
  service,
  client,
  time = '10:00',
  ...fields
}) {
  const user = client ?? (await createTestUser());
  const response = await sendRequest('POST', '/bookings', {
    user,
    body: {
      id: randomUUID(),
      serviceId: service.id,
      start: buildInstant(time),
      ...fields,
    },
  });
  return {...response, client: user};
}

export function postManualBooking({
  service,
  user = service.business.owner,
  time = '14:00',
  ...fields
}) {
  return sendRequest('POST', '/bookings/manual', {
    user,
    body: {
      id: randomUUID(),
      serviceId: service.id,
      staffUserId: user.id,
      start: buildInstant(time),
      guestName: 'Sam',
      ...fields,
    },
  });
}

/** Books through the API. Returns the appointment with its `service` and its signed-in `client` and `owner`. */
export async function createTestBooking(options = {}) {
  const service = options.service ?? (await createTestService());
  const {status, body, client} = await postBooking({...options, service});
  if (status !== 201) {
    throw new Error(`POST /bookings returned ${status}: ${body.error.message}`);
  }
  return {...body, service, client, owner: service.business.owner};
}

export async function createDepositService() {
  const business = await createTestBusiness({
    stripeAccountId: `acct_demo_${randomUUID()}`,
    canReceiveTransfers: true,
  });
  return createTestService({business, depositCents: DEPOSIT_CENTS});
}

export async function createTestHold(options = {}) {
  return createTestBooking({
    ...options,
    service: options.service ?? (await createDepositService()),
  });
}

export function payDeposit({paymentId}, fields) {
  return sendRequest('POST', `/dev/payments/${paymentId}/confirm`, {
    body: {cardNumber: TEST_CARDS.succeeding, ...fields},
  });
}

export function declineDeposit(hold, fields) {
  return payDeposit(hold, {cardNumber: TEST_CARDS.declined, ...fields});
}

export async function createPaidBooking(options) {
  const hold = await createTestHold(options);
  await payDeposit(hold);
  return hold;
}

export function deliverWebhooks({paymentId}) {
  return sendRequest('POST', `/dev/payments/${paymentId}/webhooks`);
}

/** Runs the due jobs, then returns the payment as the fake Stripe has it. */
export async function fetchSettledPayment({paymentId}) {
  await runJobs();
  return (await sendRequest('GET', `/dev/payments/${paymentId}`)).body;
}

/** Sets the fake Stripe's behavior until the test ends. */
export function setStripeBehavior(behavior) {
  onTestFinished(() => testServer.fakeStripe.setBehavior({}));
  return testServer.fakeStripe.setBehavior(behavior);
}

export function fetchAppointment(booking, user = booking.client) {
  return fetchBody(user, `/bookings/${booking.id}`);
}

export function postAction(
  booking,
  action,
  {user = booking.client, ...body} = {},
) {
  return sendRequest('POST', `/bookings/${booking.id}/${action}`, {user, body});
}

export async function fetchSlots(
  pathname,
  user,
  {date = BOOKING_DATE, staffUserId} = {},
) {
  const {days} = await fetchBody(user, pathname, {
    startDate: date,
    endDate: date,
    staffUserId,
  });
  return days[0].slots;
}

export function fetchServiceSlots(service, options) {
  return fetchSlots(
    `/services/${service.id}/slots`,
    service.business.owner,
    options,
  );
}

/** Returns the sorted ids of the users who got a notification of `type`. */
export async function listNotifiedUserIds({id}, type) {
  const rows = await testServer.db
    .select()
    .from(notifications)
    .where(
      and(eq(notifications.appointmentId, id), eq(notifications.type, type)),
    );
  return rows.map(row => row.userId).sort();
}

export async function listReminderTimes({id}) {
  const rows = await testServer.db
    .select()
    .from(reminders)
    .where(eq(reminders.appointmentId, id));
  return rows.map(row => row.sendAt.toISOString()).sort();
}

/** Returns the status and error code, such as "409 slot_unavailable". */
export function describeFailure({status, body}) {
  return `${status} ${body.error?.code}`;
}
