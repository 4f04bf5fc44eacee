import {randomUUID} from 'node:crypto';

import {beforeEach, describe, expect, it} from 'vitest';

import {createTestUser} from '../support/factories.js';
import {
  countStatuses,
  fetchAllIds,
  fetchBody,
  sendConcurrently,
} from '../support/requests.js';
import {
  fetchPost,
  HIDDEN_USER_CASES,
  publishTestPost,
  selectNotifications,
  sendComment,
} from '../support/social.js';
import {setClock, setUpTestServer} from '../support/testServer.js';

setUpTestServer();

let post;
let client;
beforeEach(async () => {
  post = await publishTestPost({author: await createTestUser({role: 'pro'})});
  client = await createTestUser();
});

async function createComment(user, fields) {
  return (await sendComment(user, post, fields)).body;
}

describe('POST /posts/{id}/comments', () => {
  it('stores and notifies once for concurrent requests with one id', async () => {
    const id = randomUUID();

    const responses = await sendConcurrently(6, () =>
      sendComment(client, post, {id}),
    );

    expect(countStatuses(responses)).toEqual({201: 6});
    expect((await fetchPost(post)).commentCount).toBe(1);
    expect(await selectNotifications(post.author)).toMatchObject([
      {type: 'comment', actorUserId: client.id, postId: post.id, commentId: id},
    ]);
  });

  it("returns 409 for the id of another user's comment", async () => {
    const {id} = await createComment(post.author);

    expect((await sendComment(client, post, {id})).status).toBe(409);
  });

  it.each([
    ['too_small', '  '],
    ['too_big', 'a'.repeat(501)],
  ])('rejects a body that is %s', async (expectedCode, body) => {
    const response = await sendComment(client, post, {body});

    expect(response.body.error.fields).toEqual({body: expectedCode});
  });

  it('does not notify the commenter', async () => {
    const {id} = await createComment(post.author);
    await createComment(post.author, {replyToCommentId: id});

    expect(await selectNotifications(post.author)).toEqual([]);
  });

  it('notifies the author of replyToCommentId', async () => {
    const {id} = await createComment(client);

    const reply = await createComment(post.author, {replyToCommentId: id});

    expect(await selectNotifications(client)).toMatchObject([
      {commentId: reply.id, details: {isReply: true}},
    ]);
  });

  it("notifies the post's author once of a reply to their comment", async () => {
    const {id} = await createComment(post.author);

    await createComment(client, {replyToCommentId: id});

    expect(await selectNotifications(post.author)).toHaveLength(1);
  });

  it('ignores a replyToCommentId of another post', async () => {
    const {body: otherComment} = await sendComment(
      client,
      await publishTestPost(),
    );

    await createComment(post.author, {replyToCommentId: otherComment.id});

    expect(await selectNotifications(client)).toEqual([]);
  });

  it.each(HIDDEN_USER_CASES)(
    'sends no reply notification to a user who %s',
    async (_, hideUser) => {
      const {id} = await createComment(client);
      await hideUser(client, post.author);

      await createComment(post.author, {replyToCommentId: id});

      expect(await selectNotifications(client)).toEqual([]);
    },
  );
});

describe('GET /posts/{id}/comments', () => {
  it('pages newest first', async () => {
    const older = await createComment(client);
    setClock('2027-03-02T12:00:00Z');
    const newer = await createComment(client);

    const commentIds = await fetchAllIds(client, `/posts/${post.id}/comments`, {
      limit: 1,
    });

    expect(commentIds).toEqual([newer.id, older.id]);
  });

  it("marks the professional's comments, and those that the caller can delete", async () => {
    await createComment(client);
    setClock('2027-03-02T12:00:00Z');
    await createComment(post.author);

    const {items} = await fetchBody(client, `/posts/${post.id}/comments`);

    expect(items).toMatchObject([
      {isByPostAuthor: true, isByProfessional: true, canDelete: false},
      {isByPostAuthor: false, isByProfessional: false, canDelete: true},
    ]);
  });

  it("marks the linked staff member on a client's post", async () => {
    const clientPost = await publishTestPost({
      author: client,
      columns: {staffUserId: post.authorId},
    });

    const {body} = await sendComment(post.author, clientPost);

    expect(body).toMatchObject({isByPostAuthor: false, isByProfessional: true});
  });

  it.each(HIDDEN_USER_CASES)(
    'omits the comments of a user who %s',
    async (_, hideUser) => {
      const viewer = await createTestUser();
      await createComment(client);
      await hideUser(client, viewer);

      expect(await fetchAllIds(viewer, `/posts/${post.id}/comments`)).toEqual(
        [],
      );
    },
  );
});
