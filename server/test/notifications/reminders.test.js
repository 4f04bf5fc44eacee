import {beforeEach, expect, it} from 'vitest';

import {appointments} from '../../src/db/schema/appointments.js';
import {createReminders} from '../../src/features/notifications/reminders.js';
import {sendDueReminders} from '../../src/features/notifications/sendDueReminders.js';
import {MINUTE_MS} from '../../src/time.js';
import {
  createTestAppointment,
  createTestService,
} from '../support/factories.js';
import {
  listActivity,
  registerPushToken,
  runJobsAfter,
} from '../support/notifications.js';
import {fetchAllItems, sendRequest} from '../support/requests.js';
import {
  runJobs,
  setClock,
  setUpTestServer,
  testServer,
} from '../support/testServer.js';

const DAY_BEFORE_START = '2027-03-03T19:00:00.000Z';
const TWO_HOURS_BEFORE_START = '2027-03-04T17:00:00.000Z';

setUpTestServer();

let client;

async function createClientWithReminders(start) {
  const appointment = await createTestAppointment({
    service: await createTestService(),
    start,
  });
  await createReminders(testServer.db, appointment);
  await registerPushToken(appointment.client);
  return appointment.client;
}

async function countPushesAt(now, user = client) {
  setClock(now);
  await runJobs();
  return testServer.outbox.listEntries(user.id).length;
}

beforeEach(async () => {
  client = await createClientWithReminders('2027-03-04T19:00:00Z');
});

it('sends reminders 24 hours and 2 hours before the start', async () => {
  expect(await countPushesAt('2027-03-03T18:59:00Z')).toBe(0);
  expect(await countPushesAt(DAY_BEFORE_START)).toBe(1);
  expect(await countPushesAt('2027-03-04T16:59:00Z')).toBe(1);
  expect(await countPushesAt(TWO_HOURS_BEFORE_START)).toBe(2);
});

it('sends one reminder 5 minutes after booking 2 h 5 min ahead', async () => {
  const user = await createClientWithReminders('2027-03-01T14:05:00Z');

  expect(await countPushesAt('2027-03-01T12:04:00Z', user)).toBe(0);
  expect(await countPushesAt('2027-03-01T12:05:00Z', user)).toBe(1);
});

it('sends each reminder once with two workers', async () => {
  const expectedIds = [client.id];
  for (let index = 0; index < 9; index += 1) {
    const {id} = await createClientWithReminders('2027-03-04T19:00:00Z');
    expectedIds.push(id);
  }
  setClock(DAY_BEFORE_START);

  await Promise.all([runJobs(), runJobs()]);

  const recipientIds = testServer.outbox
    .listEntries()
    .map(entry => entry.recipient);
  expect(recipientIds.sort()).toEqual(expectedIds.sort());
});

it('sends only the latest due reminder after downtime, under its listed id and text', async () => {
  const [, {id, title, body}] = await fetchAllItems(client, '/me/reminders');

  expect(await countPushesAt('2027-03-04T18:00:00Z')).toBe(1);
  expect(await listActivity(client)).toMatchObject([{id, title, body}]);
});

it('sends none after the start', async () => {
  expect(await countPushesAt('2027-03-04T19:00:00Z')).toBe(0);
  expect(await listActivity(client)).toEqual([]);
});

it('neither lists nor sends those of a cancelled appointment', async () => {
  await testServer.db.update(appointments).set({status: 'cancelled'});

  expect(await fetchAllItems(client, '/me/reminders')).toEqual([]);
  expect(await countPushesAt(DAY_BEFORE_START)).toBe(0);
});

it.each([
  ['cancelled', {status: 'cancelled'}],
  ['rescheduled', {start: new Date('2027-03-04T19:30:00Z')}],
])(
  'drops a queued reminder whose appointment is then %s',
  async (_, changes) => {
    setClock(DAY_BEFORE_START);
    await sendDueReminders(testServer.dependencies);
    await testServer.db.update(appointments).set(changes);

    await runJobsAfter(2 * MINUTE_MS);

    expect(testServer.outbox.listEntries()).toEqual([]);
  },
);

it('lists upcoming reminders, soonest first', async () => {
  const items = await fetchAllItems(client, '/me/reminders');

  expect(items).toMatchObject([
    {
      sendAt: DAY_BEFORE_START,
      title: 'Appointment reminder',
      data: {notificationId: items[0].id},
    },
    {sendAt: TWO_HOURS_BEFORE_START},
  ]);
});

it('neither lists nor sends reminders that are switched off', async () => {
  await sendRequest('PATCH', '/me/notification-settings', {
    user: client,
    body: {reminders: false},
  });

  expect(await fetchAllItems(client, '/me/reminders')).toEqual([]);
  expect(await countPushesAt(DAY_BEFORE_START)).toBe(0);
});

it('e-mails a reminder that a phone has scheduled but not acknowledged', async () => {
  await fetchAllItems(client, '/me/reminders');
  await sendRequest('DELETE', '/me/push-token', {user: client});
  await countPushesAt(DAY_BEFORE_START);

  await runJobsAfter(MINUTE_MS);

  expect(testServer.outbox.listEntries()).toMatchObject([
    {channel: 'email', title: 'Appointment reminder'},
  ]);
});
