import {useCurrentUser} from '../../queries/currentUser';
import {useBlockUserMutation} from '../../queries/userBlocks';
import {ConfirmMutationSheet} from '../ConfirmMutationSheet';
import {ConsequenceList} from '../ConsequenceList';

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

  if (!user) {
    return null;
  }
  return (
    <ConfirmMutationSheet
      {...sheetProps}
      title={`Block ${user.displayName}?`}
      confirmLabel="Block"
      mutation={blockMutation}
      variables={user.id}
      successMessage={`${user.displayName} is blocked`}
      onSuccess={onBlocked}>
      <ConsequenceList consequences={listBlockConsequences(business)} />
    </ConfirmMutationSheet>
  );
}
