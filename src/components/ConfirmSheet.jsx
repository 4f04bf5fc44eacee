import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import {SubmitButton} from './form/SubmitButton';
import {Text} from './Text';

/** Asks before a destructive action. `mutation`, if given, supplies the pending, error and offline states. */
export function ConfirmSheet({
  message,
  confirmLabel,
  dismissLabel = 'Not now',
  mutation,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  function closeSheet() {
    if (mutation?.isError) {
      mutation.reset();
    }
    onClose();
  }

  const confirmProps = {
    variant: 'danger',
    label: confirmLabel,
    onPress: onConfirm,
  };
  const footer = (
    <>
      <Button label={dismissLabel} onPress={closeSheet} />
      {mutation ? (
        <SubmitButton
          isPending={mutation.isPending}
          error={mutation.error}
          {...confirmProps}
        />
      ) : (
        <Button {...confirmProps} />
      )}
    </>
  );
  return (
    <BottomSheet footer={footer} onClose={closeSheet} {...sheetProps}>
      {message && <Text color="textMuted">{message}</Text>}
      {children}
    </BottomSheet>
  );
}
