import {useController, useWatch} from 'react-hook-form';

import {isOutsideWorkingHours, selectScheduleAt} from './schedule';
import {buildStaffOptions} from '../business/buildStaffOptions';
import {OptionSelect} from '../form/OptionSelect';

function describeSchedule(schedule) {
  if (schedule.entries.length > 0) {
    return 'Busy at this time';
  }
  return isOutsideWorkingHours(schedule)
    ? 'Outside their hours'
    : 'Free at this time';
}

/**
 * The form's `staffUserId`, one of `users`. With `calendar` and `durationMin`, it shows
 * who is free at the form's `start`. Renders nothing if there is no choice to make.
 */
export function StaffField({control, users, calendar, durationMin}) {
  const start = useWatch({control, name: 'start'});
  const findUser = userId => users.find(({id}) => id === userId);
  const {field, fieldState} = useController({
    control,
    name: 'staffUserId',
    rules: {
      validate: userId => Boolean(findUser(userId)) || 'Choose a team member.',
    },
  });
  const selectedUser = findUser(field.value);
  if (selectedUser && users.length === 1) {
    return null;
  }
  const options = buildStaffOptions(users).map(option => ({
    ...option,
    subtitle:
      calendar &&
      durationMin &&
      describeSchedule(
        selectScheduleAt(calendar, {
          staffUserId: option.value,
          start,
          durationMin,
        }),
      ),
  }));
  return (
    <OptionSelect
      label="Team member"
      placeholder="Choose someone"
      options={options}
      value={field.value}
      errorMessage={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
