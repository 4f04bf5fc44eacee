import timekeeper from 'timekeeper';
import {beforeEach, expect, it} from 'vitest';

import {startDatabaseProxy} from './databaseProxy.js';
import {
  connectIdleSocket,
  fetchJson,
  lockTable,
  startBlockedRequest,
  startTargetProcess,
  terminateBackends,
  waitForBlockedQuery,
  waitUntil,
} from './faultInjection.js';
import {enqueueJob} from '../../src/jobs/enqueueJob.js';
import {emitToUsers} from '../../src/realtime/rooms.js';
import {createTestUser} from '../support/factories.js';
import {sendRequest} from '../support/requests.js';
import {connectSocket, waitForEvent} from '../support/sockets.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

const OUTAGE_RESPONSE = {
  status: 503,
  body: {error: {code: 'database_unavailable'}},
};

setUpTestServer();

let proxy;
let server;
let user;
beforeEach(async () => {
  timekeeper.reset();
  proxy = await startDatabaseProxy();
  server = await startTargetProcess({environment: proxy.environment});
  user = await createTestUser();
});

it('returns 503 while the database is unreachable, then recovers', async () => {
  proxy.beginOutage();
  expect(await fetchJson(server, '/health')).toMatchObject(OUTAGE_RESPONSE);
  expect(await fetchJson(server, '/me', {user})).toMatchObject(OUTAGE_RESPONSE);
  await expect(connectSocket(user, server)).rejects.toThrow(
    'database_unavailable',
  );

  await proxy.endOutage();

  expect((await fetchJson(server, '/me', {user})).status).toBe(200);
});

it.each([
  ['is dropped', () => proxy.dropConnections()],
  ['is terminated by PostgreSQL', terminateBackends],
])(
  "returns 503 when a query's connection %s",
  async (description, injectFault) => {
    const {response} = await startBlockedRequest(server, {user, bio: 'Curls'});

    await injectFault();

    expect(await response).toMatchObject(OUTAGE_RESPONSE);
  },
);

it("keeps running when a job's result cannot be stored", async () => {
  const socket = await connectIdleSocket(user, server);
  const unlockTable = await lockTable('rate_limits');
  await enqueueJob(testServer.db, 'deleteExpiredRateLimits');
  await waitForBlockedQuery('delete');

  proxy.beginOutage();
  await fetchJson(server, '/health');
  await fetchJson(server, '/health');
  await unlockTable();
  await proxy.endOutage();
  await waitUntil(() => expect(socket.connected).toBe(false));

  expect(await server.stop()).toBe(0);
});

it('closes the socket of a session that was revoked during the outage', async () => {
  const socket = await connectIdleSocket(user, server);
  proxy.beginOutage();
  await sendRequest('DELETE', '/auth/session', {user});

  await proxy.endOutage();

  await waitUntil(() => expect(socket.connected).toBe(false));
  await expect(connectSocket(user, server)).rejects.toThrow('unauthenticated');
});

it('relays broadcasts and exits normally after repeated connection losses', async () => {
  for (let dropCount = 0; dropCount < 2; dropCount += 1) {
    const staleSocket = await connectIdleSocket(user, server);
    proxy.dropConnections();
    await waitForEvent(staleSocket, 'disconnect');
  }
  const event = waitForEvent(
    await connectIdleSocket(user, server),
    'activity:changed',
  );

  emitToUsers(testServer.dependencies.io, [user.id], 'activity:changed', {});

  expect(await event).toEqual({});
  expect(await server.stop()).toBe(0);
});

it('exits normally on SIGTERM during the outage', async () => {
  proxy.beginOutage();

  expect(await server.stop()).toBe(0);
});
