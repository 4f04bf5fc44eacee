import {spawnSync} from 'node:child_process';

import {expect, it} from 'vitest';

import {loadDevConfig} from '../../dev/devConfig.js';
import {findFreePort} from '../../dev/findFreePort.js';

function runEntry(entryPath, environment) {
  return spawnSync(process.execPath, [entryPath], {
    env: environment,
    encoding: 'utf8',
  });
}

it('exits from the production entry with the names of the missing variables', () => {
  const result = runEntry('src/index.js', {});

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(
      /DATABASE_URL is missing.*SMTP_URL is missing.*STRIPE_SECRET_KEY is missing/,
    ),
  });
});

it('exits from the dev entry with one line when the database is unreachable', async () => {
  const result = runEntry('dev/index.js', {
    DATABASE_URL: `postgres://preen@127.0.0.1:${await findFreePort()}/preen`,
  });

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(
      /^Cannot use PostgreSQL.*set DATABASE_URL.*\n$/,
    ),
  });
});

it('names an invalid variable', () => {
  expect(() => loadDevConfig({SECRET_KEY: 'short'})).toThrow(
    'SECRET_KEY is invalid',
  );
});

it('requires credentials with S3_BUCKET', () => {
  expect(() => loadDevConfig({S3_BUCKET: 'media'})).toThrow(
    'S3_ACCESS_KEY_ID is missing',
  );
});
