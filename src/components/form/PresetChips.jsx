import {useWatch} from 'react-hook-form';
import {ScrollView, StyleSheet} from 'react-native';

import {GUTTER, SPACING} from '../../theme';
import {Chip} from '../Chip';

/** Fills the text field `name` of `form` from one of `presets`, each `{label, text}`. */
export function PresetChips({form, name, label, presets}) {
  const currentText = useWatch({control: form.control, name});
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.fullWidth}
      contentContainerStyle={styles.chips}>
      {presets.map(preset => (
        <Chip
          key={preset.label}
          label={preset.label}
          isSelected={preset.text === currentText}
          onPress={() =>
            form.setValue(name, preset.text, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fullWidth: {marginHorizontal: -GUTTER, marginTop: -SPACING.sm},
  chips: {gap: SPACING.sm, paddingHorizontal: GUTTER},
});
