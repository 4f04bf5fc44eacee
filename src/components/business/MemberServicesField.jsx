import {formatDuration} from '../../format/time';
import {CheckboxListField} from '../form/CheckboxListField';

/** The form's `serviceIds` field: which of the active `services` a team member performs. */
export function MemberServicesField({control, label, services}) {
  return (
    <CheckboxListField
      control={control}
      name="serviceIds"
      label={label}
      allLabel="All services"
      emptyHint={
        services.length > 0
          ? "Clients can't book someone who performs no service."
          : 'The business has no services yet. You can choose them later.'
      }
      options={services.map(({id, name, durationMin}) => ({
        value: id,
        title: name,
        subtitle: formatDuration(durationMin),
      }))}
    />
  );
}
