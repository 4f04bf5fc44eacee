import {useState} from 'react';
import {ActivityIndicator, StyleSheet, TextInput, View} from 'react-native';

import {
  createThemedStyles,
  MAX_FONT_SCALE,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
  TYPOGRAPHY,
  useColors,
} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const MAX_VISIBLE_LINE_COUNT = 5;

function SendButton({label, isDisabled, isPending, onPress}) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      style={[styles.sendButton, isDisabled && styles.disabledSendButton]}
      onPress={() => onPress()}>
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors.actionText} />
      ) : (
        <Icon
          name="arrow-up"
          size={22}
          color={isDisabled ? 'textMuted' : 'actionText'}
        />
      )}
    </Touchable>
  );
}

/** A text input that grows with `value`, between `leading` and a send button. Other props go to TextInput. */
export function ComposerInput({
  label,
  value,
  leading,
  sendLabel,
  canSend,
  isPending,
  onSend,
  ...inputProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.row}>
      {leading}
      <View style={[styles.box, isFocused && styles.focusedBox]}>
        {/* Sizes the box. The space gives a trailing line break its own line. */}
        <Text
          aria-hidden
          numberOfLines={MAX_VISIBLE_LINE_COUNT}
          style={[styles.text, styles.sizer]}>
          {`${value || inputProps.placeholder} `}
        </Text>
        <TextInput
          multiline
          aria-label={label}
          value={value}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[StyleSheet.absoluteFill, styles.text]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
      </View>
      <SendButton
        label={sendLabel}
        isDisabled={!canSend}
        isPending={isPending}
        onPress={onSend}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm},
  box: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  focusedBox: {borderColor: colors.brand},
  text: {
    ...TYPOGRAPHY.body,
    paddingHorizontal: SPACING.md,
    paddingTop: 10,
    paddingBottom: 10,
    color: colors.text,
    textAlignVertical: 'top',
  },
  sizer: {opacity: 0},
  sendButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.full,
    backgroundColor: colors.action,
  },
  disabledSendButton: {backgroundColor: colors.surface},
}));
