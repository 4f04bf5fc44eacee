import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {buildAreaFilters, calculateResultsArea} from './mapAreas';
import {MapCard} from './MapCard';
import {buildMarkers} from './mapMarkers';
import {MapStatus} from './MapStatus';
import LIMITS from '../../api/limits.json';
import {Button} from '../../components/Button';
import {FilterButton} from '../../components/discovery/FilterButton';
import {LocationErrorNotice} from '../../components/discovery/LocationErrorNotice';
import {useDeviceLocationMutation} from '../../components/discovery/useDeviceLocationMutation';
import {IconButton} from '../../components/IconButton';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {usePlatform} from '../../platform/PlatformContext';
import {useNearbyBusinessesQuery} from '../../queries/discovery';
import {useDiscoveryFilters} from '../../queries/discoveryPreferences';
import {
  createThemedStyles,
  FLOATING_SHADOW,
  RADIUS,
  SPACING,
} from '../../theme';

// Google's terms require its logo, at the bottom left, to stay visible.
const MAP_LOGO_CLEARANCE = 36;

export function DiscoverMap({search}) {
  const styles = useStyles();
  const {Map} = usePlatform();
  const {updateFilters} = useDiscoveryFilters();
  const locationMutation = useDeviceLocationMutation();
  const query = useNearbyBusinessesQuery({
    ...search,
    sort: 'distance',
    limit: LIMITS.maxPageSize,
  });
  useRefetchOnFocus(query);
  const mapRef = useRef(null);
  const [selectedId, setSelectedId] = useState(null);
  const [unsearchedArea, setUnsearchedArea] = useState(null);
  const hasUserMovedRef = useRef(false);

  const {location, radiusKm, category} = search;
  const businesses = query.data ?? [];
  const selectedBusiness = businesses.find(({id}) => id === selectedId);
  const resultsArea = calculateResultsArea(search, businesses);

  function showResultsArea() {
    setUnsearchedArea(null);
    mapRef.current.showArea(resultsArea);
  }

  const followSearch = useEffectEvent(() => {
    // After "Search this area" the camera stays where the user put it.
    if (location.source !== 'map' || !hasUserMovedRef.current) {
      showResultsArea();
    }
  });
  useEffect(
    () => followSearch(),
    [location.lat, location.lng, radiusKm, category, query.isPending],
  );

  function handleUserMove(area) {
    hasUserMovedRef.current = true;
    locationMutation.reset();
    setUnsearchedArea(area);
  }

  function searchVisibleArea() {
    updateFilters(buildAreaFilters(unsearchedArea, radiusKm));
    setUnsearchedArea(null);
    setSelectedId(null);
  }

  function showDeviceLocation(deviceLocation) {
    updateFilters({location: deviceLocation});
    // An unchanged location does not run followSearch.
    showResultsArea();
  }

  return (
    <View style={styles.container}>
      <Map
        ref={mapRef}
        initialArea={resultsArea}
        markers={buildMarkers({
          businesses,
          location,
          selectedId,
          onSelect: setSelectedId,
        })}
        style={StyleSheet.absoluteFill}
        onPress={() => setSelectedId(null)}
        onUserMove={handleUserMove}
      />
      <View style={[styles.overlay, styles.topOverlay]}>
        <View style={styles.controls}>
          <FilterButton
            filters={search}
            style={[styles.control, styles.filterButton]}
          />
          <IconButton
            icon={
              location.source === 'device' && !unsearchedArea
                ? 'navigate'
                : 'navigate-outline'
            }
            label="Back to my location"
            size={20}
            color="brand"
            isDisabled={locationMutation.isPending}
            style={styles.control}
            onPress={() =>
              locationMutation.mutate(
                {shouldPrompt: true},
                {onSuccess: showDeviceLocation},
              )
            }
          />
        </View>
        {locationMutation.error && (
          <LocationErrorNotice error={locationMutation.error} />
        )}
        {unsearchedArea && (
          <Button
            label="Search this area"
            icon="search"
            isCompact
            requiresConnection
            style={styles.searchButton}
            onPress={searchVisibleArea}
          />
        )}
      </View>
      <View style={[styles.overlay, styles.bottomOverlay]}>
        {selectedBusiness ? (
          <MapCard
            business={selectedBusiness}
            onClose={() => setSelectedId(null)}
          />
        ) : (
          <MapStatus query={query} radiusKm={radiusKm} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {flex: 1, backgroundColor: colors.surface},
  overlay: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  topOverlay: {top: SPACING.md},
  bottomOverlay: {bottom: MAP_LOGO_CLEARANCE},
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  control: {
    borderRadius: RADIUS.full,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
  },
  filterButton: {flexShrink: 1, paddingHorizontal: SPACING.md},
  searchButton: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.full,
    boxShadow: FLOATING_SHADOW,
  },
}));
