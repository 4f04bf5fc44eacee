import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {isNotNull, isNull, or} from 'drizzle-orm';
import sharp from 'sharp';
import {afterEach, beforeEach, describe, expect, test} from 'vitest';

import {seedDemoData} from '../../dev/demoData/seedDemoData.js';
import {TEST_LOGINS} from '../../dev/testLogins.js';
import {ConfigError} from '../../src/config.js';
import {accounts} from '../../src/db/schema/accounts.js';
import {categoryEnum} from '../../src/db/schema/columns.js';
import {media} from '../../src/db/schema/media.js';
import {sendRequest} from '../support/requests.js';
import {runJobs, setUpTestServer, testServer} from '../support/testServer.js';

const SEED_TIMEOUT_MS = 180_000;
const PHOTO_WIDTH = 16;

setUpTestServer();

let photoDirectory;

beforeEach(async () => {
  photoDirectory = await mkdtemp(path.join(tmpdir(), 'preen-photos-'));
  for (const name of [...categoryEnum.enumValues, 'interiors', 'portraits']) {
    await mkdir(path.join(photoDirectory, name));
    await sharp({
      create: {width: PHOTO_WIDTH, height: 20, channels: 3, background: 'teal'},
    }).toFile(path.join(photoDirectory, name, '01.JPG'));
  }
});

afterEach(() => rm(photoDirectory, {recursive: true, force: true}));

function seedDatabase(options) {
  return seedDemoData(testServer.dependencies.config, options);
}

async function signInClient() {
  const {body} = await sendRequest('POST', '/dev/sessions', {
    body: {identifier: TEST_LOGINS.client.identifier},
  });
  return body;
}

describe('an empty database', {timeout: SEED_TIMEOUT_MS}, () => {
  test('gets a feed that starts with the illustrated carousel', async () => {
    await seedDatabase();

    const {body} = await sendRequest('GET', '/feed', {
      user: await signInClient(),
    });
    expect(body.items[0]).toMatchObject({
      author: {handle: 'nora_lind'},
      isTrending: true,
    });
    expect(body.items[0].media).toHaveLength(3);
  });

  test('gets consistent rows and attached photos, and nothing is sent', async () => {
    const {db, outbox} = testServer;
    await seedDatabase({photoDirectory});
    await runJobs();

    const {rows: miscountedRows} = await db.execute(`
      select id from users where (post_count, follower_count, following_count) <> (
        (select count(*) from posts where author_id = users.id),
        (select count(*) from follows where followee_id = users.id),
        (select count(*) from follows where follower_id = users.id))
      union select id from posts where (like_count, comment_count) <> (
        (select count(*) from likes where post_id = posts.id),
        (select count(*) from comments where post_id = posts.id))
      union select id from businesses where (rating_count, rating_sum) <> (
        select count(*), coalesce(sum(rating), 0) from reviews where business_id = businesses.id)`);
    const {rows: photoWidths} = await db.execute(
      `select distinct width from media where type = 'photo'`,
    );
    expect(miscountedRows).toEqual([]);
    expect(photoWidths).toEqual([{width: PHOTO_WIDTH}]);
    expect(
      await db.$count(
        media,
        or(isNull(media.attachedAt), isNull(media.uploaderAccountId)),
      ),
    ).toBe(0);
    expect(outbox.listEntries()).toEqual([]);
  });

  test('gets a deposit that a cancellation refunds', async () => {
    await seedDatabase({photoDirectory});
    const user = await signInClient();
    const {body: page} = await sendRequest('GET', '/bookings', {user});
    const bookingPath = `/bookings/${page.items[0].id}`;

    await sendRequest('POST', `${bookingPath}/cancel`, {user, body: {}});
    await runJobs();

    const {body} = await sendRequest('GET', bookingPath, {user});
    expect(body).toMatchObject({
      serviceName: 'Balayage',
      depositCents: 4000,
      depositStatus: 'refunded',
    });
  });

  test('stays empty when a photo is corrupt', async () => {
    const filePath = path.join(photoDirectory, 'interiors', '01.JPG');
    await writeFile(filePath, 'not a photo');

    await expect(seedDatabase({photoDirectory})).rejects.toThrow(filePath);
    expect(await testServer.db.$count(accounts)).toBe(0);
    expect(await testServer.db.$count(media, isNotNull(media.attachedAt))).toBe(
      0,
    );
  });
});

test('leaves a database that has an account unchanged', async () => {
  await signInClient();
  await seedDatabase();

  expect(await testServer.db.$count(accounts)).toBe(1);
  expect(await testServer.db.$count(media)).toBe(0);
});

test.each([
  ['.', '.', 'is not a directory'],
  ['nails', 'nails', 'is not a directory'],
  ['nails/01.JPG', 'nails', 'contains no JPEG, PNG or WebP file'],
])(
  'throws a ConfigError when "%s" is missing from photoDirectory',
  async (missingPath, reportedPath, expectedCause) => {
    await rm(path.join(photoDirectory, missingPath), {recursive: true});

    await expect(seedDatabase({photoDirectory})).rejects.toStrictEqual(
      new ConfigError(
        `SEED_PHOTO_DIRECTORY: ${path.join(photoDirectory, reportedPath)} ${expectedCause}.`,
      ),
    );
  },
);
