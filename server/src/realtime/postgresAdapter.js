import {createAdapter} from '@socket.io/postgres-adapter';

/**
 * The adapter that publishes through `pool` and listens through `listenerPool`.
 * That pool has one connection, because the adapter reconnects twice if its
 * LISTEN is interrupted. `onReconnect` is called once it listens again.
 */
export function createPostgresAdapter({
  pool,
  listenerPool,
  logger,
  onReconnect,
}) {
  let attemptCount = 0;

  async function connectListener() {
    attemptCount += 1;
    const client = await listenerPool.connect();
    // The adapter does not release a client whose connection has ended.
    client.once('end', () => client.release(true));
    if (attemptCount > 1) {
      // 'drain' follows the adapter's only query on this client, LISTEN.
      client.once('drain', onReconnect);
    }
    return client;
  }

  return createAdapter(
    {query: pool.query.bind(pool), connect: connectListener},
    {errorHandler: error => logger.warn({error}, 'Socket.IO adapter failed')},
  );
}
