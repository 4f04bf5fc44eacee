import {useRef} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {useIsOnline} from '../hooks/useIsOnline';
import {
  CONTROL_HEIGHT,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
  useColors,
} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {background: 'action', border: 'action', foreground: 'actionText'},
  secondary: {background: 'background', border: 'border', foreground: 'text'},
  brand: {background: 'brandSurface', border: 'brand', foreground: 'brand'},
  danger: {background: 'background', border: 'border', foreground: 'danger'},
  disabled: {background: 'surface', border: 'surface', foreground: 'textMuted'},
};

/**
 * Ignores a press while `isPending`, and while the promise that `onPress`
 * returned is unsettled. `requiresConnection` disables it offline.
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isPending,
  isDisabled,
  requiresConnection,
  style,
  onPress,
  ...touchableProps
}) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const isHandlingPress = useRef(false);
  const isUnavailable = isDisabled || (requiresConnection && !isOnline);
  const {background, border, foreground} =
    VARIANTS[isUnavailable ? 'disabled' : variant];

  async function handlePress() {
    if (isHandlingPress.current) {
      return;
    }
    isHandlingPress.current = true;
    try {
      await onPress();
    } finally {
      isHandlingPress.current = false;
    }
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isUnavailable || isPending}
      style={[
        styles.button,
        isCompact && styles.compact,
        {backgroundColor: colors[background], borderColor: colors[border]},
        style,
      ]}
      onPress={handlePress}
      {...touchableProps}>
      <View style={[styles.content, isPending && styles.hidden]}>
        {icon && <Icon name={icon} size={18} color={foreground} />}
        <Text
          variant={isCompact ? 'body' : 'heading'}
          weight="semibold"
          color={foreground}
          align="center"
          style={styles.label}>
          {label}
        </Text>
      </View>
      {isPending && (
        <ActivityIndicator
          aria-hidden
          color={colors[foreground]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  compact: {minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.md},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  hidden: {opacity: 0},
  label: {flexShrink: 1},
});
