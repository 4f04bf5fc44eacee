import {randomUUID} from 'node:crypto';

import {expect, LOGINS} from './fixtures.js';

export async function listFeedPosts(server, login = LOGINS.client) {
  const {items} = await server.sendRequest('GET', '/feed', {login});
  return items;
}

/** Publishes a copy of a demo photo as `login`. */
export async function createPost(server, {login, ...fields}) {
  const [, demoPost] = await listFeedPosts(server);
  const response = await fetch(demoPost.coverUrls.feed);
  const formData = new FormData();
  formData.append('file', await response.blob(), 'look.jpg');
  const {items} = await server.sendRequest('POST', '/media', {
    login,
    query: {purpose: 'post'},
    body: formData,
  });
  return server.sendRequest('POST', '/posts', {
    login,
    body: {id: randomUUID(), mediaKeys: [items[0].key], ...fields},
  });
}

export function createComment(server, {login, post, body}) {
  return server.sendRequest('POST', `/posts/${post.id}/comments`, {
    login,
    body: {id: randomUUID(), body},
  });
}

export async function openFeed(phone, login = LOGINS.client) {
  await phone.launchApp({login});
  await phone.tapTab('Feed');
}

export function findPostCard(phone, text) {
  return phone.page.getByRole('article').filter({hasText: text});
}

export function tapCardButton(card, name) {
  return card.getByRole('button', {name}).click();
}

/** Scrolls the feed down until `card` is mounted, then to the top of `card`. */
export async function scrollToCard(phone, card) {
  await expect(async () => {
    if ((await card.count()) === 0) {
      await scrollFeedBy(phone, 400);
    }
    await expect(card).toBeAttached({timeout: 200});
  }).toPass({intervals: [0]});
  await card.evaluate(element => element.scrollIntoView());
}

export function scrollFeedBy(phone, distance) {
  return phone.page.getByTestId('feed').evaluate((list, offset) => {
    list.scrollTop += offset;
  }, distance);
}
