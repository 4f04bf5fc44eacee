import {randomUUID} from 'node:crypto';

import {beforeEach, expect, it} from 'vitest';

import {createTestUser} from '../support/factories.js';
import {sendRequest} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

const NO_FOLLOWS = {followerCount: 0, followingCount: 0};

let blocker;
let blocked;

beforeEach(async () => {
  blocker = await createTestUser();
  blocked = await createTestUser();
});

function putUserBlock(user, {id}) {
  return sendRequest('PUT', `/user-blocks/${id}`, {user});
}

function putFollow(user, {id}) {
  return sendRequest('PUT', `/users/${id}/follow`, {user});
}

async function getBlockedPage(user, query) {
  return (await sendRequest('GET', '/user-blocks', {user, query})).body;
}

async function getProfile(user) {
  return (await sendRequest('GET', '/me', {user})).body;
}

it('lists a user once after repeated blocks', async () => {
  await putUserBlock(blocker, blocked);
  await putUserBlock(blocker, blocked);

  expect((await getBlockedPage(blocker)).items).toMatchObject([
    {id: blocked.id},
  ]);
});

it('does not list the block for the blocked user', async () => {
  await putUserBlock(blocker, blocked);

  expect((await getBlockedPage(blocked)).items).toEqual([]);
});

it('pages from the latest block to the earliest', async () => {
  await putUserBlock(blocker, blocked);
  await putUserBlock(blocker, await createTestUser());

  const {nextCursor} = await getBlockedPage(blocker, {limit: 1});

  expect(await getBlockedPage(blocker, {cursor: nextCursor})).toMatchObject({
    items: [{id: blocked.id}],
    nextCursor: null,
  });
});

it("removes only the caller's side of a mutual block", async () => {
  await putUserBlock(blocker, blocked);
  await putUserBlock(blocked, blocker);

  await sendRequest('DELETE', `/user-blocks/${blocked.id}`, {user: blocker});

  expect((await getBlockedPage(blocker)).items).toHaveLength(0);
  expect((await getBlockedPage(blocked)).items).toHaveLength(1);
});

it('removes the follows in both directions', async () => {
  await putFollow(blocker, blocked);
  await putFollow(blocked, blocker);
  expect((await getProfile(blocker)).followerCount).toBe(1);

  await putUserBlock(blocker, blocked);

  expect(await getProfile(blocker)).toMatchObject(NO_FOLLOWS);
  expect(await getProfile(blocked)).toMatchObject(NO_FOLLOWS);
});

it('leaves no follow that races with the block', async () => {
  await Promise.all([
    putFollow(blocked, blocker),
    putUserBlock(blocker, blocked),
    putFollow(blocker, blocked),
  ]);

  expect(await getProfile(blocker)).toMatchObject(NO_FOLLOWS);
});

it("rejects the caller's own id", async () => {
  const response = await putUserBlock(blocker, blocker);

  expect(response.body.error.fields).toEqual({userId: 'cannot_block_self'});
});

it('returns 404 for an unknown user', async () => {
  expect((await putUserBlock(blocker, {id: randomUUID()})).status).toBe(404);
});
