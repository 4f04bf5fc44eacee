import {DEV_API_URL} from '../devApiUrl';

// The dev panel and the end-to-end tests write these settings, and the fakes read them.
const STORAGE_KEY = 'deviceSettings';

const DEFAULT_SETTINGS = {
  apiUrl: import.meta.env.PREEN_API_URL ?? DEV_API_URL,
  isLocationAllowed: true,
  areNotificationsAllowed: true,
  isOffline: false,
};

function readOverrides() {
  return JSON.parse(localStorage.getItem(STORAGE_KEY));
}

export function readDeviceSettings() {
  return {...DEFAULT_SETTINGS, ...readOverrides()};
}

export function updateDeviceSettings(changes) {
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({...readOverrides(), ...changes}),
  );
  // The browser notifies only other frames.
  window.dispatchEvent(new Event('storage'));
}

export function addDeviceSettingsListener(listener) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
