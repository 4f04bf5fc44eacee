import {useController} from 'react-hook-form';

import {useSheet} from '../../hooks/useSheet';
import {Avatar} from '../Avatar';
import {SelectField} from '../form/SelectField';
import {OptionSheet} from '../OptionSheet';

export function buildStaffOptions(users) {
  return users.map(user => ({
    value: user.id,
    title: user.displayName,
    leading: <Avatar user={user} size={32} />,
  }));
}

/** The form's `staffUserId`, one of `users`. Renders nothing if there is no choice to make. */
export function StaffField({control, users}) {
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
        options={buildStaffOptions(users)}
        selectedValue={field.value}
        onSelect={field.onChange}
      />
    </>
  );
}
