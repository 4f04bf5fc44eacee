import {createAppointment} from '../factories/appointments.js';
import {sendMessages} from '../factories/messages.js';
import {createUpcomingScenario} from '../factories/scenarios.js';
import {createUser, followUser} from '../factories/users.js';
import {
  findPushBanner,
  readNotificationCenter,
  waitForPushRegistration,
} from '../steps/notifications.js';
import {expect, LOGINS, test} from '../support/fixtures.js';
import {buildInstant, TODAY} from '../support/testData.js';

const REMINDER_TITLE = 'Appointment reminder';

async function launchWithAppointment(phone) {
  const {client, owner, appointment} = await createUpcomingScenario(
    phone.server,
    '14:00',
  );
  await Promise.all([
    waitForPushRegistration(phone),
    phone.launchApp({login: client.login}),
  ]);
  await expect
    .poll(() => listScheduledTimes(phone))
    .toEqual(['2027-01-14T17:00:00.000Z']);
  return {client, owner, appointment};
}

async function listScheduledTimes(phone) {
  const {scheduledPushes} = await readNotificationCenter(phone);
  return scheduledPushes.map(({timestamp}) =>
    new Date(timestamp).toISOString(),
  );
}

async function countDisplayedPushes(phone, title) {
  const {displayedPushes} = await readNotificationCenter(phone);
  return displayedPushes.filter(push => push.title === title).length;
}

test('acceptance check 7: a reminder is pushed 2 hours before the start', async ({
  phone,
  server,
}) => {
  await server.setClock('2027-01-14T16:55:00Z');
  await launchWithAppointment(phone);
  expect(await countDisplayedPushes(phone, REMINDER_TITLE)).toBe(0);

  // Only the server's clock moves, so the phone's own schedule cannot fire.
  await server.setClock('2027-01-14T17:00:05Z');

  await expect.poll(() => countDisplayedPushes(phone, REMINDER_TITLE)).toBe(1);
  await expect.poll(() => listScheduledTimes(phone)).toEqual([]);
});

test("a scheduled reminder fires offline, and the server's push does not repeat it", async ({
  phone,
  page,
  server,
}) => {
  const {client, owner} = await launchWithAppointment(phone);
  await phone.setOffline(true);
  await phone.restartApp();
  await page.clock.setSystemTime(new Date('2027-01-14T17:00:05Z'));
  await expect.poll(() => countDisplayedPushes(phone, REMINDER_TITLE)).toBe(1);

  await Promise.all([waitForPushRegistration(phone), phone.setOffline(false)]);
  await server.setClock('2027-01-14T17:00:05Z');
  // Pushes are handled in order, so this one follows the reminder.
  await followUser(server, owner, client);

  await expect.poll(() => countDisplayedPushes(phone, 'New follower')).toBe(1);
  expect(await countDisplayedPushes(phone, REMINDER_TITLE)).toBe(1);
});

test('background fetch displays and acknowledges a push that no socket delivered', async ({
  phone,
  page,
  server,
}) => {
  const {client} = await launchWithAppointment(phone);

  await page.evaluate(() => window.runBackgroundFetch());

  expect(await countDisplayedPushes(phone, 'Booking confirmed')).toBe(1);
  const {items} = await server.sendRequest(
    'GET',
    '/notifications/undelivered',
    {login: client.login},
  );
  expect(items).toEqual([]);
});

test('scheduled reminders follow a reschedule and the Reminders switch', async ({
  phone,
  server,
}) => {
  const {owner, appointment} = await launchWithAppointment(phone);

  await server.sendRequest('POST', `/bookings/${appointment.id}/reschedule`, {
    login: owner.login,
    body: {start: '2027-01-16T15:00:00Z'},
  });
  await expect
    .poll(() => listScheduledTimes(phone))
    .toEqual(['2027-01-15T15:00:00.000Z', '2027-01-16T13:00:00.000Z']);

  await phone.tapTab('Chats');
  await phone.tapButton(/^Activity/);
  await phone.tapButton('Notification settings');
  await phone.toggleSwitch('Reminders');
  await expect.poll(() => listScheduledTimes(phone)).toEqual([]);
});

test('a tap on a push opens its subject', async ({phone, server}) => {
  const {client, owner} = await launchWithAppointment(phone);

  await sendMessages(server, {
    sender: owner,
    recipient: client,
    texts: ['Ring the top bell'],
  });
  await findPushBanner(phone, 'Rosa Vale').click();

  await phone.expectButton(/^Rosa Vale: Ring the top bell/);
});

test('the bell counts a new notification until Activity is opened', async ({
  phone,
  server,
  scenario,
}) => {
  const {client, owner, service} = scenario;
  await Promise.all([
    waitForPushRegistration(phone),
    phone.launchApp({login: owner.login}),
  ]);
  await phone.tapTab('Chats');

  await createAppointment(server, {
    client,
    service,
    start: buildInstant(TODAY, '14:00'),
  });
  await phone.tapButton('Activity, 1 unread');
  await phone.expectButton(/^Unread. New booking/);
  await phone.tapButton('Back');

  await phone.expectButton('Activity');
});

test('a tap on an Activity row opens its subject', async ({phone, server}) => {
  const [user, follower] = await Promise.all([
    createUser(server),
    createUser(server),
  ]);
  await followUser(server, follower, user);
  await phone.launchApp({login: user.login});
  await phone.tapTab('Chats');
  await phone.tapButton(/^Activity/);

  await phone.tapButton(/New follower/);

  await phone.expectText(`@${follower.handle}`);
});

test('Bookings shows a banner that opens the system settings while permission is denied', async ({
  phone,
}) => {
  await phone.launchApp({login: LOGINS.client, areNotificationsAllowed: false});
  await phone.tapTab('Bookings');
  await phone.expectText('Reminders are off.');

  await phone.tapButton('Turn on');
  await expect.poll(() => phone.listExternalUrls()).toEqual(['app-settings:']);
  await Promise.all([
    waitForPushRegistration(phone),
    phone.updateSettings({areNotificationsAllowed: true}),
  ]);

  await expect(phone.findText('Reminders are off.')).toBeHidden();
});
