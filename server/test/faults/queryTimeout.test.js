import timekeeper from 'timekeeper';
import {beforeEach, expect, it} from 'vitest';

import {
  fetchJson,
  startBlockedRequest,
  startTargetProcess,
} from './faultInjection.js';
import {threads} from '../../src/db/schema/chat.js';
import {createTestUser} from '../support/factories.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

let server;
let user;
beforeEach(async () => {
  timekeeper.reset();
  server = await startTargetProcess({
    environment: {DATABASE_QUERY_TIMEOUT_MS: 2000},
  });
  user = await createTestUser();
});

it('returns 503 when a query exceeds DATABASE_QUERY_TIMEOUT_MS', async () => {
  const {response} = await startBlockedRequest(server, {user, bio: 'Curls'});

  expect(await response).toMatchObject({
    status: 503,
    body: {error: {code: 'database_unavailable'}},
  });
});

it('commits a write that follows a timed-out transaction', async () => {
  const {id: userId} = await createTestUser();
  const {response, unlockTable} = await startBlockedRequest(server, {
    user,
    bio: 'Curls',
  });
  await response;
  await unlockTable();

  await fetchJson(server, '/threads', {method: 'POST', user, body: {userId}});

  expect(await testServer.db.$count(threads)).toBe(1);
});
