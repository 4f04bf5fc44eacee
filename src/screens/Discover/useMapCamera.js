import {useEffect, useEffectEvent, useRef, useState} from 'react';

import {
  calculateResultsArea,
  calculateRevealingArea,
  isInArea,
} from './mapAreas';

/**
 * Frames the results of each search. `businesses` is undefined while they load.
 * Spread `mapProps` on the map. `unsearchedArea` is where the user has moved it since.
 */
export function useMapCamera(search, businesses) {
  const {location, radiusKm, category} = search;
  const resultsArea = calculateResultsArea(search, businesses ?? []);
  const mapRef = useRef(null);
  const hasUserMovedRef = useRef(false);
  const [visibleArea, setVisibleArea] = useState(resultsArea);
  const [unsearchedArea, setUnsearchedArea] = useState(null);

  function showArea(area) {
    setVisibleArea(area);
    mapRef.current.showArea(area);
  }

  function showResults() {
    setUnsearchedArea(null);
    showArea(resultsArea);
  }

  const followSearch = useEffectEvent(() => {
    const isUserArea = location.source === 'map' && hasUserMovedRef.current;
    const areResultsHidden =
      businesses?.length > 0 && !isInArea(visibleArea, businesses[0]);
    // After "Search this area" the camera stays, unless it would show no pin.
    if (isUserArea && !areResultsHidden) {
      setUnsearchedArea(null);
    } else {
      showResults();
    }
  });
  const isLoaded = Boolean(businesses);
  useEffect(
    () => followSearch(),
    [location.lat, location.lng, radiusKm, category, isLoaded],
  );

  function handleUserMove(area) {
    setVisibleArea(area);
    hasUserMovedRef.current = true;
    setUnsearchedArea(area);
  }

  return {
    mapProps: {
      ref: mapRef,
      initialArea: resultsArea,
      onUserMove: handleUserMove,
    },
    visibleArea,
    unsearchedArea,
    showResults,
    revealPosition: (position, bounds) =>
      showArea(calculateRevealingArea(visibleArea, position, bounds)),
  };
}
