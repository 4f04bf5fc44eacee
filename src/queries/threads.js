import {useQuery, useQueryClient} from '@tanstack/react-query';

import {QUERY_KEYS} from './queryKeys';
import {refreshQueries} from './refreshQueries';
import {usePaginatedQuery} from './usePaginatedQuery';
import {apiClient} from '../api/client';

/** @typedef {import('../api/schema').components['schemas']['Thread']} Thread */

const LIST_KEY = [QUERY_KEYS.threads, 'list'];

/** Pages of ThreadSummary, the latest message first. */
export function useThreadListQuery(queryOptions) {
  return usePaginatedQuery({
    queryKey: LIST_KEY,
    path: '/threads',
    meta: {isPersisted: true, isEssential: true},
    ...queryOptions,
  });
}

export function refreshThreadList(queryClient) {
  refreshQueries(queryClient, LIST_KEY);
  refreshQueries(queryClient, [QUERY_KEYS.unreadCounts]);
}

function findListedThread(queryClient, {threadId, userId}) {
  const summary = queryClient
    .getQueryData(LIST_KEY)
    ?.pages.flatMap(page => page.items)
    .find(({id, otherMember}) => id === threadId || otherMember.id === userId);
  return (
    summary && {
      ...summary,
      canMessage: true,
      isBlocked: false,
      nextAppointment: null,
    }
  );
}

/**
 * The thread `threadId`, or the one with `userId`, which is created if there is
 * none. Starts from the list's copy, so that it opens at once and offline.
 */
export function useThreadQuery({threadId, userId}) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [QUERY_KEYS.threads, threadId ?? {userId}],
    /** @returns {Promise<Thread>} */
    queryFn({queryKey, signal}) {
      const id = threadId ?? queryClient.getQueryData(queryKey)?.id;
      return id
        ? apiClient.get(`/threads/${id}`, {signal})
        : apiClient.post('/threads', {userId}, {signal});
    },
    initialData: () => findListedThread(queryClient, {threadId, userId}),
    staleTime: 0,
    meta: {isPersisted: true},
  });
}
