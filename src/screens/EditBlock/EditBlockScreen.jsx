import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';

import {BlockFields} from '../../components/calendar/BlockFields';
import {
  convertBlockToValues,
  convertValuesToBlock,
} from '../../components/calendar/blockForm';
import {StaffScreen} from '../../components/calendar/StaffScreen';
import {DiscardChangesSheet} from '../../components/form/DiscardChangesSheet';
import {FormScrollView} from '../../components/form/FormScrollView';
import {SubmitButton} from '../../components/form/SubmitButton';
import {useFormSubmit} from '../../components/form/useFormSubmit';
import {ScreenFooter} from '../../components/ScreenFooter';
import {useUpdateBlockMutation} from '../../queries/calendar';

function EditBlockForm({block, timezone}) {
  const navigation = useNavigation();
  const updateMutation = useUpdateBlockMutation(block.id);
  const form = useForm({defaultValues: convertBlockToValues(block, timezone)});
  const submit = useFormSubmit(form, async values => {
    await updateMutation.mutateAsync(convertValuesToBlock(values, timezone));
    navigation.goBack();
  });

  return (
    <>
      <FormScrollView>
        <BlockFields control={form.control} timezone={timezone} />
      </FormScrollView>
      <ScreenFooter>
        <SubmitButton label="Save" {...submit} />
      </ScreenFooter>
      <DiscardChangesSheet control={form.control} />
    </>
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
