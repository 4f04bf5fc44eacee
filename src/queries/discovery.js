import {hashKey, keepPreviousData, useQuery} from '@tanstack/react-query';

import {QUERY_KEYS} from './queryKeys';
import {usePaginatedQuery} from './usePaginatedQuery';
import {apiClient} from '../api/client';

function useNearbyListQuery(path, {location, ...criteria}, {isPersisted}) {
  const {source, lat, lng} = location;
  const listKey = [QUERY_KEYS.discovery, path, source, criteria];
  return usePaginatedQuery({
    queryKey: [...listKey, {lat, lng}],
    path,
    params: {...criteria, lat, lng},
    // When only the phone's position has changed, its last list stays while the next loads.
    placeholderData: (previousData, previousQuery) =>
      source === 'device' &&
      hashKey(previousQuery?.queryKey.slice(0, -1)) === hashKey(listKey)
        ? previousData
        : undefined,
    meta: {isPersisted},
  });
}

/**
 * `search` is DiscoveryFilters with an optional `category`, `q` and `limit`. Items are
 * {@link import('../api/schema').components['schemas']['BusinessCard']}.
 */
export function useNearbyBusinessesQuery(search, {isPersisted = false} = {}) {
  return useNearbyListQuery('/businesses', search, {isPersisted});
}

/** Items are {@link import('../api/schema').components['schemas']['TrendingPost']}. */
export function useTrendingPostsQuery({location, radiusKm, category}) {
  return useNearbyListQuery(
    '/trending-posts',
    {location, radiusKm, category},
    {isPersisted: !category},
  );
}

/** Idle while `q` is empty. */
export function useSearchSuggestionsQuery({location: {lat, lng}, radiusKm, q}) {
  const params = {lat, lng, radiusKm, q};
  return useQuery({
    queryKey: [QUERY_KEYS.discovery, 'suggestions', params],
    /** @returns {Promise<import('../api/schema').components['schemas']['SearchSuggestions']>} */
    queryFn: ({signal}) =>
      apiClient.get('/search-suggestions', {params, signal}),
    enabled: q !== '',
    placeholderData: keepPreviousData,
  });
}
