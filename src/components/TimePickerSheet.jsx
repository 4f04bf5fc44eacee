import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import {Chip} from './Chip';
import {Field} from './form/Field';
import {getLocale} from '../format/locale';
import {formatWallClockTime} from '../format/time';
import {usePlatform} from '../platform/PlatformContext';
import {SPACING} from '../theme';

const COLUMN_COUNT = 6;
const MINUTE_STEP = 5;

function padTwoDigits(number) {
  return String(number).padStart(2, '0');
}

// A period's value is its first hour.
const PERIOD_OPTIONS = [
  {value: 0, label: 'AM'},
  {value: 12, label: 'PM'},
];
const FULL_DAY_HOUR_OPTIONS = Array.from({length: 24}, (_, hour) => ({
  value: hour,
  label: padTwoDigits(hour),
}));
const HALF_DAY_HOUR_OPTIONS = Array.from({length: 12}, (_, hour) => ({
  value: hour,
  label: String(hour || 12),
}));
const MINUTE_OPTIONS = Array.from({length: 60 / MINUTE_STEP}, (_, index) => ({
  value: index * MINUTE_STEP,
  label: `:${padTwoDigits(index * MINUTE_STEP)}`,
}));

function OptionGrid({label, options, selectedValue, onSelect}) {
  const rows = Array.from(
    {length: Math.ceil(options.length / COLUMN_COUNT)},
    (_, index) =>
      options.slice(index * COLUMN_COUNT, (index + 1) * COLUMN_COUNT),
  );
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {rows.map(row => (
        <View key={row[0].value} style={styles.row}>
          {row.map(option => (
            <Chip
              key={option.value}
              label={option.label}
              isSelected={option.value === selectedValue}
              style={styles.cell}
              onPress={() => onSelect(option.value)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

function TimeGrids({time, onChange}) {
  const {haptics} = usePlatform();
  const {uses24HourClock} = getLocale();
  const [hour, minute] = time.split(':').map(Number);
  const periodStart = !uses24HourClock && hour >= 12 ? 12 : 0;

  function changeTime(nextHour, nextMinute) {
    haptics.playFeedback('selection');
    onChange(`${padTwoDigits(nextHour)}:${padTwoDigits(nextMinute)}`);
  }

  return (
    <>
      {!uses24HourClock && (
        <OptionGrid
          label="AM or PM"
          options={PERIOD_OPTIONS}
          selectedValue={periodStart}
          onSelect={value => changeTime(value + (hour % 12), minute)}
        />
      )}
      <Field label="Hour">
        <OptionGrid
          label="Hour"
          options={
            uses24HourClock ? FULL_DAY_HOUR_OPTIONS : HALF_DAY_HOUR_OPTIONS
          }
          selectedValue={hour - periodStart}
          onSelect={value => changeTime(periodStart + value, minute)}
        />
      </Field>
      <Field label="Minutes">
        <OptionGrid
          label="Minutes"
          options={MINUTE_OPTIONS}
          selectedValue={minute}
          onSelect={value => changeTime(hour, value)}
        />
      </Field>
    </>
  );
}

/**
 * Picks a time of day in steps of 5 minutes, calls `onSelect("HH:mm")` and closes.
 * `value` is the current "HH:mm", where "24:00" shows as midnight.
 */
export function TimePickerSheet({value, onSelect, ...sheetProps}) {
  const {isOpen, onClose} = sheetProps;
  const [wasOpen, setWasOpen] = useState(isOpen);
  const [draftTime, setDraftTime] = useState(null);
  const time = draftTime ?? (value ?? '09:00').replace(/^24/, '00');

  // Resets on opening, so that the selection stays while the sheet slides away.
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) {
      setDraftTime(null);
    }
  }

  function confirmTime() {
    onClose();
    onSelect(time);
  }

  return (
    <BottomSheet
      title="Choose a time"
      footer={
        <Button
          label={`Set to ${formatWallClockTime(time)}`}
          onPress={confirmTime}
        />
      }
      {...sheetProps}>
      <TimeGrids time={time} onChange={setDraftTime} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: {gap: SPACING.xs},
  row: {flexDirection: 'row', gap: SPACING.xs},
  cell: {flex: 1, paddingHorizontal: 0},
});
