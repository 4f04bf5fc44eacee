import {StepIntro} from './StepIntro';
import {ServiceFields} from '../../components/business/service/ServiceFields';
import {useServiceForm} from '../../components/business/service/useServiceForm';
import {EditorForm} from '../../components/form/EditorForm';

export function ServiceStep({business}) {
  const {form, saveService} = useServiceForm(business);
  return (
    <EditorForm
      form={form}
      submitLabel="Publish my business"
      onSubmit={values =>
        saveService({...values, staffUserIds: [business.ownerId]})
      }>
      <StepIntro
        stepNumber={3}
        title="Add your first service"
        message="Start with your most popular one. More services and deposits can come later."
      />
      <ServiceFields form={form} business={business} />
    </EditorForm>
  );
}
