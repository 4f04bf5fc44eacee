import {
  noop,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {updateCachedRecords} from './cachedRecords';
import {QUERY_KEYS} from './queryKeys';
import {saveToggle} from './saveToggle';
import {apiClient} from '../api/client';

/** @typedef {import('../api/schema').components['schemas']['Post']} Post */

/** `updatePost` receives each cached Post, and each PostSummary of a grid. */
export function updateCachedPost(queryClient, postId, updatePost) {
  updateCachedRecords(queryClient, [QUERY_KEYS.posts], record =>
    record.id === postId ? updatePost(record) : record,
  );
}

function getPostQueryOptions(postId) {
  return {
    queryKey: [QUERY_KEYS.posts, postId],
    /** @returns {Promise<Post>} */
    async queryFn({client, signal}) {
      const post = await apiClient.get(`/posts/${postId}`, {signal});
      // The feed's copy must not show older counts after the user goes back.
      updateCachedPost(client, postId, record =>
        record.media ? post : record,
      );
      return post;
    },
  };
}

export function usePostQuery(postId) {
  return useQuery(getPostQueryOptions(postId));
}

/** Updates every cached copy of the post. A failure leaves them unchanged. */
export function refreshPost(queryClient, postId) {
  queryClient.query({...getPostQueryOptions(postId), staleTime: 0}).catch(noop);
}

function applyLikeState(post, isLiked) {
  return post.isLiked === !isLiked
    ? {...post, isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1)}
    : post;
}

/** Optimistic on every screen. See saveToggle. */
export function saveLikeState(queryClient, {postId, isLiked}) {
  const url = `/posts/${postId}/like`;
  return saveToggle(queryClient, {
    key: url,
    value: isLiked,
    applyValue: value =>
      updateCachedPost(queryClient, postId, post =>
        applyLikeState(post, value),
      ),
    sendValue: value =>
      apiClient.request({method: value ? 'put' : 'delete', url}),
  });
}

export function useUpdateCaptionMutation(postId) {
  const queryClient = useQueryClient();
  return useMutation({
    /** @returns {Promise<Post>} */
    mutationFn: caption => apiClient.patch(`/posts/${postId}`, {caption}),
    onSuccess: ({caption}) =>
      updateCachedPost(queryClient, postId, post => ({...post, caption})),
  });
}

export function useDeletePostMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: postId => apiClient.delete(`/posts/${postId}`),
    onSuccess: (_, postId) => updateCachedPost(queryClient, postId, () => null),
    meta: {
      invalidates: [
        QUERY_KEYS.currentUser,
        QUERY_KEYS.discovery,
        QUERY_KEYS.posts,
        QUERY_KEYS.users,
      ],
    },
  });
}

export function useRemoveOwnTagMutation() {
  return useMutation({
    mutationFn: postId => apiClient.delete(`/posts/${postId}/tag`),
    meta: {
      invalidates: [
        QUERY_KEYS.notifications,
        QUERY_KEYS.posts,
        QUERY_KEYS.unreadCounts,
      ],
    },
  });
}
