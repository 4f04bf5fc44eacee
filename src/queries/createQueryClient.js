import {MutationCache, QueryClient} from '@tanstack/react-query';

import {invalidateResources} from './queryKeys';
import {DAY_MS, SECOND_MS} from '../format/time';

// A timeout is not retried: the user has already waited 15 s.
function shouldRetry(failureCount, error) {
  return failureCount < 1 && (error.code === 'network' || error.status >= 500);
}

/**
 * A mutation lists the resources that it changes in `meta.invalidates`. A query
 * with `meta.isPersisted` opens offline and after a restart.
 */
export function createQueryClient() {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30 * SECOND_MS,
        gcTime: DAY_MS,
        refetchOnReconnect: 'always',
        retry: shouldRetry,
        retryDelay: 500,
      },
      // The default would queue an offline write and send it later, unannounced.
      mutations: {networkMode: 'always'},
    },
    mutationCache: new MutationCache({
      onSuccess(data, variables, onMutateResult, mutation) {
        invalidateResources(queryClient, mutation.meta?.invalidates ?? []);
      },
    }),
  });
  return queryClient;
}
