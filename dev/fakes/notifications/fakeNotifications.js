import {
  addDeviceSettingsListener,
  readDeviceSettings,
} from '../../preview/deviceSettings';
import {addWindowListener} from '../addWindowListener';

// The system's notification state. It survives a reload, and the end-to-end tests read it.
const STORAGE_KEY = 'notificationCenter';
const SCHEDULE_POLL_INTERVAL_MS = 1000;

function readState() {
  return {
    displayedPushes: [],
    scheduledPushes: [],
    ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
  };
}

function updateState(changes) {
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({...readState(), ...changes}),
  );
}

export function addDisplayListener(listener) {
  return addWindowListener('pushdisplay', listener);
}

export function pressPush({data}) {
  window.dispatchEvent(new CustomEvent('pushpress', {detail: data.link}));
}

export const fakeNotifications = {
  getPermissionStatus: async () =>
    readDeviceSettings().areNotificationsAllowed ? 'granted' : 'denied',
  requestPermission: async () => {},

  async getPushToken() {
    const {pushToken = crypto.randomUUID()} = readState();
    updateState({pushToken});
    return pushToken;
  },

  async displayPush({title, body, data}) {
    const push = {title, body, data};
    updateState({displayedPushes: [...readState().displayedPushes, push]});
    window.dispatchEvent(new CustomEvent('pushdisplay', {detail: push}));
  },

  async schedulePush(push, timestamp) {
    await fakeNotifications.cancelScheduledPush(push.data.notificationId);
    updateState({
      scheduledPushes: [...readState().scheduledPushes, {...push, timestamp}],
    });
  },

  listScheduledIds: async () =>
    readState().scheduledPushes.map(({data}) => data.notificationId),

  async cancelScheduledPush(id) {
    updateState({
      scheduledPushes: readState().scheduledPushes.filter(
        ({data}) => data.notificationId !== id,
      ),
    });
  },

  // The preview has no notification tray, and `displayedPushes` is a log.
  dismissPushes: async () => {},
  cancelAll: async () => updateState({scheduledPushes: []}),
  getInitialUrl: async () => null,
  addUrlListener: listener => addWindowListener('pushpress', listener),
};

function displayDuePushes() {
  for (const push of readState().scheduledPushes) {
    if (push.timestamp <= Date.now()) {
      fakeNotifications.cancelScheduledPush(push.data.notificationId);
      fakeNotifications.displayPush(push);
    }
  }
}

function simulateReturnToForeground() {
  Object.defineProperty(document, 'visibilityState', {
    value: 'hidden',
    configurable: true,
  });
  document.dispatchEvent(new Event('visibilitychange'));
  delete document.visibilityState;
  document.dispatchEvent(new Event('visibilitychange'));
}

/**
 * Fires scheduled pushes, and treats a change of permission as a return from
 * the system settings. Returns the function that stops both.
 */
export function startNotificationSimulation() {
  let wasAllowed = readDeviceSettings().areNotificationsAllowed;
  const timer = setInterval(displayDuePushes, SCHEDULE_POLL_INTERVAL_MS);
  const removeListener = addDeviceSettingsListener(() => {
    if (readDeviceSettings().areNotificationsAllowed !== wasAllowed) {
      wasAllowed = !wasAllowed;
      simulateReturnToForeground();
    }
  });
  return () => {
    clearInterval(timer);
    removeListener();
  };
}
