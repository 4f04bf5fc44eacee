import {createTestAppointment, createTestService} from './factories.js';
import {fetchBody, sendRequest} from './requests.js';
import {TEST_START_TIME} from './testServer.js';
import {DAY_MS} from '../../src/time.js';

/** A completed appointment, `daysAgo` days before the test's start time. */
export async function createPastAppointment({
  service,
  daysAgo = 1,
  ...columns
} = {}) {
  return createTestAppointment({
    service: service ?? (await createTestService()),
    start: Date.parse(TEST_START_TIME) - daysAgo * DAY_MS,
    status: 'completed',
    ...columns,
  });
}

export function postReview(
  appointment,
  {user = appointment.client, rating = 5, body} = {},
) {
  return sendRequest('POST', `/bookings/${appointment.id}/review`, {
    user,
    body: {rating, body},
  });
}

/** A review of a new past appointment, with that `appointment`. */
export async function createTestReview({rating, body, ...columns} = {}) {
  const appointment = await createPastAppointment(columns);
  const response = await postReview(appointment, {rating, body});
  return {...response.body, appointment};
}

export function postReply(review, {user, body = 'Thank you!'}) {
  return sendRequest('POST', `/reviews/${review.id}/reply`, {
    user,
    body: {body},
  });
}

export function fetchReviewPage(
  business,
  {user = business.owner, ...query} = {},
) {
  return fetchBody(user, `/businesses/${business.id}/reviews`, query);
}
