import {randomUUID} from 'node:crypto';

import {eq} from 'drizzle-orm';

import {
  createTestMedia,
  createTestUser,
  createTestUserBlock,
  insertRow,
  updateRow,
} from './factories.js';
import {fetchBody, sendRequest} from './requests.js';
import {testServer} from './testServer.js';
import {users} from '../../src/db/schema/accounts.js';
import {notifications} from '../../src/db/schema/notifications.js';
import {posts} from '../../src/db/schema/posts.js';

export async function createPostMediaKey(uploader, columns) {
  const {key} = await createTestMedia({uploader, purpose: 'post', ...columns});
  return key;
}

/** The row of a photo post. It has no media row. */
export function insertTestPost(columns) {
  return insertRow(posts, {
    mediaKeys: ['photo'],
    mediaType: 'photo',
    coverKey: 'photo',
    caption: 'Copper curls',
    ...columns,
  });
}

export async function sendPost(author, fields = {}) {
  const mediaKeys = fields.mediaKeys ?? [await createPostMediaKey(author)];
  return sendRequest('POST', '/posts', {
    user: author,
    body: {id: randomUUID(), caption: 'Copper curls', ...fields, mediaKeys},
  });
}

/** Publishes through the API, then writes `columns`. The result's `author` has a token. */
export async function publishTestPost({author, columns, ...fields} = {}) {
  const authorUser = author ?? (await createTestUser());
  const {status, body: post} = await sendPost(authorUser, fields);
  if (status !== 201) {
    throw new Error(`POST /posts returned ${status}: ${post.error.message}`);
  }
  if (columns) {
    await updateRow(posts, post.id, columns);
  }
  return {...post, author: authorUser};
}

export function fetchPost(post, user = post.author) {
  return fetchBody(user, `/posts/${post.id}`);
}

export function sendComment(user, post, fields) {
  return sendRequest('POST', `/posts/${post.id}/comments`, {
    user,
    body: {id: randomUUID(), body: 'Love it', ...fields},
  });
}

export function sendLike(user, post, method = 'PUT') {
  return sendRequest(method, `/posts/${post.id}/like`, {user});
}

export function sendFollow(user, followee, method = 'PUT') {
  return sendRequest(method, `/users/${followee.id}/follow`, {user});
}

export function selectNotifications(user) {
  return testServer.db
    .select()
    .from(notifications)
    .where(eq(notifications.userId, user.id));
}

/** Each `[title, hideUser(user, viewer)]` is a way in which a user becomes hidden from a viewer. */
export const HIDDEN_USER_CASES = [
  [
    'is blocked by the viewer',
    (user, viewer) => createTestUserBlock({blocker: viewer, blocked: user}),
  ],
  [
    'has blocked the viewer',
    (user, viewer) => createTestUserBlock({blocker: user, blocked: viewer}),
  ],
  [
    'is suspended',
    user => updateRow(users, user.id, {suspendedAt: new Date()}),
  ],
];
