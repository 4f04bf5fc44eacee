import {QUERY_KEYS} from './queryKeys';
import {usePaginatedQuery} from './usePaginatedQuery';

/**
 * @param {'followers' | 'following'} relation
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult<import('../api/schema').components['schemas']['UserListItem'][]>}
 */
export function useFollowListQuery(userId, relation) {
  return usePaginatedQuery({
    queryKey: [QUERY_KEYS.follows, userId, relation],
    path: `/users/${userId}/${relation}`,
  });
}
