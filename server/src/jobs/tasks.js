import {unlockAbandonedJobs} from './unlockAbandonedJobs.js';
import {authTasks} from '../features/auth/tasks.js';
import {chatTasks} from '../features/chat/tasks.js';
import {feedTasks} from '../features/feed/tasks.js';
import {mediaTasks} from '../features/media/tasks.js';
import {notificationTasks} from '../features/notifications/tasks.js';
import {paymentTasks} from '../features/payments/tasks.js';
import {safetyTasks} from '../features/safety/tasks.js';
import {deleteExpiredRateLimits} from '../http/rateLimiter.js';
import {HOUR_MS, SECOND_MS} from '../time.js';

/**
 * Tasks by name. `run(dependencies, payload, job)` is idempotent, and is retried
 * with backoff if it throws. A task with `intervalMs` also runs periodically.
 */
export const TASKS = {
  ...authTasks,
  ...mediaTasks,
  ...paymentTasks,
  ...notificationTasks,
  ...feedTasks,
  ...chatTasks,
  ...safetyTasks,
  deleteExpiredRateLimits: {run: deleteExpiredRateLimits, intervalMs: HOUR_MS},
  unlockAbandonedJobs: {run: unlockAbandonedJobs, intervalMs: 30 * SECOND_MS},
};

export function listPeriodicTasks() {
  return Object.entries(TASKS).filter(([, task]) => task.intervalMs);
}
