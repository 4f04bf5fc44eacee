import {randomUUID} from 'node:crypto';

import {LOGINS} from '../support/fixtures.js';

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
