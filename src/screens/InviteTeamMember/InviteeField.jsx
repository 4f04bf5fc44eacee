import {useWatch} from 'react-hook-form';
import {Keyboard} from 'react-native';

import LIMITS from '../../api/limits.json';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {TextField} from '../../components/form/TextField';
import {OptionRow} from '../../components/OptionRow';
import {isValidHandle, normalizeHandle} from '../../format/handles';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useUserSearchQuery} from '../../queries/users';

const MAX_SUGGESTION_COUNT = 4;

function useSuggestedUsers(searchText, staff) {
  const {data: users = []} = useUserSearchQuery(useDebouncedValue(searchText));
  const candidates = users.filter(
    user => !staff.some(({id}) => id === user.id),
  );
  return candidates.slice(0, MAX_SUGGESTION_COUNT);
}

/** The form's `handle` field, which suggests matching users who are not in `staff`. */
export function InviteeField({form, staff}) {
  const {control} = form;
  const handle = normalizeHandle(useWatch({control, name: 'handle'}));
  const users = useSuggestedUsers(handle, staff);

  function selectUser(user) {
    Keyboard.dismiss();
    form.setValue('handle', user.handle, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <TextField
        control={control}
        name="handle"
        label="Their handle"
        prefix="@"
        placeholder="Search by handle or name"
        hint={
          users.length === 0 &&
          'They need a free Preen account. Their handle is on their profile.'
        }
        rules={{
          validate: text =>
            isValidHandle(normalizeHandle(text)) ||
            'Enter their handle, or choose them from the suggestions.',
        }}
        maxLength={LIMITS.maxSearchLength}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      {users.length > 0 && (
        <Card role="radiogroup" aria-label="Suggestions">
          {users.map(user => (
            <OptionRow
              key={user.id}
              leading={<Avatar user={user} />}
              title={user.displayName}
              subtitle={`@${user.handle}`}
              isSelected={user.handle === handle}
              onPress={() => selectUser(user)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
