import {useMutation} from '@tanstack/react-query';

import {apiClient} from '../api/client';
import {getLocale} from '../format/locale';

export function useRequestCodeMutation() {
  return useMutation({
    mutationFn: identifier =>
      apiClient.post('/auth/request', {
        identifier,
        countryCode: getLocale().countryCode,
      }),
  });
}

export function useVerifyCodeMutation() {
  return useMutation({
    /** @returns {Promise<import('../api/schema').components['schemas']['Session']>} */
    mutationFn: ({identifier, code}) =>
      apiClient.post('/auth/verify', {
        identifier,
        code,
        countryCode: getLocale().countryCode,
      }),
  });
}

export function useRevokeSessionMutation() {
  return useMutation({mutationFn: () => apiClient.delete('/auth/session')});
}
