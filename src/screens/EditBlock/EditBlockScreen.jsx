import {useForm} from 'react-hook-form';

import {BlockFields} from '../../components/calendar/BlockFields';
import {
  convertBlockToValues,
  convertValuesToBlock,
} from '../../components/calendar/blockForm';
import {StaffScreen} from '../../components/calendar/StaffScreen';
import {EditorForm} from '../../components/form/EditorForm';
import {useUpdateBlockMutation} from '../../queries/calendar';

function EditBlockForm({block, timezone}) {
  const updateMutation = useUpdateBlockMutation(block.id);
  const form = useForm({defaultValues: convertBlockToValues(block, timezone)});
  return (
    <EditorForm
      form={form}
      successMessage="Blocked time saved"
      onSubmit={values =>
        updateMutation.mutateAsync(convertValuesToBlock(values, timezone))
      }>
      <BlockFields control={form.control} timezone={timezone} />
    </EditorForm>
  );
}

export function EditBlockScreen({route}) {
  return (
    <StaffScreen title="Edit blocked time">
      {({timezone}) => (
        <EditBlockForm block={route.params.block} timezone={timezone} />
      )}
    </StaffScreen>
  );
}
