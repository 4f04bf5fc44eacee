import {DrizzleQueryError} from 'drizzle-orm';
import {pino} from 'pino';

/** Omits query parameters and row values, which contain users' data. */
function serializeError(error) {
  if (error instanceof DrizzleQueryError) {
    return {...serializeError(error.cause), query: error.query};
  }
  const {name, code, message, stack} = error;
  return {
    name,
    code,
    message,
    stack,
    cause: error.cause && serializeError(error.cause),
  };
}

/** Log errors under the `error` key: `logger.warn({error}, 'message')`. */
export function createLogger(level) {
  return pino({level, serializers: {error: serializeError}});
}
