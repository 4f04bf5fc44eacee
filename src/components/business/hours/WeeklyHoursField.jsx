import {useState} from 'react';
import {useController, useFormState} from 'react-hook-form';
import {View} from 'react-native';

import {CopyHoursSheet} from './CopyHoursSheet';
import {DayHours} from './DayHours';
import {normalizeEndTime, suggestDayIntervals} from './weeklyHours';
import {listOpenWeekdays} from '../../../format/businessSettings';
import {formatWeekday, WEEKDAYS} from '../../../format/dates';
import {useSheet} from '../../../hooks/useSheet';
import {Field} from '../../form/Field';
import {TimePickerSheet} from '../../TimePickerSheet';

/** The form's `hours` field, which has a list for every weekday. `emptyHint` shows while all are empty. */
export function WeeklyHoursField({
  control,
  rules,
  closedLabel = 'Closed',
  emptyHint,
}) {
  const {field} = useController({control, name: 'hours', rules});
  // The server's errors are nested: hours.<weekday>.<index>.<boundary>.
  const hoursError = useFormState({control}).errors.hours;
  const timeSheet = useSheet();
  const copySheet = useSheet();
  // Lets a weekday that was switched off by mistake return unchanged.
  const [disabledHours, setDisabledHours] = useState({});
  const hours = field.value;

  function setIntervals(weekdays, intervals) {
    field.onChange({
      ...hours,
      ...Object.fromEntries(weekdays.map(weekday => [weekday, intervals])),
    });
  }

  function toggleWeekday(weekday, isOpen) {
    if (isOpen) {
      setIntervals(
        [weekday],
        disabledHours[weekday] ?? suggestDayIntervals(hours),
      );
    } else {
      setDisabledHours({...disabledHours, [weekday]: hours[weekday]});
      setIntervals([weekday], []);
    }
  }

  function setTime(time) {
    const {weekday, index, boundary} = timeSheet.subject;
    const intervals = [...hours[weekday]];
    intervals[index] = {
      ...intervals[index],
      [boundary]: boundary === 'end' ? normalizeEndTime(time) : time,
    };
    setIntervals([weekday], intervals);
  }

  return (
    <Field
      errorMessage={hoursError?.message}
      hint={listOpenWeekdays(hours).length === 0 && emptyHint}
      hintColor="warning">
      <View>
        {WEEKDAYS.map(weekday => (
          <DayHours
            key={weekday}
            weekday={weekday}
            intervals={hours[weekday]}
            errors={hoursError?.[weekday]}
            closedLabel={closedLabel}
            onToggle={isOpen => toggleWeekday(weekday, isOpen)}
            onChange={intervals => setIntervals([weekday], intervals)}
            onTimePress={(index, boundary) =>
              timeSheet.openWith({
                weekday,
                index,
                boundary,
                title: `${formatWeekday(weekday)} ${boundary}s at`,
                time: hours[weekday][index][boundary],
              })
            }
            onCopyPress={() => copySheet.openWith(weekday)}
          />
        ))}
      </View>
      <TimePickerSheet
        {...timeSheet.props}
        title={timeSheet.subject?.title}
        value={timeSheet.subject?.time}
        onSelect={setTime}
      />
      {copySheet.subject !== null && (
        <CopyHoursSheet
          {...copySheet.props}
          sourceWeekday={copySheet.subject}
          onCopy={weekdays => setIntervals(weekdays, hours[copySheet.subject])}
        />
      )}
    </Field>
  );
}
