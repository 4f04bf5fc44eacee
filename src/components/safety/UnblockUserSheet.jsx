import {useUnblockUserMutation} from '../../queries/userBlocks';
import {ConfirmMutationSheet} from '../ConfirmMutationSheet';

/** `user` may be null while the sheet is closed. */
export function UnblockUserSheet({user, ...sheetProps}) {
  const unblockMutation = useUnblockUserMutation();

  if (!user) {
    return null;
  }
  return (
    <ConfirmMutationSheet
      {...sheetProps}
      title={`Unblock ${user.displayName}?`}
      message="They'll be able to see your posts, and to follow, tag and message you again. They aren't notified."
      dismissLabel="Keep blocked"
      confirmLabel="Unblock"
      mutation={unblockMutation}
      variables={user.id}
      successMessage={`${user.displayName} is unblocked`}
    />
  );
}
