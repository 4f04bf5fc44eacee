import {setTimeout} from 'node:timers/promises';

import {sql} from 'drizzle-orm';

import {addMilliseconds, MINUTE_MS, SECOND_MS} from '../time.js';

/** Exceeds the sum of the gateway timeouts in any notification or payment task. */
export const JOB_LOCK_TIMEOUT_MS = 2 * MINUTE_MS;
const RECHECK_DELAY_MS = SECOND_MS;

/**
 * Unlocks the jobs of a worker that was killed, or that lost its connection
 * before it stored a result. graphile-worker itself waits 4 hours.
 */
export async function unlockAbandonedJobs({db}) {
  const selectWorkerIds = sql`
    select distinct locked_by from graphile_worker.jobs
    where locked_at <= ${addMilliseconds(new Date(), -JOB_LOCK_TIMEOUT_MS)}`;
  const {rowCount} = await db.execute(selectWorkerIds);
  if (rowCount === 0) {
    return;
  }
  // After a clock step, the lock of a job that is about to finish looks expired too.
  await setTimeout(RECHECK_DELAY_MS);
  await db.execute(
    sql`select graphile_worker.force_unlock_workers(array(${selectWorkerIds}))`,
  );
}
