import {useQuery} from '@tanstack/react-query';

import {QUERY_KEYS} from './queryKeys';
import {usePaginatedQuery} from './usePaginatedQuery';
import {apiClient} from '../api/client';

export function useUserQuery(userId) {
  return useQuery({
    queryKey: [QUERY_KEYS.users, userId],
    /** @returns {Promise<import('../api/schema').components['schemas']['User']>} */
    queryFn: ({signal}) => apiClient.get(`/users/${userId}`, {signal}),
  });
}

/** Searches people by handle or name. Idle while `searchText` is blank. */
export function useUserSearchQuery(searchText) {
  const q = searchText.trim();
  return usePaginatedQuery({
    queryKey: [QUERY_KEYS.users, 'search', q],
    path: '/users',
    params: {q},
    enabled: q !== '',
  });
}
