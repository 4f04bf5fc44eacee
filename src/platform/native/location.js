import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';

import {PlatformError} from '../PlatformError';

const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 10_000,
  maximumAge: 60_000,
};
const PERMISSION_DENIED_CODE = 1;

// Either suffices: "Approximate" in the system dialog grants only the first.
const ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
];

let iosAuthorizationPromise;

Geolocation.setRNConfiguration({
  // The library's own Android request does not report "Don't ask again".
  skipPermissionRequests: Platform.OS === 'android',
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
});

async function requireAndroidPermission(shouldPrompt) {
  if (await PermissionsAndroid.check(ANDROID_PERMISSIONS[0])) {
    return;
  }
  const results = shouldPrompt
    ? Object.values(
        await PermissionsAndroid.requestMultiple(ANDROID_PERMISSIONS),
      )
    : ['denied'];
  if (!results.includes('granted')) {
    throw new PlatformError(
      results.includes('denied') ? 'location_denied' : 'location_blocked',
      `Location permission results: ${results.join(', ')}`,
    );
  }
}

/**
 * Keeps the system dialog out of the position's timeout. The library answers
 * only its first request, and then only status changes, so this requests once.
 */
function waitForIosAuthorization() {
  iosAuthorizationPromise ??= new Promise(resolve =>
    Geolocation.requestAuthorization(resolve, resolve),
  );
  return iosAuthorizationPromise;
}

function convertPositionError({code, message}) {
  return new PlatformError(
    code === PERMISSION_DENIED_CODE
      ? 'location_blocked'
      : 'location_unavailable',
    message,
  );
}

export const location = {
  /**
   * Resolves to `{lat, lng}`. Rejects with 'location_denied', 'location_blocked'
   * (only Settings can allow it) or 'location_unavailable'. Without
   * `shouldPrompt`, a user who has refused is not asked again.
   */
  async getCurrentPosition({shouldPrompt}) {
    await (Platform.OS === 'android'
      ? requireAndroidPermission(shouldPrompt)
      : waitForIosAuthorization());
    return new Promise((resolve, reject) =>
      Geolocation.getCurrentPosition(
        ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
        error => reject(convertPositionError(error)),
        POSITION_OPTIONS,
      ),
    );
  },
};
