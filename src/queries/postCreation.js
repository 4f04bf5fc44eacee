import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';

import {QUERY_KEYS} from './queryKeys';
import {usePaginatedQuery} from './usePaginatedQuery';
import {apiClient} from '../api/client';

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<import('../api/schema').components['schemas']['LinkableService'][]>} */
export function useLinkableServicesQuery() {
  return usePaginatedQuery({
    queryKey: [QUERY_KEYS.businesses, 'linkableServices'],
    path: '/me/linkable-services',
    // A cached list would lack the service of an appointment that has just been completed.
    gcTime: 0,
  });
}

export function useCreatePostMutation() {
  return useMutation({
    /** @returns {Promise<import('../api/schema').components['schemas']['Post']>} */
    mutationFn: body => apiClient.post('/posts', body),
    meta: {
      isPostCreation: true,
      invalidates: [
        QUERY_KEYS.businesses,
        QUERY_KEYS.currentUser,
        QUERY_KEYS.discovery,
        QUERY_KEYS.posts,
      ],
    },
  });
}

/** Calls `onPostCreated` each time the user publishes a post, from any screen. */
export function usePostCreatedListener(onPostCreated) {
  const queryClient = useQueryClient();
  const notifyListener = useEffectEvent(onPostCreated);
  useEffect(
    () =>
      queryClient.getMutationCache().subscribe(({mutation, action}) => {
        if (action?.type === 'success' && mutation.meta?.isPostCreation) {
          notifyListener();
        }
      }),
    [queryClient],
  );
}

export async function isPostPublished(postId) {
  try {
    await apiClient.get(`/posts/${postId}`);
    return true;
  } catch (error) {
    if (error.status === 404) {
      return false;
    }
    throw error;
  }
}
