import {createReport} from './createReport.js';
import {reportCreationSchema, reportSchema} from './schemas.js';

export const safetyRoutes = [
  {
    method: 'post',
    path: '/reports',
    operationId: 'createReport',
    summary: 'Report content or a user to the operator',
    body: reportCreationSchema,
    response: reportSchema,
    status: 201,
    handle: (dependencies, {caller, body}) =>
      createReport(dependencies, {caller, ...body}),
  },
];
