import {useFormState} from 'react-hook-form';

import {DiscardChangesSheet} from './DiscardChangesSheet';
import {FormScrollView} from './FormScrollView';
import {SubmitButton} from './SubmitButton';
import {useFormSubmit} from './useFormSubmit';
import {useFocusedNavigation} from '../../hooks/useFocusedNavigation';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {ScreenFooter} from '../ScreenFooter';
import {Text} from '../Text';
import {useToast} from '../ToastProvider';

/**
 * The fields of a react-hook-form `form` above its submit button. With a
 * `successMessage`, a successful `onSubmit(values)` shows it and leaves the screen.
 */
export function EditorForm({
  form,
  submitLabel = 'Save',
  successMessage,
  onSubmit,
  children,
}) {
  const navigation = useFocusedNavigation();
  const showToast = useToast();
  const isKeyboardVisible = useIsKeyboardVisible();
  const {errors} = useFormState({control: form.control});
  const submit = useFormSubmit(form, async values => {
    await onSubmit(values);
    if (successMessage) {
      showToast(successMessage);
      navigation.goBack();
    }
  });
  // Only a text field takes the focus, so any other invalid field may be scrolled out of view.
  const hasErrorHint = Object.keys(errors).length > 0 && !isKeyboardVisible;

  return (
    <>
      <FormScrollView>{children}</FormScrollView>
      <ScreenFooter>
        {hasErrorHint && (
          <Text variant="small" color="danger" align="center">
            Not saved yet. Check the messages above.
          </Text>
        )}
        <SubmitButton label={submitLabel} {...submit} />
      </ScreenFooter>
      <DiscardChangesSheet control={form.control} />
    </>
  );
}
