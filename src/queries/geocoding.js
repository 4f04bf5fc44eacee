import {keepPreviousData, useQuery} from '@tanstack/react-query';

import {QUERY_KEYS} from './queryKeys';
import {apiClient} from '../api/client';

// A pin is `{lat, lng, address}`: a position, and the address it was set for.
// It applies to an edited address for as long as that names the same locality.

/** @returns {Promise<import('../api/schema').components['schemas']['GeocodeResult']>} */
function geocodeAddress(address, countryCode) {
  return apiClient.get('/localities/geocode', {params: {address, countryCode}});
}

function serializeLocalities({locality, candidates}) {
  return JSON.stringify(locality ?? candidates);
}

async function resolveAddress({address, pinAddress, countryCode}) {
  const addresses = [...new Set([address, pinAddress ?? address])];
  const [result, pinResult = result] = await Promise.all(
    addresses.map(text => geocodeAddress(text, countryCode)),
  );
  return {
    ...result,
    isPinLocality:
      serializeLocalities(result) === serializeLocalities(pinResult),
  };
}

/** `data` is `{locality, candidates, isPinLocality}`, and undefined while `address` is empty. */
export function useAddressQuery(input) {
  const hasAddress = input.address !== '';
  return useQuery({
    queryKey: [QUERY_KEYS.localities, 'geocode', input],
    queryFn: () => resolveAddress(input),
    enabled: hasAddress,
    placeholderData: hasAddress ? keepPreviousData : undefined,
    staleTime: Infinity,
  });
}

/** Resolves to the pin's `{lat, lng}`, or to `{}` if `pin` does not apply to `address`. */
export async function resolvePinCoordinates({address, pin, countryCode}) {
  if (!pin) {
    return {};
  }
  const isPinCurrent =
    pin.address === address.trim() ||
    (await resolveAddress({address, pinAddress: pin.address, countryCode}))
      .isPinLocality;
  return isPinCurrent ? {lat: pin.lat, lng: pin.lng} : {};
}
