import timekeeper from 'timekeeper';
import {beforeEach, expect, it} from 'vitest';

import {
  lockTable,
  startTargetProcess,
  terminateBackends,
  waitForBlockedQuery,
  waitForIdleBackends,
} from './faultInjection.js';
import {
  JOB_LOCK_TIMEOUT_MS,
  unlockAbandonedJobs,
} from '../../src/jobs/unlockAbandonedJobs.js';
import {MINUTE_MS} from '../../src/time.js';
import {
  createNotifiedAppointment,
  runJobsAfter,
} from '../support/notifications.js';
import {setClock, setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

let client;

// Kills a worker while its fallback job is about to record the e-mail as sent.
beforeEach(async () => {
  timekeeper.reset();
  setClock(Date.now() - MINUTE_MS);
  ({client} = await createNotifiedAppointment());
  timekeeper.reset();

  const unlockTable = await lockTable('notifications');
  const server = await startTargetProcess();
  await waitForBlockedQuery('fallback_sent_at');
  await server.stop('SIGKILL');
  await terminateBackends();
  await waitForIdleBackends();
  await unlockTable();
});

it("runs a killed worker's job after JOB_LOCK_TIMEOUT_MS", async () => {
  await runJobsAfter(JOB_LOCK_TIMEOUT_MS);

  expect(testServer.outbox.listEntries(client.identifier)).toMatchObject([
    {channel: 'email'},
  ]);
});

it('keeps a lock that is younger than JOB_LOCK_TIMEOUT_MS', async () => {
  await unlockAbandonedJobs(testServer.dependencies);

  const {rows} = await testServer.db.execute(
    'select task_identifier from graphile_worker.jobs where locked_at is not null',
  );
  expect(rows).toContainEqual({task_identifier: 'sendNotificationFallback'});
});
