import {useMutation, useQueryClient} from '@tanstack/react-query';

import {updateCachedRecords} from './cachedRecords';
import {updateCachedPost} from './posts';
import {QUERY_KEYS} from './queryKeys';
import {usePaginatedQuery} from './usePaginatedQuery';
import {apiClient} from '../api/client';

/** @typedef {import('../api/schema').components['schemas']['Comment']} Comment */

export function useCommentsQuery(postId) {
  return usePaginatedQuery({
    queryKey: [QUERY_KEYS.comments, postId],
    path: `/posts/${postId}/comments`,
    // A notification of a reply opens this list, which must then include the reply.
    refetchOnMount: 'always',
  });
}

function addToCommentCount(queryClient, postId, difference) {
  updateCachedPost(queryClient, postId, post => ({
    ...post,
    commentCount: Math.max(0, post.commentCount + difference),
  }));
}

function prependComment(data, comment) {
  const pages = data.pages.map((page, index) => {
    const items = page.items.filter(({id}) => id !== comment.id);
    return {...page, items: index === 0 ? [comment, ...items] : items};
  });
  return {...data, pages};
}

export function useCreateCommentMutation(postId) {
  const queryClient = useQueryClient();
  return useMutation({
    /** @returns {Promise<Comment>} */
    mutationFn: comment => apiClient.post(`/posts/${postId}/comments`, comment),
    onSuccess(comment) {
      queryClient.setQueryData(
        [QUERY_KEYS.comments, postId],
        data => data && prependComment(data, comment),
      );
      addToCommentCount(queryClient, postId, 1);
    },
    meta: {invalidates: [QUERY_KEYS.comments]},
  });
}

export function useDeleteCommentMutation(postId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: commentId => apiClient.delete(`/comments/${commentId}`),
    onSuccess(_, commentId) {
      updateCachedRecords(queryClient, [QUERY_KEYS.comments], comment =>
        comment.id === commentId ? null : comment,
      );
      addToCommentCount(queryClient, postId, -1);
    },
    meta: {
      invalidates: [
        QUERY_KEYS.comments,
        QUERY_KEYS.notifications,
        QUERY_KEYS.unreadCounts,
      ],
    },
  });
}
