import {useQuery, useQueryClient} from '@tanstack/react-query';

import {QUERY_KEYS} from './queryKeys';
import {readStoredValue, writeStoredValue} from '../api/deviceStorage';
import LIMITS from '../api/limits.json';

/**
 * @typedef {object} DiscoveryFilters
 * @property {?{source: 'device' | 'locality' | 'map', lat: number, lng: number, name?: string}} location
 * @property {number} radiusKm
 * @property {'distance' | 'rating' | 'price'} sort
 */

/** @type {DiscoveryFilters} */
const DEFAULT_FILTERS = {
  location: null,
  radiusKm: LIMITS.defaultRadiusKm,
  sort: 'distance',
};
const MAX_RECENT_SEARCH_COUNT = 6;

/** A value in deviceStorage that every screen shares. It is undefined until read. */
function useStoredPreference(storageKey, defaultValue) {
  const queryClient = useQueryClient();
  const queryKey = [QUERY_KEYS.discovery, 'preferences', storageKey];
  // A storage failure costs only the remembered value, so the screens carry on.
  const {data} = useQuery({
    queryKey,
    queryFn: async () =>
      (await readStoredValue(storageKey).catch(() => null)) ?? defaultValue,
    networkMode: 'always',
    staleTime: 'static',
  });

  function updateValue(getNextValue) {
    const nextValue = queryClient.setQueryData(queryKey, value =>
      getNextValue(value ?? defaultValue),
    );
    writeStoredValue(storageKey, nextValue).catch(() => {});
  }

  return [data, updateValue];
}

/** @returns {{filters?: DiscoveryFilters, updateFilters: (changes: object) => void}} */
export function useDiscoveryFilters() {
  const [filters, updateValue] = useStoredPreference(
    'discoveryFilters',
    DEFAULT_FILTERS,
  );
  return {
    filters,
    updateFilters: changes => updateValue(value => ({...value, ...changes})),
  };
}

function excludeSearch(searches, searchText) {
  return searches.filter(
    search => search.toLowerCase() !== searchText.toLowerCase(),
  );
}

/** The user's search texts, newest first. */
export function useRecentSearches() {
  const [recentSearches = [], updateValue] = useStoredPreference(
    'recentSearches',
    [],
  );
  return {
    recentSearches,
    addRecentSearch: searchText =>
      updateValue(searches =>
        [searchText, ...excludeSearch(searches, searchText)].slice(
          0,
          MAX_RECENT_SEARCH_COUNT,
        ),
      ),
    removeRecentSearch: searchText =>
      updateValue(searches => excludeSearch(searches, searchText)),
  };
}
