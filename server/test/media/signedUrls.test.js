import {expect, it} from 'vitest';

import {
  buildPhotoUrl,
  buildSignedPhotoUrls,
} from '../../src/features/media/mediaUrls.js';
import {setClock, setUpTestServer, testServer} from '../support/testServer.js';
import {createTestJpeg, downloadFile, uploadFile} from '../support/uploads.js';

setUpTestServer();

async function uploadMessageImage() {
  return uploadFile(await createTestJpeg(), {purpose: 'message'});
}

it.each(['thumbnail', 'feed', 'full'])(
  'serves size %s for private caches only',
  async size => {
    const {key} = await uploadMessageImage();
    const urls = buildSignedPhotoUrls(testServer.dependencies.config, key);

    const {status, headers} = await downloadFile(urls[size]);

    expect(status).toBe(200);
    expect(headers.get('Cache-Control')).toMatch(/^private, max-age=\d+/);
  },
);

it('returns 404 for a message image at the public URL', async () => {
  const {key} = await uploadMessageImage();
  const url = buildPhotoUrl(testServer.dependencies.config, key, 'full');

  expect((await downloadFile(url)).status).toBe(404);
});

it.each([
  ['no query', /\?.*/, ''],
  ['no signature', /&signature.*/, ''],
  ['a wrong signature', /signature=.*/, `signature=${'a'.repeat(43)}`],
  ['a multi-byte signature', /signature=.*/, `signature=${'é'.repeat(43)}`],
  ['a later expiry', 'expires=', 'expires=9'],
])(
  'returns 404 for a URL with %s',
  async (description, pattern, replacement) => {
    const {url} = await uploadMessageImage();

    const {status} = await downloadFile(url.replace(pattern, replacement));

    expect(status).toBe(404);
  },
);

it("returns 404 for another image's signature", async () => {
  const ownImage = await uploadMessageImage();
  const otherImage = await uploadMessageImage();

  const {status} = await downloadFile(
    ownImage.url.replace(ownImage.key, otherImage.key),
  );

  expect(status).toBe(404);
});

it('builds the same URL within a 12-hour interval', async () => {
  const {key, url} = await uploadMessageImage();

  setClock('2027-03-01T23:59:00Z');

  expect(buildSignedPhotoUrls(testServer.dependencies.config, key).full).toBe(
    url,
  );
});

it.each([
  ['2027-03-02T11:59:00Z', 200],
  ['2027-03-02T12:00:00Z', 404],
])(
  'answers a URL from the previous noon at %s with %i',
  async (now, expectedStatus) => {
    const {url} = await uploadMessageImage();

    setClock(now);

    expect((await downloadFile(url)).status).toBe(expectedStatus);
  },
);
