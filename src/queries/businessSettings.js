import {useMutation, useQueryClient} from '@tanstack/react-query';

import {
  BUSINESS_DEPENDENT_KEYS,
  invalidateResources,
  QUERY_KEYS,
} from './queryKeys';
import {apiClient} from '../api/client';

// A post shows the name and price of its linked service.
const SETTINGS_DEPENDENT_KEYS = [...BUSINESS_DEPENDENT_KEYS, QUERY_KEYS.posts];

export function useCreateBusinessMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    /** @returns {Promise<import('../api/schema').components['schemas']['Business']>} */
    mutationFn: details => apiClient.post('/businesses', details),
    onSuccess(business) {
      const {id, name, timezone, isOwner} = business;
      queryClient.setQueryData([QUERY_KEYS.businesses, id], business);
      queryClient.setQueryData([QUERY_KEYS.currentUser], user => ({
        ...user,
        business: {id, name, timezone, isOwner},
      }));
    },
    onError() {
      // The business exists if only the response was lost.
      invalidateResources(queryClient, [QUERY_KEYS.currentUser]);
    },
    meta: {invalidates: BUSINESS_DEPENDENT_KEYS},
  });
}

export function useUpdateBusinessMutation(businessId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: changes =>
      apiClient.patch(`/businesses/${businessId}`, changes),
    onSuccess: business =>
      queryClient.setQueryData([QUERY_KEYS.businesses, businessId], business),
    meta: {invalidates: SETTINGS_DEPENDENT_KEYS},
  });
}

function updateService({id, ...fields}) {
  return apiClient.patch(`/services/${id}`, fields);
}

async function createService(businessId, input) {
  const service = await apiClient.post(
    `/businesses/${businessId}/services`,
    input,
  );
  // A retry after a lost response returns the first attempt's record, without later edits.
  const isCurrent = Object.entries(input).every(
    ([name, value]) =>
      String([value].flat().sort()) === String([service[name]].flat().sort()),
  );
  return isCurrent ? service : updateService(input);
}

function upsertService(services, service) {
  return services.some(({id}) => id === service.id)
    ? services.map(item => (item.id === service.id ? service : item))
    : [...services, service];
}

/** The variable is a service's fields with its `id`, which the caller generates when `isNew`. */
export function useSaveServiceMutation(businessId, {isNew}) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: input =>
      isNew ? createService(businessId, input) : updateService(input),
    onSuccess: service =>
      queryClient.setQueryData(
        [QUERY_KEYS.businesses, businessId],
        business => ({
          ...business,
          services: upsertService(business.services, service),
        }),
      ),
    meta: {invalidates: SETTINGS_DEPENDENT_KEYS},
  });
}
