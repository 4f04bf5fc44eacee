import {listSlots} from './listSlots.js';
import {slotListSchema, slotQuerySchema} from './schemas.js';
import {idParamsSchema} from '../../http/schemas.js';

export const slotRoutes = [
  {
    method: 'get',
    path: '/services/{id}/slots',
    operationId: 'listSlots',
    summary: 'List the start times at which a service can be booked',
    params: idParamsSchema,
    query: slotQuerySchema,
    response: slotListSchema,
    handle: (dependencies, {params, query}) =>
      listSlots(dependencies, {serviceId: params.id, ...query}),
  },
];
