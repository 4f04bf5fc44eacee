import {expect, onTestFinished, vi} from 'vitest';

import {SECOND_MS} from '../../src/time.js';
import {startServerProcess} from '../support/serverProcess.js';
import {connectSocket} from '../support/sockets.js';
import {testServer} from '../support/testServer.js';

const APPLICATION_NAME = 'preen_fault_target';
const TARGET_BACKENDS = `pg_stat_activity where datname = current_database() and application_name = '${APPLICATION_NAME}'`;

export function waitUntil(assertion) {
  return vi.waitFor(assertion, {timeout: 30 * SECOND_MS});
}

/** Starts a server process that terminateBackends affects, and that ends with the test. */
export async function startTargetProcess({port, environment} = {}) {
  const server = await startServerProcess({
    port,
    environment: {PGAPPNAME: APPLICATION_NAME, ...environment},
  });
  onTestFinished(async () => {
    await server.stop('SIGKILL');
    // The reset before the next test deletes only unlocked jobs.
    await testServer.db.execute(
      'select graphile_worker.force_unlock_workers(array(select locked_by from graphile_worker.jobs))',
    );
  });
  return server;
}

/** Ends the target processes' connections as a PostgreSQL restart does. */
export function terminateBackends() {
  return testServer.db.execute(
    `select pg_terminate_backend(pid) from ${TARGET_BACKENDS}`,
  );
}

/** Locks `tableName` until the returned function is called. */
export async function lockTable(tableName, lockMode = 'exclusive') {
  const client = await testServer.db.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query(`begin; lock table ${tableName} in ${lockMode} mode`);
  return () => client.query('rollback');
}

async function countBackends(condition) {
  const {rowCount} = await testServer.db.execute(
    `select from ${TARGET_BACKENDS} and ${condition}`,
  );
  return rowCount;
}

/** Waits until lockTable blocks a target process's query that contains `queryText`. */
export function waitForBlockedQuery(queryText) {
  return waitUntil(async () =>
    expect(
      await countBackends(
        `wait_event = 'relation' and query ilike '%${queryText}%'`,
      ),
    ).toBeGreaterThan(0),
  );
}

export function waitForIdleBackends() {
  return waitUntil(async () =>
    expect(await countBackends(`state <> 'idle'`)).toBe(0),
  );
}

/** Connects a socket and waits for the session check that follows its handshake. */
export async function connectIdleSocket(user, server) {
  const socket = await connectSocket(user, server);
  await socket.emitWithAck('message:read', {});
  await waitForIdleBackends();
  return socket;
}

/** Sends a request to a server process and returns `{status, body}`. */
export async function fetchJson(
  server,
  pathname,
  {method = 'GET', user, body, signal} = {},
) {
  const response = await fetch(server.url + pathname, {
    method,
    signal,
    body: JSON.stringify(body),
    headers: {
      'Content-Type': 'application/json',
      ...(user && {Authorization: `Bearer ${user.token}`}),
    },
  });
  return {status: response.status, body: await response.json()};
}

/** Starts a profile update, and returns its pending `response` once a lock blocks it. */
export async function startBlockedRequest(server, {user, bio, signal}) {
  const unlockTable = await lockTable('users');
  const response = fetchJson(server, '/me', {
    method: 'PATCH',
    user,
    body: {bio},
    signal,
  });
  await waitForBlockedQuery('users');
  return {response, unlockTable};
}
