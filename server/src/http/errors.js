/**
 * An expected failure. `code` is the stable value that the app maps to its own
 * text. `fields` maps the path of each invalid input to a code.
 */
export class ApiError extends Error {
  constructor(status, code, message, {fields, retryAfterSeconds, cause} = {}) {
    super(message, {cause});
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  toJSON() {
    const {code, message, fields, retryAfterSeconds} = this;
    return {code, message, fields, retryAfterSeconds};
  }
}

/** The record does not exist, or the caller may not see it. */
export class NotFoundError extends ApiError {
  constructor(entityName, id) {
    super(404, 'not_found', `${entityName} ${id} not found`);
  }
}

/** The caller may see the record but may not change it. */
export class ForbiddenError extends ApiError {
  constructor(message) {
    super(403, 'forbidden', message);
  }
}

export class ConflictError extends ApiError {
  constructor(code, message) {
    super(409, code, message);
  }
}

export class ValidationError extends ApiError {
  constructor(fields, message) {
    super(422, 'invalid_input', message, {fields});
  }
}

export class TooManyRequestsError extends ApiError {
  constructor(code, retryAfterMs) {
    const retryAfterSeconds = Math.ceil(retryAfterMs / 1000);
    super(429, code, `Limit exceeded; retry after ${retryAfterSeconds} s`, {
      retryAfterSeconds,
    });
  }
}

/** A service that the request depends on failed. The caller may retry. */
export class UnavailableError extends ApiError {
  constructor(serviceName, cause) {
    super(
      503,
      `${serviceName}_unavailable`,
      `The ${serviceName} service is unavailable`,
      {cause},
    );
  }
}

/** A refinement sets its field code with `params: {code}`. */
export function convertZodError(zodError) {
  const issues = zodError.issues.map(issue => ({
    path: issue.path.join('.') || 'body',
    code: issue.params?.code ?? issue.code,
    message: issue.message,
  }));
  return new ValidationError(
    Object.fromEntries(issues.map(({path, code}) => [path, code])),
    issues.map(({path, message}) => `${path}: ${message}`).join('; '),
  );
}
