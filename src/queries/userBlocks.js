import {useMutation} from '@tanstack/react-query';

import {QUERY_KEYS} from './queryKeys';
import {usePaginatedQuery} from './usePaginatedQuery';
import {apiClient} from '../api/client';

const USER_BLOCK_DEPENDENT_KEYS = [
  QUERY_KEYS.businesses,
  QUERY_KEYS.comments,
  QUERY_KEYS.currentUser,
  QUERY_KEYS.discovery,
  QUERY_KEYS.follows,
  QUERY_KEYS.notifications,
  QUERY_KEYS.posts,
  QUERY_KEYS.reviews,
  QUERY_KEYS.threads,
  QUERY_KEYS.unreadCounts,
  QUERY_KEYS.userBlocks,
  QUERY_KEYS.users,
];

/** Pages of UserSummary, the latest block first. */
export function useBlockedUsersQuery() {
  return usePaginatedQuery({
    queryKey: [QUERY_KEYS.userBlocks],
    path: '/user-blocks',
  });
}

/** The variable is a userId. */
export function useBlockUserMutation() {
  return useMutation({
    mutationFn: userId => apiClient.put(`/user-blocks/${userId}`),
    meta: {invalidates: USER_BLOCK_DEPENDENT_KEYS},
  });
}

/** The variable is a userId. */
export function useUnblockUserMutation() {
  return useMutation({
    mutationFn: userId => apiClient.delete(`/user-blocks/${userId}`),
    meta: {invalidates: USER_BLOCK_DEPENDENT_KEYS},
  });
}
