import {beforeEach, describe, expect, it} from 'vitest';

import {tags} from '../../src/db/schema/posts.js';
import {createTestUser} from '../support/factories.js';
import {fetchAllIds, sendRequest} from '../support/requests.js';
import {
  createPostMediaKey,
  fetchPost,
  HIDDEN_USER_CASES,
  publishTestPost,
  selectNotifications,
  sendPost,
} from '../support/social.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

let author;
let client;
beforeEach(async () => {
  author = await createTestUser({role: 'pro', handle: 'nora'});
  client = await createTestUser({handle: 'maya_r'});
});

describe('tags', () => {
  it('notifies the tagged user and lists the post as tagged', async () => {
    const post = await publishTestPost({author, taggedHandles: ['maya_r']});

    expect(await selectNotifications(client)).toMatchObject([
      {type: 'tag', actorUserId: author.id, postId: post.id},
    ]);
    expect(
      await fetchAllIds(client, `/users/${client.id}/tagged-posts`),
    ).toEqual([post.id]);
  });

  it('treats each spelling of a handle as one tag', async () => {
    const post = await publishTestPost({
      author,
      taggedHandles: [' @Maya_R', 'maya_r'],
    });

    expect(post.taggedUsers).toMatchObject([{id: client.id}]);
  });

  it('does not notify an author who tags themselves', async () => {
    await publishTestPost({author, taggedHandles: ['nora']});

    expect(await selectNotifications(author)).toEqual([]);
  });

  it('reports the index of each unknown handle', async () => {
    const response = await sendPost(author, {
      taggedHandles: ['nobody', 'maya_r', 'no_one'],
    });

    expect(response.body.error.fields).toEqual({
      'taggedHandles.0': 'unknown_handle',
      'taggedHandles.2': 'unknown_handle',
    });
  });

  it('keeps the uploads usable after an unknown handle', async () => {
    const mediaKeys = [await createPostMediaKey(author)];
    await sendPost(author, {mediaKeys, taggedHandles: ['nobody']});

    const response = await sendPost(author, {mediaKeys});

    expect(response.status).toBe(201);
  });

  it.each(HIDDEN_USER_CASES)(
    'rejects the handle of a user who %s',
    async (_, hideUser) => {
      await hideUser(client, author);

      const response = await sendPost(author, {taggedHandles: ['maya_r']});

      expect(response.body.error.fields).toEqual({
        'taggedHandles.0': 'unknown_handle',
      });
    },
  );

  it.each(HIDDEN_USER_CASES)(
    'omits a tagged user who %s',
    async (_, hideUser) => {
      const post = await publishTestPost({author, taggedHandles: ['maya_r']});
      await hideUser(client, author);

      expect((await fetchPost(post)).taggedUsers).toEqual([]);
    },
  );

  it("removes only the caller's tag, with its notification", async () => {
    const post = await publishTestPost({
      author,
      taggedHandles: ['maya_r', 'nora'],
    });

    await sendRequest('DELETE', `/posts/${post.id}/tag`, {user: client});

    expect((await fetchPost(post)).taggedUsers).toMatchObject([
      {handle: 'nora'},
    ]);
    expect(await selectNotifications(client)).toEqual([]);
  });

  it.each(HIDDEN_USER_CASES)(
    'removes a tag when the author %s',
    async (_, hideUser) => {
      const post = await publishTestPost({author, taggedHandles: ['maya_r']});
      await hideUser(author, client);

      await sendRequest('DELETE', `/posts/${post.id}/tag`, {user: client});

      expect(await testServer.db.$count(tags)).toBe(0);
    },
  );
});
