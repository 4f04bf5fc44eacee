import {z} from '@hono/zod-openapi';

import {
  reportReasonEnum,
  reportSubjectTypeEnum,
} from '../../db/schema/safety.js';
import {
  createOptionalTextSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.js';
import {LIMITS} from '../../limits.js';

export const subjectTypeSchema = z
  .enum(reportSubjectTypeEnum.enumValues)
  .openapi('ReportSubjectType');

const reportShape = {
  subjectType: subjectTypeSchema,
  subjectId: idSchema.describe("For review_reply, the review's id"),
  reason: z.enum(reportReasonEnum.enumValues).openapi('ReportReason'),
};

export const reportCreationSchema = z.object({
  ...reportShape,
  details: createOptionalTextSchema(LIMITS.maxNoteLength),
});

export const reportSchema = z
  .object({
    id: idSchema,
    ...reportShape,
    details: z.string().nullable(),
    createdAt: instantSchema,
  })
  .openapi('Report');

export const userBlockParamsSchema = z.object({userId: idSchema});
