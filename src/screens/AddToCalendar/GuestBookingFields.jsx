import {useController} from 'react-hook-form';

import LIMITS from '../../api/limits.json';
import {StaffField} from '../../components/calendar/StaffField';
import {StartField} from '../../components/calendar/StartField';
import {useFormCalendar} from '../../components/calendar/useFormCalendar';
import {OptionSelect} from '../../components/form/OptionSelect';
import {TextField} from '../../components/form/TextField';
import {
  createNameRules,
  createTextRules,
} from '../../components/form/validationRules';
import {formatPrice} from '../../format/money';
import {joinDetails} from '../../format/text';
import {formatDuration} from '../../format/time';

function buildServiceOption({id, name, durationMin, priceCents, currency}) {
  return {
    value: id,
    title: name,
    subtitle: joinDetails(
      formatDuration(durationMin),
      formatPrice(priceCents, currency),
    ),
  };
}

export function GuestBookingFields({
  control,
  business,
  services,
  appointmentId,
  staffUsers,
  isNamePrefilled,
}) {
  const calendar = useFormCalendar({control, business, appointmentId});
  const findService = serviceId => services.find(({id}) => id === serviceId);
  const {field, fieldState} = useController({
    control,
    name: 'serviceId',
    rules: {
      validate: serviceId =>
        Boolean(findService(serviceId)) || 'Choose a service.',
    },
  });
  const service = findService(field.value);

  // Autofill is off because it would offer the professional's own name and number.
  return (
    <>
      <TextField
        control={control}
        name="guestName"
        label="Guest's name"
        rules={createNameRules("Enter the guest's name.")}
        autoFocus={!isNamePrefilled}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <OptionSelect
        label="Service"
        options={services.map(buildServiceOption)}
        value={field.value}
        valueText={
          service &&
          joinDetails(service.name, formatDuration(service.durationMin))
        }
        placeholder="Choose a service"
        errorMessage={fieldState.error?.message}
        onChange={field.onChange}
      />
      <StaffField
        control={control}
        users={staffUsers}
        calendar={calendar}
        durationMin={service?.durationMin}
      />
      {service && (
        <StartField
          control={control}
          calendar={calendar}
          timezone={business.timezone}
          durationMin={service.durationMin}
        />
      )}
      <TextField
        control={control}
        name="guestPhone"
        label="Phone (optional)"
        keyboardType="phone-pad"
        autoComplete="off"
        returnKeyType="done"
      />
      <TextField
        control={control}
        name="note"
        label="Note (optional)"
        rules={createTextRules({maxLength: LIMITS.maxNoteLength})}
        returnKeyType="done"
      />
    </>
  );
}
