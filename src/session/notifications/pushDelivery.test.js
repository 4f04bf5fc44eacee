import {waitFor} from '@testing-library/react-native';

import {displayPushOnce, syncScheduledReminders} from './pushDelivery';
import {registerBackgroundTasks} from './registerBackgroundTasks';
import {useNotificationDelivery} from './useNotificationDelivery';
import {buildFixture, buildPage} from '../../../test/fixtures';
import {mockRoute} from '../../../test/mockApi';
import {renderScreen} from '../../../test/renderScreen';
import {startSocketServer} from '../../../test/socketServer';
import {createTestPlatform} from '../../../test/testPlatform';
import {apiClient} from '../../api/client';
import {deviceStorage} from '../../api/deviceStorage';
import {HOUR_MS} from '../../format/time';
import {writeStoredSession} from '../storedSession';

const PUSH = buildFixture('Push');
const REMINDER = buildFixture('Reminder', {
  id: PUSH.data.notificationId,
  data: PUSH.data,
  sendAt: new Date(Date.now() + HOUR_MS).toISOString(),
});

let scheduledIds;
let platform;
let notifications;

beforeEach(async () => {
  await writeStoredSession({
    id: 'session-id',
    token: 'stored-token',
    hasProfile: true,
  });
  scheduledIds = new Set();
  platform = createTestPlatform({
    notifications: {
      getPermissionStatus: async () => 'granted',
      getPushToken: async () => 'push-token',
      listScheduledIds: async () => [...scheduledIds],
      schedulePush: async ({id}) => scheduledIds.add(id),
      cancelScheduledPush: async id => scheduledIds.delete(id),
      cancelAll: async () => scheduledIds.clear(),
    },
  });
  ({notifications} = platform);
});

describe('displayPushOnce', () => {
  it('displays concurrent copies once', async () => {
    await Promise.all([
      displayPushOnce(notifications, PUSH),
      displayPushOnce(notifications, PUSH),
    ]);

    expect(notifications.displayPush).toHaveBeenCalledTimes(1);
  });

  it('replaces a scheduled reminder that has not fired', async () => {
    await syncScheduledReminders(notifications, [REMINDER]);

    await displayPushOnce(notifications, PUSH);

    expect(notifications.displayPush).toHaveBeenCalledTimes(1);
    expect(scheduledIds.size).toBe(0);
  });

  it('skips a scheduled reminder that has fired', async () => {
    await syncScheduledReminders(notifications, [REMINDER]);
    scheduledIds.clear();

    await displayPushOnce(notifications, PUSH);

    expect(notifications.displayPush).not.toHaveBeenCalled();
  });

  it('displays a reminder that was unscheduled before it fired', async () => {
    await syncScheduledReminders(notifications, [REMINDER]);
    await syncScheduledReminders(notifications, []);

    await displayPushOnce(notifications, PUSH);

    expect(notifications.displayPush).toHaveBeenCalledTimes(1);
  });
});

it('leaves no reminder scheduled after sign-out', async () => {
  await deviceStorage.clear();

  await syncScheduledReminders(notifications, [REMINDER]);

  expect(scheduledIds.size).toBe(0);
});

it('displays and acknowledges undelivered pushes headless, with the stored session', async () => {
  mockRoute('GET /notifications/undelivered', buildPage([PUSH]));
  mockRoute('GET /me/reminders', buildPage([]));
  mockRoute('POST /notifications/acknowledge');
  const sendRequest = jest.spyOn(apiClient.defaults, 'adapter');
  registerBackgroundTasks({platform, apiUrl: 'https://api.preen.example'});

  await platform.backgroundFetch.registerHeadlessTask.mock.lastCall[0]();

  expect(notifications.displayPush).toHaveBeenCalledWith(PUSH);
  expect(sendRequest.mock.lastCall[0]).toMatchObject({
    baseURL: 'https://api.preen.example',
    url: '/notifications/acknowledge',
    headers: {Authorization: 'Bearer stored-token'},
    data: JSON.stringify({notificationIds: [PUSH.data.notificationId]}),
  });
});

describe('useNotificationDelivery', () => {
  function DeliveryHost() {
    useNotificationDelivery();
    return null;
  }

  async function renderDelivery(operation) {
    const handleRequest = mockRoute(operation);
    const {server, socket} = await startSocketServer();
    renderScreen(DeliveryHost, {socket, platform: {notifications}});
    await waitFor(() => expect(handleRequest).toHaveBeenCalled());
    return {server, request: handleRequest.mock.lastCall[0]};
  }

  it("registers the token with the phone's clock settings", async () => {
    const {request} = await renderDelivery('PUT /me/push-token');

    expect(request.body).toEqual({
      token: 'push-token',
      timezone: 'America/New_York',
      uses24HourClock: false,
    });
  });

  it.each([
    ['granted', 'PUT /me/push-token', 'displayed'],
    ['denied', 'DELETE /me/push-token', 'refused'],
  ])(
    'with permission %s, sends %s and acknowledges a push as %s',
    async (permissionStatus, operation, expectedStatus) => {
      notifications.getPermissionStatus = async () => permissionStatus;
      const {server} = await renderDelivery(operation);

      const responses = await server
        .timeout(10_000)
        .emitWithAck('notification:new', PUSH);

      expect(responses).toEqual([{status: expectedStatus}]);
    },
  );
});
