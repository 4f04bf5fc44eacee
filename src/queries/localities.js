import {keepPreviousData, useQuery} from '@tanstack/react-query';

import {QUERY_KEYS} from './queryKeys';
import {apiClient} from '../api/client';
import {getLocale} from '../format/locale';

/** @typedef {import('../api/schema').components['schemas']['Locality']} Locality */

export function getLocalitySearchQueryOptions(searchText) {
  const params = {q: searchText.trim(), countryCode: getLocale().countryCode};
  return {
    queryKey: [QUERY_KEYS.localities, 'search', params],
    /** @returns {Promise<{items: Locality[], isUnknownPostcode: boolean}>} */
    queryFn: () => apiClient.get('/localities', {params}),
    staleTime: Infinity,
  };
}

/** Cities and postcodes, best match first. Has no data while `searchText` is blank. */
export function useLocalitySearchQuery(searchText) {
  const hasText = searchText.trim() !== '';
  return useQuery({
    ...getLocalitySearchQueryOptions(searchText),
    enabled: hasText,
    placeholderData: hasText ? keepPreviousData : undefined,
  });
}

export function useNearestLocalityQuery({lat, lng}, queryOptions) {
  return useQuery({
    queryKey: [QUERY_KEYS.localities, 'nearest', lat, lng],
    /** @returns {Promise<Locality>} */
    queryFn: ({signal}) =>
      apiClient.get('/localities/nearest', {params: {lat, lng}, signal}),
    staleTime: Infinity,
    meta: {isPersisted: true},
    ...queryOptions,
  });
}
