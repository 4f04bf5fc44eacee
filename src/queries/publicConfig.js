import {QUERY_KEYS} from './queryKeys';
import {apiClient} from '../api/client';
import {HOUR_MS} from '../format/time';

export const publicConfigQueryOptions = {
  queryKey: [QUERY_KEYS.publicConfig],
  /** @returns {Promise<import('../api/schema').components['schemas']['PublicConfig']>} */
  queryFn: () => apiClient.get('/config'),
  staleTime: HOUR_MS,
  // Callers await it, so offline it must fail instead of pausing.
  networkMode: 'always',
  meta: {isPersisted: true},
};
