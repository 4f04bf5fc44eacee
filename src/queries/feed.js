import {useQueryClient} from '@tanstack/react-query';

import {QUERY_KEYS} from './queryKeys';
import {usePaginatedQuery} from './usePaginatedQuery';
import {MINUTE_MS} from '../format/time';

// A refetch takes a request for each loaded page, so a short absence causes none.
const FEED_STALE_TIME_MS = 10 * MINUTE_MS;

export const FEED_KEY_PREFIX = [QUERY_KEYS.posts, 'feed'];

function getFeedKey(category) {
  return [...FEED_KEY_PREFIX, category];
}

/** `data` is a list of Post. `category` is null for the whole feed, which opens offline. */
export function useFeedQuery(category) {
  return usePaginatedQuery({
    queryKey: getFeedKey(category),
    path: '/feed',
    params: {category},
    staleTime: FEED_STALE_TIME_MS,
    meta: {isPersisted: category === null},
  });
}

/** Returns a function that keeps only the first page, so that a refetch takes one request. */
export function useFeedTruncation(category) {
  const queryClient = useQueryClient();
  return () =>
    queryClient.setQueryData(
      getFeedKey(category),
      data =>
        data && {
          pages: data.pages.slice(0, 1),
          pageParams: data.pageParams.slice(0, 1),
        },
    );
}

/** `data` is a list of UserListItem. */
export function useSuggestedUsersQuery({isEnabled}) {
  return usePaginatedQuery({
    queryKey: [QUERY_KEYS.users, 'suggested'],
    path: '/feed/suggested-users',
    enabled: isEnabled,
    staleTime: FEED_STALE_TIME_MS,
    meta: {isPersisted: true},
  });
}
