import {randomUUID} from 'node:crypto';

import {expect, it} from 'vitest';

import {createTestService, createTestUser} from '../support/factories.js';
import {sendRequest} from '../support/requests.js';
import {insertTestPost} from '../support/social.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

async function getPostPage({authorColumns, ...columns} = {}) {
  const author = await createTestUser(authorColumns);
  const post = await insertTestPost({authorId: author.id, ...columns});
  return {post, ...(await sendRequest('GET', `/p/${post.id}`))};
}

it('has Open Graph tags and a link to the app, without a token', async () => {
  const {post, status, body} = await getPostPage();

  expect(status).toBe(200);
  expect(body).toContain('"og:title" content="Kim Lee on Preen"');
  expect(body).toContain('"og:description" content="Copper curls"');
  expect(body).toContain(`"og:url" content="${testServer.url}/p/${post.id}"`);
  expect(body).toContain(
    `"og:image" content="${testServer.url}/media/photo/feed.jpg"`,
  );
  expect(body).toContain(`href="preen://posts/${post.id}"`);
});

it('truncates a long caption between grapheme clusters in og:description', async () => {
  const {body} = await getPostPage({caption: '💅🏽'.repeat(300)});

  expect(body).toContain(`"og:description" content="${'💅🏽'.repeat(140)}…"`);
});

it("escapes users' text", async () => {
  const markup = '"><script>alert(1)</script>';
  const service = await createTestService({name: markup});

  const {body} = await getPostPage({
    caption: markup,
    serviceId: service.id,
    authorColumns: {displayName: markup},
  });

  expect(body).toContain('&quot;&gt;&lt;script&gt;');
  expect(body).not.toContain('<script>');
});

it('offers the linked service with its price', async () => {
  const service = await createTestService({priceCents: 9550});

  const {body} = await getPostPage({serviceId: service.id});

  expect(body).toContain('$95.50');
  expect(body).toContain('Book this look');
});

it('omits an inactive service', async () => {
  const service = await createTestService({active: false});

  const {body} = await getPostPage({serviceId: service.id});

  expect(body).not.toContain(service.name);
  expect(body).toContain('Open in Preen');
});

it('embeds a video with its poster', async () => {
  const {body} = await getPostPage({mediaType: 'video', coverKey: 'poster'});

  expect(body).toContain(`src="${testServer.url}/media/photo/video.mp4"`);
  expect(body).toContain(`poster="${testServer.url}/media/poster/feed.jpg"`);
});

it.each([
  ['a deleted post', {deleted: true}],
  ['a suspended author', {authorColumns: {suspendedAt: new Date()}}],
])('returns the 404 page for %s', async (description, columns) => {
  const {status, body} = await getPostPage(columns);

  expect(status).toBe(404);
  expect(body).not.toContain('Copper curls');
});

it.each([
  ['an unknown', randomUUID()],
  ['a truncated', '3f2a'],
])('returns the 404 page for %s id', async (description, id) => {
  const {status, body} = await sendRequest('GET', `/p/${id}`);

  expect(status).toBe(404);
  expect(body).toContain('This look isn’t available');
});
