import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {InstantField} from './InstantField';
import LIMITS from '../../api/limits.json';
import {DAY_MS} from '../../format/time';
import {TOUCH_TARGET} from '../../theme';
import {TextField} from '../form/TextField';
import {createTextRules} from '../form/validationRules';
import {SwitchRow} from '../SwitchRow';

/** The form's `isAllDay`, `start`, `end` and `note`. */
export function BlockFields({control, timezone}) {
  const {field: allDayField} = useController({
    control,
    name: 'isAllDay',
    rules: {deps: 'end'},
  });
  const {field: startField} = useController({control, name: 'start'});
  const {field: endField, fieldState: endState} = useController({
    control,
    name: 'end',
  });
  const instantProps = {timezone, isDateOnly: allDayField.value};

  function changeStart(start) {
    const durationMs = Math.abs(endField.value - startField.value);
    // A block of several days keeps its end, unless the start passes it.
    if (durationMs < DAY_MS || start >= endField.value) {
      endField.onChange(start + durationMs);
    }
    startField.onChange(start);
  }

  return (
    <>
      <SwitchRow
        title="All day"
        value={allDayField.value}
        style={styles.switchRow}
        onChange={allDayField.onChange}
      />
      <InstantField
        label="Start"
        value={startField.value}
        onChange={changeStart}
        {...instantProps}
      />
      <InstantField
        label="End"
        value={endField.value}
        errorMessage={endState.error?.message}
        hint="For time off, pick a later day."
        onChange={endField.onChange}
        {...instantProps}
      />
      <TextField
        control={control}
        name="note"
        label="Reason (optional)"
        placeholder="Lunch, training, vacation"
        hint="Clients never see this."
        rules={createTextRules({maxLength: LIMITS.maxNoteLength})}
        returnKeyType="done"
      />
    </>
  );
}

const styles = StyleSheet.create({
  switchRow: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
});
