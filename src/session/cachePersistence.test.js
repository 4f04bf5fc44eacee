import {QueryClient} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import {createPersistOptions, MAX_CACHE_LENGTH} from './cachePersistence';
import {startStoredSession} from './storedSession';
import {deviceStorage} from '../api/deviceStorage';

const PERSISTED = {isPersisted: true};
let session;

beforeEach(async () => {
  session = await startStoredSession({token: 'token', hasProfile: true});
});

function createClient() {
  return new QueryClient({defaultOptions: {queries: {gcTime: Infinity}}});
}

/** Saves `queries`, each more recent than the one before. */
async function saveQueries(queries) {
  const queryClient = createClient();
  queries.forEach(({name, data = {}, meta = PERSISTED, state}, index) => {
    const query = queryClient
      .getQueryCache()
      .build(queryClient, {queryKey: [name], meta});
    query.setState({
      status: 'success',
      data,
      dataUpdatedAt: index + 1,
      ...state,
    });
  });
  await persistQueryClientSave({
    queryClient,
    ...createPersistOptions(session.id),
  });
}

async function restoreQueries(sessionId = session.id) {
  const queryClient = createClient();
  await persistQueryClientRestore({
    queryClient,
    ...createPersistOptions(sessionId),
  });
  return Object.fromEntries(queryClient.getQueriesData({}));
}

it('restores only the queries marked as persisted', async () => {
  await saveQueries([{name: 'threads'}, {name: 'slots', meta: {}}]);

  expect(await restoreQueries()).toEqual({threads: {}});
});

it('keeps data whose last refetch failed', async () => {
  await saveQueries([
    {name: 'threads', state: {status: 'error', error: new Error('network')}},
  ]);

  expect(await restoreQueries()).toEqual({threads: {}});
});

it('keeps the first two pages of a list', async () => {
  await saveQueries([
    {name: 'posts', data: {pages: [1, 2, 3], pageParams: [null, 'a', 'b']}},
  ]);

  expect(await restoreQueries()).toEqual({
    posts: {pages: [1, 2], pageParams: [null, 'a']},
  });
});

it('drops the oldest query that is not essential when the cache is full', async () => {
  const data = 'x'.repeat(MAX_CACHE_LENGTH * 0.4);

  await saveQueries([
    {name: 'currentUser', data, meta: {...PERSISTED, isEssential: true}},
    {name: 'older', data},
    {name: 'newer', data},
  ]);

  expect(Object.keys(await restoreQueries())).toEqual(['currentUser', 'newer']);
});

it("restores nothing of another session's cache", async () => {
  await saveQueries([{name: 'threads'}]);

  expect(await restoreQueries('another-session')).toEqual({});
});

it('writes nothing after sign-out', async () => {
  await deviceStorage.clear();

  await saveQueries([{name: 'threads'}]);

  expect(await deviceStorage.getAllKeys()).toEqual([]);
});
