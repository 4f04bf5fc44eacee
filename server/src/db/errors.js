import {DrizzleQueryError} from 'drizzle-orm';

export const FOREIGN_KEY_VIOLATION = '23503';
export const DEADLOCK_DETECTED = '40P01';

export function unwrapQueryError(error) {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function hasSqlState(error, sqlState) {
  return unwrapQueryError(error).code === sqlState;
}

export function isConstraintViolation(error, constraintName) {
  return unwrapQueryError(error).constraint === constraintName;
}
