import {z} from '@hono/zod-openapi';

import {
  allowNull,
  createDateRangeSchema,
  createOptionalTextSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
} from '../../http/schemas.js';
import {LIMITS} from '../../limits.js';
import {appointmentSchema} from '../appointments/schemas.js';
import {userSummarySchema} from '../users/schemas.js';

export const calendarQuerySchema = createDateRangeSchema({
  includeCancelled: z
    .enum(['true', 'false'])
    .default('false')
    .transform(text => text === 'true'),
});

const blockInputSchema = z.object({
  start: instantInputSchema,
  end: instantInputSchema,
  note: createOptionalTextSchema(LIMITS.maxNoteLength),
});

export const blockCreationSchema = blockInputSchema.extend({
  id: idSchema.optional(),
  staffUserId: idSchema,
});

export const blockUpdateSchema = blockInputSchema.partial();

/** The columns of an appointment that a calendar carries. GET /bookings/{id} has the rest. */
export const CALENDAR_APPOINTMENT_FIELDS = [
  'id',
  'businessId',
  'serviceId',
  'staffUserId',
  'clientUserId',
  'guestName',
  'guestPhone',
  'start',
  'end',
  'status',
  'source',
  'serviceName',
  'durationMin',
  'priceCents',
  'currency',
  'depositCents',
  'depositStatus',
  'paymentId',
  'holdExpiresAt',
  'createdAt',
];

const calendarAppointmentSchema = z
  .object({
    ...Object.fromEntries(
      CALENDAR_APPOINTMENT_FIELDS.map(name => [
        name,
        appointmentSchema.shape[name],
      ]),
    ),
    client: z.object({displayName: z.string()}).nullable(),
    lookPhoto: appointmentSchema.shape.lookPhoto,
  })
  .openapi('CalendarAppointment');

const blockShape = {
  id: idSchema,
  businessId: idSchema,
  staffUserId: idSchema,
  start: instantSchema,
  end: instantSchema,
  note: z.string().nullable(),
};

export const blockDetailSchema = z
  .object({
    ...blockShape,
    coveredAppointments: z.array(calendarAppointmentSchema),
  })
  .openapi('BlockDetail');

const staffColumnSchema = z
  .object({
    staffUserId: idSchema
      .nullable()
      .describe('Null for the appointments of deleted accounts'),
    user: allowNull(userSummarySchema),
    isActive: z.boolean(),
    workingIntervals: z.array(
      z.object({start: instantSchema, end: instantSchema}),
    ),
  })
  .openapi('StaffColumn');

export const calendarSchema = z
  .object({
    timezone: z.string(),
    staff: z.array(staffColumnSchema),
    appointments: z.array(calendarAppointmentSchema),
    blocks: z.array(z.object(blockShape).openapi('Block')),
  })
  .openapi('Calendar');
