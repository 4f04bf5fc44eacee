import {z} from '@hono/zod-openapi';

import {idSchema, nameSchema} from '../../http/schemas.js';
import {LIMITS} from '../../limits.js';

const amountSchema = z.int().min(0).max(LIMITS.maxPriceCents);

const serviceInputSchema = z.object({
  name: nameSchema,
  durationMin: z.int().min(LIMITS.minDurationMin).max(LIMITS.maxDurationMin),
  priceCents: amountSchema,
  depositCents: amountSchema.optional(),
  active: z.boolean().optional(),
  staffUserIds: z.array(idSchema).max(LIMITS.maxTeamSize).optional(),
});

export const serviceCreationSchema = serviceInputSchema.extend({
  id: idSchema.optional(),
});

export const serviceUpdateSchema = serviceInputSchema.partial();

export const serviceSchema = z
  .object({
    id: idSchema,
    businessId: idSchema,
    name: z.string(),
    durationMin: z.int(),
    priceCents: z.int(),
    currency: z.string(),
    depositCents: z.int(),
    active: z.boolean(),
    staffUserIds: z.array(idSchema),
  })
  .openapi('Service');
