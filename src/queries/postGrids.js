import {QUERY_KEYS} from './queryKeys';
import {usePaginatedQuery} from './usePaginatedQuery';

/** @typedef {import('../api/schema').components['schemas']['PostSummary']} PostSummary */

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<PostSummary[]>} */
function usePostGridQuery(path, queryOptions) {
  return usePaginatedQuery({
    queryKey: [QUERY_KEYS.posts, 'grid', path],
    path,
    ...queryOptions,
  });
}

export function useUserPostsQuery(userId, queryOptions) {
  return usePostGridQuery(`/users/${userId}/posts`, queryOptions);
}

export function useTaggedPostsQuery(userId, queryOptions) {
  return usePostGridQuery(`/users/${userId}/tagged-posts`, queryOptions);
}

export function useBusinessPostsQuery(businessId, queryOptions) {
  return usePostGridQuery(`/businesses/${businessId}/posts`, queryOptions);
}
