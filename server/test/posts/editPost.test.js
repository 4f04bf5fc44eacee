import {describe, expect, it} from 'vitest';

import {media} from '../../src/db/schema/media.js';
import {notifications} from '../../src/db/schema/notifications.js';
import {comments, likes, tags} from '../../src/db/schema/posts.js';
import {createTestUser} from '../support/factories.js';
import {
  countStatuses,
  fetchAllIds,
  fetchBody,
  sendConcurrently,
  sendRequest,
} from '../support/requests.js';
import {
  createPostMediaKey,
  fetchPost,
  HIDDEN_USER_CASES,
  publishTestPost,
  sendComment,
  sendLike,
  sendPost,
} from '../support/social.js';
import {runJobs, setUpTestServer, testServer} from '../support/testServer.js';
import {
  createTestJpeg,
  downloadFile,
  listLocalFiles,
  uploadFile,
} from '../support/uploads.js';

setUpTestServer();

function deletePost(post) {
  return sendRequest('DELETE', `/posts/${post.id}`, {user: post.author});
}

describe('access to a post', () => {
  it.each(['PATCH', 'DELETE'])(
    'returns 403 for %s by another user',
    async method => {
      const post = await publishTestPost();

      const response = await sendRequest(method, `/posts/${post.id}`, {
        user: await createTestUser(),
        body: {caption: 'Mine'},
      });

      expect(response.status).toBe(403);
    },
  );

  it.each(HIDDEN_USER_CASES)(
    'returns 404 when the author %s',
    async (_, hideUser) => {
      const post = await publishTestPost();
      const user = await createTestUser();
      await hideUser(post.author, user);

      const responses = await Promise.all([
        sendRequest('GET', `/posts/${post.id}`, {user}),
        sendRequest('GET', `/posts/${post.id}/comments`, {user}),
        sendLike(user, post),
        sendComment(user, post),
      ]);

      expect(countStatuses(responses)).toEqual({404: 4});
    },
  );
});

describe('PATCH /posts/{id}', () => {
  it('changes the caption', async () => {
    const post = await publishTestPost();

    const response = await sendRequest('PATCH', `/posts/${post.id}`, {
      user: post.author,
      body: {caption: ' Braided crown '},
    });

    expect(response.body.caption).toBe('Braided crown');
  });
});

describe('DELETE /posts/{id}', () => {
  it('hides the post from its page, the feed and the grid', async () => {
    const post = await publishTestPost({columns: {trendingAt: new Date()}});

    await deletePost(post);

    expect((await fetchPost(post)).error.code).toBe('not_found');
    expect(await fetchAllIds(post.author, '/feed')).toEqual([]);
    expect(
      await fetchAllIds(post.author, `/users/${post.authorId}/posts`),
    ).toEqual([]);
  });

  it('deletes likes, comments, tags and their notifications', async () => {
    const client = await createTestUser();
    const post = await publishTestPost({taggedHandles: [client.handle]});
    await sendLike(client, post);
    await sendComment(client, post);
    const countRows = () =>
      Promise.all(
        [likes, comments, tags, notifications].map(table =>
          testServer.db.$count(table),
        ),
      );
    expect(await countRows()).toEqual([1, 1, 1, 2]);

    await deletePost(post);

    expect(await countRows()).toEqual([0, 0, 0, 0]);
  });

  it('deletes the stored files', async () => {
    const author = await createTestUser();
    const {key} = await uploadFile(await createTestJpeg(), {user: author});
    const post = await publishTestPost({author, mediaKeys: [key]});
    expect((await downloadFile(post.coverUrls.feed)).status).toBe(200);

    await deletePost(post);
    await runJobs();

    expect(await listLocalFiles()).toEqual([]);
  });

  it('deletes a video and its poster', async () => {
    const author = await createTestUser();
    const post = await publishTestPost({
      author,
      mediaKeys: [await createPostMediaKey(author, {type: 'video'})],
      posterKey: await createPostMediaKey(author),
    });

    await deletePost(post);

    expect(await testServer.db.$count(media)).toBe(0);
  });

  it('decrements postCount once for concurrent requests', async () => {
    const post = await publishTestPost();

    await sendConcurrently(6, () => deletePost(post));

    expect(await fetchBody(post.author, '/me')).toMatchObject({postCount: 0});
  });

  it('is not undone by a late retry of the create', async () => {
    const post = await publishTestPost();
    await deletePost(post);

    const response = await sendPost(post.author, {id: post.id});

    expect(response.status).toBe(404);
  });
});
