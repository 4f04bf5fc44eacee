import {readStoredValue, writeStoredValue} from '../../api/deviceStorage';

/** Resolves to a store for useSyncExternalStore, whose state is kept in deviceStorage under `key`. */
export async function loadPersistentStore(key, defaultState) {
  let state = (await readStoredValue(key)) ?? defaultState;
  let isClosed = false;
  const listeners = new Set();

  return {
    getState: () => state,
    updateState(getNextState) {
      if (!isClosed) {
        state = getNextState(state);
        writeStoredValue(key, state);
        listeners.forEach(listener => listener());
      }
    },
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Empties the state and ignores later updates, which would outlive the session. */
    close() {
      isClosed = true;
      state = defaultState;
    },
  };
}
