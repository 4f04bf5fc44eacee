import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';

import {truncateFeeds} from './feed';
import {QUERY_KEYS} from './queryKeys';
import {usePaginatedQuery} from './usePaginatedQuery';
import {apiClient} from '../api/client';

const LINKABLE_SERVICES_PATH = '/me/linkable-services';

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<import('../api/schema').components['schemas']['LinkableService'][]>} */
export function useLinkableServicesQuery() {
  return usePaginatedQuery({
    queryKey: [QUERY_KEYS.businesses, 'linkableServices'],
    path: LINKABLE_SERVICES_PATH,
    // A cached list would lack the service of an appointment that has just been completed.
    gcTime: 0,
  });
}

export async function isServiceLinkable(serviceId) {
  const {items} = await apiClient.get(LINKABLE_SERVICES_PATH);
  return items.some(({id}) => id === serviceId);
}

export function useCreatePostMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    /** @returns {Promise<import('../api/schema').components['schemas']['Post']>} */
    mutationFn: body => apiClient.post('/posts', body),
    // The feed returns to its top for the new post, so one page suffices.
    onMutate: () => truncateFeeds(queryClient),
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
