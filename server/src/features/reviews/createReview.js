import {getReview} from './listReviews.js';
import {adjustRatingTotals} from './ratingTotals.js';
import {reviews} from '../../db/schema/reviews.js';
import {runTransaction} from '../../db/transaction.js';
import {ConflictError, ForbiddenError} from '../../http/errors.js';
import {listAllowedActions} from '../appointments/allowedActions.js';
import {notifyUsers} from '../appointments/appointmentEvents.js';
import {loadVisibleAppointment} from '../appointments/appointmentQuery.js';
import {lockAppointment} from '../appointments/locks.js';

function assertReviewAllowed(appointment, viewerId) {
  const {id, clientUserId, reviewRating} = appointment;
  if (clientUserId !== viewerId) {
    throw new ForbiddenError(
      `The caller is not the client of appointment ${id}`,
    );
  }
  if (reviewRating !== null) {
    throw new ConflictError(
      'already_reviewed',
      `appointment ${id} already has a review`,
    );
  }
  const actions = listAllowedActions(appointment, {viewerId, now: new Date()});
  if (!actions.includes('review')) {
    throw new ConflictError(
      'review_not_allowed',
      `appointment ${id} has not taken place, or is at the caller's own business`,
    );
  }
}

export async function createReview(
  dependencies,
  {caller, appointmentId, rating, body},
) {
  const {userId} = caller;
  const reviewId = await runTransaction(dependencies.db, async tx => {
    await lockAppointment(tx, appointmentId);
    const appointment = await loadVisibleAppointment(tx, {
      appointmentId,
      viewerId: userId,
    });
    assertReviewAllowed(appointment, userId);

    const {businessId, business} = appointment;
    const [review] = await tx
      .insert(reviews)
      .values({appointmentId, businessId, authorId: userId, rating, body})
      .returning({id: reviews.id});
    await adjustRatingTotals(tx, {businessId, rating}, 1);
    await notifyUsers(tx, [business.ownerId], {
      type: 'review',
      actorUserId: userId,
      reviewId: review.id,
    });
    return review.id;
  });
  return getReview(dependencies, {caller, reviewId});
}
