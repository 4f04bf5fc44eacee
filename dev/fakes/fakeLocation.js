import {PlatformError} from '../../src/platform/PlatformError';
import {readDeviceSettings} from '../preview/deviceSettings';

// Williamsburg, Brooklyn, among the demo businesses.
const PREVIEW_POSITION = {lat: 40.7143, lng: -73.9614};

export const fakeLocation = {
  async getCurrentPosition() {
    if (!readDeviceSettings().isLocationAllowed) {
      throw new PlatformError('location_blocked', 'isLocationAllowed is false');
    }
    return PREVIEW_POSITION;
  },
};
