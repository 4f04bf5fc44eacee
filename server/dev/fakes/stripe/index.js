// Runs the fake on its own. Dev servers share it through FAKE_STRIPE_URL.
import {startFakeStripe} from './startFakeStripe.js';
import {stopOnSignal} from '../../../src/shutdown.js';
import {loadDevConfig} from '../../devConfig.js';

const fakeStripe = await startFakeStripe(loadDevConfig(process.env), {
  port: Number(process.env.FAKE_STRIPE_PORT ?? 0),
});
stopOnSignal([fakeStripe]);
console.log(`FAKE_STRIPE_URL=${fakeStripe.url}`);
