import {useQueryClient} from '@tanstack/react-query';

import {Button} from './Button';
import {TextButton} from './TextButton';
import {useToast} from './ToastProvider';
import {useConnectionCheck} from './useConnectionCheck';
import {getErrorMessage} from '../api/errorMessages';
import {useCurrentUser} from '../queries/currentUser';
import {saveFollowState} from '../queries/followState';

/**
 * Follows or unfollows `user` (`{id, displayName}`), and is absent for the
 * current user. `isFollowing` must come from a query, whose data changes at
 * once. `isBorderless` makes it a TextButton. Other props go to the button.
 */
export function FollowButton({
  user,
  isFollowing,
  isBorderless,
  variant = 'brand',
  ...buttonProps
}) {
  const queryClient = useQueryClient();
  const currentUserId = useCurrentUser().id;
  const checkConnection = useConnectionCheck(
    'Connect to the internet to follow or unfollow.',
  );
  const showToast = useToast();

  function toggleFollow() {
    if (!checkConnection()) {
      return;
    }
    saveFollowState(queryClient, {
      currentUserId,
      userId: user.id,
      isFollowing: !isFollowing,
    }).catch(error => showToast(getErrorMessage(error)));
  }

  if (user.id === currentUserId) {
    return null;
  }
  const label = isFollowing ? 'Following' : 'Follow';
  const sharedProps = {
    label,
    'aria-label': `${label} ${user.displayName}`,
    onPress: toggleFollow,
    ...buttonProps,
  };
  return isBorderless ? (
    <TextButton color={isFollowing ? 'textMuted' : 'brand'} {...sharedProps} />
  ) : (
    <Button variant={isFollowing ? 'secondary' : variant} {...sharedProps} />
  );
}
