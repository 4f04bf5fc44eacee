import {useMutation, useQueryClient} from '@tanstack/react-query';

import {invalidateResources, QUERY_KEYS} from './queryKeys';
import {usePaginatedQuery} from './usePaginatedQuery';
import {apiClient} from '../api/client';

/** @typedef {import('../api/schema').components['schemas']['Review']} Review */
/** @typedef {import('../api/schema').components['schemas']['RatingSummary']} RatingSummary */

const REVIEW_DEPENDENT_KEYS = [
  QUERY_KEYS.appointments,
  QUERY_KEYS.businesses,
  QUERY_KEYS.discovery,
  QUERY_KEYS.reviews,
];

/** @returns {{reviews: Review[], summary: RatingSummary}} */
function selectReviews({pages}) {
  return {
    reviews: pages.flatMap(page => page.items),
    summary: pages[0].summary,
  };
}

export function useReviewsQuery(businessId, queryOptions) {
  return usePaginatedQuery({
    queryKey: [QUERY_KEYS.reviews, businessId],
    path: `/businesses/${businessId}/reviews`,
    select: selectReviews,
    ...queryOptions,
  });
}

function useReviewMutation(path, resourceKeys) {
  const queryClient = useQueryClient();
  return useMutation({
    /** @returns {Promise<Review>} */
    mutationFn: values => apiClient.post(path, values),
    // A conflict can follow an attempt that succeeded but whose response was lost.
    onError: error =>
      error.status === 409 && invalidateResources(queryClient, resourceKeys),
    meta: {invalidates: resourceKeys},
  });
}

/** Takes `{rating, body}`. */
export function useCreateReviewMutation(appointmentId) {
  return useReviewMutation(
    `/bookings/${appointmentId}/review`,
    REVIEW_DEPENDENT_KEYS,
  );
}

/** Takes `{body}`. */
export function useReplyToReviewMutation(reviewId) {
  return useReviewMutation(`/reviews/${reviewId}/reply`, [QUERY_KEYS.reviews]);
}
