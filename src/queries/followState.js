import {updateCachedRecords} from './cachedRecords';
import {markFeedsStale} from './feed';
import {QUERY_KEYS} from './queryKeys';
import {saveToggle} from './saveToggle';
import {apiClient} from '../api/client';

const FOLLOW_STATE_KEYS = [
  QUERY_KEYS.businesses,
  QUERY_KEYS.follows,
  QUERY_KEYS.posts,
  QUERY_KEYS.users,
];

/** `record` is a post, a business or a user. */
function applyFollowState(record, {userId, isFollowing}) {
  if (record.authorId === userId && 'isFollowingAuthor' in record) {
    return {...record, isFollowingAuthor: isFollowing};
  }
  if (record.ownerId === userId) {
    return {...record, isFollowing};
  }
  if (record.id === userId && record.isFollowing === !isFollowing) {
    const followerCount = record.followerCount + (isFollowing ? 1 : -1);
    return {...record, isFollowing, followerCount};
  }
  return record;
}

/** Optimistic in every cached post, user, list and business. See saveToggle. */
export async function saveFollowState(
  queryClient,
  {currentUserId, userId, isFollowing},
) {
  const url = `/users/${userId}/follow`;

  async function sendValue(value) {
    await apiClient.request({method: value ? 'put' : 'delete', url});
    queryClient.invalidateQueries({queryKey: [QUERY_KEYS.currentUser]});
    queryClient.invalidateQueries({
      queryKey: [QUERY_KEYS.users, currentUserId],
    });
    // An open list keeps the unfollowed row, so that the user can undo.
    queryClient.invalidateQueries({
      queryKey: [QUERY_KEYS.follows],
      refetchType: 'none',
    });
    markFeedsStale(queryClient);
  }

  await saveToggle(queryClient, {
    key: url,
    value: isFollowing,
    applyValue: value =>
      updateCachedRecords(queryClient, FOLLOW_STATE_KEYS, record =>
        applyFollowState(record, {userId, isFollowing: value}),
      ),
    sendValue,
  });
}
