import {getAppointment, listAppointments} from './getAppointments.js';
import {
  appointmentDetailSchema,
  appointmentListQuerySchema,
  appointmentSchema,
} from './schemas.js';
import {createPageSchema} from '../../http/pagination.js';
import {idParamsSchema} from '../../http/schemas.js';

/** The fields of a route that passes `{caller, appointmentId, ...body}` to `useCase`. */
function bindToAppointment(useCase) {
  return {
    params: idParamsSchema,
    response: appointmentDetailSchema,
    handle: (dependencies, {caller, params, body}) =>
      useCase(dependencies, {...body, caller, appointmentId: params.id}),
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
];
