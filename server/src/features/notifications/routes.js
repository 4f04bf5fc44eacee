import {
  getUnreadCounts,
  listNotifications,
  markNotificationsRead,
} from './activity.js';
import {listUndeliveredPushes} from './listUndeliveredPushes.js';
import {listUpcomingReminders} from './listUpcomingReminders.js';
import {registerDevice} from './registerDevice.js';
import {
  acknowledgementSchema,
  notificationSchema,
  notificationsReadSchema,
  pushSchema,
  pushTokenSchema,
  reminderSchema,
  settingsSchema,
  settingsUpdateSchema,
  unreadCountsSchema,
} from './schemas.js';
import {
  getNotificationSettings,
  updateNotificationSettings,
} from './settings.js';
import {
  createPageQuerySchema,
  createPageSchema,
} from '../../http/pagination.js';
import {clearPushToken} from '../../realtime/pushTokens.js';
import {recordDelivery} from '../../realtime/recordDelivery.js';

export const notificationRoutes = [
  {
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: "List the caller's activity, newest first",
    query: createPageQuerySchema(),
    response: createPageSchema(notificationSchema),
    handle: (dependencies, {caller, query}) =>
      listNotifications(dependencies, {caller, ...query}),
  },
  {
    method: 'post',
    path: '/notifications/read',
    operationId: 'markNotificationsRead',
    summary: 'Mark the notifications created at or before an instant as read',
    body: notificationsReadSchema,
    handle: (dependencies, {caller, body}) =>
      markNotificationsRead(dependencies, {caller, ...body}),
  },
  {
    method: 'get',
    path: '/notifications/undelivered',
    operationId: 'listUndeliveredPushes',
    summary: 'List the pushes of the last 24 hours that no device acknowledged',
    response: createPageSchema(pushSchema),
    handle: listUndeliveredPushes,
  },
  {
    method: 'post',
    path: '/notifications/acknowledge',
    operationId: 'acknowledgePushes',
    summary: 'Report that this device displayed pushes',
    body: acknowledgementSchema,
    handle: ({db}, {caller, body}) =>
      recordDelivery(db, caller.userId, body.notificationIds),
  },
  {
    method: 'get',
    path: '/me/unread-counts',
    operationId: 'getUnreadCounts',
    summary: 'Count unread notifications and unread messages, each up to 100',
    response: unreadCountsSchema,
    handle: getUnreadCounts,
  },
  {
    method: 'get',
    path: '/me/reminders',
    operationId: 'listUpcomingReminders',
    summary: "List the caller's next 50 reminders, for the phone to schedule",
    response: createPageSchema(reminderSchema),
    handle: listUpcomingReminders,
  },
  {
    method: 'get',
    path: '/me/notification-settings',
    operationId: 'getNotificationSettings',
    summary: 'Get the notification groups that are switched on',
    response: settingsSchema,
    handle: getNotificationSettings,
  },
  {
    method: 'patch',
    path: '/me/notification-settings',
    operationId: 'updateNotificationSettings',
    summary: 'Switch notification groups on or off',
    body: settingsUpdateSchema,
    response: settingsSchema,
    handle: (dependencies, {caller, body}) =>
      updateNotificationSettings(dependencies, {caller, changes: body}),
  },
  {
    method: 'put',
    path: '/me/push-token',
    operationId: 'registerPushToken',
    summary: 'Receive pushes in this session',
    body: pushTokenSchema,
    handle: (dependencies, {caller, body}) =>
      registerDevice(dependencies, {caller, ...body}),
  },
  {
    method: 'delete',
    path: '/me/push-token',
    operationId: 'deletePushToken',
    summary: 'Stop receiving pushes in this session',
    handle: ({db}, {caller}) => clearPushToken(db, caller.sessionId),
  },
];
