import {expect, it} from 'vitest';

import {media} from '../../src/db/schema/media.js';
import {DEFAULT_RATE_LIMIT_RULES} from '../../src/http/rateLimiter.js';
import {LIMITS} from '../../src/limits.js';
import {createTestUser} from '../support/factories.js';
import {sendRequest} from '../support/requests.js';
import {setUpTestServer, testServer} from '../support/testServer.js';
import {
  createTestJpeg,
  listLocalFiles,
  postMedia,
  readMediaFixture,
} from '../support/uploads.js';

setUpTestServer({
  rateLimitRules: {
    ...DEFAULT_RATE_LIMIT_RULES,
    uploadsPerUser: {points: 1, duration: 60},
  },
});

const jpeg = await createTestJpeg();
const video = await readMediaFixture('geotagged.mp4');

function setJpegDimensions(source, {width, height}) {
  const file = Buffer.from(source);
  const frameHeaderIndex = file.indexOf('ffc0', 'hex');
  file.writeUInt16BE(height, frameHeaderIndex + 5);
  file.writeUInt16BE(width, frameHeaderIndex + 7);
  return file;
}

function replaceBoxType(source, pattern, boxType) {
  return Buffer.from(
    source.toString('latin1').replaceAll(pattern, boxType),
    'latin1',
  );
}

async function expectRejection(response, status, code) {
  expect(response).toMatchObject({status, body: {error: {code}}});
  expect(await listLocalFiles()).toEqual([]);
  expect(await testServer.db.$count(media)).toBe(0);
}

it.each([
  [
    'a photo over maxPhotoBytes',
    'photo_too_large',
    () => Buffer.concat([jpeg], LIMITS.maxPhotoBytes + 1),
  ],
  [
    'a photo over maxPhotoPixels',
    'photo_too_large',
    () => setJpegDimensions(jpeg, {width: 12_000, height: 10_001}),
  ],
  [
    'a video over maxVideoBytes',
    'video_too_large',
    () => Buffer.concat([video], LIMITS.maxVideoBytes + 1),
  ],
  [
    'a video over maxVideoSeconds',
    'video_too_long',
    () => readMediaFixture('61-seconds.mp4'),
  ],
])('returns 413 for %s', async (description, code, createFile) => {
  await expectRejection(await postMedia([await createFile()]), 413, code);
});

it.each([
  ['an empty file', Buffer.alloc(0)],
  ['text', Buffer.from('This is not a photo.')],
  [
    'SVG',
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ),
  ],
  ['HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
  ['a JPEG with a corrupt header', Buffer.concat([jpeg.subarray(0, 4)], 500)],
  ['a truncated JPEG', jpeg.subarray(0, -200)],
  ['a video with a truncated header', video.subarray(0, 300)],
  [
    'a video with truncated media data',
    (await readMediaFixture('60-seconds.mp4')).subarray(0, -200),
  ],
  [
    'a video with an unknown video codec',
    replaceBoxType(video, 'avc1', 'none'),
  ],
  [
    'a video with an unknown audio codec',
    replaceBoxType(video, /mp4a|esds/g, 'none'),
  ],
  ['an MP4 with no video track', await readMediaFixture('audio-only.mp4')],
])('returns 415 for %s', async (description, file) => {
  await expectRejection(await postMedia([file]), 415, 'unsupported_media');
});

it.each(['profile', 'message'])(
  'returns 415 for a video with purpose %s',
  async purpose => {
    await expectRejection(
      await postMedia([video], {purpose}),
      415,
      'unsupported_media',
    );
  },
);

it.each([
  ['corrupt', jpeg.subarray(0, -200)],
  ['unsupported', Buffer.alloc(1_000_000)],
])(
  'stores no file of a request in which one is %s',
  async (description, file) => {
    await expectRejection(
      await postMedia([jpeg, file, jpeg]),
      415,
      'unsupported_media',
    );
  },
);

it.each([
  ['too many files', Array(LIMITS.maxPostPhotoCount + 1).fill(jpeg), {}],
  ['no file field', [jpeg], {fieldName: 'photo'}],
  ['an unknown purpose', [jpeg], {purpose: 'banner'}],
])('returns 422 for %s', async (description, files, options) => {
  await expectRejection(await postMedia(files, options), 422, 'invalid_input');
});

it('returns 422 for a JSON body', async () => {
  const response = await sendRequest('POST', '/media', {
    user: await createTestUser(),
    query: {purpose: 'post'},
    body: {file: 'photo.jpg'},
  });

  await expectRejection(response, 422, 'invalid_input');
});

it('returns 401 for an unknown token', async () => {
  await expectRejection(
    await postMedia([jpeg], {user: {token: 'unknown'}}),
    401,
    'unauthenticated',
  );
});

it('returns 429 with Retry-After over uploadsPerUser', async () => {
  const user = await createTestUser();
  await postMedia([Buffer.from('text')], {user});

  const response = await postMedia([jpeg], {user});

  await expectRejection(response, 429, 'rate_limited');
  expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
});
