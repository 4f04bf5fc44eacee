import {z} from '@hono/zod-openapi';

import {ACTIONS} from './allowedActions.js';
import {
  appointmentSourceEnum,
  appointmentStatusEnum,
  cancellationReasonEnum,
  depositStatusEnum,
} from '../../db/schema/appointments.js';
import {createPageQuerySchema} from '../../http/pagination.js';
import {optionalPhoneInputSchema} from '../../http/phoneNumbers.js';
import {
  allowNull,
  categorySchema,
  createOptionalTextSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  nameSchema,
} from '../../http/schemas.js';
import {LIMITS} from '../../limits.js';
import {photoUrlsSchema} from '../media/schemas.js';
import {userSummarySchema} from '../users/schemas.js';

const creationShape = {
  id: idSchema,
  serviceId: idSchema,
  start: instantInputSchema,
  note: createOptionalTextSchema(LIMITS.maxNoteLength),
};

export const bookingSchema = z.object({
  ...creationShape,
  staffUserId: idSchema.nullish(),
  postId: idSchema.nullish(),
});

export const manualBookingSchema = z.object({
  ...creationShape,
  staffUserId: idSchema,
  guestName: nameSchema,
  guestPhone: optionalPhoneInputSchema,
});

export const cancellationSchema = z.object({
  expectedStatus: z.enum(appointmentStatusEnum.enumValues).optional(),
  expectedRefundCents: z.int().min(0).optional(),
});

export const rescheduleSchema = z.object({
  start: instantInputSchema,
  staffUserId: idSchema.nullish(),
});

export const appointmentListQuerySchema = createPageQuerySchema().extend({
  scope: z.enum(['upcoming', 'past']).default('upcoming'),
});

const appointmentShape = {
  id: idSchema,
  businessId: idSchema,
  serviceId: idSchema,
  staffUserId: idSchema.nullable(),
  clientUserId: idSchema.nullable(),
  guestName: z.string().nullable(),
  guestPhone: z.string().nullable(),
  postId: idSchema.nullable(),
  note: z.string().nullable(),
  start: instantSchema,
  end: instantSchema,
  status: z.enum(appointmentStatusEnum.enumValues),
  source: z.enum(appointmentSourceEnum.enumValues),
  serviceName: z.string(),
  durationMin: z.int(),
  priceCents: z.int(),
  currency: z.string(),
  depositCents: z.int(),
  depositStatus: z.enum(depositStatusEnum.enumValues),
  paymentId: z.string().nullable(),
  holdExpiresAt: instantSchema.nullable(),
  refundDeadline: instantSchema,
  cancellationReason: allowNull(z.enum(cancellationReasonEnum.enumValues)),
  createdAt: instantSchema,
  business: z
    .object({
      id: idSchema,
      ownerId: idSchema.nullable(),
      name: z.string(),
      address: z.string(),
      lat: z.number(),
      lng: z.number(),
      phone: z.string().nullable(),
      timezone: z.string(),
      categories: z.array(categorySchema),
      cover: allowNull(photoUrlsSchema),
    })
    .openapi('AppointmentBusiness'),
  staff: allowNull(userSummarySchema),
  client: allowNull(userSummarySchema),
  lookPhoto: allowNull(photoUrlsSchema),
  clientPhone: z.string().nullable().describe('Only for staff'),
  reviewRating: z.int().nullable().describe('Only for the client'),
  paymentClientSecret: z
    .string()
    .nullable()
    .describe('Only while the caller may pay'),
  cancellationRefundCents: z
    .int()
    .nullable()
    .describe('The refund if the caller cancels now; null if they may not'),
  allowedActions: z.array(z.enum(ACTIONS)),
};

export const appointmentSchema = z
  .object(appointmentShape)
  .openapi('Appointment');

export const appointmentDetailSchema = z
  .object({
    ...appointmentShape,
    clientHistory: z
      .object({visitCount: z.int(), noShowCount: z.int()})
      .nullable()
      .describe('Counts at this business, only for staff'),
  })
  .openapi('AppointmentDetail');
