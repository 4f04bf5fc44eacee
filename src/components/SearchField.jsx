import {TextInput, View} from 'react-native';

import LIMITS from '../api/limits.json';
import {
  createThemedStyles,
  INPUT_TYPOGRAPHY,
  MAX_FONT_SCALE,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
  useColors,
} from '../theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

export function SearchField({
  label,
  icon = 'search',
  value,
  onChangeText,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon name={icon} size={18} color="textMuted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColors().textMuted}
        value={value}
        maxLength={LIMITS.maxSearchLength}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        onChangeText={onChangeText}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear"
          size={18}
          color="textMuted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  input: {
    ...INPUT_TYPOGRAPHY,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.sm,
    color: colors.text,
  },
}));
