import {View} from 'react-native';

import {IntervalRow} from './IntervalRow';
import {appendInterval} from './weeklyHours';
import LIMITS from '../../../api/limits.json';
import {formatWeekday} from '../../../format/dates';
import {createThemedStyles, SPACING} from '../../../theme';
import {IconButton} from '../../IconButton';
import {SwitchRow} from '../../SwitchRow';

/** One weekday of WeeklyHoursField. `errors` is indexed like `intervals`. */
export function DayHours({
  weekday,
  intervals,
  errors,
  closedLabel,
  onToggle,
  onChange,
  onTimePress,
  onCopyPress,
}) {
  const styles = useStyles();
  const dayName = formatWeekday(weekday);
  const isOpen = intervals.length > 0;

  const dayActions = (
    <>
      <IconButton
        icon="add-circle-outline"
        color="brand"
        label={`Add hours on ${dayName}`}
        isDisabled={intervals.length >= LIMITS.maxIntervalsPerDay}
        onPress={() => onChange(appendInterval(intervals))}
      />
      <IconButton
        icon="copy-outline"
        color="brand"
        size={22}
        label={`Copy ${dayName} to other days`}
        onPress={onCopyPress}
      />
    </>
  );

  return (
    <View style={styles.day}>
      <SwitchRow
        title={dayName}
        subtitle={!isOpen && closedLabel}
        value={isOpen}
        style={styles.header}
        onChange={onToggle}
      />
      {isOpen && (
        <View style={styles.intervals}>
          {intervals.map((interval, index) => (
            <IntervalRow
              key={index}
              dayName={dayName}
              interval={interval}
              error={errors?.[index]}
              onTimePress={boundary => onTimePress(index, boundary)}>
              {index === 0 ? (
                dayActions
              ) : (
                <IconButton
                  icon="remove-circle-outline"
                  color="textMuted"
                  label={`Remove these hours on ${dayName}`}
                  onPress={() =>
                    onChange(intervals.filter(item => item !== interval))
                  }
                />
              )}
            </IntervalRow>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  day: {borderBottomWidth: 1, borderColor: colors.divider},
  header: {minHeight: 44, paddingHorizontal: 0, paddingVertical: SPACING.sm},
  intervals: {gap: SPACING.sm, paddingBottom: SPACING.md},
}));
