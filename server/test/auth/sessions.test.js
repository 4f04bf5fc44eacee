import {expect, it} from 'vitest';

import {createSession} from '../../src/features/auth/sessions.js';
import {createTestUser} from '../support/factories.js';
import {sendRequest} from '../support/requests.js';
import {connectSocket, waitForEvent} from '../support/sockets.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

it('rejects a token after sign-out', async () => {
  const user = await createTestUser();

  await sendRequest('DELETE', '/auth/session', {user});

  expect((await sendRequest('GET', '/me', {user})).status).toBe(401);
});

it("keeps the account's other sessions after sign-out", async () => {
  const user = await createTestUser();
  const otherSession = await createSession(testServer.db, user.accountId);

  await sendRequest('DELETE', '/auth/session', {user});

  expect((await sendRequest('GET', '/me', {user: otherSession})).status).toBe(
    200,
  );
});

it("closes the session's socket on sign-out", async () => {
  const user = await createTestUser();
  const disconnection = waitForEvent(await connectSocket(user), 'disconnect');

  await sendRequest('DELETE', '/auth/session', {user});

  expect(await disconnection).toBe('io server disconnect');
});

it.each(['unknown', undefined, {length: 1}])(
  'refuses a socket handshake with token %j',
  async token => {
    await expect(connectSocket({token})).rejects.toThrow('unauthenticated');
  },
);
