import {once} from 'node:events';
import {connect} from 'node:net';

import {beforeEach, expect, it, onTestFinished} from 'vitest';

import {
  connectIdleSocket,
  fetchJson,
  lockTable,
  startBlockedRequest,
  startTargetProcess,
  waitForBlockedQuery,
  waitUntil,
} from './faultInjection.js';
import {
  createTestThread,
  requestMessages,
  sendTestMessage,
} from '../support/chat.js';
import {createTestUser} from '../support/factories.js';
import {fetchBody, sendConcurrently} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

const BIO = 'Curls';

setUpTestServer();

let server;
let user;
beforeEach(async () => {
  server = await startTargetProcess();
  user = await createTestUser();
});

async function openConnection() {
  const connection = connect(server.port, '127.0.0.1');
  onTestFinished(() => connection.destroy());
  await once(connection, 'connect');
  // The server resets the connection when it stops.
  connection.on('error', () => connection.destroy());
}

/** Sends SIGTERM, and returns the pending `exitCode` once the port is closed. */
async function beginShutdown() {
  const exitCode = server.stop();
  await waitUntil(() =>
    expect(openConnection()).rejects.toThrow('ECONNREFUSED'),
  );
  return {exitCode};
}

it('responds to a request in flight', async () => {
  const {response, unlockTable} = await startBlockedRequest(server, {
    user,
    bio: BIO,
  });
  const {exitCode} = await beginShutdown();

  await unlockTable();

  expect(await response).toMatchObject({status: 200, body: {bio: BIO}});
  expect(await exitCode).toBe(0);
});

it('finishes a handler whose client has disconnected', async () => {
  const followee = await createTestUser();
  const controller = new AbortController();
  const unlockTable = await lockTable('sessions', 'access exclusive');
  const response = fetchJson(server, `/users/${followee.id}/follow`, {
    method: 'PUT',
    user,
    signal: controller.signal,
  });
  await waitForBlockedQuery('sessions');
  controller.abort();
  await expect(response).rejects.toThrow('aborted');
  const {exitCode} = await beginShutdown();

  await unlockTable();

  expect(await exitCode).toBe(0);
  expect(await fetchBody(user, `/users/${user.id}/following`)).toMatchObject({
    items: [{id: followee.id}],
  });
});

it('stores a chat message in flight', async () => {
  const thread = await createTestThread({client: user});
  const socket = await connectIdleSocket(user, server);
  const unlockTable = await lockTable('sessions', 'access exclusive');
  const acknowledgement = Promise.allSettled([sendTestMessage(socket, thread)]);
  await waitForBlockedQuery('sessions');
  const {exitCode} = await beginShutdown();
  await acknowledgement;

  await unlockTable();

  expect(await exitCode).toBe(0);
  expect((await requestMessages(thread, user)).body.items).toHaveLength(1);
});

it('exits while keep-alive connections keep sending requests', async () => {
  const statuses = [];
  async function sendUntilRefused() {
    for (;;) {
      statuses.push((await fetchJson(server, '/me', {user})).status);
    }
  }
  const senders = sendConcurrently(16, () =>
    expect(sendUntilRefused()).rejects.toThrow('fetch failed'),
  );
  await waitUntil(() => expect(statuses.length).toBeGreaterThan(100));

  expect(await server.stop()).toBe(0);

  await senders;
  expect(new Set(statuses)).toEqual(new Set([200]));
});

it('exits while a connection has sent no request', async () => {
  await openConnection();

  expect(await server.stop()).toBe(0);
});
