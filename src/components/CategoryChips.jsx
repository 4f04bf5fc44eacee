import {useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {CATEGORIES} from '../format/categories';
import {GUTTER, SPACING} from '../theme';
import {Chip} from './Chip';

/** A scrolling category filter. The first chip, `allLabel`, selects null. */
export function CategoryChips({allLabel, category, onChange}) {
  const scrollViewRef = useRef(null);
  const unrevealedCategory = useRef(category);

  function revealInitialChip(value, {x}) {
    if (value === unrevealedCategory.current) {
      unrevealedCategory.current = null;
      scrollViewRef.current.scrollTo({x: x - 4 * GUTTER, animated: false});
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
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
          onLayout={({nativeEvent}) =>
            revealInitialChip(value, nativeEvent.layout)
          }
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
