import {StyleSheet, View} from 'react-native';

import {SORT_OPTIONS} from './sortOptions';
import {useDiscoveryFilters} from '../../queries/discoveryPreferences';
import {SPACING} from '../../theme';
import {Chip} from '../Chip';

export function SortChips({style}) {
  const {filters, updateFilters} = useDiscoveryFilters();
  return (
    <View role="radiogroup" aria-label="Sort by" style={[styles.row, style]}>
      {Object.entries(SORT_OPTIONS).map(([sort, {label}]) => (
        <Chip
          key={sort}
          label={label}
          isSelected={sort === filters.sort}
          style={styles.chip}
          onPress={() => updateFilters({sort})}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  chip: {flexGrow: 1},
});
