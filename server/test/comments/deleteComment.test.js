import {beforeEach, describe, expect, it} from 'vitest';

import {comments} from '../../src/db/schema/posts.js';
import {createTestUser, createTestUserBlock} from '../support/factories.js';
import {sendConcurrently, sendRequest} from '../support/requests.js';
import {
  fetchPost,
  HIDDEN_USER_CASES,
  publishTestPost,
  sendComment,
} from '../support/social.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

let post;
let client;
let comment;
beforeEach(async () => {
  post = await publishTestPost();
  client = await createTestUser();
  comment = (await sendComment(client, post)).body;
});

function deleteComment(user, {id}) {
  return sendRequest('DELETE', `/comments/${id}`, {user});
}

describe('DELETE /comments/{id}', () => {
  it.each([
    [204, "the comment's author", () => client],
    [204, "the post's author", () => post.author],
    [403, 'another user', () => createTestUser()],
  ])('returns %i to %s', async (expectedStatus, _, getCaller) => {
    const response = await deleteComment(await getCaller(), comment);

    expect(response.status).toBe(expectedStatus);
  });

  it.each(HIDDEN_USER_CASES)(
    "lets the post's author delete the comment of a user who %s",
    async (_, hideUser) => {
      await hideUser(client, post.author);

      expect((await deleteComment(post.author, comment)).status).toBe(204);
    },
  );

  it('returns 404 to a user who cannot see the post', async () => {
    const blocked = await createTestUser();
    await createTestUserBlock({blocker: post.author, blocked});

    expect((await deleteComment(blocked, comment)).status).toBe(404);
  });

  it('keeps commentCount equal to the rows after concurrent requests', async () => {
    const responses = await sendConcurrently(8, () =>
      sendComment(client, post),
    );

    await sendConcurrently(5, index =>
      Promise.all([
        deleteComment(client, responses[index].body),
        deleteComment(post.author, responses[index].body),
        sendComment(client, post),
        sendComment(post.author, post),
      ]),
    );

    expect((await fetchPost(post)).commentCount).toBe(14);
    expect(await testServer.db.$count(comments)).toBe(14);
  });
});
