import {fakeConnectivity} from './fakeConnectivity';
import {FakeGradient} from './FakeGradient';
import {FakeImage} from './FakeImage';
import {fakeLinks, fakeShare} from './fakeLinks';
import {readBrowserLocale} from './fakeLocale';
import {fakeLocation} from './fakeLocation';
import {fakeMediaPicker} from './fakeMediaPicker';
import {FakeSafeAreaProvider} from './FakeSafeAreaProvider';
import {FakeStatusBar} from './FakeStatusBar';
import {FakeVideo} from './FakeVideo';
import {FakeMap} from './map/FakeMap';
import {fakeBackgroundFetch} from './notifications/fakeBackgroundFetch';
import {fakeNotifications} from './notifications/fakeNotifications';
import {fakePaymentSheet} from './payment/fakePaymentSheet';

export function createPreviewPlatform() {
  return {
    Gradient: FakeGradient,
    Image: FakeImage,
    Map: FakeMap,
    SafeAreaProvider: FakeSafeAreaProvider,
    StatusBar: FakeStatusBar,
    Video: FakeVideo,
    backgroundFetch: fakeBackgroundFetch,
    clearImageCache: async () => {},
    connectivity: fakeConnectivity,
    haptics: {playFeedback() {}},
    links: fakeLinks,
    location: fakeLocation,
    mediaPicker: fakeMediaPicker,
    notifications: fakeNotifications,
    paymentSheet: fakePaymentSheet,
    readLocale: readBrowserLocale,
    share: fakeShare,
  };
}
