import {bodyLimit} from 'hono/body-limit';

import {LIMITS} from '../limits.js';
import {authenticateToken, readBearerToken} from './authentication.js';
import {ApiError} from './errors.js';
import {describeRoute} from './openApi.js';

/**
 * @typedef {object} Route
 * @property {string} method
 * @property {string} path An OpenAPI path, such as `/posts/{id}`.
 * @property {string} operationId
 * @property {string} summary
 * @property {'public' | 'session' | 'profile'} [access] Defaults to 'profile'.
 * @property {object} [params] Zod schema of the path parameters.
 * @property {object} [query] Zod schema of the query string.
 * @property {object} [body] Zod schema of the JSON body.
 * @property {object} [response] Zod schema of the result. Without it, 204.
 * @property {number} [status] The success status, if not 200 or 204.
 * @property {object} [openApi] `requestBody` and `responses` that are not JSON.
 * @property {Function} handle Takes the dependencies and
 *   `{caller, params, query, body, context}`. Returns the result or a Response.
 */

const limitBodyStream = bodyLimit({
  maxSize: LIMITS.maxJsonBytes,
  onError() {
    throw new ApiError(
      413,
      'body_too_large',
      `body exceeds ${LIMITS.maxJsonBytes} bytes`,
    );
  },
});

// bodyLimit converts the request to a web stream, which a small declared length makes needless.
function limitJsonBody(context, next) {
  return Number(context.req.header('Content-Length')) <= LIMITS.maxJsonBytes
    ? next()
    : limitBodyStream(context, next);
}

function createCallerMiddleware({db, rateLimiter}, {access, method}) {
  return async (context, next) => {
    const caller = await authenticateToken(db, {
      token: readBearerToken(context),
      access,
    });
    if (method !== 'get') {
      await rateLimiter.consumePoint('writesPerUser', caller.accountId);
    }
    context.set('caller', caller);
    await next();
  };
}

/** @param {Route} definition */
export function mountRoute(app, dependencies, definition) {
  const route = {
    access: 'profile',
    status: definition.response ? 200 : 204,
    ...definition,
  };
  const middleware = [];
  if (route.access !== 'public') {
    middleware.push(createCallerMiddleware(dependencies, route));
  }
  if (route.body) {
    middleware.push(limitJsonBody);
  }

  app.openapi({...describeRoute(route), middleware}, async context => {
    const result = await route.handle(dependencies, {
      caller: context.get('caller'),
      params: context.req.valid('param'),
      query: context.req.valid('query'),
      body: context.req.valid('json'),
      context,
    });
    if (result instanceof Response) {
      return result;
    }
    return route.response
      ? context.json(result, route.status)
      : context.body(null, route.status);
  });
}
