import {useWatch} from 'react-hook-form';

import {getErrorMessage} from '../../api/errorMessages';
import LIMITS from '../../api/limits.json';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useHandleAvailabilityQuery} from '../../queries/currentUser';
import {Icon} from '../Icon';
import {TextField} from './TextField';
import {isValidHandle, normalizeHandle} from '../../format/handles';

const {minHandleLength, maxHandleLength} = LIMITS;
const FORMAT_MESSAGE = `Use ${minHandleLength} to ${maxHandleLength} letters, numbers or underscores.`;

function describeAvailability({handle, isAvailable}) {
  return isAvailable
    ? {
        hint: `@${handle} is available.`,
        hintColor: 'brand',
        trailing: <Icon name="checkmark-circle" size={20} color="brand" />,
      }
    : {
        hint: getErrorMessage({code: 'handle_taken'}),
        hintColor: 'danger',
        trailing: <Icon name="close-circle" size={20} color="danger" />,
      };
}

/** The form's `handle` field, which checks availability while the user types. */
export function HandleField({control, currentHandle, ...fieldProps}) {
  const handle = normalizeHandle(useWatch({control, name: 'handle'}));
  const debouncedHandle = useDebouncedValue(handle);
  const shouldCheck =
    isValidHandle(debouncedHandle) && debouncedHandle !== currentHandle;
  const {data: availability} = useHandleAvailabilityQuery(
    shouldCheck ? debouncedHandle : null,
  );
  const availabilityProps =
    availability?.handle === handle ? describeAvailability(availability) : {};
  useAnnouncement(availabilityProps.hint);

  return (
    <TextField
      control={control}
      name="handle"
      label="Handle"
      prefix="@"
      hint="People use it to find and tag you."
      rules={{
        validate: text =>
          isValidHandle(normalizeHandle(text)) || FORMAT_MESSAGE,
      }}
      autoCapitalize="none"
      autoComplete="username"
      autoCorrect={false}
      {...availabilityProps}
      {...fieldProps}
    />
  );
}
