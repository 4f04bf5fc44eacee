import axios from 'axios';

export const REQUEST_TIMEOUT_MS = 15_000;

/**
 * A failed request. `code` is the server's, or 'timeout', 'network' or
 * 'cancelled' when there was no response, in which case `status` is undefined.
 */
export class ApiError extends Error {
  constructor({code, message, status, fields, retryAfterSeconds}) {
    super(message);
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

const TRANSPORT_ERROR_CODES = {
  ECONNABORTED: 'timeout',
  ETIMEDOUT: 'timeout',
  ERR_CANCELED: 'cancelled',
};

function convertAxiosError({code, message, response}) {
  if (!response) {
    return new ApiError({
      code: TRANSPORT_ERROR_CODES[code] ?? 'network',
      message,
    });
  }
  // A proxy's error page has no `error` object.
  return new ApiError({
    code: 'internal_error',
    message,
    ...response.data?.error,
    status: response.status,
  });
}

/** True if the server has revoked the session. A network failure never is. */
export function isSessionRejection(error) {
  return (
    error?.code === 'unauthenticated' || error?.code === 'account_suspended'
  );
}

/** Resolves to the response body and rejects with an ApiError. */
export const apiClient = axios.create({timeout: REQUEST_TIMEOUT_MS});

let credentials = null;

export function setApiUrl(apiUrl) {
  apiClient.defaults.baseURL = apiUrl;
}

/** @param {?{token: string, onRejected?: Function}} nextCredentials */
export function setCredentials(nextCredentials) {
  credentials = nextCredentials;
}

function getAuthorizationHeader() {
  return `Bearer ${credentials.token}`;
}

apiClient.interceptors.request.use(request => {
  if (credentials) {
    request.headers.Authorization = getAuthorizationHeader();
  }
  return request;
});

apiClient.interceptors.response.use(
  response => response.data,
  axiosError => {
    const error = convertAxiosError(axiosError);
    // A late response to the previous session's request must not end this one.
    const isCurrentSession =
      credentials &&
      axiosError.config?.headers.Authorization === getAuthorizationHeader();
    if (isCurrentSession && isSessionRejection(error)) {
      credentials.onRejected?.(error);
    }
    throw error;
  },
);
