import {eq} from 'drizzle-orm';
import {beforeEach, describe, expect, it} from 'vitest';

import {follows} from '../../src/db/schema/posts.js';
import {runTransaction} from '../../src/db/transaction.js';
import {removeFollowsBetween} from '../../src/features/follows/saveFollow.js';
import {createTestUsers} from '../support/factories.js';
import {
  countStatuses,
  fetchAllIds,
  fetchBody,
  sendConcurrently,
} from '../support/requests.js';
import {
  HIDDEN_USER_CASES,
  selectNotifications,
  sendFollow,
} from '../support/social.js';
import {setClock, setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

let kim;
let nora;
let maya;
beforeEach(async () => {
  [kim, nora, maya] = await createTestUsers(3);
});

async function fetchFollowCounts(user) {
  const {followerCount, followingCount} = await fetchBody(user, '/me');
  return {followerCount, followingCount};
}

describe('/users/{id}/follow', () => {
  it('counts a repeated follow once', async () => {
    await sendFollow(kim, nora);
    await sendFollow(kim, nora);

    expect(await fetchFollowCounts(kim)).toEqual({
      followerCount: 0,
      followingCount: 1,
    });
    expect(await fetchFollowCounts(nora)).toEqual({
      followerCount: 1,
      followingCount: 0,
    });
  });

  it('notifies once across an unfollow and a second follow', async () => {
    for (const method of ['PUT', 'DELETE', 'PUT']) {
      await sendFollow(kim, nora, method);
    }

    expect(await selectNotifications(nora)).toMatchObject([
      {type: 'follow', actorUserId: kim.id},
    ]);
  });

  it("returns 422 for the caller's own id", async () => {
    const response = await sendFollow(kim, kim);

    expect(response.body.error.fields).toEqual({id: 'cannot_follow_self'});
  });

  it.each(HIDDEN_USER_CASES)(
    'refuses to follow a user who %s',
    async (_, hideUser) => {
      await hideUser(nora, kim);

      const response = await sendFollow(kim, nora);

      expect(response.status).toBeOneOf([403, 404]);
      expect(await testServer.db.$count(follows)).toBe(0);
    },
  );

  it('keeps the counts equal to the rows after concurrent mutual follows', async () => {
    const users = [kim, nora, maya];
    const pairs = users.flatMap(follower =>
      users.filter(user => user !== follower).map(user => [follower, user]),
    );

    const responses = await sendConcurrently(60, index =>
      sendFollow(
        ...pairs[index % pairs.length],
        index % 5 === 0 ? 'DELETE' : 'PUT',
      ),
    );

    expect(countStatuses(responses)).toEqual({204: 60});
    for (const user of users) {
      expect(await fetchFollowCounts(user)).toEqual({
        followerCount: await testServer.db.$count(
          follows,
          eq(follows.followeeId, user.id),
        ),
        followingCount: await testServer.db.$count(
          follows,
          eq(follows.followerId, user.id),
        ),
      });
    }
  });
});

describe('follower and following lists', () => {
  it.each(['followers', 'following'])(
    'pages %s newest first',
    async listName => {
      await Promise.all([sendFollow(kim, nora), sendFollow(nora, kim)]);
      setClock('2027-03-02T12:00:00Z');
      await Promise.all([sendFollow(maya, nora), sendFollow(nora, maya)]);

      const userIds = await fetchAllIds(kim, `/users/${nora.id}/${listName}`, {
        limit: 1,
      });

      expect(userIds).toEqual([maya.id, kim.id]);
    },
  );

  it('sets isFollowing for the caller', async () => {
    await sendFollow(maya, nora);
    await sendFollow(kim, maya);
    const pathname = `/users/${nora.id}/followers`;

    expect((await fetchBody(kim, pathname)).items).toMatchObject([
      {id: maya.id, isFollowing: true},
    ]);
    expect((await fetchBody(nora, pathname)).items).toMatchObject([
      {id: maya.id, isFollowing: false},
    ]);
  });

  it.each(HIDDEN_USER_CASES)('omits a user who %s', async (_, hideUser) => {
    await sendFollow(maya, nora);
    await hideUser(maya, kim);

    expect(await fetchAllIds(kim, `/users/${nora.id}/followers`)).toEqual([]);
  });
});

describe('removeFollowsBetween', () => {
  it('removes both directions and no other follow', async () => {
    await Promise.all([
      sendFollow(kim, nora),
      sendFollow(nora, kim),
      sendFollow(maya, nora),
    ]);

    await runTransaction(testServer.db, tx =>
      removeFollowsBetween(tx, kim.id, nora.id),
    );

    expect(await fetchFollowCounts(kim)).toEqual({
      followerCount: 0,
      followingCount: 0,
    });
    expect(await fetchFollowCounts(nora)).toEqual({
      followerCount: 1,
      followingCount: 0,
    });
  });
});
