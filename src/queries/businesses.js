import {useQuery} from '@tanstack/react-query';

import {QUERY_KEYS} from './queryKeys';
import {apiClient} from '../api/client';

/** The profile with its services and staff. The owner also receives the settings. */
export function useBusinessQuery(businessId) {
  return useQuery({
    queryKey: [QUERY_KEYS.businesses, businessId],
    /** @returns {Promise<import('../api/schema').components['schemas']['Business']>} */
    queryFn: ({signal}) => apiClient.get(`/businesses/${businessId}`, {signal}),
  });
}
