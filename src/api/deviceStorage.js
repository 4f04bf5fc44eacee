import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** Holds the session, the cache, drafts and preferences. Sign-out clears all of it. */
export const deviceStorage = createAsyncStorage('preen');

/** Resolves to null if `key` has no value. */
export async function readStoredValue(key) {
  return JSON.parse(await deviceStorage.getItem(key));
}

export function writeStoredValue(key, value) {
  return deviceStorage.setItem(key, JSON.stringify(value));
}
