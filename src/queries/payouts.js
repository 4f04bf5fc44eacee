import {useMutation} from '@tanstack/react-query';

import {QUERY_KEYS} from './queryKeys';
import {apiClient} from '../api/client';
import {usePlatform} from '../platform/PlatformContext';

/** Opens Stripe's onboarding in the browser. Each link works once, so none is cached. */
export function usePayoutOnboardingMutation(businessId) {
  const {links} = usePlatform();
  return useMutation({
    async mutationFn() {
      const {url} = await apiClient.post(
        `/businesses/${businessId}/stripe-onboarding-link`,
      );
      await links.openUrl(url);
    },
    meta: {invalidates: [QUERY_KEYS.businesses]},
  });
}

export function useRefreshPayoutStatusMutation(businessId) {
  return useMutation({
    mutationFn: () =>
      apiClient.post(`/businesses/${businessId}/payout-status/refresh`),
    meta: {invalidates: [QUERY_KEYS.businesses]},
  });
}
