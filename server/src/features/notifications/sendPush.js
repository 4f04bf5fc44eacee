import {enqueueJob} from '../../jobs/enqueueJob.js';
import {addMilliseconds, SECOND_MS} from '../../time.js';

// Each delay exceeds the gateway's acknowledgement timeout, and the last
// attempt times out before the e-mail or SMS fallback is due.
const RETRY_DELAYS_MS = [15 * SECOND_MS, 25 * SECOND_MS];

/**
 * Returns false if `userId` has no push token. It does not wait for the
 * acknowledgement, so that an unresponsive device occupies no worker.
 */
export async function sendPush(
  {logger, pushGateway},
  userId,
  {title, body, data},
) {
  const {isSent, completion} = await pushGateway.send(
    userId,
    title,
    body,
    data,
  );
  completion.catch(error =>
    logger.warn({error}, 'Push acknowledgement was not stored'),
  );
  return isSent;
}

/** Enqueues the next attempt of `taskName`, unless `payload.retryCount` is at its limit. */
export async function enqueuePushRetry(
  db,
  taskName,
  {retryCount = 0, ...payload},
) {
  if (retryCount < RETRY_DELAYS_MS.length) {
    await enqueueJob(
      db,
      taskName,
      {...payload, retryCount: retryCount + 1},
      {runAt: addMilliseconds(new Date(), RETRY_DELAYS_MS[retryCount])},
    );
  }
}
