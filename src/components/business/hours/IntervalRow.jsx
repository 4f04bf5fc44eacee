import {View} from 'react-native';

import {END_OF_DAY} from './weeklyHours';
import {formatWallClockTime} from '../../../format/time';
import {createThemedStyles, SPACING, TOUCH_TARGET} from '../../../theme';
import {Chip} from '../../Chip';
import {Field} from '../../form/Field';
import {Text} from '../../Text';

function describeInterval({start, end}) {
  if (start === '00:00' && end === END_OF_DAY) {
    return 'All day and night.';
  }
  return end < start ? 'Ends the next day.' : null;
}

/** One interval's times, before its action buttons. `onTimePress` receives 'start' or 'end'. */
export function IntervalRow({dayName, interval, error, onTimePress, children}) {
  const styles = useStyles();

  function renderTime(boundary) {
    const time = interval[boundary];
    const label = time === END_OF_DAY ? 'Midnight' : formatWallClockTime(time);
    return (
      <Chip
        role="button"
        label={label}
        aria-label={`${dayName} ${boundary}, ${label}`}
        style={[styles.time, error?.[boundary] && styles.invalidTime]}
        onPress={() => onTimePress(boundary)}
      />
    );
  }

  return (
    <Field
      errorMessage={(error?.start ?? error?.end)?.message}
      hint={describeInterval(interval)}>
      <View style={styles.row}>
        <View style={styles.times}>
          {renderTime('start')}
          <Text aria-hidden color="textMuted">
            –
          </Text>
          {renderTime('end')}
        </View>
        <View style={styles.actions}>{children}</View>
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', gap: SPACING.xs},
  // Wraps under large text.
  times: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  time: {flexGrow: 1, minWidth: 86, paddingHorizontal: SPACING.xs},
  invalidTime: {borderColor: colors.danger},
  actions: {flexDirection: 'row', width: 2 * TOUCH_TARGET},
}));
