import {z} from '@hono/zod-openapi';

import {teamMemberStatusEnum} from '../../db/schema/businesses.js';
import {allowNull, idSchema, instantSchema} from '../../http/schemas.js';
import {LIMITS} from '../../limits.js';
import {
  weeklyHoursInputSchema,
  weeklyHoursSchema,
} from '../businesses/hoursSchemas.js';
import {photoUrlsSchema} from '../media/schemas.js';
import {handleSchema, userSummarySchema} from '../users/schemas.js';

const serviceIdsSchema = z
  .array(idSchema)
  .max(LIMITS.maxServiceCount)
  .optional();

export const teamInviteSchema = z.object({
  handle: handleSchema,
  serviceIds: serviceIdsSchema,
});

export const teamMemberUpdateSchema = z.object({
  serviceIds: serviceIdsSchema,
  hours: weeklyHoursInputSchema.nullish(),
});

export const teamMemberSchema = z
  .object({
    id: idSchema,
    businessId: idSchema,
    userId: idSchema,
    status: z.enum(teamMemberStatusEnum.enumValues),
    isOwner: z.boolean(),
    hours: allowNull(weeklyHoursSchema).describe(
      "Null means the business's hours",
    ),
    serviceIds: z.array(idSchema),
    createdAt: instantSchema,
    user: userSummarySchema,
    business: z.object({
      id: idSchema,
      ownerId: idSchema.nullable(),
      name: z.string(),
      address: z.string(),
      cover: allowNull(photoUrlsSchema),
      hours: weeklyHoursSchema,
      services: z
        .array(z.object({id: idSchema, name: z.string(), durationMin: z.int()}))
        .describe('The active services'),
    }),
  })
  .openapi('TeamMember');
