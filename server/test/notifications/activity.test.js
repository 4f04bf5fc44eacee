import {eq} from 'drizzle-orm';
import {beforeEach, describe, expect, it} from 'vitest';

import {users} from '../../src/db/schema/accounts.js';
import {comments, posts} from '../../src/db/schema/posts.js';
import {
  createTestUser,
  createTestUserBlock,
  insertRow,
} from '../support/factories.js';
import {listActivity, notifyUser} from '../support/notifications.js';
import {sendRequest} from '../support/requests.js';
import {connectSocket, waitForEvent} from '../support/sockets.js';
import {
  runJobs,
  setClock,
  setUpTestServer,
  testServer,
} from '../support/testServer.js';

setUpTestServer();

async function getUnreadActivityCount(user) {
  const {body} = await sendRequest('GET', '/me/unread-counts', {user});
  return body.activity;
}

describe('social notifications', () => {
  let user;
  let actor;
  let postId;

  beforeEach(async () => {
    user = await createTestUser();
    actor = await createTestUser({displayName: 'Maya Ruiz'});
    ({id: postId} = await insertRow(posts, {
      authorId: actor.id,
      mediaKeys: ['cover'],
      coverKey: 'cover',
      mediaType: 'photo',
      caption: '',
    }));
    const comment = await insertRow(comments, {
      postId,
      authorId: actor.id,
      body: 'So\ngood',
    });
    for (const fields of [
      {type: 'follow'},
      {type: 'tag', postId},
      {type: 'comment', postId, commentId: comment.id},
    ]) {
      setClock(Date.now() + 1000);
      await notifyUser(user, {actorUserId: actor.id, ...fields});
    }
  });

  it('lists them newest first with actor, link and thumbnail', async () => {
    expect(await listActivity(user)).toMatchObject([
      {
        body: 'Maya Ruiz commented: So good',
        link: `preen://posts/${postId}/comments`,
      },
      {
        link: `preen://posts/${postId}`,
        thumbnailUrl: expect.stringContaining('/cover/thumbnail'),
      },
      {
        link: `preen://users/${actor.id}`,
        actor: {id: actor.id},
        thumbnailUrl: null,
      },
    ]);
  });

  it('continues from a cursor', async () => {
    const {body: firstPage} = await sendRequest('GET', '/notifications', {
      user,
      query: {limit: 2},
    });

    const {body} = await sendRequest('GET', '/notifications', {
      user,
      query: {cursor: firstPage.nextCursor},
    });

    expect(body).toMatchObject({items: [{type: 'follow'}], nextCursor: null});
  });

  it('leaves notifications newer than until unread', async () => {
    const [, {createdAt}] = await listActivity(user);

    await sendRequest('POST', '/notifications/read', {
      user,
      body: {until: createdAt},
    });

    expect(await getUnreadActivityCount(user)).toBe(1);
  });

  it('emits activity:changed to a user with no push token', async () => {
    const event = waitForEvent(await connectSocket(user), 'activity:changed');

    await runJobs();

    expect(await event).toEqual({});
  });

  it.each([
    [
      'a blocked actor',
      0,
      () => createTestUserBlock({blocker: user, blocked: actor}),
    ],
    [
      'a deleted actor',
      0,
      () => testServer.db.delete(users).where(eq(users.id, actor.id)),
    ],
    [
      'a deleted post',
      1,
      () => testServer.db.update(posts).set({deleted: true}),
    ],
  ])(
    'neither lists nor counts those of %s',
    async (_, expectedCount, applyChange) => {
      await applyChange();

      expect(await listActivity(user)).toHaveLength(expectedCount);
      expect(await getUnreadActivityCount(user)).toBe(expectedCount);
    },
  );
});
