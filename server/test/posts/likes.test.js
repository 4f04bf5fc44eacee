import {describe, expect, it} from 'vitest';

import {likes} from '../../src/db/schema/posts.js';
import {createTestUser, createTestUsers} from '../support/factories.js';
import {countStatuses, sendConcurrently} from '../support/requests.js';
import {fetchPost, publishTestPost, sendLike} from '../support/social.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

describe('/posts/{id}/like', () => {
  it('counts a repeated like, and a repeated unlike, once', async () => {
    const post = await publishTestPost();
    const user = await createTestUser();

    const likeCounts = [];
    for (const method of ['PUT', 'PUT', 'DELETE', 'DELETE']) {
      likeCounts.push((await sendLike(user, post, method)).body.likeCount);
    }

    expect(likeCounts).toEqual([1, 1, 0, 0]);
  });

  it('sets isLiked only for the user who liked', async () => {
    const post = await publishTestPost();
    const user = await createTestUser();

    await sendLike(user, post);

    expect((await fetchPost(post, user)).isLiked).toBe(true);
    expect((await fetchPost(post)).isLiked).toBe(false);
  });

  it('keeps likeCount equal to the rows after concurrent requests', async () => {
    const post = await publishTestPost();
    const users = await createTestUsers(10);

    const responses = await sendConcurrently(60, index =>
      sendLike(users[index % 10], post, index % 3 === 0 ? 'DELETE' : 'PUT'),
    );

    expect(countStatuses(responses)).toEqual({200: 60});
    expect((await fetchPost(post)).likeCount).toBe(
      await testServer.db.$count(likes),
    );
  });
});
