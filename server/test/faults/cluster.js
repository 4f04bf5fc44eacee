import {expect} from 'vitest';

import {startDatabaseProxy} from './databaseProxy.js';
import {
  fetchJson,
  startTargetProcess,
  terminateBackends,
  waitUntil,
} from './faultInjection.js';
import {testServer} from '../support/testServer.js';

const NETWORK_FAILURE = {status: 'network_failure'};

/** Starts two server processes on the test server's database and fake Stripe. */
export async function startCluster() {
  const proxy = await startDatabaseProxy();
  const environment = {
    ...proxy.environment,
    DATABASE_POOL_SIZE: 8,
    FAKE_STRIPE_URL: `http://127.0.0.1:${testServer.fakeStripe.clientOptions.port}`,
  };
  const servers = [
    await startTargetProcess({environment}),
    await startTargetProcess({environment}),
  ];
  const responses = [];
  let attemptCount = 0;

  async function attemptRequest(pathname, options) {
    attemptCount += 1;
    const server = servers[attemptCount % servers.length];
    const response = await fetchJson(server, pathname, options).catch(
      () => NETWORK_FAILURE,
    );
    responses.push(response);
    expect([503, NETWORK_FAILURE.status]).not.toContain(response.status);
    return response;
  }

  async function restartProcess() {
    const [{port, stop}] = servers;
    // A process that had already crashed has an exit code.
    expect(await stop('SIGKILL')).toBeNull();
    servers[0] = await startTargetProcess({port, environment});
  }

  return {
    responses,
    faults: [terminateBackends, restartProcess, proxy.dropConnections],
    /** Repeats a request on alternating processes until its outcome is known. */
    sendRequest: (pathname, options) =>
      waitUntil(() => attemptRequest(pathname, options)),
    stop: () => Promise.all(servers.map(server => server.stop())),
  };
}
