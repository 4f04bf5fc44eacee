import {cors} from 'hono/cors';

import {DEV_RATE_LIMIT_RULES, loadDevConfig} from './devConfig.js';
import {createDevPaymentRoutes} from './devPaymentRoutes.js';
import {createDevRoutes} from './devRoutes.js';
import {createFakePushGateway} from './fakes/fakePushGateway.js';
import {
  createFakeMailer,
  createFakeSmsSender,
  createOutbox,
} from './fakes/outbox.js';
import {connectFakeStripe} from './fakes/stripe/connectFakeStripe.js';
import {testLoginRoutes} from './testLogins.js';
import {ConfigError} from '../src/config.js';
import {createGateways} from '../src/gateways/createGateways.js';
import {createStripePaymentGateway} from '../src/gateways/stripePaymentGateway.js';
import {startServer} from '../src/server.js';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const applyCors = cors({
  origin: origin => (LOOPBACK_ORIGIN_PATTERN.test(origin) ? origin : null),
  maxAge: 3600,
});

// Only the browser preview sends an Origin header.
function allowPreviewOrigin(context, next) {
  return context.req.header('Origin') ? applyCors(context, next) : next();
}

/** Returns null if STRIPE_SECRET_KEY is a real test key, for Stripe itself. */
async function resolveFakeStripe(config, fakeStripeUrl) {
  const {secretKey} = config.stripe;
  if (!/^[sr]k_test_/.test(secretKey)) {
    throw new ConfigError(
      'STRIPE_SECRET_KEY must be a test key (sk_test_...) for the dev server',
    );
  }
  return secretKey === loadDevConfig({}).stripe.secretKey
    ? connectFakeStripe(config, fakeStripeUrl)
    : null;
}

/** Starts the server with fakes in place of the external services, and the /dev routes. */
export async function startDevServer(
  config,
  {
    rateLimitRules = DEV_RATE_LIMIT_RULES,
    onOutboxEntry,
    fakeStripeUrl = process.env.FAKE_STRIPE_URL,
  } = {},
) {
  const outbox = createOutbox(onOutboxEntry);
  const fakeStripe = await resolveFakeStripe(config, fakeStripeUrl);

  function createDevGateways(baseDependencies) {
    const gateways = createGateways(baseDependencies);
    return {
      ...gateways,
      mailer: createFakeMailer(outbox),
      paymentGateway: createStripePaymentGateway(
        config.stripe,
        fakeStripe?.clientOptions,
      ),
      smsSender: createFakeSmsSender(outbox),
      pushGateway: createFakePushGateway({
        ...baseDependencies,
        outbox,
        pushGateway: gateways.pushGateway,
      }),
    };
  }

  const server = await startServer({
    config,
    rateLimitRules,
    createGateways: createDevGateways,
    appOptions: {
      middleware: [allowPreviewOrigin],
      extraRoutes: [
        ...createDevRoutes(outbox),
        ...(fakeStripe ? createDevPaymentRoutes(fakeStripe) : []),
        ...testLoginRoutes,
      ],
    },
  });
  return {
    ...server,
    outbox,
    fakeStripe,
    async stop() {
      await server.stop();
      await fakeStripe?.stop();
    },
  };
}
