import {z} from '@hono/zod-openapi';

import {
  createDateRangeSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.js';

export const slotQuerySchema = createDateRangeSchema({
  staffUserId: idSchema.optional(),
});

export const slotListSchema = z
  .object({
    timezone: z.string(),
    days: z.array(z.object({date: dateSchema, slots: z.array(instantSchema)})),
  })
  .openapi('SlotList');
