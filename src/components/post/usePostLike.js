import {useQueryClient} from '@tanstack/react-query';

import {getErrorMessage} from '../../api/errorMessages';
import {usePlatform} from '../../platform/PlatformContext';
import {saveLikeState} from '../../queries/posts';
import {useToast} from '../ToastProvider';
import {useConnectionCheck} from '../useConnectionCheck';

/** Returns `setLiked(isLiked)`, which returns false if the phone is offline. */
export function usePostLike(post) {
  const queryClient = useQueryClient();
  const checkConnection = useConnectionCheck(
    'Connect to the internet to like posts.',
  );
  const showToast = useToast();
  const {haptics} = usePlatform();

  return function setLiked(isLiked) {
    if (!checkConnection()) {
      return false;
    }
    if (isLiked) {
      haptics.playFeedback('impact');
    }
    if (isLiked !== post.isLiked) {
      saveLikeState(queryClient, {postId: post.id, isLiked}).catch(error =>
        showToast(getErrorMessage(error)),
      );
    }
    return true;
  };
}
