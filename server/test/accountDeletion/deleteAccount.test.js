import {expect, it} from 'vitest';

import {deleteMe} from '../support/accountDeletion.js';
import {findTablesContaining} from '../support/databaseSearch.js';
import {
  createTestAccount,
  createTestUser,
  createTestUsers,
} from '../support/factories.js';
import {fetchBody, sendConcurrently, sendRequest} from '../support/requests.js';
import {
  fetchPost,
  publishTestPost,
  selectNotifications,
  sendComment,
  sendFollow,
  sendLike,
} from '../support/social.js';
import {connectSocket, waitForEvent} from '../support/sockets.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

async function engageWithPost(user, post) {
  await sendLike(user, post);
  await sendComment(user, post);
  await sendComment(user, post);
  await sendFollow(user, post.author);
  await sendFollow(post.author, user);
}

async function fetchCounts(post) {
  const {likeCount, commentCount} = await fetchPost(post);
  const {followerCount, followingCount} = await fetchBody(post.author, '/me');
  return {likeCount, commentCount, followerCount, followingCount};
}

const ONE_USER_COUNTS = {
  likeCount: 1,
  commentCount: 2,
  followerCount: 1,
  followingCount: 1,
};

/** Returns a post, and `userCount` users who have engaged with it. */
async function createEngagedUsers(userCount) {
  const post = await publishTestPost();
  const users = await createTestUsers(userCount);
  for (const user of users) {
    await engageWithPost(user, post);
  }
  return {post, users};
}

it('revokes the session and closes its socket', async () => {
  const user = await createTestUser();
  const disconnection = waitForEvent(await connectSocket(user), 'disconnect');

  await deleteMe(user);

  await disconnection;
  expect((await sendRequest('GET', '/me', {user})).status).toBe(401);
});

it('deletes an account that has no profile', async () => {
  const account = await createTestAccount();

  await deleteMe(account);

  expect(await findTablesContaining(account.identifier)).toEqual([]);
});

it('corrects the counts once for concurrent repeats', async () => {
  const {post, users} = await createEngagedUsers(2);

  await sendConcurrently(3, () => deleteMe(users[0]));

  expect(await fetchCounts(post)).toEqual(ONE_USER_COUNTS);
});

it('corrects the counts when users who follow each other are deleted concurrently', async () => {
  const {post, users} = await createEngagedUsers(6);
  const deletedUsers = users.slice(1);
  for (const user of deletedUsers) {
    await Promise.all(deletedUsers.map(followee => sendFollow(user, followee)));
  }

  await Promise.all(deletedUsers.map(user => deleteMe(user)));

  expect(await fetchCounts(post)).toEqual(ONE_USER_COUNTS);
});

it("deletes others' notifications of the user's comments and follows", async () => {
  const {post, users} = await createEngagedUsers(1);

  await deleteMe(users[0]);

  expect(await selectNotifications(post.author)).toEqual([]);
});
