import {useForm} from 'react-hook-form';

import {StepIntro} from './StepIntro';
import {DEFAULT_HOURS} from '../../components/business/hours/weeklyHours';
import {WeeklyHoursField} from '../../components/business/hours/WeeklyHoursField';
import {EditorForm} from '../../components/form/EditorForm';
import {
  formatTimezoneCity,
  listOpenWeekdays,
} from '../../format/businessSettings';
import {useUpdateBusinessMutation} from '../../queries/businessSettings';

function validateHours(hours) {
  return (
    listOpenWeekdays(hours).length > 0 ||
    'Open at least one day, so that clients can book.'
  );
}

export function HoursStep({business}) {
  const updateMutation = useUpdateBusinessMutation(business.id);
  const form = useForm({defaultValues: {hours: DEFAULT_HOURS}});
  return (
    <EditorForm
      form={form}
      submitLabel="Continue"
      onSubmit={updateMutation.mutateAsync}>
      <StepIntro
        stepNumber={2}
        title="When are you open?"
        message={`Clients book within these hours, in ${formatTimezoneCity(business.timezone)} time. You can change them later.`}
      />
      <WeeklyHoursField
        control={form.control}
        rules={{validate: validateHours}}
      />
    </EditorForm>
  );
}
