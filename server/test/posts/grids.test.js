import {randomUUID} from 'node:crypto';

import {describe, expect, it} from 'vitest';

import {
  createTestBusiness,
  createTestTeamMember,
  createTestUser,
  createTestUserBlock,
} from '../support/factories.js';
import {fetchAllIds, fetchBody} from '../support/requests.js';
import {HIDDEN_USER_CASES, publishTestPost} from '../support/social.js';
import {setClock, setUpTestServer} from '../support/testServer.js';

setUpTestServer();

/** Publishes one post a day for each of `authors`, and returns the ids newest first. */
async function publishDailyPosts(authors, fields) {
  const postIds = [];
  for (const [index, author] of authors.entries()) {
    setClock(`2027-03-0${index + 2}T12:00:00Z`);
    postIds.unshift((await publishTestPost({author, ...fields})).id);
  }
  return postIds;
}

describe('post grids', () => {
  it.each(['posts', 'tagged-posts'])(
    "pages a user's %s newest first",
    async gridName => {
      const user = await createTestUser();
      await publishTestPost();
      const expectedIds = await publishDailyPosts([user, user, user], {
        taggedHandles: [user.handle],
      });

      const postIds = await fetchAllIds(user, `/users/${user.id}/${gridName}`, {
        limit: 2,
      });

      expect(postIds).toEqual(expectedIds);
    },
  );

  it("merges the posts of a business's active staff only", async () => {
    const business = await createTestBusiness();
    const member = await createTestTeamMember({business});
    await publishTestPost({
      author: await createTestTeamMember({business, status: 'removed'}),
    });
    const expectedIds = await publishDailyPosts([
      member,
      business.owner,
      member,
    ]);

    const postIds = await fetchAllIds(
      member,
      `/businesses/${business.id}/posts`,
      {limit: 2},
    );

    expect(postIds).toEqual(expectedIds);
  });

  it.each(HIDDEN_USER_CASES)(
    'omits the posts of an author who %s',
    async (_, hideUser) => {
      const business = await createTestBusiness();
      const viewer = await createTestUser();
      await publishTestPost({
        author: business.owner,
        taggedHandles: [viewer.handle],
      });

      await hideUser(business.owner, viewer);

      expect(
        await fetchAllIds(viewer, `/businesses/${business.id}/posts`),
      ).toEqual([]);
      expect(
        await fetchAllIds(viewer, `/users/${viewer.id}/tagged-posts`),
      ).toEqual([]);
    },
  );

  it('is empty for a user whom the viewer has blocked', async () => {
    const {author} = await publishTestPost();
    const viewer = await createTestUser();
    await createTestUserBlock({blocker: viewer, blocked: author});

    expect(await fetchAllIds(viewer, `/users/${author.id}/posts`)).toEqual([]);
  });

  it.each([
    '/users/{id}/posts',
    '/users/{id}/tagged-posts',
    '/businesses/{id}/posts',
  ])('returns 404 from %s for an unknown id', async template => {
    const body = await fetchBody(
      await createTestUser(),
      template.replace('{id}', randomUUID()),
    );

    expect(body.error.code).toBe('not_found');
  });
});
