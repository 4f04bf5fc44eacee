import {expect, it} from 'vitest';

import {createTestUser} from '../support/factories.js';
import {countPushTokens, registerPushToken} from '../support/notifications.js';
import {
  countStatuses,
  sendConcurrently,
  sendRequest,
} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

it('moves a token to the user who registered it last', async () => {
  const [first, second] = [await createTestUser(), await createTestUser()];

  await registerPushToken(first, {token: 'installation'});
  await registerPushToken(second, {token: 'installation'});

  expect([await countPushTokens(first), await countPushTokens(second)]).toEqual(
    [0, 1],
  );
});

it('accepts concurrent registrations of one token', async () => {
  const users = await sendConcurrently(8, () => createTestUser());

  const responses = await Promise.all(
    users.map(user => registerPushToken(user, {token: 'installation'})),
  );

  expect(countStatuses(responses)).toEqual({204: 8});
});

it('deletes the token of the session', async () => {
  const user = await createTestUser();
  await registerPushToken(user, {timezone: undefined});
  expect(await countPushTokens(user)).toBe(1);

  await sendRequest('DELETE', '/me/push-token', {user});

  expect(await countPushTokens(user)).toBe(0);
});
