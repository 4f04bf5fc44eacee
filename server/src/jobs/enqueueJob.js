import {sql} from 'drizzle-orm';

import {definePreparedQuery} from '../db/preparedQuery.js';

const addJob = definePreparedQuery('add_job', db =>
  db.select({id: sql`id`}).from(sql`graphile_worker.add_job(
    identifier => ${sql.placeholder('taskName')},
    payload => ${sql.placeholder('payload')},
    run_at => ${sql.placeholder('runAt')},
    max_attempts => ${sql.placeholder('maxAttempts')},
    job_key => ${sql.placeholder('jobKey')}
  )`),
);

/**
 * Pass the transaction that causes the job as `tx`, so that both commit or
 * neither does. `payload` holds ids, never personal data. A job replaces a
 * waiting job with the same `jobKey`.
 */
export async function enqueueJob(
  tx,
  taskName,
  payload = {},
  {runAt = new Date(), maxAttempts = null, jobKey = null} = {},
) {
  await addJob(tx, {
    taskName,
    payload: JSON.stringify(payload),
    runAt,
    maxAttempts,
    jobKey,
  });
}
