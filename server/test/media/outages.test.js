import {rm, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {
  afterAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';

import {media} from '../../src/db/schema/media.js';
import {deleteMedia} from '../../src/features/media/attachments.js';
import {startFakeS3Server} from '../support/fakeS3Server.js';
import {
  runJobs,
  setClock,
  setUpTestServer,
  testServer,
} from '../support/testServer.js';
import {
  createTestJpeg,
  postMedia,
  readMediaFixture,
  uploadFile,
} from '../support/uploads.js';

const OUTAGE_RESPONSE = {
  status: 503,
  body: {error: {code: 'storage_unavailable'}},
};

const jpeg = await createTestJpeg();
const video = await readMediaFixture('geotagged.mp4');
const fakeS3Server = await startFakeS3Server();
afterAll(() => fakeS3Server.stop());

describe('S3 store', () => {
  setUpTestServer({environment: fakeS3Server.environment});

  beforeEach(() => {
    fakeS3Server.shouldFail = () => false;
    fakeS3Server.objects.clear();
  });

  it.each([
    ['photo', jpeg],
    ['video', video],
  ])(
    'returns 503 for a %s upload until the outage ends',
    async (type, file) => {
      fakeS3Server.shouldFail = () => true;
      expect(await postMedia([file])).toMatchObject(OUTAGE_RESPONSE);

      fakeS3Server.shouldFail = () => false;
      expect((await postMedia([file])).status).toBe(201);
    },
  );

  it('returns 503 for a download', async () => {
    const {url} = await uploadFile(jpeg);
    fakeS3Server.shouldFail = () => true;

    const response = await fetch(url);

    expect({
      status: response.status,
      body: await response.json(),
    }).toMatchObject(OUTAGE_RESPONSE);
  });

  it('deletes the row and the stored sizes when the last size fails', async () => {
    fakeS3Server.shouldFail = ({method, url}) =>
      method === 'PUT' && url.includes('full.jpg');

    expect(await postMedia([jpeg])).toMatchObject(OUTAGE_RESPONSE);
    await runJobs();

    expect(await testServer.db.$count(media)).toBe(0);
    expect(fakeS3Server.objects.size).toBe(0);
  });

  it('retries a deletion after the outage', async () => {
    const {key} = await uploadFile(jpeg);
    await deleteMedia(testServer.db, [key]);
    fakeS3Server.shouldFail = () => true;
    await runJobs();
    expect(fakeS3Server.objects.size).toBe(3);

    fakeS3Server.shouldFail = () => false;
    setClock('2027-03-01T13:00:00Z');
    await runJobs();

    expect(fakeS3Server.objects.size).toBe(0);
  });
});

describe('disk store', () => {
  setUpTestServer();

  it.each(['tmp', 'public'])(
    'returns 503 when the %s directory is not writable',
    async name => {
      const directory = path.join(
        testServer.dependencies.config.mediaDirectory,
        name,
      );
      await rm(directory, {recursive: true, force: true});
      await writeFile(directory, '');
      onTestFinished(() => rm(directory));

      expect(await postMedia([jpeg])).toMatchObject(OUTAGE_RESPONSE);
    },
  );
});
