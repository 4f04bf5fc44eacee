import {createBlock, deleteBlock, getBlock, updateBlock} from './blocks.js';
import {getCalendar} from './getCalendar.js';
import {listUnassignedAppointments} from './listUnassignedAppointments.js';
import {
  blockCreationSchema,
  blockDetailSchema,
  blockUpdateSchema,
  calendarQuerySchema,
  calendarSchema,
} from './schemas.js';
import {
  createPageQuerySchema,
  createPageSchema,
} from '../../http/pagination.js';
import {idParamsSchema} from '../../http/schemas.js';
import {appointmentSchema} from '../appointments/schemas.js';

export const calendarRoutes = [
  {
    method: 'get',
    path: '/businesses/{id}/calendar',
    operationId: 'getCalendar',
    summary:
      'Get staff columns, appointments and blocks. A team member gets only their own',
    params: idParamsSchema,
    query: calendarQuerySchema,
    response: calendarSchema,
    handle: (dependencies, {caller, params, query}) =>
      getCalendar(dependencies, {caller, businessId: params.id, ...query}),
  },
  {
    method: 'get',
    path: '/businesses/{id}/unassigned-appointments',
    operationId: 'listUnassignedAppointments',
    summary:
      "List former staff's upcoming appointments for the owner to reassign",
    params: idParamsSchema,
    query: createPageQuerySchema(),
    response: createPageSchema(appointmentSchema),
    handle: (dependencies, {caller, params, query}) =>
      listUnassignedAppointments(dependencies, {
        caller,
        businessId: params.id,
        ...query,
      }),
  },
  {
    method: 'post',
    path: '/blocks',
    operationId: 'createBlock',
    summary: "Block time on a staff member's calendar",
    body: blockCreationSchema,
    response: blockDetailSchema,
    status: 201,
    handle: (dependencies, {caller, body}) =>
      createBlock(dependencies, {caller, ...body}),
  },
  {
    method: 'get',
    path: '/blocks/{id}',
    operationId: 'getBlock',
    summary: 'Get a block and the appointments that it covers',
    params: idParamsSchema,
    response: blockDetailSchema,
    handle: (dependencies, {caller, params}) =>
      getBlock(dependencies, {caller, blockId: params.id}),
  },
  {
    method: 'patch',
    path: '/blocks/{id}',
    operationId: 'updateBlock',
    summary: "Change a block's time or note",
    params: idParamsSchema,
    body: blockUpdateSchema,
    response: blockDetailSchema,
    handle: (dependencies, {caller, params, body}) =>
      updateBlock(dependencies, {caller, blockId: params.id, ...body}),
  },
  {
    method: 'delete',
    path: '/blocks/{id}',
    operationId: 'deleteBlock',
    summary: 'Delete a block',
    params: idParamsSchema,
    handle: (dependencies, {caller, params}) =>
      deleteBlock(dependencies, {caller, blockId: params.id}),
  },
];
