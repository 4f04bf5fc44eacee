import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {QUERY_KEYS} from './queryKeys';
import {apiClient} from '../api/client';
import {getLocale} from '../format/locale';

/** @typedef {import('../api/schema').components['schemas']['CurrentUser']} CurrentUser */

const currentUserQueryOptions = {
  queryKey: [QUERY_KEYS.currentUser],
  /** @returns {Promise<CurrentUser>} */
  queryFn: () => apiClient.get('/me'),
  meta: {isPersisted: true, isEssential: true},
};

export function useCurrentUserQuery() {
  return useQuery(currentUserQueryOptions);
}

/**
 * For the signed-in screens, which mount only after the user has loaded.
 * @returns {CurrentUser}
 */
export function useCurrentUser() {
  return useQuery({...currentUserQueryOptions, refetchOnMount: false}).data;
}

async function createProfile(profile) {
  try {
    return await apiClient.post('/me', profile);
  } catch (error) {
    // An earlier attempt succeeded, but its response was lost.
    if (error.code === 'profile_exists') {
      return currentUserQueryOptions.queryFn();
    }
    throw error;
  }
}

function useProfileMutation(mutationOptions) {
  const queryClient = useQueryClient();
  return useMutation({
    ...mutationOptions,
    onSuccess: user =>
      queryClient.setQueryData(currentUserQueryOptions.queryKey, user),
  });
}

export function useCreateProfileMutation() {
  return useProfileMutation({mutationFn: createProfile});
}

export function useUpdateProfileMutation() {
  return useProfileMutation({
    mutationFn: changes =>
      apiClient.patch('/me', {
        ...changes,
        countryCode: getLocale().countryCode,
      }),
    meta: {
      invalidates: [
        QUERY_KEYS.users,
        QUERY_KEYS.posts,
        QUERY_KEYS.comments,
        QUERY_KEYS.businesses,
        QUERY_KEYS.team,
        QUERY_KEYS.calendar,
      ],
    },
  });
}

/** Idle while `handle` is null. */
export function useHandleAvailabilityQuery(handle) {
  return useQuery({
    queryKey: [QUERY_KEYS.handles, handle],
    queryFn: ({signal}) =>
      apiClient.get(`/handles/${encodeURIComponent(handle)}`, {signal}),
    enabled: handle !== null,
    staleTime: 0,
  });
}
