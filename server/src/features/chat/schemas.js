import {z} from '@hono/zod-openapi';

import {createPageQuerySchema} from '../../http/pagination.js';
import {
  allowNull,
  createOptionalTextSchema,
  idSchema,
  instantSchema,
  mediaKeySchema,
} from '../../http/schemas.js';
import {LIMITS} from '../../limits.js';
import {userBusinessSchema} from '../follows/schemas.js';
import {photoUrlsSchema} from '../media/schemas.js';
import {userSummarySchema} from '../users/schemas.js';

export const threadCreationSchema = z.object({userId: idSchema});

export const messagePageQuerySchema = createPageQuerySchema(
  z.object({sequence: z.int32(), isOldestFirst: z.boolean()}),
)
  .extend({after: idSchema.optional(), before: idSchema.optional()})
  .refine(({after, before}) => !(after && before), {
    path: ['before'],
    message: 'after and before are mutually exclusive',
  });

export const messageSendSchema = z
  .object({
    id: idSchema,
    threadId: idSchema,
    text: createOptionalTextSchema(LIMITS.maxMessageLength),
    imageKey: mediaKeySchema.nullish(),
  })
  .refine(({text, imageKey}) => text || imageKey, {
    path: ['text'],
    params: {code: 'empty_message'},
    message: 'text or imageKey is required',
  });

export const messageReadSchema = z.object({
  threadId: idSchema,
  messageId: idSchema,
});

export const messageSchema = z
  .object({
    id: idSchema,
    threadId: idSchema,
    senderId: idSchema,
    sequence: z.int(),
    text: z.string().nullable(),
    imageKey: z.string().nullable(),
    image: z
      .object({urls: photoUrlsSchema, width: z.int(), height: z.int()})
      .nullable(),
    sentAt: instantSchema,
    readAt: instantSchema.nullable(),
  })
  .openapi('Message');

const threadShape = {
  id: idSchema,
  memberIds: z.array(idSchema).length(2),
  otherMember: z
    .object({
      ...userSummarySchema.shape,
      business: userBusinessSchema,
    })
    .openapi('ThreadMember'),
  lastMessage: allowNull(messageSchema),
  unreadCount: z.int(),
};

export const threadSummarySchema = z
  .object(threadShape)
  .openapi('ThreadSummary');

export const threadSchema = z
  .object({
    ...threadShape,
    canMessage: z.boolean(),
    isBlocked: z.boolean().describe('The caller has blocked the other member'),
    nextAppointment: z
      .object({
        id: idSchema,
        serviceName: z.string(),
        start: instantSchema,
        timezone: z.string(),
      })
      .nullable(),
  })
  .openapi('Thread');
