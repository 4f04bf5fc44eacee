import {v4 as generateUuid} from 'uuid';

import {
  deviceStorage,
  readStoredValue,
  writeStoredValue,
} from '../api/deviceStorage';

const SESSION_KEY = 'session';

/** Resolves to `{id, token, hasProfile}`, or null when signed out. */
export function readStoredSession() {
  return readStoredValue(SESSION_KEY);
}

export function writeStoredSession({id, token, hasProfile}) {
  return writeStoredValue(SESSION_KEY, {id, token, hasProfile});
}

/** Stores a new session in place of everything that the previous one left. */
export async function startStoredSession({token, hasProfile}) {
  const session = {id: generateUuid(), token, hasProfile};
  await deviceStorage.clear();
  await writeStoredSession(session);
  return session;
}
