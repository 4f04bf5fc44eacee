import {useController, useWatch} from 'react-hook-form';
import {ScrollView, StyleSheet} from 'react-native';

import {getCustomerName} from './entryLabels';
import {InstantField} from './InstantField';
import {listFreeStarts, selectScheduleAt, subtractIntervals} from './schedule';
import {getLocalDate} from '../../format/dates';
import {formatTime, formatTimeRange, MINUTE_MS} from '../../format/time';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {usePlatform} from '../../platform/PlatformContext';
import {useCalendarWeekQuery} from '../../queries/calendar';
import {GUTTER, SPACING} from '../../theme';
import {Chip} from '../Chip';
import {Field} from '../form/Field';

/** Returns the Field's hint. It only advises: the server decides whether the time is free. */
function describeAvailability(calendar, request) {
  const {timezone} = calendar;
  const {range, workingIntervals, entries} = selectScheduleAt(
    calendar,
    request,
  );
  if (entries.length > 0) {
    const [{appointment, start, end}] = entries;
    const subject = appointment
      ? `${getCustomerName(appointment)}, ${formatTimeRange(start, end, timezone)}`
      : 'blocked time';
    return {hint: `Overlaps ${subject}.`, hintColor: 'danger'};
  }
  const ending = `Ends at ${formatTime(range.end, timezone)}`;
  return subtractIntervals(range, workingIntervals).length > 0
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
            label={formatTime(start, timezone)}
            isSelected={start === selectedStart}
            onPress={() => selectStart(start)}
          />
        ))}
      </ScrollView>
    </Field>
  );
}

/** The form's `start` for `appointmentId`, with the openings of the form's `staffUserId` that day. */
export function StartField({control, business, appointmentId, durationMin}) {
  const {timezone} = business;
  const now = useCurrentTime(MINUTE_MS);
  const {field, fieldState} = useController({control, name: 'start'});
  const staffUserId = useWatch({control, name: 'staffUserId'});
  const date = getLocalDate(field.value, timezone);
  const {data: week} = useCalendarWeekQuery(business.id, date);
  const calendar = week &&
    staffUserId !== null && {
      ...week,
      appointments: week.appointments.filter(({id}) => id !== appointmentId),
    };
  const request = {staffUserId, date, start: field.value, durationMin, now};

  return (
    <>
      <InstantField
        label="Start"
        value={field.value}
        timezone={timezone}
        errorMessage={fieldState.error?.message}
        onChange={field.onChange}
        {...(calendar && describeAvailability(calendar, request))}
      />
      {calendar && (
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
