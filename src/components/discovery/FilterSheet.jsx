import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {LocationPicker} from './LocationPicker';
import {RadiusSlider} from './RadiusSlider';
import {SortChips} from './SortChips';
import {joinDetails} from '../../format/text';
import {useDiscoveryFilters} from '../../queries/discoveryPreferences';
import {BottomSheet} from '../BottomSheet';
import {Button} from '../Button';
import {Field} from '../form/Field';
import {SelectField} from '../form/SelectField';

/** Edits the location, radius and sort. Closing it in any way keeps the changes. */
export function FilterSheet({filters, locationName, isOpen, onClose}) {
  const navigation = useNavigation();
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

  function closeLocationPicker() {
    setIsPickingLocation(false);
    // A deep link has opened another screen, which the filters must not cover.
    if (!navigation.isFocused()) {
      applyFilters();
    }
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
        onClose={closeLocationPicker}>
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
        <SortChips />
      </Field>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Keeps the field still while suggestions come and go.
  picker: {minHeight: 480},
});
