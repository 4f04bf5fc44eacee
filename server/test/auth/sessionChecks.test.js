import {eq} from 'drizzle-orm';
import {afterAll, beforeAll, expect, it, vi} from 'vitest';

import {sessions, users} from '../../src/db/schema/accounts.js';
import {SESSION_CHECK_INTERVAL_MS} from '../../src/realtime/sessionChecks.js';
import {createTestUser, updateRow} from '../support/factories.js';
import {connectSocket, waitForEvent} from '../support/sockets.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

beforeAll(() => {
  vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
});
afterAll(() => {
  vi.useRealTimers();
});
setUpTestServer();

/** Connects a socket and waits for the session check that follows its handshake. */
async function connectIdleSocket(user) {
  const socket = await connectSocket(user);
  const pool = testServer.db.$client;
  while (pool.idleCount < pool.totalCount || pool.waitingCount > 0) {
    await waitForEvent(pool, 'release');
  }
  return socket;
}

function deleteSession({sessionId}) {
  return testServer.db.delete(sessions).where(eq(sessions.id, sessionId));
}

/** Calls `revokeAccess`, which broadcasts nothing, and returns the reason of the disconnection. */
async function revokeConnectedUser(revokeAccess) {
  const user = await createTestUser();
  const socket = await connectIdleSocket(user);
  await revokeAccess(user);
  vi.advanceTimersByTime(SESSION_CHECK_INTERVAL_MS);
  return waitForEvent(socket, 'disconnect');
}

it.each([
  ['a deleted session', deleteSession],
  [
    'a suspended user',
    user => updateRow(users, user.id, {suspendedAt: new Date()}),
  ],
])('closes the socket of %s', async (description, revokeAccess) => {
  expect(await revokeConnectedUser(revokeAccess)).toBe('io server disconnect');
});

it('keeps the socket of a valid session', async () => {
  const socket = await connectIdleSocket(await createTestUser());

  await revokeConnectedUser(deleteSession);

  const {sockets} = testServer.dependencies.io.sockets;
  expect([...sockets.keys()]).toEqual([socket.id]);
});
