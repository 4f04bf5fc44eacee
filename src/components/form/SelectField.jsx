import {CONTROL_HEIGHT, createThemedStyles, RADIUS, SPACING} from '../../theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {Field} from './Field';

/** Shows a chosen `valueText` and opens its picker. Without a visible `label`, pass `accessibleName`. */
export function SelectField({
  label,
  accessibleName = label,
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}) {
  const styles = useStyles();
  const text = valueText || placeholder;
  return (
    <Field label={label} {...fieldProps}>
      <Touchable
        aria-label={`${accessibleName}, ${text}`}
        style={[styles.box, fieldProps.errorMessage && styles.invalidBox]}
        onPress={onPress}>
        <Text
          color={valueText ? 'text' : 'textMuted'}
          numberOfLines={2}
          style={styles.value}>
          {text}
        </Text>
        {icon && <Icon name={icon} size={18} color="textMuted" />}
      </Touchable>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
  },
  invalidBox: {borderColor: colors.danger},
  value: {flex: 1},
}));
