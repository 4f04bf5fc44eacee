import {getBusiness} from './getBusiness.js';
import {createBusiness, updateBusiness} from './saveBusiness.js';
import {
  businessCreationSchema,
  businessQuerySchema,
  businessSchema,
  businessUpdateSchema,
} from './schemas.js';
import {idParamsSchema} from '../../http/schemas.js';

export const businessRoutes = [
  {
    method: 'post',
    path: '/businesses',
    operationId: 'createBusiness',
    summary: "Create the calling professional's business",
    body: businessCreationSchema,
    response: businessSchema,
    status: 201,
    handle: (dependencies, {caller, body}) =>
      createBusiness(dependencies, {caller, ...body}),
  },
  {
    method: 'get',
    path: '/businesses/{id}',
    operationId: 'getBusiness',
    summary: "Get a business's profile, with its services and staff",
    params: idParamsSchema,
    query: businessQuerySchema,
    response: businessSchema,
    handle: (dependencies, {caller, params, query}) =>
      getBusiness(dependencies, {caller, businessId: params.id, ...query}),
  },
  {
    method: 'patch',
    path: '/businesses/{id}',
    operationId: 'updateBusiness',
    summary: "Change the settings of the caller's business",
    params: idParamsSchema,
    body: businessUpdateSchema,
    response: businessSchema,
    handle: (dependencies, {caller, params, body}) =>
      updateBusiness(dependencies, {caller, businessId: params.id, ...body}),
  },
];
