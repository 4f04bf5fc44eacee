import {existsSync} from 'node:fs';

import {expect, it} from 'vitest';

import {media} from '../../src/db/schema/media.js';
import {runInTemporaryDirectory} from '../../src/features/media/temporaryDirectories.js';
import {createTestMedia, createTestUser} from '../support/factories.js';
import {publishTestPost} from '../support/social.js';
import {
  runJobs,
  setClock,
  setUpTestServer,
  testServer,
} from '../support/testServer.js';
import {
  createTestJpeg,
  downloadFile,
  listLocalFiles,
  uploadFile,
} from '../support/uploads.js';

const BEFORE_EXPIRY = '2027-03-02T11:59:00Z';
const AFTER_EXPIRY = '2027-03-02T12:05:00Z';

setUpTestServer();

async function runJobsAt(now) {
  setClock(now);
  await runJobs();
}

it('keeps an unattached upload for 24 hours', async () => {
  const {url} = await uploadFile(await createTestJpeg());

  await runJobsAt(BEFORE_EXPIRY);

  expect((await downloadFile(url)).status).toBe(200);
});

it('deletes the row and files of an unattached upload after 24 hours', async () => {
  const {key} = await uploadFile(await createTestJpeg());

  await runJobsAt(AFTER_EXPIRY);

  expect(await testServer.db.$count(media)).toBe(0);
  expect(await listLocalFiles()).not.toContainEqual(
    expect.stringContaining(key),
  );
});

it('deletes more unattached uploads than one batch holds', async () => {
  const uploader = await createTestUser();
  await Promise.all(
    Array.from({length: 201}, () =>
      createTestMedia({uploader, purpose: 'post'}),
    ),
  );

  await runJobsAt(AFTER_EXPIRY);

  expect(await testServer.db.$count(media)).toBe(0);
});

it('keeps an attached upload', async () => {
  const author = await createTestUser();
  const {key, url} = await uploadFile(await createTestJpeg(), {user: author});
  await publishTestPost({author, mediaKeys: [key]});

  await runJobsAt(AFTER_EXPIRY);

  expect((await downloadFile(url)).status).toBe(200);
});

it.each([
  ['keeps', '2027-03-01T13:55:00Z', true],
  ['deletes', '2027-03-01T14:05:00Z', false],
])('%s a temporary directory from noon at %s', async (action, now, isKept) => {
  await runInTemporaryDirectory(
    testServer.dependencies.storage,
    async directory => {
      await runJobsAt(now);

      expect(existsSync(directory)).toBe(isKept);
    },
  );
});
