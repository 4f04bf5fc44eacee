import {and, count, desc, eq, isNull, sql} from 'drizzle-orm';

import {definePreparedQuery} from '../../db/preparedQuery.js';
import {users} from '../../db/schema/accounts.js';
import {appointments} from '../../db/schema/appointments.js';
import {businesses} from '../../db/schema/businesses.js';
import {reviews} from '../../db/schema/reviews.js';
import {NotFoundError} from '../../http/errors.js';
import {
  buildPage,
  getNewestFirstParameters,
  isOlderThanCursor,
} from '../../http/pagination.js';
import {getBusinessAccess} from '../businesses/businessAccess.js';
import {calculateRatingAverage} from '../businesses/ratingAverage.js';
import {hasNoUserBlock} from '../safety/userBlockRules.js';
import {
  pickUserSummaryColumns,
  serializeUserSummary,
} from '../users/userSummary.js';

const RATINGS = [5, 4, 3, 2, 1];

const viewerId = sql.placeholder('viewerId');
const isPublished = isNull(reviews.removedAt);
const isOfBusiness = eq(reviews.businessId, sql.placeholder('businessId'));

// A user block hides the author and not the review, so that it changes no rating.
function buildReviewQuery(db) {
  return db
    .select({
      id: reviews.id,
      businessId: reviews.businessId,
      author: pickUserSummaryColumns(users),
      serviceName: appointments.serviceName,
      rating: reviews.rating,
      body: reviews.body,
      reply: reviews.reply,
      repliedAt: reviews.repliedAt,
      canReply: sql`(${businesses.ownerId} = ${viewerId} and ${reviews.repliedAt} is null) is true`,
      createdAt: reviews.createdAt,
    })
    .from(reviews)
    .innerJoin(appointments, eq(appointments.id, reviews.appointmentId))
    .innerJoin(businesses, eq(businesses.id, reviews.businessId))
    .leftJoin(
      users,
      and(
        eq(users.id, reviews.authorId),
        isNull(users.suspendedAt),
        hasNoUserBlock(users.id, viewerId),
      ),
    );
}

const selectReview = definePreparedQuery('select_review', db =>
  buildReviewQuery(db).where(
    and(eq(reviews.id, sql.placeholder('reviewId')), isPublished),
  ),
);

const selectReviewPage = definePreparedQuery('select_review_page', db =>
  buildReviewQuery(db)
    .where(
      and(
        isOfBusiness,
        isPublished,
        isOlderThanCursor(reviews.createdAt, reviews.id),
      ),
    )
    .orderBy(desc(reviews.createdAt), desc(reviews.id))
    .limit(sql.placeholder('rowLimit')),
);

const selectRatingCounts = definePreparedQuery('select_rating_counts', db =>
  db
    .select({rating: reviews.rating, reviewCount: count()})
    .from(reviews)
    .where(and(isOfBusiness, isPublished))
    .groupBy(reviews.rating),
);

function serializeReview(config, {author, ...columns}) {
  return {...columns, author: serializeUserSummary(config, author)};
}

async function getRatingSummary(db, businessId) {
  const rows = await selectRatingCounts(db, {businessId});
  const ratingCount = rows.reduce((sum, row) => sum + row.reviewCount, 0);
  const ratingSum = rows.reduce(
    (sum, row) => sum + row.rating * row.reviewCount,
    0,
  );
  return {
    ratingAverage: calculateRatingAverage({ratingSum, ratingCount}),
    ratingCount,
    distribution: RATINGS.map(
      rating =>
        rows.find(row => row.rating === rating) ?? {rating, reviewCount: 0},
    ),
  };
}

export async function getReview({config, db}, {caller, reviewId}) {
  const [row] = await selectReview(db, {reviewId, viewerId: caller.userId});
  if (!row) {
    throw new NotFoundError('review', reviewId);
  }
  return serializeReview(config, row);
}

export async function listReviews(
  {config, db},
  {caller: {userId}, businessId, cursor, limit},
) {
  const rows = await selectReviewPage(db, {
    businessId,
    viewerId: userId,
    ...getNewestFirstParameters({cursor, limit}),
  });
  if (rows.length === 0) {
    // Throws 404 for an unknown businessId.
    await getBusinessAccess(db, {businessId, userId});
  }
  return {
    ...buildPage(rows, {
      limit,
      getCursor: row => ({time: row.createdAt, id: row.id}),
      serializeRow: row => serializeReview(config, row),
    }),
    summary: cursor ? null : await getRatingSummary(db, businessId),
  };
}
