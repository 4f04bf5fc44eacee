import {useMutation, useQuery} from '@tanstack/react-query';

import {QUERY_KEYS} from './queryKeys';
import {apiClient} from '../api/client';

/** Keyed under appointments, so that any change to one refreshes it. */
export function useDeletionPreviewQuery() {
  return useQuery({
    queryKey: [QUERY_KEYS.appointments, 'deletionPreview'],
    /** @returns {Promise<import('../api/schema').components['schemas']['DeletionPreview']>} */
    queryFn: ({signal}) => apiClient.get('/me/deletion-preview', {signal}),
    gcTime: 0,
  });
}

/** Takes `{expectedKeptDepositCount}`. */
export function useDeleteAccountMutation() {
  return useMutation({mutationFn: params => apiClient.delete('/me', {params})});
}
