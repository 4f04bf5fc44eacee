import {ConfirmSheet} from './ConfirmSheet';
import {useToast} from './ToastProvider';

/** A ConfirmSheet that runs `mutation` with `variables`, then closes and shows any `successMessage`. */
export function ConfirmMutationSheet({
  mutation,
  variables,
  successMessage,
  onSuccess,
  ...sheetProps
}) {
  const showToast = useToast();

  function handleSuccess() {
    sheetProps.onClose();
    if (successMessage) {
      showToast(successMessage);
    }
    onSuccess?.();
  }

  return (
    <ConfirmSheet
      mutation={mutation}
      onConfirm={() => mutation.mutate(variables, {onSuccess: handleSuccess})}
      {...sheetProps}
    />
  );
}
