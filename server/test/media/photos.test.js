import sharp from 'sharp';
import {expect, it} from 'vitest';

import {buildPhotoUrls} from '../../src/features/media/mediaUrls.js';
import {LIMITS} from '../../src/limits.js';
import {createTestAccount} from '../support/factories.js';
import {sendRequest} from '../support/requests.js';
import {setUpTestServer, testServer} from '../support/testServer.js';
import {
  createTestImage,
  createTestJpeg,
  downloadFile,
  postMedia,
  uploadFile,
} from '../support/uploads.js';

setUpTestServer();

async function listSizeMetadata(key) {
  const urls = Object.values(
    buildPhotoUrls(testServer.dependencies.config, key),
  );
  return Promise.all(
    urls.map(async url => sharp((await downloadFile(url)).body).metadata()),
  );
}

async function readPixel(url, {left, top}) {
  const {body} = await downloadFile(url);
  const pixel = await sharp(body)
    .extract({left, top, width: 1, height: 1})
    .raw()
    .toBuffer();
  return [...pixel];
}

it('stores a photo in thumbnail, feed and full sizes', async () => {
  const upload = await uploadFile(
    await createTestJpeg({width: 3000, height: 4000}),
  );

  expect(upload).toMatchObject({type: 'photo', width: 1536, height: 2048});
  expect(await listSizeMetadata(upload.key)).toMatchObject([
    {format: 'jpeg', width: 480, height: 640},
    {format: 'jpeg', width: 1080, height: 1440},
    {format: 'jpeg', width: 1536, height: 2048},
  ]);
});

it.each([
  ['PNG', image => image.png()],
  ['16-bit PNG', image => image.toColourspace('rgb16').png()],
  ['greyscale PNG', image => image.toColourspace('b-w').png()],
  ['CMYK JPEG', image => image.toColourspace('cmyk').jpeg()],
  ['WebP', image => image.webp()],
  ['GIF', image => image.gif()],
  ['AVIF', image => image.avif()],
])(
  'converts a %s to sRGB without enlarging it',
  async (formatName, encodeImage) => {
    const file = await encodeImage(
      createTestImage({background: 'white'}),
    ).toBuffer();

    const upload = await uploadFile(file);

    expect(upload).toMatchObject({width: 300, height: 200});
    expect(await readPixel(upload.url, {left: 299, top: 199})).toEqual([
      255, 255, 255,
    ]);
  },
);

it('accepts a photo that is one pixel high', async () => {
  const upload = await uploadFile(
    await createTestJpeg({width: 9000, height: 1}),
  );

  expect(upload).toMatchObject({width: 2048, height: 1});
});

it('rotates a photo by its EXIF orientation', async () => {
  const leftHalf = await createTestJpeg({width: 150, background: 'black'});
  const file = await createTestImage({background: 'white'})
    .composite([{input: leftHalf, gravity: 'west'}])
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();

  const upload = await uploadFile(file);

  expect(upload).toMatchObject({width: 200, height: 300});
  expect(await readPixel(upload.url, {left: 190, top: 10})).toEqual([0, 0, 0]);
});

it('removes the location from every size', async () => {
  const file = await createTestImage()
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '40/1 43/1 12/1'}})
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">40,43.2N</x:xmpmeta>')
    .jpeg()
    .toBuffer();
  expect(await sharp(file).metadata()).toHaveProperty('exif');

  const {key} = await uploadFile(file);

  for (const metadata of await listSizeMetadata(key)) {
    expect(metadata).not.toHaveProperty('exif');
    expect(metadata).not.toHaveProperty('xmp');
  }
});

it('flattens a transparent PNG on white', async () => {
  const file = await createTestImage({background: 'transparent'})
    .png()
    .toBuffer();

  const {url} = await uploadFile(file);

  expect(await readPixel(url, {left: 0, top: 0})).toEqual([255, 255, 255]);
});

it('accepts a large photo after another failed to decode', async () => {
  const file = await createTestJpeg({width: 5000, height: 4000});

  expect((await postMedia([file.subarray(0, -2000)])).status).toBe(415);
  expect((await postMedia([file])).status).toBe(201);
});

it('accepts a photo of exactly maxPhotoBytes', async () => {
  const file = Buffer.concat([await createTestJpeg()], LIMITS.maxPhotoBytes);

  expect((await postMedia([file])).status).toBe(201);
});

it('returns several files in the order of their fields', async () => {
  const widths = [50, 10, 40, 20, 30, 100, 60, 90, 70, 80];
  const files = await Promise.all(widths.map(width => createTestJpeg({width})));

  const {body} = await postMedia(files);

  expect(body.items.map(item => item.width)).toEqual(widths);
});

it('accepts an avatar before its profile exists', async () => {
  const user = await createTestAccount();
  const {key} = await uploadFile(await createTestJpeg(), {
    user,
    purpose: 'profile',
  });

  const response = await sendRequest('POST', '/me', {
    user,
    body: {role: 'client', handle: 'kim', displayName: 'Kim', avatarKey: key},
  });

  expect(response.status).toBe(201);
});
