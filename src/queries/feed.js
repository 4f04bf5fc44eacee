import {onlineManager} from '@tanstack/react-query';

import {QUERY_KEYS} from './queryKeys';
import {usePaginatedQuery} from './usePaginatedQuery';
import {MINUTE_MS} from '../format/time';

const FEED_STALE_TIME_MS = 10 * MINUTE_MS;
const FEED_KEY_PREFIX = [QUERY_KEYS.posts, 'feed'];

// A refetch takes a request for each loaded page, and newer posts can push the
// visible one off the last page. So only a single page refetches automatically.
function hasMultiplePages(query) {
  return query.state.data?.pages.length > 1;
}

/** `data` is a list of Post. `category` is null for the whole feed, which opens offline. */
export function useFeedQuery(category) {
  return usePaginatedQuery({
    queryKey: [...FEED_KEY_PREFIX, category],
    path: '/feed',
    params: {category},
    staleTime: query =>
      hasMultiplePages(query) ? Infinity : FEED_STALE_TIME_MS,
    refetchOnReconnect: query => !hasMultiplePages(query) && 'always',
    meta: {isPersisted: category === null},
  });
}

/** Each feed of a single page refetches when its screen is next focused. */
export function markFeedsStale(queryClient) {
  queryClient.invalidateQueries({
    queryKey: FEED_KEY_PREFIX,
    predicate: query => !hasMultiplePages(query),
    refetchType: 'none',
  });
}

/** Reduces each longer feed to a stale first page. Offline it keeps the pages, which could not load again. */
export function truncateFeeds(queryClient) {
  if (!onlineManager.isOnline()) {
    return;
  }
  const feeds = queryClient.getQueriesData({
    queryKey: FEED_KEY_PREFIX,
    predicate: hasMultiplePages,
  });
  for (const [queryKey, {pages, pageParams}] of feeds) {
    queryClient.setQueryData(queryKey, {
      pages: pages.slice(0, 1),
      pageParams: pageParams.slice(0, 1),
    });
    queryClient.invalidateQueries({queryKey, refetchType: 'none'});
  }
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
