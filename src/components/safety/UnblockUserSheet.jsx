import {useUnblockUserMutation} from '../../queries/userBlocks';
import {ConfirmSheet} from '../ConfirmSheet';
import {useToast} from '../ToastProvider';

/** `user` may be null while the sheet is closed. */
export function UnblockUserSheet({user, ...sheetProps}) {
  const unblockMutation = useUnblockUserMutation();
  const showToast = useToast();

  function handleSuccess() {
    sheetProps.onClose();
    showToast(`${user.displayName} is unblocked`);
  }

  if (!user) {
    return null;
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      title={`Unblock ${user.displayName}?`}
      message="They'll be able to see your posts, and to follow, tag and message you again. They aren't notified."
      dismissLabel="Keep blocked"
      confirmLabel="Unblock"
      mutation={unblockMutation}
      onConfirm={() =>
        unblockMutation.mutate(user.id, {onSuccess: handleSuccess})
      }
    />
  );
}
