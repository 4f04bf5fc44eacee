import {LIMITS} from '../limits.js';
import {errorSchema} from './schemas.js';

function describeJson(schema) {
  return schema && {'application/json': {schema}};
}

function describeBody(schema) {
  // A body whose fields are all optional may be omitted, and then reads as {}.
  return (
    schema && {
      required: !schema.safeParse({}).success,
      content: describeJson(schema),
    }
  );
}

export function describeRoute(route) {
  const {method, path, operationId, summary, params, query, body, openApi} =
    route;
  const successResponses = openApi?.responses ?? {
    [route.status]: {
      description: 'Success',
      content: describeJson(route.response),
    },
  };
  return {
    method,
    path,
    operationId,
    summary,
    security: route.access === 'public' ? [] : [{sessionToken: []}],
    request: {params, query, body: describeBody(body)},
    ...openApi,
    responses: {
      ...successResponses,
      default: {description: 'Error', content: describeJson(errorSchema)},
    },
  };
}

export function buildOpenApiDocument(app) {
  app.openAPIRegistry.registerComponent('securitySchemes', 'sessionToken', {
    type: 'http',
    scheme: 'bearer',
  });
  return app.getOpenAPI31Document({
    openapi: '3.1.0',
    info: {title: 'Preen API', version: '1.0.0'},
    'x-limits': LIMITS,
  });
}
