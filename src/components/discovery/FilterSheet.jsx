import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {LocationPicker} from './LocationPicker';
import {RadiusSlider} from './RadiusSlider';
import {SORT_OPTIONS} from './sortOptions';
import {joinDetails} from '../../format/text';
import {useDiscoveryFilters} from '../../queries/discoveryPreferences';
import {SPACING} from '../../theme';
import {BottomSheet} from '../BottomSheet';
import {Button} from '../Button';
import {Chip} from '../Chip';
import {Field} from '../form/Field';
import {SelectField} from '../form/SelectField';

/** Edits the location, radius and sort. Closing it in any way keeps the changes. */
export function FilterSheet({filters, locationName, isOpen, onClose}) {
  const {updateFilters} = useDiscoveryFilters();
  // Applied on closing, so that a drag does not send a request for each step.
  const [draftRadiusKm, setDraftRadiusKm] = useState(null);
  const [isPickingLocation, setIsPickingLocation] = useState(false);
  const radiusKm = draftRadiusKm ?? filters.radiusKm;

  function applyFilters() {
    updateFilters({radiusKm});
    setDraftRadiusKm(null);
    onClose();
  }

  function selectLocation(location) {
    updateFilters({location});
    setIsPickingLocation(false);
  }

  if (isPickingLocation) {
    return (
      <BottomSheet
        title="Location"
        isFullWidth
        isOpen={isOpen}
        onClose={() => setIsPickingLocation(false)}>
        <LocationPicker
          autoFocus
          style={styles.picker}
          onSelect={selectLocation}
        />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      title="Filters"
      isOpen={isOpen}
      footer={<Button label="Show results" onPress={applyFilters} />}
      onClose={applyFilters}>
      <SelectField
        label="Location"
        icon="chevron-forward"
        valueText={joinDetails(
          filters.location.source === 'device' && 'Current location',
          locationName,
        )}
        onPress={() => setIsPickingLocation(true)}
      />
      <RadiusSlider radiusKm={radiusKm} onChange={setDraftRadiusKm} />
      <Field label="Sort by">
        <View role="radiogroup" aria-label="Sort by" style={styles.sortOptions}>
          {Object.entries(SORT_OPTIONS).map(([sort, {label}]) => (
            <Chip
              key={sort}
              label={label}
              isSelected={sort === filters.sort}
              style={styles.sortOption}
              onPress={() => updateFilters({sort})}
            />
          ))}
        </View>
      </Field>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Keeps the field still while suggestions come and go.
  picker: {minHeight: 480},
  sortOptions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  sortOption: {flexGrow: 1},
});
