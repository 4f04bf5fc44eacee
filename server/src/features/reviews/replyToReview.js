import {and, eq, isNull} from 'drizzle-orm';

import {getReview} from './listReviews.js';
import {reviews} from '../../db/schema/reviews.js';
import {ConflictError} from '../../http/errors.js';
import {assertOwner} from '../businesses/businessAccess.js';

export async function replyToReview(dependencies, {caller, reviewId, body}) {
  const {db} = dependencies;
  const {businessId} = await getReview(dependencies, {caller, reviewId});
  await assertOwner(db, {businessId, userId: caller.userId});

  const {rowCount} = await db
    .update(reviews)
    .set({reply: body, repliedAt: new Date()})
    .where(and(eq(reviews.id, reviewId), isNull(reviews.repliedAt)));
  if (rowCount === 0) {
    throw new ConflictError(
      'already_replied',
      `review ${reviewId} already has a reply`,
    );
  }
  return getReview(dependencies, {caller, reviewId});
}
