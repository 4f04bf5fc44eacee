import {ApiError} from '../../api/client';

/** Staff choose any time, so for them slot_unavailable means an overlap rather than a lost race. */
export function rethrowAsOverlap(error) {
  throw error.code === 'slot_unavailable'
    ? new ApiError({
        code: 'calendar_overlap',
        message: error.message,
        status: error.status,
      })
    : error;
}
