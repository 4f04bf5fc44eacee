import {apiClient, setCredentials} from './client';
import {getErrorMessage} from './errorMessages';
import {
  buildErrorResponse,
  mockRoute,
  NETWORK_FAILURE,
  TIMEOUT_FAILURE,
} from '../../test/mockApi';

const UNAUTHENTICATED = buildErrorResponse(401, 'unauthenticated');

function requestProfile() {
  return apiClient.get('/me').catch(error => error);
}

it.each([
  ['a 401', UNAUTHENTICATED, 1],
  ['a network failure', NETWORK_FAILURE, 0],
  ['a timeout', TIMEOUT_FAILURE, 0],
  ['a 503', buildErrorResponse(503, 'database_unavailable'), 0],
])(
  'reports %s as a rejected session only if the server revoked it',
  async (description, failure, expectedCallCount) => {
    const onRejected = jest.fn();
    setCredentials({token: 'token', onRejected});
    mockRoute('GET /me', failure);

    await requestProfile();

    expect(onRejected).toHaveBeenCalledTimes(expectedCallCount);
  },
);

it("ignores a 401 for the previous session's request", async () => {
  const onRejected = jest.fn();
  setCredentials({token: 'previous'});
  mockRoute('GET /me', () => {
    setCredentials({token: 'current', onRejected});
    return UNAUTHENTICATED;
  });

  await requestProfile();

  expect(onRejected).not.toHaveBeenCalled();
});

it('gives an unknown error code the general message', async () => {
  mockRoute('GET /me', buildErrorResponse(409, 'unknown_code'));

  expect(getErrorMessage(await requestProfile())).toBe(
    'Something went wrong. Please try again.',
  );
});
