import {readStoredValue, writeStoredValue} from '../../api/deviceStorage';
import {SECOND_MS} from '../../format/time';
import {
  acknowledgePushes,
  fetchReminders,
  fetchUndeliveredPushes,
} from '../../queries/pushes';
import {createTaskQueue} from '../createTaskQueue';
import {readStoredSession} from '../storedSession';

// A push can arrive by socket, by schedule and by background fetch. This log
// holds the ids that were passed to the system, to display now or later.
const LOG_KEY = 'submittedPushIds';
const MAX_LOG_LENGTH = 300;
// The system rejects a trigger time that has passed by the time it is submitted.
const MIN_SCHEDULE_DELAY_MS = 5 * SECOND_MS;

const enqueueTask = createTaskQueue();

/** Runs `task({submittedIds, scheduledIds})` exclusively, and stores its changes to `submittedIds`. */
function updateLog(notifications, task) {
  return enqueueTask(async () => {
    const submittedIds = new Set(await readStoredValue(LOG_KEY));
    const scheduledIds = new Set(await notifications.listScheduledIds());
    try {
      await task({submittedIds, scheduledIds});
    } finally {
      // The user may have signed out while the task was running.
      await ((await readStoredSession())
        ? writeStoredValue(LOG_KEY, [...submittedIds].slice(-MAX_LOG_LENGTH))
        : notifications.cancelAll());
    }
  });
}

function wasDisplayed(id, {submittedIds, scheduledIds}) {
  return submittedIds.has(id) && !scheduledIds.has(id);
}

export function displayPushOnce(notifications, push) {
  const id = push.data.notificationId;
  return updateLog(notifications, async log => {
    if (wasDisplayed(id, log)) {
      return;
    }
    if (log.scheduledIds.has(id)) {
      await notifications.cancelScheduledPush(id);
    }
    await notifications.displayPush(push);
    log.submittedIds.add(id);
  });
}

/** Makes the system's schedule match `reminders`. */
export function syncScheduledReminders(notifications, reminders) {
  return updateLog(notifications, async log => {
    const futureReminders = reminders.filter(
      ({sendAt}) => Date.parse(sendAt) > Date.now() + MIN_SCHEDULE_DELAY_MS,
    );
    for (const id of log.scheduledIds) {
      if (!reminders.some(reminder => reminder.id === id)) {
        await notifications.cancelScheduledPush(id);
        log.submittedIds.delete(id);
      }
    }
    // Android loses its alarms on a force stop but still lists their ids, so all are replaced.
    for (const reminder of futureReminders) {
      await notifications.schedulePush(reminder, Date.parse(reminder.sendAt));
      log.submittedIds.add(reminder.id);
    }
  });
}

/** Displays the pushes that no socket delivered, and updates the scheduled reminders. */
export async function runBackgroundSync(notifications) {
  const isGranted = (await notifications.getPermissionStatus()) === 'granted';
  if (!isGranted || !(await readStoredSession())?.hasProfile) {
    return;
  }
  const [{items: pushes}, {items: reminders}] = await Promise.all([
    fetchUndeliveredPushes(),
    fetchReminders(),
  ]);
  for (const push of pushes) {
    await displayPushOnce(notifications, push);
  }
  await syncScheduledReminders(notifications, reminders);
  if (pushes.length > 0) {
    await acknowledgePushes(pushes);
  }
}
