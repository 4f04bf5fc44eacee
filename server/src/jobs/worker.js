import {Logger, run} from 'graphile-worker';

import {enqueueJob} from './enqueueJob.js';
import {listPeriodicTasks, TASKS} from './tasks.js';
import {isDatabaseUnavailable, unwrapQueryError} from '../db/errors.js';
import {SECOND_MS} from '../time.js';

const WORKER_CONCURRENCY = 8;
// Fetches jobs in batches, at the cost of about 100 ms of latency.
// `ttl` returns a fetched job before unlockAbandonedJobs would take it.
// Completions are not batched: a batch that fails stops the worker for good.
const BATCH_OPTIONS = {
  localQueue: {
    size: 100,
    ttl: 30 * SECOND_MS,
    refetchDelay: {durationMs: 100, threshold: 99},
  },
};
const PINO_LEVELS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'debug',
};

function bindTask(dependencies, task) {
  return async (payload, {job}) => {
    try {
      await task.run(dependencies, payload, job);
    } catch (error) {
      // The worker logs and stores the message, and Drizzle's has parameters.
      throw unwrapQueryError(error);
    }
  };
}

export function buildWorkerOptions(dependencies, batchOptions) {
  const {db, logger} = dependencies;
  return {
    pgPool: db.$client,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => logger[PINO_LEVELS[level]](message),
    ),
    parsedCronItems: [],
    preset: {worker: {useNodeTime: true, ...batchOptions}},
    taskList: Object.fromEntries(
      Object.entries(TASKS).map(([taskName, task]) => [
        taskName,
        bindTask(dependencies, task),
      ]),
    ),
  };
}

// graphile-worker's cron replays every skipped minute after the clock jumps,
// so timers enqueue periodic tasks. jobKey merges the jobs of several processes.
function schedulePeriodicTask({db, logger}, taskName, intervalMs) {
  const enqueueTask = () =>
    enqueueJob(db, taskName, {}, {jobKey: taskName, maxAttempts: 1}).catch(
      error => logger.warn({error, taskName}, 'Periodic task was not enqueued'),
    );
  enqueueTask();
  return setInterval(enqueueTask, intervalMs);
}

// graphile-worker does not await the query that stores a job's result, so a lost
// connection would end the process. unlockAbandonedJobs recovers that job.
function handleUnhandledRejection({logger}, error) {
  if (!isDatabaseUnavailable(error)) {
    throw error;
  }
  logger.warn({error}, 'Job result was not stored');
}

export async function startWorker(dependencies) {
  process.on('unhandledRejection', error =>
    handleUnhandledRejection(dependencies, error),
  );
  const runner = await run({
    ...buildWorkerOptions(dependencies, BATCH_OPTIONS),
    concurrency: WORKER_CONCURRENCY,
  });
  const timers = listPeriodicTasks().map(([taskName, {intervalMs}]) =>
    schedulePeriodicTask(dependencies, taskName, intervalMs),
  );
  let isStopping = false;
  // A process without its worker would take bookings and send no refund or reminder.
  runner.promise.finally(() => {
    if (!isStopping) {
      throw new Error('The job worker stopped unexpectedly');
    }
  });
  return {
    async stop() {
      isStopping = true;
      timers.forEach(clearInterval);
      await runner.stop();
    },
  };
}
