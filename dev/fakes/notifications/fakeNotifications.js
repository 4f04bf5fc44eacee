import {readDeviceSettings} from '../../preview/deviceSettings';

export const fakeNotifications = {
  getPermissionStatus: async () =>
    readDeviceSettings().areNotificationsAllowed ? 'granted' : 'denied',
  requestPermission: async () => {},
  cancelAll: async () => {},
  getInitialUrl: async () => null,
  addUrlListener: () => () => {},
};
