import {ApiError, UnavailableError} from '../../http/errors.js';

export class UnsupportedMediaError extends ApiError {
  constructor(message, cause) {
    super(415, 'unsupported_media', message, {cause});
  }
}

export class MediaLimitError extends ApiError {
  /** @param {'photo_too_large' | 'video_too_large' | 'video_too_long'} code */
  constructor(code, message) {
    super(413, code, message);
  }
}

/**
 * Returns the ApiError for a failure while parsing a file. A failed system call,
 * such as a write to a full disk, is an outage. Otherwise `inputError` applies.
 */
export function classifyParseError(error, inputError) {
  if (error instanceof ApiError) {
    return error;
  }
  return error.syscall ? new UnavailableError('storage', error) : inputError;
}
