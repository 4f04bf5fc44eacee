import {createThemedStyles, RADIUS, SPACING, TOUCH_TARGET} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** One choice, after an `icon` or a `leading` element. Pass `role="checkbox"` where several can be selected. */
export function Chip({
  label,
  icon,
  leading,
  isSelected = false,
  role = 'radio',
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const color = isSelected ? 'brand' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}>
      {icon ? <Icon name={icon} size={16} color={color} /> : leading}
      <Text
        color={color}
        weight={isSelected ? 'semibold' : 'regular'}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  selected: {borderColor: colors.brand, backgroundColor: colors.brandSurface},
  label: {flexShrink: 1},
}));
