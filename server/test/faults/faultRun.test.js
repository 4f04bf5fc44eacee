import {sql} from 'drizzle-orm';
import fc from 'fast-check';
import timekeeper from 'timekeeper';
import {expect, it} from 'vitest';

import {performStep} from './bookingClient.js';
import {startCluster} from './cluster.js';
import {appointments} from '../../src/db/schema/appointments.js';
import {enqueueJob} from '../../src/jobs/enqueueJob.js';
import {addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/time.js';
import {DEPOSIT_CENTS} from '../support/bookings.js';
import {
  createTestBusiness,
  createTestService,
  createTestTeamMember,
  createTestUsers,
} from '../support/factories.js';
import {registerPushToken, runJobsAfter} from '../support/notifications.js';
import {countStatuses, sendConcurrently} from '../support/requests.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

const SEED = 20270301;
const REQUEST_COUNT = Number(process.env.FAULT_REQUEST_COUNT ?? 800);
const REQUESTS_PER_FAULT = 200;
const TIMEOUT_PER_REQUEST_MS = 500;
const CLIENT_COUNT = 16;
const TEAM_MEMBER_COUNT = 7;
const SLOT_INTERVAL_MS = 15 * MINUTE_MS;
const LAST_SLOT_INDEX = 28;

setUpTestServer();

/** Two services, with and without a deposit, that contend for the same staff. */
async function createServices() {
  const business = await createTestBusiness({
    timezone: 'UTC',
    stripeAccountId: 'acct_demo_faults',
    canReceiveTransfers: true,
  });
  const services = [
    await createTestService({business, durationMin: 45}),
    await createTestService({business, depositCents: DEPOSIT_CENTS}),
  ];
  await sendConcurrently(TEAM_MEMBER_COUNT, () =>
    createTestTeamMember({business}),
  );
  return services;
}

function generateSteps(services, openingTime) {
  const stepArbitrary = fc.record({
    action: fc.constantFrom('book', 'reschedule', 'cancel'),
    service: fc.constantFrom(...services),
    start: fc
      .nat(LAST_SLOT_INDEX)
      .map(index => addMilliseconds(openingTime, index * SLOT_INTERVAL_MS)),
    // An unconfirmed hold occupies its slot for the whole run, so their count is fixed.
    paymentOutcome: fc.oneof(
      {arbitrary: fc.constant('paid'), weight: REQUEST_COUNT},
      {arbitrary: fc.constantFrom('unpaid', 'webhookLost'), weight: 100},
    ),
  });
  return fc.sample(fc.noBias(stepArbitrary), {
    seed: SEED,
    numRuns: REQUEST_COUNT,
  });
}

/** Half of the clients get pushes, and the others get the e-mail fallback. */
async function createClients(cluster) {
  const users = await createTestUsers(CLIENT_COUNT);
  await sendConcurrently(CLIENT_COUNT / 2, index =>
    registerPushToken(users[index]),
  );
  return users.map(user => ({
    bookings: [],
    sendPost: (pathname, body) =>
      cluster.sendRequest(pathname, {method: 'POST', user, body}),
  }));
}

/** Makes the 24-hour reminders due, so that a fault can interrupt their delivery. */
async function advanceReminders() {
  await testServer.db.execute(`
    update reminders set send_at = now() where id in (
      select reminders.id from reminders
      join appointments on appointments.id = appointment_id
      where send_at = start - interval '24 hours'
      for update of reminders skip locked)`);
  await enqueueJob(testServer.db, 'sendDueReminders');
}

async function runSteps({faults}, clients, steps) {
  const remainingSteps = steps.entries();
  let lastFault = Promise.resolve();
  await sendConcurrently(clients.length, async clientIndex => {
    for (const [stepIndex, step] of remainingSteps) {
      if (stepIndex > 0 && stepIndex % REQUESTS_PER_FAULT === 0) {
        const injectFault =
          faults[(stepIndex / REQUESTS_PER_FAULT) % faults.length];
        lastFault = lastFault.then(advanceReminders).then(injectFault);
        await lastFault;
      }
      await performStep(clients[clientIndex], step);
    }
  });
}

async function expectNoOverlap() {
  const {rows} = await testServer.db.execute(`
    select a.id, b.id as other_id from appointments a
    join appointments b on a.staff_user_id = b.staff_user_id and a.id < b.id
    where 'cancelled' not in (a.status, b.status) and a.start < b."end" and b.start < a."end"`);
  expect(rows).toEqual([]);
}

// Every cancellation precedes its refund deadline.
async function expectDepositInvariant({paymentId, status, depositStatus}) {
  const payment =
    paymentId && (await testServer.fakeStripe.getPayment({paymentId}));
  const actual = {
    status,
    depositStatus,
    refundCount: payment?.refunds.length ?? 0,
  };
  expect(
    payment?.status === 'succeeded'
      ? [
          {status: 'confirmed', depositStatus: 'paid', refundCount: 0},
          {status: 'cancelled', depositStatus: 'refunded', refundCount: 1},
        ]
      : [{status: 'cancelled', depositStatus: 'none', refundCount: 0}],
  ).toContainEqual(actual);
  expect(payment?.status).not.toBe('requires_payment_method');
}

async function expectRemindersSent() {
  const {rows} = await testServer.db.execute(sql`
    select appointments.id, bool_and(coalesce(delivered_at, fallback_sent_at) is not null) as is_sent
    from appointments
    left join reminders on reminders.appointment_id = appointments.id and send_at <= ${new Date()}
    left join notifications on notifications.id = reminders.id
    where status = 'confirmed'
    group by appointments.id`);
  expect(rows).not.toEqual([]);
  expect(rows.filter(row => !row.is_sent)).toEqual([]);
}

it(
  `keeps the booking invariants through ${REQUEST_COUNT} requests with faults`,
  {timeout: REQUEST_COUNT * TIMEOUT_PER_REQUEST_MS},
  async ({annotate}) => {
    timekeeper.reset();
    const openingTime = addMilliseconds(new Date(), 4 * DAY_MS);
    openingTime.setUTCHours(9, 0, 0, 0);
    const steps = generateSteps(await createServices(), openingTime);
    const cluster = await startCluster();
    const clients = await createClients(cluster);

    await runSteps(cluster, clients, steps);

    const countByStatus = countStatuses(cluster.responses);
    await annotate(`Responses by status: ${JSON.stringify(countByStatus)}`);
    expect(Object.keys(countByStatus)).toEqual([
      '200',
      '201',
      '409',
      '503',
      'network_failure',
    ]);
    expect(await cluster.stop()).toEqual([0, 0]);
    await expectNoOverlap();

    // Holds and job locks expire, then the 24-hour reminders and their fallbacks are due.
    await runJobsAfter(HOUR_MS);
    await runJobsAfter(openingTime - Date.now() - 3 * HOUR_MS);
    await runJobsAfter(2 * MINUTE_MS);

    await expectNoOverlap();
    const rows = await testServer.db.select().from(appointments);
    const rowById = new Map(rows.map(row => [row.id, row]));
    for (const {id, expected} of clients.flatMap(client => client.bookings)) {
      expect(rowById.get(id)).toMatchObject(expected);
    }
    for (const row of rows.filter(({depositCents}) => depositCents > 0)) {
      await expectDepositInvariant(row);
    }
    await expectRemindersSent();
  },
);
