import {useCurrentUser} from '../../queries/currentUser';
import {useBlockUserMutation} from '../../queries/userBlocks';
import {ConfirmSheet} from '../ConfirmSheet';
import {ConsequenceList} from '../ConsequenceList';
import {useToast} from '../ToastProvider';

function listBlockConsequences(business) {
  return [
    {
      icon: 'eye-off-outline',
      text: "You won't see each other's posts or comments.",
    },
    {
      icon: 'chatbubble-outline',
      text: 'Neither of you can follow, tag or message the other.',
    },
    business?.isOwner && {
      icon: 'calendar-outline',
      text: `They can't book ${business.name}. Bookings they already have stay.`,
    },
    {
      icon: 'notifications-off-outline',
      text: "They aren't notified. You can unblock them in Settings.",
    },
  ];
}

/** `user` may be null while the sheet is closed. */
export function BlockUserSheet({user, onBlocked, ...sheetProps}) {
  const {business} = useCurrentUser();
  const blockMutation = useBlockUserMutation();
  const showToast = useToast();

  function handleSuccess() {
    sheetProps.onClose();
    showToast(`${user.displayName} is blocked`);
    onBlocked?.();
  }

  if (!user) {
    return null;
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      title={`Block ${user.displayName}?`}
      confirmLabel="Block"
      mutation={blockMutation}
      onConfirm={() =>
        blockMutation.mutate(user.id, {onSuccess: handleSuccess})
      }>
      <ConsequenceList consequences={listBlockConsequences(business)} />
    </ConfirmSheet>
  );
}
