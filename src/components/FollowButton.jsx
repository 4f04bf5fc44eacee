import {useQueryClient} from '@tanstack/react-query';

import {Button} from './Button';
import {TextButton} from './TextButton';
import {useToast} from './ToastProvider';
import {getErrorMessage} from '../api/errorMessages';
import {useIsOnline} from '../hooks/useIsOnline';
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
  const isOnline = useIsOnline();
  const showToast = useToast();

  function toggleFollow() {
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
    isDisabled: !isOnline,
    onPress: toggleFollow,
    ...buttonProps,
  };
  return isBorderless ? (
    <TextButton color={isFollowing ? 'textMuted' : 'brand'} {...sharedProps} />
  ) : (
    <Button variant={isFollowing ? 'secondary' : variant} {...sharedProps} />
  );
}
