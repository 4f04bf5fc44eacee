import {once} from 'node:events';

import {createAdaptorServer} from '@hono/node-server';
import {Hono} from 'hono';

import {createAccountRoutes} from './accountRoutes.js';
import {COMMANDS} from './commands.js';
import {createPaymentRoutes} from './paymentRoutes.js';
import {createStore, StripeApiError} from './store.js';
import {connectDatabase} from '../../../src/db/connection.js';
import {createLogger} from '../../../src/logger.js';

function createOutageMiddleware(store) {
  return async (context, next) => {
    const {outage} = store.behavior;
    if (outage !== 'unavailable') {
      await next();
    }
    if (outage) {
      throw new StripeApiError(503, outage, `Simulated outage: ${outage}`);
    }
  };
}

/** Serves the fake Stripe API on loopback. `port` 0 picks a free one. */
export async function startFakeStripe(config, {port = 0} = {}) {
  const db = connectDatabase(config, createLogger(config.logLevel));
  const store = createStore(db);
  const app = new Hono()
    .post('/commands/:name', async context =>
      context.json(
        await COMMANDS[context.req.param('name')](
          store,
          await context.req.json(),
        ),
      ),
    )
    .use(createOutageMiddleware(store))
    .route('/', createAccountRoutes(store))
    .route('/', createPaymentRoutes(store));

  const httpServer = createAdaptorServer({fetch: app.fetch});
  await once(httpServer.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    async stop() {
      await once(httpServer.close(), 'close');
      await db.$client.end();
    },
  };
}
