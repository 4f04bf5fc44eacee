import {beforeEach, expect, it} from 'vitest';

import {listOpenReports} from '../../src/features/safety/reportQueue.js';
import {
  reinstateAccount,
  suspendAccount,
} from '../../src/features/safety/suspension.js';
import {createTestService, createTestUser} from '../support/factories.js';
import {postReport} from '../support/moderation.js';
import {createTestSubject} from '../support/reportSubjects.js';
import {fetchAllIds, fetchBody} from '../support/social.js';
import {connectSocket} from '../support/sockets.js';
import {runJobs, setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

let business;
let owner;

beforeEach(async () => {
  business = (await createTestService()).business;
  owner = business.owner;
});

async function listNearbyBusinessIds() {
  const {lat, lng} = business;
  return fetchAllIds(await createTestUser(), '/businesses', {lat, lng});
}

it("refuses a suspended user's session", async () => {
  await suspendAccount(testServer, owner);

  expect((await fetchBody(owner, '/me')).error.code).toBe('account_suspended');
});

it("closes a suspended user's sockets", async () => {
  const socket = await connectSocket(owner);
  // A round trip lets the server finish its check of the new connection.
  await fetchBody(owner, '/me');

  await suspendAccount(testServer, owner);
  await runJobs();

  await expect.poll(() => socket.connected).toBe(false);
});

it("unlists a suspended owner's business", async () => {
  await suspendAccount(testServer, owner);

  expect(await listNearbyBusinessIds()).toEqual([]);
});

it("resolves reports of the user and not those of the user's content", async () => {
  const user = await createTestUser();
  const postSubject = await createTestSubject('post', {author: owner});
  await postReport({user, ...postSubject});
  await postReport({user, subjectType: 'user', subjectId: owner.id});

  await suspendAccount(testServer, owner);

  const {items} = await listOpenReports(testServer, {limit: 10});
  expect(items).toMatchObject([postSubject]);
});

it('restores the session and the listing on reinstatement', async () => {
  await suspendAccount(testServer, owner);

  await reinstateAccount(testServer, owner);

  expect((await fetchBody(owner, '/me')).id).toBe(owner.id);
  expect(await listNearbyBusinessIds()).toEqual([business.id]);
});
