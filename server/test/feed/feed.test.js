import {beforeEach, describe, expect, it} from 'vitest';

import {posts} from '../../src/db/schema/posts.js';
import {MINUTE_MS} from '../../src/time.js';
import {createTestUser, createTestUsers} from '../support/factories.js';
import {fetchAllIds, fetchBody} from '../support/requests.js';
import {
  HIDDEN_USER_CASES,
  publishTestPost,
  sendFollow,
  sendLike,
} from '../support/social.js';
import {
  setUpTestServer,
  TEST_START_TIME,
  testServer,
} from '../support/testServer.js';

setUpTestServer();

const TRENDING_COLUMNS = {trendingAt: new Date(TEST_START_TIME)};

let viewer;
let followee;
let stranger;
beforeEach(async () => {
  [viewer, followee, stranger] = await createTestUsers(3);
  await sendFollow(viewer, followee);
});

/**
 * Inserts 200 posts, three to each createdAt, and returns them newest first.
 * The followee's are dense among the first 60 and sparse after them.
 */
async function insertTimeline() {
  const getAuthor = index => {
    if (index % (index < 60 ? 2 : 23) === 0) {
      return followee;
    }
    return index % 19 === 0 ? viewer : stranger;
  };
  const values = Array.from({length: 200}, (_, index) => ({
    authorId: getAuthor(index).id,
    mediaKeys: [],
    mediaType: 'photo',
    caption: '',
    category: index % 3 === 0 ? 'nails' : 'hair',
    createdAt: new Date(
      Date.parse(TEST_START_TIME) - Math.floor(index / 3) * MINUTE_MS,
    ),
    ...(index % 7 === 0 && TRENDING_COLUMNS),
  }));
  const rows = await testServer.db.insert(posts).values(values).returning();
  return rows.sort(
    (left, right) =>
      right.createdAt - left.createdAt || (left.id < right.id ? 1 : -1),
  );
}

function filterFeedIds(rows) {
  return rows
    .filter(row => row.trendingAt || row.authorId !== stranger.id)
    .map(row => row.id);
}

describe('GET /feed', () => {
  it.each([1, 2, 7, 50])(
    'lists followed, own and trending posts once each with limit %i',
    async limit => {
      const rows = await insertTimeline();

      expect(await fetchAllIds(viewer, '/feed', {limit})).toEqual(
        filterFeedIds(rows),
      );
    },
  );

  it('filters by category', async () => {
    const rows = await insertTimeline();

    const postIds = await fetchAllIds(viewer, '/feed', {
      category: 'nails',
      limit: 2,
    });

    expect(postIds).toEqual(
      filterFeedIds(rows.filter(row => row.category === 'nails')),
    );
  });

  it('neither repeats nor skips while posts and likes arrive', async () => {
    const expectedIds = filterFeedIds(await insertTimeline());
    const {nextCursor} = await fetchBody(viewer, '/feed', {limit: 10});
    await publishTestPost({author: followee});
    await sendLike(stranger, {id: expectedIds.at(-1)});

    const laterIds = await fetchAllIds(viewer, '/feed', {cursor: nextCursor});

    expect(laterIds).toEqual(expectedIds.slice(10));
  });

  it('shows only trending posts to a new user', async () => {
    await publishTestPost();
    const {id} = await publishTestPost({columns: TRENDING_COLUMNS});

    const {items} = await fetchBody(stranger, '/feed');

    expect(items).toMatchObject([
      {id, isTrending: true, isFollowingAuthor: false},
    ]);
  });

  it("sets isFollowingAuthor on a followee's post", async () => {
    await publishTestPost({author: followee});

    expect((await fetchBody(viewer, '/feed')).items).toMatchObject([
      {isFollowingAuthor: true},
    ]);
  });

  it.each(HIDDEN_USER_CASES)(
    'fills the page without an author who %s',
    async (_, hideUser) => {
      const rows = await insertTimeline();
      await hideUser(followee, viewer);

      const {items} = await fetchBody(viewer, '/feed', {limit: 2});

      const expectedIds = filterFeedIds(
        rows.filter(row => row.authorId !== followee.id),
      );
      expect(items.map(item => item.id)).toEqual(expectedIds.slice(0, 2));
    },
  );
});

describe('GET /feed/suggested-users', () => {
  it('lists trending authors whom the caller does not follow, most followed first', async () => {
    const popularUser = await createTestUser({followerCount: 900});
    for (const author of [viewer, followee, stranger, stranger, popularUser]) {
      await publishTestPost({author, columns: TRENDING_COLUMNS});
    }

    expect(await fetchAllIds(viewer, '/feed/suggested-users')).toEqual([
      popularUser.id,
      stranger.id,
    ]);
  });

  it.each(HIDDEN_USER_CASES)('omits a user who %s', async (_, hideUser) => {
    await publishTestPost({author: stranger, columns: TRENDING_COLUMNS});
    await hideUser(stranger, viewer);

    expect(await fetchAllIds(viewer, '/feed/suggested-users')).toEqual([]);
  });
});
