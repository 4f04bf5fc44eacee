import {HTTPException} from 'hono/http-exception';

import {ApiError, UnavailableError, ValidationError} from './errors.js';
import {
  FOREIGN_KEY_VIOLATION,
  hasSqlState,
  isDatabaseUnavailable,
} from '../db/errors.js';

function convertToApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  // Hono throws HTTPException for a body that is not JSON.
  if (error instanceof HTTPException && error.status < 500) {
    return new ValidationError(
      {body: 'invalid_json'},
      'body must be valid application/json',
    );
  }
  // A referenced row was deleted between its check and the write.
  if (hasSqlState(error, FOREIGN_KEY_VIOLATION)) {
    return new ApiError(
      404,
      'not_found',
      'A referenced record no longer exists',
    );
  }
  if (isDatabaseUnavailable(error)) {
    return new UnavailableError('database', error);
  }
  return new ApiError(500, 'internal_error', 'Internal server error');
}

/** Logs a server-side failure, and returns the ApiError to send for `error`. */
export function reportError(logger, error, logFields) {
  const apiError = convertToApiError(error);
  if (apiError.status >= 500) {
    logger.error({error, ...logFields}, 'Request failed');
  }
  return apiError;
}

export function createErrorHandler(logger) {
  return (error, context) => {
    const {method, path} = context.req;
    const apiError = reportError(logger, error, {method, path});
    if (apiError.retryAfterSeconds) {
      context.header('Retry-After', String(apiError.retryAfterSeconds));
    }
    return context.json({error: apiError}, apiError.status);
  };
}
