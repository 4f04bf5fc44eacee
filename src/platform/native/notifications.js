import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {v4 as generateUuid} from 'uuid';

import {LIGHT_COLORS} from '../../theme/tokens';

const CHANNEL = {
  id: 'default',
  name: 'Bookings, messages and activity',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const MIN_ANDROID_PROMPT_API_LEVEL = 33;

// Separate from deviceStorage, which sign-out clears.
const installationStorage = createAsyncStorage('preen-notifications');

const urlListeners = new Set();
const openedIds = new Set();
let bufferedUrl = null;

// A tap that launches the app arrives both as an event and as the initial notification.
function consumeUrl(notification) {
  if (!notification?.data?.link || openedIds.has(notification.id)) {
    return null;
  }
  openedIds.add(notification.id);
  return notification.data.link;
}

async function handleEvent({type, detail}) {
  const url = type === EventType.PRESS && consumeUrl(detail.notification);
  if (url && urlListeners.size === 0) {
    bufferedUrl = url;
  } else if (url) {
    urlListeners.forEach(listener => listener(url));
  }
}

// Notifee parses titles and bodies as HTML on Android.
function escapeText(text) {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

function buildNotification({title, body, data}) {
  return {
    id: data.notificationId,
    title: escapeText(title),
    body: escapeText(body),
    data,
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      color: LIGHT_COLORS.brand,
      onlyAlertOnce: true,
      pressAction: {id: 'default'},
      style: {type: AndroidStyle.BIGTEXT, text: escapeText(body)},
    },
    ios: {sound: 'default', threadId: data.link},
  };
}

// Android reports DENIED before the first prompt too.
async function isAndroidPromptAvailable() {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= MIN_ANDROID_PROMPT_API_LEVEL &&
    !(await installationStorage.getItem('hasPrompted'))
  );
}

/** A push is `{title, body, data: {notificationId, link}}`. */
export const notifications = {
  /** Must run at start-up, outside React, to receive the tap that launches the app. */
  registerEventHandlers() {
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
  },

  /** Resolves to 'granted', 'denied' or 'undetermined'. */
  async getPermissionStatus() {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return (await notifee.isChannelBlocked(CHANNEL.id))
        ? 'denied'
        : 'granted';
    }
    const isUndetermined =
      authorizationStatus === AuthorizationStatus.NOT_DETERMINED ||
      (await isAndroidPromptAvailable());
    return isUndetermined ? 'undetermined' : 'denied';
  },

  /** Shows the system prompt if the status is 'undetermined'. */
  async requestPermission() {
    if ((await notifications.getPermissionStatus()) === 'undetermined') {
      await notifee.requestPermission();
      await installationStorage.setItem('hasPrompted', 'true');
    }
  },

  /** Resolves to the identifier of this installation. */
  async getPushToken() {
    const storedToken = await installationStorage.getItem('pushToken');
    if (storedToken) {
      return storedToken;
    }
    const token = generateUuid();
    await installationStorage.setItem('pushToken', token);
    return token;
  },

  async displayPush(push) {
    await notifee.createChannel(CHANNEL);
    await notifee.displayNotification(buildNotification(push));
  },

  /** Replaces a scheduled push with the same id. `timestamp` must be in the future. */
  async schedulePush(push, timestamp) {
    await notifee.createChannel(CHANNEL);
    await notifee.createTriggerNotification(buildNotification(push), {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // Fires in Doze mode, and needs no exact-alarm permission.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    });
  },

  /** Resolves to the ids of the scheduled pushes that have not fired. */
  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancelScheduledPush: id => notifee.cancelTriggerNotification(id),

  /** Removes the displayed pushes that open `link`. */
  async dismissPushes(link) {
    for (const {
      id,
      notification,
    } of await notifee.getDisplayedNotifications()) {
      if (notification.data?.link === link) {
        await notifee.cancelDisplayedNotification(id);
      }
    }
  },

  cancelAll: () => notifee.cancelAllNotifications(),

  /** Resolves to the link of the notification that launched the app, or null. */
  async getInitialUrl() {
    const initialEvent = await notifee.getInitialNotification();
    const url = bufferedUrl ?? consumeUrl(initialEvent?.notification);
    bufferedUrl = null;
    return url;
  },

  /** Calls `listener(url)` for each later tap. Returns the unsubscribe function. */
  addUrlListener(listener) {
    urlListeners.add(listener);
    return () => urlListeners.delete(listener);
  },
};
