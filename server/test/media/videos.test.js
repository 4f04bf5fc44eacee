import {BufferSource, Input, MP4} from 'mediabunny';
import {expect, it} from 'vitest';

import {setUpTestServer} from '../support/testServer.js';
import {
  downloadFile,
  readMediaFixture,
  uploadFile,
} from '../support/uploads.js';

setUpTestServer();

async function uploadFixture(fileName) {
  const upload = await uploadFile(await readMediaFixture(fileName));
  const {body: bytes} = await downloadFile(upload.url);
  const input = new Input({source: new BufferSource(bytes), formats: [MP4]});
  return {upload, bytes, input};
}

it('detects a video from its bytes and reports its size and duration', async () => {
  const {upload} = await uploadFixture('geotagged.mp4');

  expect(upload).toMatchObject({
    type: 'video',
    width: 64,
    height: 48,
    durationMs: 1000,
  });
});

it('keeps the video and audio tracks', async () => {
  const {input} = await uploadFixture('geotagged.mp4');

  const tracks = await input.getTracks();

  expect(tracks.map(track => track.type)).toEqual(['video', 'audio']);
});

it.each([
  ['geotagged.mp4', 'loci'],
  ['rotated.mov', '+40.7200'],
])('removes the location from %s', async (fileName, locationBytes) => {
  expect((await readMediaFixture(fileName)).includes(locationBytes)).toBe(true);

  const {bytes} = await uploadFixture(fileName);

  expect(bytes.includes(locationBytes)).toBe(false);
});

it('keeps the rotation and reports the upright size', async () => {
  const {upload, input} = await uploadFixture('rotated.mov');

  const track = await input.getPrimaryVideoTrack();

  expect(upload).toMatchObject({width: 48, height: 64});
  expect(await track.getRotation()).toBe(270);
});

it('moves the sample table before the media data, for streaming', async () => {
  const {bytes} = await uploadFixture('rotated.mov');

  expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
});

it('accepts a video of exactly maxVideoSeconds', async () => {
  const {upload} = await uploadFixture('60-seconds.mp4');

  expect(upload.durationMs).toBe(60_000);
});
