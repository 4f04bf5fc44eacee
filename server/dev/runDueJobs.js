import {setTimeout} from 'node:timers/promises';

import {sql} from 'drizzle-orm';
import {runOnce} from 'graphile-worker';

import {listPeriodicTasks, TASKS} from '../src/jobs/tasks.js';
import {buildWorkerOptions} from '../src/jobs/worker.js';

const POLL_INTERVAL_MS = 25;
// Bounds the wait for a job that a killed process left locked.
const MAX_POLL_COUNT = 400;

async function hasDueJobs(db) {
  const {rowCount} = await db.execute(sql`
    select from graphile_worker.jobs
    where task_identifier in ${Object.keys(TASKS)}
      and (locked_at is not null or (run_at <= ${new Date()} and attempts < max_attempts))
    limit 1`);
  return rowCount > 0;
}

/** Runs every periodic task, then waits until all due jobs have finished, in any worker. */
export async function runDueJobs(dependencies) {
  for (const [, task] of listPeriodicTasks()) {
    await task.run(dependencies, {});
  }
  const workerOptions = buildWorkerOptions(dependencies);
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    await runOnce(workerOptions);
    if (!(await hasDueJobs(dependencies.db))) {
      return;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
