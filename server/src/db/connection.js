import {drizzle} from 'drizzle-orm/node-postgres';
import pg from 'pg';

import {SECOND_MS} from '../time.js';

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
const KEEP_ALIVE_DELAY_MS = 10 * SECOND_MS;

export function createDrizzle(client) {
  return drizzle({client, casing: 'snake_case'});
}

/** Without `databaseQueryTimeoutMs`, as in migrations and scripts, queries have no timeout. */
export function createPool(
  {databaseUrl, databasePoolSize, databaseQueryTimeoutMs},
  logger,
) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: databaseQueryTimeoutMs,
    // A listening connection sends nothing, so only probes detect its loss.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // An unhandled 'error' event ends the process. The pool emits it for idle
  // connections, and a checked-out connection emits its own.
  const logConnectionError = error =>
    logger.warn({error}, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

/** Returns a Drizzle instance whose `$client` is the connection pool. */
export function connectDatabase(config, logger) {
  return createDrizzle(createPool(config, logger));
}
