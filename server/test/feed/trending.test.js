import {isNotNull} from 'drizzle-orm';
import {describe, expect, it} from 'vitest';

import {users} from '../../src/db/schema/accounts.js';
import {posts} from '../../src/db/schema/posts.js';
import {markTrendingPosts} from '../../src/features/feed/markTrendingPosts.js';
import {updateRow} from '../support/factories.js';
import {fetchPost, publishTestPost} from '../support/social.js';
import {
  runJobs,
  setClock,
  setUpTestServer,
  testServer,
} from '../support/testServer.js';

setUpTestServer();

function publishHairPosts(likeCounts) {
  return Promise.all(
    likeCounts.map(likeCount =>
      publishTestPost({category: 'hair', columns: {likeCount}}),
    ),
  );
}

/** Runs the task and returns the likeCount of each trending post, ascending. */
async function computeTrendingLikeCounts() {
  await markTrendingPosts(testServer.dependencies);
  const rows = await testServer.db
    .select()
    .from(posts)
    .where(isNotNull(posts.trendingAt))
    .orderBy(posts.likeCount);
  return rows.map(row => row.likeCount);
}

describe('markTrendingPosts', () => {
  it('marks the tenth of the posts with the most engagement', async () => {
    await publishHairPosts(Array.from({length: 20}, (_, index) => index));

    expect(await computeTrendingLikeCounts()).toEqual([18, 19]);
  });

  it('weights a comment as two likes', async () => {
    await publishHairPosts([5, 16]);
    await publishTestPost({
      category: 'hair',
      columns: {likeCount: 1, commentCount: 8},
    });

    expect(await computeTrendingLikeCounts()).toEqual([1]);
  });

  it.each(['nails', null])('ranks category %s separately', async category => {
    await publishHairPosts([10, 20, 30, 40]);
    await publishTestPost({category});

    expect(await computeTrendingLikeCounts()).toEqual([0, 40]);
  });

  it('marks an old post without likes in a quiet marketplace', async () => {
    const post = await publishTestPost();
    setClock('2027-06-01T12:00:00Z');

    await runJobs();

    expect((await fetchPost(post)).isTrending).toBe(true);
  });

  it('ignores an old post in a busy category', async () => {
    await publishHairPosts([500]);
    setClock('2027-03-09T12:00:00Z');
    await publishHairPosts([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);

    expect(await computeTrendingLikeCounts()).toEqual([10]);
  });

  it('does not mark a new post that only ties with a trending one', async () => {
    await publishHairPosts([0, 0, 0]);
    await markTrendingPosts(testServer.dependencies);
    await publishHairPosts([0]);

    expect(await computeTrendingLikeCounts()).toHaveLength(1);
  });

  it('ignores the posts of a suspended author', async () => {
    const [post] = await publishHairPosts([50, 1]);
    await updateRow(users, post.authorId, {suspendedAt: new Date()});

    expect(await computeTrendingLikeCounts()).toEqual([1]);
  });
});
