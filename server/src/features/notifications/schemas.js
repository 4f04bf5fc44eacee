import {z} from '@hono/zod-openapi';

import {NOTIFICATION_GROUPS} from './groups.js';
import {notificationTypeEnum} from '../../db/schema/notifications.js';
import {
  allowNull,
  createTextSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
} from '../../http/schemas.js';
import {LIMITS} from '../../limits.js';
import {TIMEZONE_NAMES} from '../../time.js';
import {userSummarySchema} from '../users/schemas.js';

const MAX_PUSH_TOKEN_LENGTH = 512;

export const pushTokenSchema = z.object({
  token: createTextSchema(MAX_PUSH_TOKEN_LENGTH),
  // A phone may report a name such as "GMT+02:00", and must still register.
  timezone: z
    .string()
    .optional()
    .transform(name => (TIMEZONE_NAMES.has(name) ? name : null)),
  uses24HourClock: z.boolean().default(false),
});

export const notificationsReadSchema = z.object({until: instantInputSchema});

export const acknowledgementSchema = z.object({
  notificationIds: z.array(idSchema).max(LIMITS.maxPageSize),
});

const settingsShape = Object.fromEntries(
  NOTIFICATION_GROUPS.map(group => [group, z.boolean()]),
);

export const settingsSchema = z
  .object(settingsShape)
  .openapi('NotificationSettings');
export const settingsUpdateSchema = z.strictObject(settingsShape).partial();

export const notificationSchema = z
  .object({
    id: idSchema,
    type: z.enum(notificationTypeEnum.enumValues),
    title: z.string(),
    body: z.string(),
    link: z.string(),
    actor: allowNull(userSummarySchema),
    thumbnailUrl: z.url().nullable(),
    readAt: instantSchema.nullable(),
    createdAt: instantSchema,
  })
  .openapi('Notification');

export const unreadCountsSchema = z
  .object({activity: z.int(), chats: z.int()})
  .openapi('UnreadCounts');

const pushShape = {
  title: z.string(),
  body: z.string(),
  data: z.object({notificationId: idSchema, link: z.string()}),
};

export const pushSchema = z
  .object({...pushShape, createdAt: instantSchema})
  .openapi('Push');

export const reminderSchema = z
  .object({
    id: idSchema,
    appointmentId: idSchema,
    sendAt: instantSchema,
    ...pushShape,
  })
  .openapi('Reminder');
