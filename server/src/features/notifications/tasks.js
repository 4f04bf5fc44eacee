import {
  deliverNotifications,
  enqueueNotificationFallbacks,
  pushNotifications,
  sendNotificationFallback,
} from './deliverNotifications.js';
import {sendDueReminders} from './sendDueReminders.js';
import {SECOND_MS} from '../../time.js';

export const notificationTasks = {
  deliverNotifications: {run: deliverNotifications},
  pushNotifications: {run: pushNotifications},
  enqueueNotificationFallbacks: {run: enqueueNotificationFallbacks},
  sendNotificationFallback: {run: sendNotificationFallback},
  sendDueReminders: {run: sendDueReminders, intervalMs: 15 * SECOND_MS},
};
