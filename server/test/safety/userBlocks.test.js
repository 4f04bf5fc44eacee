import {randomUUID} from 'node:crypto';

import {beforeEach, expect, it} from 'vitest';

import {createTestUser} from '../support/factories.js';
import {fetchBody, sendRequest} from '../support/requests.js';
import {sendFollow} from '../support/social.js';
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

function fetchBlockedPage(user, query) {
  return fetchBody(user, '/user-blocks', query);
}

it('lists a user once after repeated blocks', async () => {
  await putUserBlock(blocker, blocked);
  await putUserBlock(blocker, blocked);

  expect((await fetchBlockedPage(blocker)).items).toMatchObject([
    {id: blocked.id},
  ]);
});

it('does not list the block for the blocked user', async () => {
  await putUserBlock(blocker, blocked);

  expect((await fetchBlockedPage(blocked)).items).toEqual([]);
});

it('pages from the latest block to the earliest', async () => {
  await putUserBlock(blocker, blocked);
  await putUserBlock(blocker, await createTestUser());

  const {nextCursor} = await fetchBlockedPage(blocker, {limit: 1});

  expect(await fetchBlockedPage(blocker, {cursor: nextCursor})).toMatchObject({
    items: [{id: blocked.id}],
    nextCursor: null,
  });
});

it("removes only the caller's side of a mutual block", async () => {
  await putUserBlock(blocker, blocked);
  await putUserBlock(blocked, blocker);

  await sendRequest('DELETE', `/user-blocks/${blocked.id}`, {user: blocker});

  expect((await fetchBlockedPage(blocker)).items).toHaveLength(0);
  expect((await fetchBlockedPage(blocked)).items).toHaveLength(1);
});

it('removes the follows in both directions', async () => {
  await sendFollow(blocker, blocked);
  await sendFollow(blocked, blocker);
  expect((await fetchBody(blocker, '/me')).followerCount).toBe(1);

  await putUserBlock(blocker, blocked);

  expect(await fetchBody(blocker, '/me')).toMatchObject(NO_FOLLOWS);
  expect(await fetchBody(blocked, '/me')).toMatchObject(NO_FOLLOWS);
});

it('leaves no follow that races with the block', async () => {
  await Promise.all([
    sendFollow(blocked, blocker),
    putUserBlock(blocker, blocked),
    sendFollow(blocker, blocked),
  ]);

  expect(await fetchBody(blocker, '/me')).toMatchObject(NO_FOLLOWS);
});

it("rejects the caller's own id", async () => {
  const response = await putUserBlock(blocker, blocker);

  expect(response.body.error.fields).toEqual({userId: 'cannot_block_self'});
});

it('returns 404 for an unknown user', async () => {
  expect((await putUserBlock(blocker, {id: randomUUID()})).status).toBe(404);
});
