import {StyleSheet} from 'react-native';

import {SPACING, TOUCH_TARGET} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A borderless action, such as "See all" or "Change". */
export function TextButton({
  label,
  icon,
  color = 'brand',
  variant = 'body',
  isDisabled,
  style,
  ...touchableProps
}) {
  const labelColor = isDisabled ? 'textMuted' : color;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, style]}
      {...touchableProps}>
      {icon && <Icon name={icon} size={18} color={labelColor} />}
      <Text
        variant={variant}
        weight="semibold"
        color={labelColor}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
  },
  label: {flexShrink: 1},
});
