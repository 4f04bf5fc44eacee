import {sendRequest} from './requests.js';

/** 3 hours after TEST_START_TIME, so past the refund deadline. */
export const NON_REFUNDABLE_START = '2027-03-01T15:00:00Z';
export const REFUNDABLE_START = '2027-03-05T15:00:00Z';

export function deleteMe(user, query) {
  return sendRequest('DELETE', '/me', {user, query});
}
