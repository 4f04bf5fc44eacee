import {ConfirmSheet} from './ConfirmSheet';
import {useToast} from './ToastProvider';

/** A ConfirmSheet that runs `mutation` with `subjectId`, then closes and shows `successMessage`. */
export function ConfirmMutationSheet({
  mutation,
  subjectId,
  successMessage,
  onRemoved,
  ...sheetProps
}) {
  const showToast = useToast();

  function handleSuccess() {
    sheetProps.onClose();
    showToast(successMessage);
    onRemoved?.();
  }

  return (
    <ConfirmSheet
      mutation={mutation}
      onConfirm={() => mutation.mutate(subjectId, {onSuccess: handleSuccess})}
      {...sheetProps}
    />
  );
}
