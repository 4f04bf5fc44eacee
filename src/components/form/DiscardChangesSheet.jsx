import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useFormState} from 'react-hook-form';

import {useSheet} from '../../hooks/useSheet';
import {ConfirmSheet} from '../ConfirmSheet';

/** Asks before the user leaves a screen whose form has unsaved input. Leaving on submit passes. */
export function DiscardChangesSheet({control}) {
  const navigation = useNavigation();
  const sheet = useSheet();
  const {isDirty, isSubmitting, isSubmitSuccessful} = useFormState({control});
  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, ({data}) =>
    sheet.openWith(data.action),
  );

  function discardChanges() {
    sheet.close();
    navigation.dispatch(sheet.subject);
  }

  return (
    <ConfirmSheet
      {...sheet.props}
      title="Discard your changes?"
      message="What you've entered won't be saved."
      dismissLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={discardChanges}
    />
  );
}
