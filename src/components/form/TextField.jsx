import {useState} from 'react';
import {useController} from 'react-hook-form';
import {TextInput, View} from 'react-native';

import {
  CONTROL_HEIGHT,
  createThemedStyles,
  INPUT_TYPOGRAPHY,
  MAX_FONT_SCALE,
  RADIUS,
  SPACING,
  useColors,
} from '../../theme';
import {Text} from '../Text';
import {Field} from './Field';

/** The field `name` of a react-hook-form `control`. Other props go to TextInput. */
export function TextField({
  control,
  name,
  rules,
  label,
  hint,
  hintColor,
  prefix,
  trailing,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const {field, fieldState} = useController({control, name, rules});
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    field.onBlur();
  }

  return (
    <Field
      label={label}
      errorMessage={fieldState.error?.message}
      hint={hint}
      hintColor={hintColor}
      style={style}>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          fieldState.invalid && styles.invalidBox,
        ]}>
        {prefix && <Text color="textMuted">{prefix}</Text>}
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  focusedBox: {borderColor: colors.brand},
  invalidBox: {borderColor: colors.danger},
  input: {
    ...INPUT_TYPOGRAPHY,
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: 0,
    color: colors.text,
  },
  multilineInput: {
    minHeight: 96,
    maxHeight: 180,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
}));
