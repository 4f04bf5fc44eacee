import {createDrizzle} from './connection.js';
import {
  DEADLOCK_DETECTED,
  hasSqlState,
  isDatabaseUnavailable,
} from './errors.js';

const MAX_ATTEMPT_COUNT = 3;

// One Drizzle instance for each pooled connection, so that a prepared query
// is built once per connection and not once per transaction.
const drizzleByClient = new WeakMap();

async function attemptTransaction(db, callback) {
  const client = await db.$client.connect();
  let shouldDestroyClient = false;
  try {
    if (!drizzleByClient.has(client)) {
      drizzleByClient.set(client, createDrizzle(client));
    }
    const tx = drizzleByClient.get(client);
    return await tx.transaction(() => callback(tx));
  } catch (error) {
    // pg discards a ROLLBACK that times out, which leaves the transaction open.
    shouldDestroyClient = isDatabaseUnavailable(error);
    throw error;
  } finally {
    client.release(shouldDestroyClient);
  }
}

/**
 * Runs `callback(tx)` in a transaction, and again after a deadlock. The
 * callback must query only through `tx` and must make no network call.
 */
export async function runTransaction(db, callback) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await attemptTransaction(db, callback);
    } catch (error) {
      if (
        !hasSqlState(error, DEADLOCK_DETECTED) ||
        attemptCount === MAX_ATTEMPT_COUNT
      ) {
        throw error;
      }
    }
  }
}
