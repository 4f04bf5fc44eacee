import {useController, useWatch} from 'react-hook-form';
import {ScrollView, StyleSheet} from 'react-native';

import {InstantField} from './InstantField';
import {
  isOutsideWorkingHours,
  listFreeStarts,
  selectScheduleAt,
} from './schedule';
import {getCustomerName} from '../../format/appointments';
import {getLocalDate} from '../../format/dates';
import {
  formatTime,
  formatTimeRange,
  formatUnambiguousTime,
  MINUTE_MS,
} from '../../format/time';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {usePlatform} from '../../platform/PlatformContext';
import {GUTTER, SPACING} from '../../theme';
import {Chip} from '../Chip';
import {Field} from '../form/Field';

/** Returns the Field's hint. It only advises: the server decides whether the time is free. */
function describeAvailability(calendar, request) {
  const {timezone} = calendar;
  const schedule = selectScheduleAt(calendar, request);
  const {range, entries} = schedule;
  if (entries.length > 0) {
    const [{appointment, start, end}] = entries;
    const subject = appointment
      ? `${getCustomerName(appointment)}, ${formatTimeRange(start, end, timezone)}`
      : 'blocked time';
    return {hint: `Overlaps ${subject}.`, hintColor: 'danger'};
  }
  const ending = `Ends at ${formatTime(range.end, timezone)}`;
  return isOutsideWorkingHours(schedule)
    ? {hint: `${ending}. This is outside working hours.`, hintColor: 'warning'}
    : {hint: `${ending}.`};
}

function FreeStartChips({starts, selectedStart, timezone, onSelect}) {
  const {haptics} = usePlatform();

  function selectStart(start) {
    haptics.playFeedback('selection');
    onSelect(start);
  }

  if (starts.length === 0) {
    return <Field label="Openings" hint="None left on this day." />;
  }
  return (
    <Field label="Openings">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.chipViewport}
        contentContainerStyle={styles.chips}>
        {starts.map(start => (
          <Chip
            key={start}
            label={formatUnambiguousTime(start, timezone)}
            isSelected={start === selectedStart}
            onPress={() => selectStart(start)}
          />
        ))}
      </ScrollView>
    </Field>
  );
}

/** The form's `start`, with that day's openings of its `staffUserId`. `calendar` is from useFormCalendar. */
export function StartField({control, calendar, timezone, durationMin}) {
  const now = useCurrentTime(MINUTE_MS);
  const {field, fieldState} = useController({control, name: 'start'});
  const staffUserId = useWatch({control, name: 'staffUserId'});
  const date = getLocalDate(field.value, timezone);
  const hasSchedule = calendar !== undefined && staffUserId !== null;
  const request = {staffUserId, date, start: field.value, durationMin, now};

  return (
    <>
      <InstantField
        label="Start"
        value={field.value}
        timezone={timezone}
        errorMessage={fieldState.error?.message}
        onChange={field.onChange}
        {...(hasSchedule && describeAvailability(calendar, request))}
      />
      {hasSchedule && (
        <FreeStartChips
          starts={listFreeStarts(calendar, request)}
          selectedStart={field.value}
          timezone={timezone}
          onSelect={field.onChange}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chipViewport: {marginHorizontal: -GUTTER},
  chips: {gap: SPACING.sm, paddingHorizontal: GUTTER},
});
