import {useController, useWatch} from 'react-hook-form';

import {useSheet} from '../../hooks/useSheet';
import {Avatar} from '../Avatar';
import {SelectField} from '../form/SelectField';
import {OptionSheet} from '../OptionSheet';
import {isOutsideWorkingHours, selectScheduleAt} from './schedule';

export function buildStaffOptions(users) {
  return users.map(user => ({
    value: user.id,
    title: user.displayName,
    leading: <Avatar user={user} size={32} />,
  }));
}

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
  const sheet = useSheet();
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
    <>
      <SelectField
        label="Team member"
        valueText={selectedUser?.displayName}
        placeholder="Choose someone"
        errorMessage={fieldState.error?.message}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title="Team member"
        options={options}
        selectedValue={field.value}
        onSelect={field.onChange}
      />
    </>
  );
}
