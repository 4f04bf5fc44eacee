import {cors} from 'hono/cors';

import {DEV_RATE_LIMIT_RULES} from './devConfig.js';
import {createDevRoutes} from './devRoutes.js';
import {createFakePushGateway} from './fakes/fakePushGateway.js';
import {
  createFakeMailer,
  createFakeSmsSender,
  createOutbox,
} from './fakes/outbox.js';
import {testLoginRoutes} from './testLogins.js';
import {createGateways} from '../src/gateways/createGateways.js';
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

/** Starts the server with fakes in place of the external services, and the /dev routes. */
export async function startDevServer(
  config,
  {rateLimitRules = DEV_RATE_LIMIT_RULES, onOutboxEntry} = {},
) {
  const outbox = createOutbox(onOutboxEntry);

  function createDevGateways(baseDependencies) {
    const gateways = createGateways(baseDependencies);
    return {
      ...gateways,
      mailer: createFakeMailer(outbox),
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
      extraRoutes: [...createDevRoutes(outbox), ...testLoginRoutes],
    },
  });
  return {...server, outbox};
}
