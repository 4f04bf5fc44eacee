import {useRef, useState} from 'react';

import {listFieldErrors} from '../../api/errorMessages';

/**
 * Returns SubmitButton's props for a react-hook-form `form`. `onPress` validates
 * and awaits `submitValues(values)`. A server error that names one of the form's
 * fields shows there; any other becomes `error`. The input is always kept.
 */
export function useFormSubmit(form, submitValues) {
  const [error, setError] = useState(null);
  // The keyboard's return key can submit while the button is pending.
  const isSubmitting = useRef(false);

  function showError(submitError) {
    const fieldErrors = listFieldErrors(submitError).filter(
      ({name}) => form.getValues(name) !== undefined,
    );
    fieldErrors.forEach(({name, message}, index) =>
      form.setError(name, {message}, {shouldFocus: index === 0}),
    );
    setError(fieldErrors.length > 0 ? null : submitError);
  }

  async function submitForm() {
    if (!isSubmitting.current) {
      isSubmitting.current = true;
      setError(null);
      await form
        .handleSubmit(values => submitValues(values))()
        .catch(showError);
      isSubmitting.current = false;
    }
  }

  return {error, isPending: form.formState.isSubmitting, onPress: submitForm};
}
