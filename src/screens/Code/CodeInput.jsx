import {OtpInput} from 'react-native-otp-entry';

import LIMITS from '../../api/limits.json';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  RADIUS,
  SPACING,
  TYPOGRAPHY,
  useColors,
} from '../../theme';

export function CodeInput({ref, isInvalid, isDisabled, onFilled}) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <OtpInput
      ref={ref}
      numberOfDigits={LIMITS.signInCodeLength}
      disabled={isDisabled}
      focusColor={isInvalid ? colors.danger : colors.brand}
      textProps={{maxFontSizeMultiplier: COMPACT_FONT_SCALE}}
      textInputProps={{
        'aria-label': 'Sign-in code',
        caretHidden: true,
        style: styles.input,
        // The library would reject a pasted "123 456".
        maxLength: undefined,
        onChangeText: text => ref.current.setValue(text.replace(/\D/g, '')),
      }}
      theme={{
        containerStyle: styles.row,
        pinCodeContainerStyle: [styles.cell, isInvalid && styles.invalidCell],
        disabledPinCodeContainerStyle: styles.disabledCell,
        pinCodeTextStyle: styles.digit,
      }}
      onFilled={onFilled}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  // TalkBack skips a view whose opacity is 0, the library's value on Android.
  input: {opacity: 0.02, color: colors.transparent},
  row: {gap: SPACING.sm},
  cell: {
    flex: 1,
    width: 'auto',
    height: 56,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
  },
  invalidCell: {borderColor: colors.danger},
  disabledCell: {borderColor: colors.surface, backgroundColor: colors.surface},
  digit: {...TYPOGRAPHY.display, color: colors.text},
}));
