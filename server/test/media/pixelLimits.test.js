import {expect, it} from 'vitest';

import {setUpTestServer} from '../support/testServer.js';
import {createTestImage, postMedia} from '../support/uploads.js';

const SIZE_9_MEGAPIXELS = {width: 3000, height: 3000};
const SIZE_13_MEGAPIXELS = {width: 4200, height: 3100};
const SIZE_24_MEGAPIXELS = {width: 5712, height: 4284};
const SIZE_26_MEGAPIXELS = {width: 6240, height: 4160};

const ENCODERS = {
  'baseline JPEG': image => image.jpeg(),
  'progressive JPEG': image => image.jpeg({progressive: true}),
  'non-interlaced PNG': image => image.png(),
  'interlaced PNG': image => image.png({progressive: true}),
  '16-bit interlaced PNG': image =>
    image.toColourspace('rgb16').png({progressive: true}),
  AVIF: image => image.removeAlpha().avif({effort: 0}),
  WebP: image => image.webp({lossless: true, effort: 0}),
};

setUpTestServer();

async function postPhoto(encoding, size) {
  return postMedia([
    await ENCODERS[encoding](createTestImage(size)).toBuffer(),
  ]);
}

it.each([
  ['progressive JPEG', SIZE_26_MEGAPIXELS],
  ['interlaced PNG', SIZE_26_MEGAPIXELS],
  ['WebP', SIZE_26_MEGAPIXELS],
  ['AVIF', SIZE_9_MEGAPIXELS],
  ['16-bit interlaced PNG', SIZE_13_MEGAPIXELS],
])('returns 413 for %s of %o', async (encoding, size) => {
  expect(await postPhoto(encoding, size)).toMatchObject({
    status: 413,
    body: {error: {code: 'photo_too_large'}},
  });
});

it.each([
  ['baseline JPEG', SIZE_26_MEGAPIXELS],
  ['non-interlaced PNG', SIZE_26_MEGAPIXELS],
  ['progressive JPEG', SIZE_24_MEGAPIXELS],
])('accepts %s of %o', async (encoding, size) => {
  expect((await postPhoto(encoding, size)).status).toBe(201);
});
