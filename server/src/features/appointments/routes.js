import {
  cancelAppointment,
  completeAppointment,
  markNoShow,
  refundDeposit,
} from './changeStatus.js';
import {createBooking} from './createBooking.js';
import {createManualBooking} from './createManualBooking.js';
import {getAppointment, listAppointments} from './getAppointments.js';
import {
  listRescheduleSlots,
  rescheduleAppointment,
} from './rescheduleAppointment.js';
import {
  appointmentDetailSchema,
  appointmentListQuerySchema,
  appointmentSchema,
  bookingSchema,
  cancellationSchema,
  manualBookingSchema,
  rescheduleSchema,
} from './schemas.js';
import {createPageSchema} from '../../http/pagination.js';
import {idParamsSchema} from '../../http/schemas.js';
import {slotListSchema, slotQuerySchema} from '../slots/schemas.js';

/** The fields of a route that passes `caller`, `appointmentId` and its input to `useCase`. */
function bindToAppointment(useCase) {
  return {
    params: idParamsSchema,
    response: appointmentDetailSchema,
    handle: (dependencies, {caller, params, query, body}) =>
      useCase(dependencies, {
        ...query,
        ...body,
        caller,
        appointmentId: params.id,
      }),
  };
}

export const appointmentRoutes = [
  {
    method: 'get',
    path: '/bookings',
    operationId: 'listAppointments',
    summary: "List the caller's appointments as a client",
    query: appointmentListQuerySchema,
    response: createPageSchema(appointmentSchema),
    handle: (dependencies, {caller, query}) =>
      listAppointments(dependencies, {caller, ...query}),
  },
  {
    method: 'get',
    path: '/bookings/{id}',
    operationId: 'getAppointment',
    summary: 'Get an appointment as its client, its staff member or the owner',
    ...bindToAppointment(getAppointment),
  },
  {
    method: 'post',
    path: '/bookings',
    operationId: 'createBooking',
    summary: 'Book a slot, or hold it until its deposit is paid',
    body: bookingSchema,
    response: appointmentSchema,
    status: 201,
    handle: (dependencies, {caller, body}) =>
      createBooking(dependencies, {caller, ...body}),
  },
  {
    method: 'post',
    path: '/bookings/manual',
    operationId: 'createManualBooking',
    summary: "Add a guest's appointment to a calendar",
    body: manualBookingSchema,
    response: appointmentSchema,
    status: 201,
    handle: (dependencies, {caller, body}) =>
      createManualBooking(dependencies, {caller, ...body}),
  },
  {
    method: 'post',
    path: '/bookings/{id}/cancel',
    operationId: 'cancelAppointment',
    summary: 'Cancel an appointment or a hold',
    ...bindToAppointment(cancelAppointment),
    body: cancellationSchema,
  },
  {
    method: 'get',
    path: '/bookings/{id}/slots',
    operationId: 'listRescheduleSlots',
    summary: 'List the start times to which an appointment can move',
    ...bindToAppointment(listRescheduleSlots),
    query: slotQuerySchema,
    response: slotListSchema,
  },
  {
    method: 'post',
    path: '/bookings/{id}/reschedule',
    operationId: 'rescheduleAppointment',
    summary: 'Move an appointment to another time or staff member',
    ...bindToAppointment(rescheduleAppointment),
    body: rescheduleSchema,
  },
  {
    method: 'post',
    path: '/bookings/{id}/complete',
    operationId: 'completeAppointment',
    summary: 'Mark an appointment that has started as completed',
    ...bindToAppointment(completeAppointment),
  },
  {
    method: 'post',
    path: '/bookings/{id}/no-show',
    operationId: 'markNoShow',
    summary: 'Mark an appointment that has started as a no-show',
    ...bindToAppointment(markNoShow),
  },
  {
    method: 'post',
    path: '/bookings/{id}/refund',
    operationId: 'refundDeposit',
    summary: 'Refund a kept deposit, or retry a failed refund',
    ...bindToAppointment(refundDeposit),
  },
];
