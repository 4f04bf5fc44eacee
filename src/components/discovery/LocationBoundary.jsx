import {useEffect, useEffectEvent, useState} from 'react';

import {LocationPrompt} from './LocationPrompt';
import {useDeviceLocationMutation} from './useDeviceLocationMutation';
import {useIsAppActive} from '../../hooks/useIsAppActive';
import {useDiscoveryFilters} from '../../queries/discoveryPreferences';

/**
 * Reads the phone's position on mount and on each return to the app. Unmounting
 * drops a pending result, so that it cannot replace a city chosen meanwhile.
 */
function DeviceLocationTracker({onError}) {
  const {updateFilters} = useDiscoveryFilters();
  const locationMutation = useDeviceLocationMutation();
  const isAppActive = useIsAppActive();

  function handleError(error) {
    onError();
    // The last position outlives a lost signal, but not a withdrawn permission.
    if (error.code !== 'location_unavailable') {
      updateFilters({location: null});
    }
  }

  const refreshLocation = useEffectEvent(() => {
    // The system dialog itself leaves and re-enters the app.
    if (!locationMutation.isPending) {
      locationMutation.mutate(
        {shouldPrompt: locationMutation.isIdle},
        {
          onSuccess: location => updateFilters({location}),
          onError: handleError,
        },
      );
    }
  });

  useEffect(() => {
    if (isAppActive) {
      refreshLocation();
    }
  }, [isAppActive]);

  return null;
}

/** Renders `children(filters)` once the filters have a location, and asks for one if the phone gives none. */
export function LocationBoundary({skeleton, children}) {
  const {filters, updateFilters} = useDiscoveryFilters();
  const [hasDeviceFailed, setHasDeviceFailed] = useState(false);
  if (!filters) {
    return null;
  }

  const {location} = filters;
  const fallback = hasDeviceFailed ? (
    <LocationPrompt
      onSelect={selection => updateFilters({location: selection})}
    />
  ) : (
    skeleton
  );
  return (
    <>
      {(!location || location.source === 'device') && (
        <DeviceLocationTracker onError={() => setHasDeviceFailed(true)} />
      )}
      {location ? children(filters) : fallback}
    </>
  );
}
