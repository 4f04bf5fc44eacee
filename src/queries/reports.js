import {useMutation} from '@tanstack/react-query';

import {apiClient} from '../api/client';

export function useCreateReportMutation() {
  return useMutation({
    /** @returns {Promise<import('../api/schema').components['schemas']['Report']>} */
    mutationFn: report => apiClient.post('/reports', report),
  });
}
