import {useMutation} from '@tanstack/react-query';

import {estimateDistanceKm} from '../../platform/mapGeometry';
import {usePlatform} from '../../platform/PlatformContext';
import {useDiscoveryFilters} from '../../queries/discoveryPreferences';

// A smaller change is positioning noise, and would discard the cached results.
const MIN_POSITION_CHANGE_KM = 0.15;

/** A mutation of `{shouldPrompt}` that resolves to the phone's position as a filter location. */
export function useDeviceLocationMutation() {
  const platform = usePlatform();
  const previousLocation = useDiscoveryFilters().filters?.location;
  return useMutation({
    async mutationFn(options) {
      const position = await platform.location.getCurrentPosition(options);
      const isUnchanged =
        previousLocation?.source === 'device' &&
        estimateDistanceKm(previousLocation, position) < MIN_POSITION_CHANGE_KM;
      return isUnchanged ? previousLocation : {source: 'device', ...position};
    },
  });
}
