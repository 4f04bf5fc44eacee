import {beforeEach, describe, expect, it} from 'vitest';

import {follows} from '../../src/db/schema/posts.js';
import {
  createTestUser,
  createTestUserBlock,
  insertRow,
} from '../support/factories.js';
import {sendRequest} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

let user;
beforeEach(async () => {
  user = await createTestUser({handle: 'kim'});
});

async function searchHandles(q, limit) {
  const {body} = await sendRequest('GET', '/users', {user, query: {q, limit}});
  return body.items.map(item => item.handle);
}

describe('GET /users', () => {
  it.each(['ink_by', '@Ink_By_Jo', 'jose', 'ÁLVAREZ', 'alvarez j', 'alverez'])(
    'finds a user by %j',
    async q => {
      await createTestUser({handle: 'ink_by_jo', displayName: 'José Álvarez'});

      expect(await searchHandles(q)).toEqual(['ink_by_jo']);
    },
  );

  it.each(['%', '_', 'k_m', '@', "'"])('treats %j as plain text', async q => {
    expect(await searchHandles(q)).toEqual([]);
  });

  it('ranks the exact handle and followed users first among many matches', async () => {
    for (let index = 0; index < 8; index += 1) {
      await createTestUser({handle: `maya_${index}`, followerCount: 100});
    }
    const followee = await createTestUser({
      handle: 'zed',
      displayName: 'Maya Z',
    });
    await insertRow(follows, {followerId: user.id, followeeId: followee.id});
    await createTestUser({handle: 'maya'});

    expect(await searchHandles('maya', 3)).toEqual(['maya', 'zed', 'maya_0']);
  });

  it('ranks an exact name above many that differ by a typo', async () => {
    for (let index = 0; index < 8; index += 1) {
      await createTestUser({displayName: 'Maria', followerCount: 100});
    }
    await createTestUser({handle: 'zed', displayName: 'Marta'});

    expect(await searchHandles('marta', 1)).toEqual(['zed']);
  });

  it('omits suspended users and blocks in both directions', async () => {
    await createTestUser({handle: 'maya_visible'});
    await createTestUser({handle: 'maya_suspended', suspendedAt: new Date()});
    await createTestUserBlock({
      blocker: user,
      blocked: await createTestUser({handle: 'maya_blocked'}),
    });
    await createTestUserBlock({
      blocker: await createTestUser({handle: 'maya_blocker'}),
      blocked: user,
    });

    expect(await searchHandles('maya')).toEqual(['maya_visible']);
  });
});
