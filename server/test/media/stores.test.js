import {randomUUID} from 'node:crypto';

import {afterAll, describe, expect, it, vi} from 'vitest';

import {deleteMedia} from '../../src/features/media/attachments.js';
import {startFakeS3Server} from '../support/fakeS3Server.js';
import {runJobs, setUpTestServer, testServer} from '../support/testServer.js';
import {
  createTestJpeg,
  downloadFile,
  readMediaFixture,
  uploadFile,
} from '../support/uploads.js';

const fakeS3Server = await startFakeS3Server();
afterAll(() => fakeS3Server.stop());

// TEST_S3_URL, as http://ACCESS_KEY:SECRET@host:port/bucket, selects a real server.
function getS3Environment() {
  if (!process.env.TEST_S3_URL) {
    return fakeS3Server.environment;
  }
  const url = new URL(process.env.TEST_S3_URL);
  return {
    S3_ENDPOINT: url.origin,
    S3_BUCKET: url.pathname.slice(1),
    S3_ACCESS_KEY_ID: decodeURIComponent(url.username),
    S3_SECRET_ACCESS_KEY: decodeURIComponent(url.password),
  };
}

async function uploadVideo() {
  const {url} = await uploadFile(await readMediaFixture('geotagged.mp4'));
  return {url, bytes: (await downloadFile(url)).body};
}

describe.each([
  ['disk', {}],
  ['S3', getS3Environment()],
])('%s store', (storeName, environment) => {
  setUpTestServer({environment});

  it('serves a photo with its type, length and cache headers', async () => {
    const {url} = await uploadFile(await createTestJpeg());

    const {status, headers, body} = await downloadFile(url);

    expect(status).toBe(200);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'content-length': String(body.length),
      'cache-control': expect.stringMatching(/^public, .*immutable/),
      'accept-ranges': 'bytes',
      'x-content-type-options': 'nosniff',
    });
  });

  it('serves a photo without a database query', async () => {
    const {url} = await uploadFile(await createTestJpeg());
    const querySpy = vi.spyOn(testServer.db.$client, 'query');

    await downloadFile(url);

    expect(querySpy).not.toHaveBeenCalled();
  });

  it.each([
    ['bytes=0-1', 0, 2],
    ['bytes=100-199', 100, 200],
    ['bytes=100-', 100, undefined],
    ['bytes=100-99999999', 100, undefined],
    ['bytes=-50', -50, undefined],
    ['bytes=-99999999', 0, undefined],
  ])('returns 206 for Range %s', async (range, start, end) => {
    const {url, bytes} = await uploadVideo();
    const expectedBytes = bytes.subarray(start, end);
    const firstIndex = start < 0 ? bytes.length + start : start;
    const lastIndex = firstIndex + expectedBytes.length - 1;

    const response = await downloadFile(url, {headers: {Range: range}});

    expect(response).toMatchObject({status: 206, body: expectedBytes});
    expect(response.headers.get('Content-Range')).toBe(
      `bytes ${firstIndex}-${lastIndex}/${bytes.length}`,
    );
  });

  it.each(['bytes=99999999-', 'bytes=9-1', 'bytes=-0'])(
    'returns 416 for Range %s',
    async range => {
      const {url, bytes} = await uploadVideo();

      const {status, headers} = await downloadFile(url, {
        headers: {Range: range},
      });

      expect(status).toBe(416);
      expect(headers.get('Content-Range')).toBe(`bytes */${bytes.length}`);
    },
  );

  it.each(['bytes=0-1,5-6', 'bytes=-', 'frames=1-2'])(
    'ignores Range %s',
    async range => {
      const {url, bytes} = await uploadVideo();

      const response = await downloadFile(url, {headers: {Range: range}});

      expect(response).toMatchObject({status: 200, body: bytes});
    },
  );

  it('answers HEAD with the type and length', async () => {
    const {url, bytes} = await uploadVideo();

    const {headers} = await downloadFile(url, {method: 'HEAD'});

    expect(headers.get('Content-Type')).toBe('video/mp4');
    expect(headers.get('Content-Length')).toBe(String(bytes.length));
  });

  it.each(['GET', 'HEAD'])(
    'answers %s of an unknown key with an uncached 404',
    async method => {
      const url = `${testServer.url}/media/${randomUUID()}/feed.jpg`;

      const {status, headers} = await downloadFile(url, {method});

      expect(status).toBe(404);
      expect(headers.get('Cache-Control')).toBeNull();
    },
  );

  it.each([
    ['a post photo', 'post', createTestJpeg],
    ['a message image', 'message', createTestJpeg],
    ['a video', 'post', () => readMediaFixture('geotagged.mp4')],
  ])(
    'stops serving %s after deleteMedia',
    async (description, purpose, createFile) => {
      const {key, url} = await uploadFile(await createFile(), {purpose});
      expect((await downloadFile(url)).status).toBe(200);

      await deleteMedia(testServer.db, [key]);
      await runJobs();

      expect((await downloadFile(url)).status).toBe(404);
    },
  );
});
