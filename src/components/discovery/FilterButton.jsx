import {StyleSheet} from 'react-native';

import {FilterSheet} from './FilterSheet';
import {useLocationName} from './useLocationName';
import {useSheet} from '../../hooks/useSheet';
import {SPACING, TOUCH_TARGET} from '../../theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

/** Shows the search area, as "Brooklyn · 10 km", and opens the filter sheet. */
export function FilterButton({filters, style}) {
  const sheet = useSheet();
  const locationName = useLocationName(filters.location);
  return (
    <>
      <Touchable
        aria-label={`Filters, ${locationName}, ${filters.radiusKm} km`}
        style={[styles.button, style]}
        onPress={sheet.open}>
        <Icon name="location" size={16} color="brand" />
        <Text
          weight="semibold"
          color="brand"
          numberOfLines={1}
          style={styles.name}>
          {locationName}
        </Text>
        <Text weight="semibold" color="brand">
          · {filters.radiusKm} km
        </Text>
        <Icon name="chevron-down" size={16} color="brand" />
      </Touchable>
      <FilterSheet
        filters={filters}
        locationName={locationName}
        {...sheet.props}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
  },
  name: {flexShrink: 1},
});
