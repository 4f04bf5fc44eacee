import {once} from 'node:events';
import {connect} from 'node:net';
import {setTimeout} from 'node:timers/promises';
import {promisify} from 'node:util';

import {expect, it, onTestFinished} from 'vitest';

import {LIMITS} from '../../src/limits.js';
import {createTestUser} from '../support/factories.js';
import {setUpTestServer, testServer} from '../support/testServer.js';
import {createTestJpeg, listLocalFiles} from '../support/uploads.js';

const PART_HEADER =
  '--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
const POLL_OPTIONS = {timeout: 10_000};
// Longer than the time for which @hono/node-server drains an unread body.
const SLOW_CLIENT_DELAY_MS = 800;

setUpTestServer();

const jpeg = await createTestJpeg();
const oversizedJpeg = Buffer.concat([jpeg], LIMITS.maxPhotoBytes + 100_000);

/** Sends the headers of an upload whose body continues for `byteCount` bytes. */
async function startUpload(byteCount) {
  const {token} = await createTestUser();
  const {host, port} = testServer.dependencies.config;
  const socket = connect(port, host);
  onTestFinished(() => socket.destroy());
  const writeBytes = promisify(socket.write.bind(socket));
  const lines = [
    'POST /media?purpose=post HTTP/1.1',
    `Host: ${host}`,
    `Authorization: Bearer ${token}`,
    'Content-Type: multipart/form-data; boundary=boundary',
    `Content-Length: ${PART_HEADER.length + byteCount}`,
    '',
    PART_HEADER,
  ];
  await writeBytes(lines.join('\r\n'));
  return {socket, writeBytes};
}

async function readStatus(socket) {
  const [chunk] = await once(socket, 'data');
  return Number(chunk.toString().split(' ')[1]);
}

it('sends 413 at the limit, before the body ends', async () => {
  const {socket, writeBytes} = await startUpload(2 * oversizedJpeg.length);

  await writeBytes(oversizedJpeg);

  expect(await readStatus(socket)).toBe(413);
});

it('delivers 413 to a slow client that reads only after writing its whole body', async () => {
  const {socket, writeBytes} = await startUpload(2 * oversizedJpeg.length);

  await writeBytes(oversizedJpeg);
  await setTimeout(SLOW_CLIENT_DELAY_MS);
  await writeBytes(oversizedJpeg);

  expect(await readStatus(socket)).toBe(413);
});

it('deletes the partial file when the client disconnects', async () => {
  const {socket, writeBytes} = await startUpload(2 * jpeg.length);
  await writeBytes(jpeg);
  await expect.poll(listLocalFiles, POLL_OPTIONS).toHaveLength(1);

  socket.destroy();

  await expect.poll(listLocalFiles, POLL_OPTIONS).toEqual([]);
});

it('returns 422 when the body has no closing boundary', async () => {
  const {socket, writeBytes} = await startUpload(jpeg.length);

  await writeBytes(jpeg);

  expect(await readStatus(socket)).toBe(422);
  expect(await listLocalFiles()).toEqual([]);
});

it('detects the type when the signature arrives in several chunks', async () => {
  const {socket, writeBytes} = await startUpload(2 * oversizedJpeg.length);

  await writeBytes(oversizedJpeg.subarray(0, 2));
  await expect.poll(listLocalFiles, POLL_OPTIONS).toHaveLength(1);
  await writeBytes(oversizedJpeg.subarray(2));

  expect(await readStatus(socket)).toBe(413);
});
