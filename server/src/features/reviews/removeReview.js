import {and, eq, isNull} from 'drizzle-orm';

import {adjustRatingTotals} from './ratingTotals.js';
import {notifications} from '../../db/schema/notifications.js';
import {reviews} from '../../db/schema/reviews.js';

/** The row stays without its text, so that the appointment cannot be reviewed again. */
export async function removeReview(tx, reviewId) {
  const [review] = await tx
    .update(reviews)
    .set({removedAt: new Date(), body: null, reply: null})
    .where(and(eq(reviews.id, reviewId), isNull(reviews.removedAt)))
    .returning({businessId: reviews.businessId, rating: reviews.rating});
  if (review) {
    await adjustRatingTotals(tx, review, -1);
    await tx.delete(notifications).where(eq(notifications.reviewId, reviewId));
  }
}

/** repliedAt stays set, so that the owner cannot reply again. */
export async function removeReviewReply(tx, reviewId) {
  await tx.update(reviews).set({reply: null}).where(eq(reviews.id, reviewId));
}
