import {createService, updateService} from './saveService.js';
import {
  serviceCreationSchema,
  serviceSchema,
  serviceUpdateSchema,
} from './schemas.js';
import {idParamsSchema} from '../../http/schemas.js';

export const serviceRoutes = [
  {
    method: 'post',
    path: '/businesses/{id}/services',
    operationId: 'createService',
    summary: "Add a service to the caller's business",
    params: idParamsSchema,
    body: serviceCreationSchema,
    response: serviceSchema,
    status: 201,
    handle: (dependencies, {caller, params, body}) =>
      createService(dependencies, {caller, businessId: params.id, ...body}),
  },
  {
    method: 'patch',
    path: '/services/{id}',
    operationId: 'updateService',
    summary: 'Change, deactivate or reactivate a service',
    params: idParamsSchema,
    body: serviceUpdateSchema,
    response: serviceSchema,
    handle: (dependencies, {caller, params, body}) =>
      updateService(dependencies, {caller, serviceId: params.id, ...body}),
  },
];
