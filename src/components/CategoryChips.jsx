import {ScrollView, StyleSheet} from 'react-native';

import {CATEGORIES} from '../format/categories';
import {GUTTER, SPACING} from '../theme';
import {Chip} from './Chip';

/** A scrolling category filter. The first chip, `allLabel`, selects null. */
export function CategoryChips({allLabel, category, onChange}) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Category"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      <Chip
        label={allLabel}
        isSelected={!category}
        onPress={() => onChange(null)}
      />
      {Object.entries(CATEGORIES).map(([value, {label}]) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === category}
          onPress={() => onChange(value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, flexShrink: 0},
  content: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.md,
  },
});
