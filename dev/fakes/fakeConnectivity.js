import {
  addDeviceSettingsListener,
  readDeviceSettings,
} from '../preview/deviceSettings';

export const fakeConnectivity = {
  addListener(listener) {
    const notifyListener = () => listener(!readDeviceSettings().isOffline);
    notifyListener();
    return addDeviceSettingsListener(notifyListener);
  },
};
