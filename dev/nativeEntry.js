import {DEV_API_URL} from './devApiUrl';
import {FakeCardSheet} from './fakes/payment/FakeCardSheet';
import {createDevPaymentSheet} from './fakes/payment/fakePaymentSheet';
import {createNativePlatform} from '../src/platform/native/createNativePlatform';
import {registerApp} from '../src/registerApp';

// Babel inlines the variable when Metro builds the bundle.
const apiUrl = process.env.PREEN_API_URL ?? DEV_API_URL;
const platform = createNativePlatform({apiUrl});

registerApp({
  platform: {
    ...platform,
    paymentSheet: createDevPaymentSheet(platform.paymentSheet),
  },
  apiUrl,
  children: <FakeCardSheet />,
});
