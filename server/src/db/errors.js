import {DrizzleQueryError} from 'drizzle-orm';

export const FOREIGN_KEY_VIOLATION = '23503';
export const DEADLOCK_DETECTED = '40P01';

// Connection exceptions, a server that is stopping or starting, and too many connections.
const UNAVAILABLE_SQL_STATE_PATTERN = /^(0800.|57P0.|53300)$/;
const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
// The errors that pg creates itself have no code.
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect|Query read timeout)/;

export function unwrapQueryError(error) {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function hasSqlState(error, sqlState) {
  return unwrapQueryError(error).code === sqlState;
}

/** Gateways wrap their own network errors, so an unwrapped one is the database's. */
export function isDatabaseUnavailable(error) {
  const {code, message} = unwrapQueryError(error);
  return (
    UNAVAILABLE_SQL_STATE_PATTERN.test(code) ||
    NETWORK_ERROR_CODES.includes(code) ||
    CONNECTION_MESSAGE_PATTERN.test(message)
  );
}

export function isConstraintViolation(error, constraintName) {
  return unwrapQueryError(error).constraint === constraintName;
}
