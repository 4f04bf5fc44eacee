import {StyleSheet, View} from 'react-native';

import {
  formatRelativeDate,
  getLocalDate,
  getToday,
  moment,
} from '../../format/dates';
import {formatZonedTime} from '../../format/time';
import {useSheet} from '../../hooks/useSheet';
import {SPACING} from '../../theme';
import {Field} from '../form/Field';
import {SelectField} from '../form/SelectField';
import {MonthPickerSheet} from '../MonthPickerSheet';
import {TimePickerSheet} from '../TimePickerSheet';
import {convertLocalTime} from './intervals';

/** Edits `value`, in epoch milliseconds, as a date and a time in `timezone`. */
export function InstantField({
  label,
  value,
  timezone,
  isDateOnly,
  onChange,
  ...fieldProps
}) {
  const dateSheet = useSheet();
  const timeSheet = useSheet();
  const date = getLocalDate(value, timezone);
  const time = moment.tz(value, timezone).format('HH:mm');

  return (
    <Field label={label} {...fieldProps}>
      <View style={styles.row}>
        <SelectField
          accessibleName={`${label} date`}
          valueText={formatRelativeDate(date, timezone)}
          icon="calendar-outline"
          style={styles.part}
          onPress={dateSheet.open}
        />
        {!isDateOnly && (
          <SelectField
            accessibleName={`${label} time`}
            valueText={formatZonedTime(value, timezone)}
            icon="time-outline"
            style={styles.part}
            onPress={timeSheet.open}
          />
        )}
      </View>
      <MonthPickerSheet
        {...dateSheet.props}
        today={getToday(timezone)}
        selectedDate={date}
        onSelect={nextDate =>
          onChange(convertLocalTime(nextDate, time, timezone))
        }
      />
      <TimePickerSheet
        {...timeSheet.props}
        value={time}
        onSelect={nextTime =>
          onChange(convertLocalTime(date, nextTime, timezone))
        }
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  part: {flex: 1},
});
