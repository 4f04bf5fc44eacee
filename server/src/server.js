import {once} from 'node:events';

import {createAdaptorServer} from '@hono/node-server';

import {createApp} from './app.js';
import {connectDatabase} from './db/connection.js';
import {registerChatEvents} from './features/chat/socketEvents.js';
import {createRateLimiter} from './http/rateLimiter.js';
import {createLogger} from './logger.js';
import {createSocketServer} from './realtime/socketServer.js';
import {HOUR_MS} from './time.js';

// Node's default of 5 minutes would cut off a 200 MB upload on a slow connection.
const REQUEST_TIMEOUT_MS = HOUR_MS;

/**
 * Serves HTTP and Socket.IO. Every use case receives `dependencies`: config,
 * logger, db, io, rateLimiter and the result of `createGateways`.
 */
export async function startServer({
  config,
  createGateways,
  rateLimitRules,
  appOptions,
}) {
  const logger = createLogger(config.logLevel);
  const db = connectDatabase(config, logger);
  const io = createSocketServer({db, logger});
  const dependencies = {
    config,
    logger,
    db,
    io,
    rateLimiter: createRateLimiter(db, rateLimitRules),
    ...createGateways({config, logger, db, io}),
  };

  const app = createApp(dependencies, appOptions);
  const httpServer = createAdaptorServer({
    fetch: app.fetch,
    serverOptions: {requestTimeout: REQUEST_TIMEOUT_MS},
  });
  io.on('connection', socket => registerChatEvents(dependencies, socket));
  io.attach(httpServer);
  await once(httpServer.listen(config.port, config.host), 'listening');

  return {
    app,
    dependencies,
    /** Finishes the requests in flight, then closes the connection pool. */
    async stop() {
      await io.close();
      await db.$client.end();
    },
  };
}
