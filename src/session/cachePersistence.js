import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';

import {readStoredSession} from './storedSession';
import {deviceStorage} from '../api/deviceStorage';

// Increment when a persisted response changes shape. The old cache is then refetched.
const CACHE_VERSION = 1;
const MAX_PERSISTED_PAGE_COUNT = 2;
// At 3 UTF-8 bytes a character, this stays under Android's 2 MB row limit.
export const MAX_CACHE_LENGTH = 650_000;

function trimQuery(query) {
  const {data} = query.state;
  const trimmedData = data.pages
    ? {
        pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
      }
    : data;
  // Data outlives a failed refetch, and is refetched when next displayed.
  return {
    ...query,
    state: {
      ...query.state,
      data: trimmedData,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function compareByPriority(first, second) {
  return (
    Boolean(second.meta.isEssential) - Boolean(first.meta.isEssential) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** Keeps the queries that fit: those with `meta.isEssential` first, then the most recent. */
function serializeCache(persistedClient) {
  const queries = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of persistedClient.clientState.queries
    .map(trimQuery)
    .sort(compareByPriority)) {
    const {length} = JSON.stringify(query);
    if (length <= remainingLength) {
      queries.push(query);
      remainingLength -= length;
    }
  }
  return JSON.stringify({
    ...persistedClient,
    clientState: {queries, mutations: []},
  });
}

function createSessionStorage(sessionId) {
  return {
    getItem: key => deviceStorage.getItem(key),
    removeItem: key => deviceStorage.removeItem(key),
    async setItem(key, value) {
      // Writes are throttled, so one can arrive after its session has ended.
      const storedSession = await readStoredSession();
      if (storedSession && storedSession.id === sessionId) {
        await deviceStorage.setItem(key, value);
      }
    },
  };
}

export function createPersistOptions(sessionId) {
  return {
    persister: createAsyncStoragePersister({
      key: 'queryCache',
      storage: createSessionStorage(sessionId),
      serialize: serializeCache,
    }),
    buster: `${CACHE_VERSION}:${sessionId}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        Boolean(query.meta?.isPersisted && query.state.data),
    },
  };
}
