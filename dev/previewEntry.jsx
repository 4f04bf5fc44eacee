import {createRoot} from 'react-dom/client';

import {App} from '../src/App';
import {createPreviewPlatform} from './fakes/createPreviewPlatform';
import {FakeNotificationBanner} from './fakes/notifications/FakeNotificationBanner';
import {FakeCardSheet} from './fakes/payment/FakeCardSheet';
import {readDeviceSettings} from './preview/deviceSettings';
import {signInFromQueryString} from './preview/testLogin';

const {apiUrl} = readDeviceSettings();
await signInFromQueryString(apiUrl);

createRoot(document.getElementById('root')).render(
  <App platform={createPreviewPlatform()} apiUrl={apiUrl}>
    <FakeCardSheet />
    <FakeNotificationBanner />
  </App>,
);
