import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import timekeeper from 'timekeeper';
import {afterAll, beforeAll, beforeEach, inject} from 'vitest';

import {createDatabaseIfMissing, getDatabaseUrl} from '../../dev/databases.js';
import {loadDevConfig} from '../../dev/devConfig.js';
import {startDevServer} from '../../dev/devServer.js';
import {findFreePort} from '../../dev/findFreePort.js';
import {runDueJobs} from '../../dev/runDueJobs.js';
import {migrateDatabase} from '../../src/db/migrate.js';

/** A Monday, 07:00 in New York. Each test's clock runs from here. */
export const TEST_START_TIME = '2027-03-01T12:00:00Z';

/** The current file's server: app, dependencies, outbox, db and url. */
export const testServer = {};

// One statement, so that foreign keys are checked after all tables are empty.
async function deleteAllRows(db) {
  const {rows} = await db.execute(
    `select tablename from pg_tables where schemaname = 'public' and tablename not like 'localit%'`,
  );
  const deletions = rows.map(
    ({tablename}) => `${tablename}_rows as (delete from ${tablename})`,
  );
  await db.execute(`with ${deletions.join(', ')} select`);
  await db.execute(
    'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
  );
}

/** Starts a server for the calling test file, and resets its data and clock before each test. */
export function setUpTestServer({environment, ...serverOptions} = {}) {
  beforeAll(async () => {
    const config = loadDevConfig({
      PORT: await findFreePort(),
      DATABASE_URL: getDatabaseUrl(
        inject('databasePrefix') + process.env.VITEST_POOL_ID,
      ),
      DATABASE_POOL_SIZE: 8,
      MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'preen-media-')),
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
      ...environment,
    });
    await createDatabaseIfMissing(config.databaseUrl);
    const server = await startDevServer(config, serverOptions);
    Object.assign(testServer, server, {
      db: server.dependencies.db,
      url: config.publicUrl,
    });
    await migrateDatabase(testServer.db);
  });

  beforeEach(async () => {
    setClock(TEST_START_TIME);
    testServer.outbox.clearEntries();
    await deleteAllRows(testServer.db);
  });

  afterAll(async () => {
    timekeeper.reset();
    await testServer.stop();
    await rm(testServer.dependencies.config.mediaDirectory, {
      recursive: true,
      force: true,
    });
  });
}

/** Moves the clock, which keeps running. It runs no job. */
export function setClock(now) {
  timekeeper.reset();
  timekeeper.travel(new Date(now));
}

/** Stops the clock at `now`, for tests of an exact boundary. */
export function freezeClock(now) {
  timekeeper.freeze(new Date(now));
}

export function runJobs() {
  return runDueJobs(testServer.dependencies);
}
