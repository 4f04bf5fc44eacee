import {beforeEach, describe, expect, it, vi} from 'vitest';

import {createSocketPushGateway} from '../../src/gateways/socketPushGateway.js';
import {MINUTE_MS, SECOND_MS} from '../../src/time.js';
import {createTestUser} from '../support/factories.js';
import {
  countPushTokens,
  createNotifiedAppointment,
  listActivity,
  registerPushToken,
  runJobsAfter,
} from '../support/notifications.js';
import {fetchAllItems, sendRequest} from '../support/requests.js';
import {connectSocket} from '../support/sockets.js';
import {runJobs, setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

const listChannels = () =>
  testServer.outbox.listEntries().map(entry => entry.channel);
const listUndelivered = user =>
  fetchAllItems(user, '/notifications/undelivered');

describe('notification settings', () => {
  const patchSettings = (user, body) =>
    sendRequest('PATCH', '/me/notification-settings', {user, body});

  it('keeps concurrent changes to different groups', async () => {
    const user = await createTestUser();
    await Promise.all([
      patchSettings(user, {social: false}),
      patchSettings(user, {team: false}),
    ]);

    const {body} = await sendRequest('GET', '/me/notification-settings', {
      user,
    });

    expect(body).toEqual({
      bookings: true,
      reminders: true,
      messages: true,
      social: false,
      reviews: true,
      team: false,
    });
  });

  it('shows a disabled group in Activity and delivers it nowhere', async () => {
    const {client} = await createNotifiedAppointment();
    await registerPushToken(client);
    await patchSettings(client, {bookings: false});

    await runJobsAfter(2 * MINUTE_MS);

    expect(listChannels()).toEqual([]);
    expect(await listUndelivered(client)).toEqual([]);
    expect(await listActivity(client)).toHaveLength(1);
  });
});

describe('fallback', () => {
  it.each([
    ['email', 'kim@example.com'],
    ['sms', '+12125550123'],
  ])('sends one %s after a minute', async (channel, identifier) => {
    await createNotifiedAppointment({
      client: await createTestUser({identifier}),
    });

    await runJobsAfter(45 * SECOND_MS);
    expect(listChannels()).toEqual([]);
    await runJobsAfter(15 * SECOND_MS);
    await runJobsAfter(MINUTE_MS);

    expect(testServer.outbox.listEntries()).toMatchObject([
      {
        channel,
        recipient: identifier,
        body: expect.stringContaining('Booking confirmed'),
      },
    ]);
  });

  it('retries after the mailer fails', async () => {
    vi.spyOn(testServer.dependencies.mailer, 'sendMail').mockRejectedValueOnce(
      new Error('SMTP timeout'),
    );
    await createNotifiedAppointment();

    await runJobsAfter(MINUTE_MS);
    await runJobsAfter(MINUTE_MS);

    expect(listChannels()).toEqual(['email']);
  });

  it.each([
    ['the recipient', [], client => client],
    ['another user', ['email'], () => createTestUser()],
  ])(
    'after an acknowledgement by %s sends %j',
    async (_, expectedChannels, getCaller) => {
      const {client} = await createNotifiedAppointment();
      await runJobs();
      const [{data}] = await listUndelivered(client);

      await sendRequest('POST', '/notifications/acknowledge', {
        user: await getCaller(client),
        body: {notificationIds: [data.notificationId]},
      });
      await runJobsAfter(MINUTE_MS);

      expect(listChannels()).toEqual(expectedChannels);
    },
  );
});

describe('the socket gateway', () => {
  let appointment;
  let sendSpy;
  let socket;
  let pushes;

  function answerPushes(response) {
    socket.on('notification:new', (push, acknowledge) => acknowledge(response));
  }

  async function waitForAcknowledgements() {
    await runJobs();
    await Promise.all(
      sendSpy.mock.settledResults.map(({value}) => value.completion),
    );
  }

  beforeEach(async () => {
    const {dependencies} = testServer;
    sendSpy = vi
      .spyOn(dependencies.pushGateway, 'send')
      .mockImplementation(createSocketPushGateway(dependencies).send);
    appointment = await createNotifiedAppointment();
    await registerPushToken(appointment.client);
    socket = await connectSocket(appointment.client);
    pushes = [];
    socket.on('notification:new', push => pushes.push(push));
  });

  it('neither retries nor falls back after displayed', async () => {
    answerPushes({status: 'displayed'});

    await waitForAcknowledgements();
    await runJobsAfter(2 * MINUTE_MS);

    const [{id, title, body, link}] = await listActivity(appointment.client);
    expect(pushes).toEqual([{title, body, data: {notificationId: id, link}}]);
    expect(sendSpy).toHaveBeenCalledOnce();
    expect(listChannels()).toEqual([]);
  });

  it('clears the token and falls back after refused', async () => {
    answerPushes({status: 'refused'});

    await waitForAcknowledgements();
    await runJobsAfter(MINUTE_MS);

    expect(await countPushTokens(appointment.client)).toBe(0);
    expect(listChannels()).toEqual(['email']);
  });

  it('treats a malformed acknowledgement as none', async () => {
    answerPushes(null);

    await waitForAcknowledgements();

    expect(await listUndelivered(appointment.client)).toHaveLength(1);
  });

  it('makes three attempts without an acknowledgement, then falls back', async () => {
    for (let runCount = 0; runCount < 6; runCount += 1) {
      await runJobsAfter(26 * SECOND_MS);
    }

    expect(sendSpy).toHaveBeenCalledTimes(3);
    expect(listChannels()).toEqual(['email']);
    expect(await countPushTokens(appointment.client)).toBe(1);
  });

  it('stores an acknowledgement that arrives after its job has finished', async () => {
    const pendingAcknowledgement = new Promise(resolve => {
      socket.once('notification:new', (push, acknowledge) =>
        resolve(acknowledge),
      );
    });
    await runJobs();

    const acknowledge = await pendingAcknowledgement;
    acknowledge({status: 'displayed'});
    await waitForAcknowledgements();

    expect(await listUndelivered(appointment.client)).toEqual([]);
  });
});
