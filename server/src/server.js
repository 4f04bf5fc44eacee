import {once} from 'node:events';

import {createAdaptorServer} from '@hono/node-server';

import {createApp} from './app.js';
import {connectDatabase, createPool} from './db/connection.js';
import {registerChatEvents} from './features/chat/socketEvents.js';
import {createInFlightRequests} from './http/inFlightRequests.js';
import {createRateLimiter} from './http/rateLimiter.js';
import {createLogger} from './logger.js';
import {startSessionChecks} from './realtime/sessionChecks.js';
import {createSocketServer} from './realtime/socketServer.js';
import {HOUR_MS} from './time.js';

// Node's default of 5 minutes would cut off a 200 MB upload on a slow connection.
const REQUEST_TIMEOUT_MS = HOUR_MS;

function createHttpServer(app, inFlightRequests) {
  async function handleRequest(request, bindings) {
    inFlightRequests.trackResponse(bindings.outgoing);
    const response = await app.fetch(request, bindings);
    // A busy keep-alive connection would otherwise delay a shutdown without limit.
    if (!httpServer.listening) {
      bindings.outgoing.setHeader('Connection', 'close');
    }
    return response;
  }

  const httpServer = createAdaptorServer({
    fetch: (request, bindings) =>
      inFlightRequests.trackHandler(() => handleRequest(request, bindings)),
    serverOptions: {requestTimeout: REQUEST_TIMEOUT_MS},
  });
  return httpServer;
}

/**
 * Serves HTTP and Socket.IO. Every use case receives `dependencies`: config,
 * logger, db, io, inFlightRequests, rateLimiter and the result of `createGateways`.
 */
export async function startServer({
  config,
  createGateways,
  rateLimitRules,
  appOptions,
}) {
  const logger = createLogger(config.logLevel);
  const db = connectDatabase(config, logger);
  const listenerPool = createPool({...config, databasePoolSize: 1}, logger);
  const io = createSocketServer({db, listenerPool, logger});
  const inFlightRequests = createInFlightRequests();
  const dependencies = {
    config,
    logger,
    db,
    io,
    inFlightRequests,
    rateLimiter: createRateLimiter(db, rateLimitRules),
    ...createGateways({config, logger, db, io}),
  };

  const app = createApp(dependencies, appOptions);
  const httpServer = createHttpServer(app, inFlightRequests);
  io.on('connection', socket => registerChatEvents(dependencies, socket));
  io.attach(httpServer);
  await once(httpServer.listen(config.port, config.host), 'listening');
  const stopSessionChecks = startSessionChecks(dependencies);

  return {
    app,
    dependencies,
    /** Finishes the requests in flight, then closes the connection pool. */
    async stop() {
      stopSessionChecks();
      // Not awaited: these also wait for unresponsive peers and for a reconnection.
      io.close();
      listenerPool.end();

      await inFlightRequests.waitUntilIdle();
      httpServer.closeAllConnections();
      await db.$client.end();
    },
  };
}
