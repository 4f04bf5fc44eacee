import {View} from 'react-native';

import {Text} from './Text';
import {Touchable} from './Touchable';
import {formatDate, moment} from '../format/dates';
import {formatNumber} from '../format/numbers';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
} from '../theme';

/** The margin between a cell's touch target and its visible box. */
export const DATE_CELL_MARGIN = 3;

function getTextColor({isSelected, isUnavailable, isDisabled, isToday}) {
  if (isSelected) {
    return 'background';
  }
  if (isUnavailable || isDisabled) {
    return 'textMuted';
  }
  return isToday ? 'brand' : 'text';
}

/** A day of a DateStrip (`hasWeekday`) or a MonthPickerSheet. An unavailable one can still be selected. */
export function DateCell({date, hasWeekday, style, onSelect, ...state}) {
  const styles = useStyles();
  const {isSelected, isUnavailable, isDisabled, isToday} = state;
  const isMuted = isUnavailable || isDisabled;
  const textProps = {
    color: getTextColor(state),
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
    numberOfLines: 1,
  };
  const label = formatDate(date, 'long');

  return (
    <Touchable
      role="radio"
      aria-label={isUnavailable ? `${label}, no openings` : label}
      aria-checked={isSelected}
      disabled={isDisabled}
      style={[styles.target, style]}
      onPress={() => onSelect(date)}>
      <View
        style={[
          styles.box,
          hasWeekday && !isMuted && styles.outlined,
          isToday && !isMuted && styles.today,
          isSelected && styles.selected,
          isDisabled && styles.disabled,
        ]}>
        {hasWeekday && (
          <Text variant="caption" {...textProps}>
            {formatDate(date, 'shortWeekday')}
          </Text>
        )}
        <Text
          variant="heading"
          weight={isMuted ? 'regular' : 'semibold'}
          style={isUnavailable && styles.struck}
          {...textProps}>
          {formatNumber(moment.utc(date).date())}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {alignSelf: 'stretch', paddingHorizontal: DATE_CELL_MARGIN},
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: RADIUS.control,
  },
  outlined: {borderColor: colors.border},
  today: {borderColor: colors.brand},
  selected: {borderColor: colors.brand, backgroundColor: colors.brand},
  disabled: {opacity: 0.5},
  struck: {textDecorationLine: 'line-through'},
}));
