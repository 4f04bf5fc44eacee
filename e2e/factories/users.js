import {randomUUID} from 'node:crypto';

/** A new user, with the `login` that signs them in. */
export async function createUser(
  server,
  {
    role = 'client',
    displayName = 'Kim Lee',
    handle = `user_${randomUUID().slice(0, 8)}`,
  } = {},
) {
  const login = `${handle}@example.com`;
  const user = await server.sendRequest('POST', '/me', {
    login,
    body: {role, displayName, handle},
  });
  return {...user, login};
}

/** An existing user with their `business`, and the `login` that signs them in. */
export async function fetchUser(server, login) {
  return {...(await server.sendRequest('GET', '/me', {login})), login};
}

export function followUser(server, {login}, followedUser) {
  return server.sendRequest('PUT', `/users/${followedUser.id}/follow`, {login});
}

export function blockUser(server, {login}, blockedUser) {
  return server.sendRequest('PUT', `/user-blocks/${blockedUser.id}`, {login});
}
