import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';

import {notifications} from './notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const LINK = 'preen://threads/1';
const PUSH = {
  title: 'Nora',
  body: 'Cut & <b>color</b>',
  data: {notificationId: 'push-id', link: LINK},
};
const IS_ANDROID = Platform.OS === 'android';

function mockAuthorizationStatus(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({authorizationStatus});
}

function buildEvent(id, type = EventType.PRESS) {
  return {type, detail: {notification: {id, data: {link: LINK}}}};
}

beforeEach(async () => {
  await createAsyncStorage('preen-notifications').clear();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  notifee.getInitialNotification.mockResolvedValue(null);
  notifications.registerEventHandlers();
});

describe('permission', () => {
  it.each(['AUTHORIZED', 'PROVISIONAL'])(
    'reports %s as granted',
    async statusName => {
      mockAuthorizationStatus(AuthorizationStatus[statusName]);

      expect(await notifications.getPermissionStatus()).toBe('granted');
    },
  );

  it('reports a blocked channel as denied', async () => {
    mockAuthorizationStatus(AuthorizationStatus.AUTHORIZED);
    notifee.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await notifications.getPermissionStatus()).toBe('denied');
  });

  it('is undetermined until the only prompt is declined', async () => {
    mockAuthorizationStatus(
      IS_ANDROID
        ? AuthorizationStatus.DENIED
        : AuthorizationStatus.NOT_DETERMINED,
    );
    expect(await notifications.getPermissionStatus()).toBe('undetermined');

    await notifications.requestPermission();
    mockAuthorizationStatus(AuthorizationStatus.DENIED);
    await notifications.requestPermission();

    expect(await notifications.getPermissionStatus()).toBe('denied');
    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is denied on a system version that has no prompt', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(32);
    mockAuthorizationStatus(AuthorizationStatus.DENIED);

    expect(await notifications.getPermissionStatus()).toBe('denied');
  });
});

it('keeps one push token', async () => {
  expect(await notifications.getPushToken()).toBe(
    await notifications.getPushToken(),
  );
});

it('displays a push as plain text under its notificationId', async () => {
  await notifications.displayPush(PUSH);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: 'push-id',
    body: IS_ANDROID ? 'Cut &amp; &lt;b>color&lt;/b>' : PUSH.body,
    android: {
      channelId: notifee.createChannel.mock.lastCall[0].id,
      smallIcon: 'ic_notification',
    },
  });
});

it('schedules a push with an inexact alarm', async () => {
  await notifications.schedulePush(PUSH, 5000);

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    timestamp: 5000,
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
});

it('dismisses only the pushes of a link', async () => {
  notifee.getDisplayedNotifications.mockResolvedValue([
    {id: 'first', notification: {data: {link: LINK}}},
    {id: 'second', notification: {}},
  ]);

  await notifications.dismissPushes(LINK);

  expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([['first']]);
});

describe('taps', () => {
  const listener = jest.fn();

  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports only a press from %s',
    async methodName => {
      const [handleEvent] = notifee[methodName].mock.lastCall;
      const removeListener = notifications.addUrlListener(listener);

      await handleEvent(buildEvent('dismissed', EventType.DISMISSED));
      await handleEvent(buildEvent(methodName));
      removeListener();

      expect(listener.mock.calls).toEqual([[LINK]]);
    },
  );

  it('buffers a press that precedes the first listener', async () => {
    await notifee.onBackgroundEvent.mock.lastCall[0](buildEvent('early'));

    expect(await notifications.getInitialUrl()).toBe(LINK);
    expect(await notifications.getInitialUrl()).toBeNull();
  });

  it('reports the initial notification once', async () => {
    const event = buildEvent('initial');
    notifee.getInitialNotification.mockResolvedValue(event.detail);
    const removeListener = notifications.addUrlListener(listener);

    expect(await notifications.getInitialUrl()).toBe(LINK);
    await notifee.onForegroundEvent.mock.lastCall[0](event);
    removeListener();

    expect(listener).not.toHaveBeenCalled();
  });
});
