import {useEffect} from 'react';
import {View} from 'react-native';

import {buildFloatingStyle} from './floatingStyle';
import {buildAreaFilters} from './mapAreas';
import {Button} from '../../components/Button';
import {FilterButton} from '../../components/discovery/FilterButton';
import {LocationErrorNotice} from '../../components/discovery/LocationErrorNotice';
import {useDeviceLocationMutation} from '../../components/discovery/useDeviceLocationMutation';
import {IconButton} from '../../components/IconButton';
import {useDiscoveryFilters} from '../../queries/discoveryPreferences';
import {
  createThemedStyles,
  FLOATING_SHADOW,
  RADIUS,
  SPACING,
} from '../../theme';

export function MapControls({search, camera}) {
  const styles = useStyles();
  const {updateFilters} = useDiscoveryFilters();
  const {mutate, reset, isPending, error} = useDeviceLocationMutation();
  const {unsearchedArea} = camera;
  const isOnDevice = search.location.source === 'device' && !unsearchedArea;

  // Moving the map dismisses the location error.
  useEffect(() => reset(), [unsearchedArea, reset]);

  function showDeviceLocation(location) {
    updateFilters({location});
    // The camera follows only a changed location by itself.
    camera.showResults();
  }

  return (
    <>
      <View style={styles.row}>
        <FilterButton
          filters={search}
          style={[styles.control, styles.filterButton]}
        />
        <IconButton
          icon={isOnDevice ? 'navigate' : 'navigate-outline'}
          label="Back to my location"
          size={20}
          color="brand"
          isDisabled={isPending}
          style={styles.control}
          onPress={() =>
            mutate({shouldPrompt: true}, {onSuccess: showDeviceLocation})
          }
        />
      </View>
      {error && <LocationErrorNotice error={error} />}
      {unsearchedArea && (
        <Button
          label="Search this area"
          icon="search"
          isCompact
          requiresConnection
          style={styles.searchButton}
          onPress={() =>
            updateFilters(buildAreaFilters(unsearchedArea, search.radiusKm))
          }
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  control: {...buildFloatingStyle(colors), borderRadius: RADIUS.full},
  filterButton: {flexShrink: 1, paddingHorizontal: SPACING.md},
  searchButton: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.full,
    boxShadow: FLOATING_SHADOW,
  },
}));
