import {useForm} from 'react-hook-form';

import {fillWeekdays} from '../../components/business/hours/weeklyHours';
import {WeeklyHoursField} from '../../components/business/hours/WeeklyHoursField';
import {OwnerScreen} from '../../components/business/OwnerScreen';
import {EditorForm} from '../../components/form/EditorForm';
import {Notice} from '../../components/Notice';
import {formatTimezoneCity} from '../../format/businessSettings';
import {useUpdateBusinessMutation} from '../../queries/businessSettings';

function HoursForm({business}) {
  const updateMutation = useUpdateBusinessMutation(business.id);
  const form = useForm({defaultValues: {hours: fillWeekdays(business.hours)}});
  return (
    <EditorForm
      form={form}
      successMessage="Hours saved"
      onSubmit={updateMutation.mutateAsync}>
      <Notice
        message={`In ${formatTimezoneCity(business.timezone)} time. Appointments already booked stay as they are.`}
      />
      <WeeklyHoursField
        control={form.control}
        emptyHint="With every day closed, clients can't find or book you."
      />
    </EditorForm>
  );
}

export function BusinessHoursScreen() {
  return (
    <OwnerScreen title="Opening hours">
      {business => <HoursForm business={business} />}
    </OwnerScreen>
  );
}
