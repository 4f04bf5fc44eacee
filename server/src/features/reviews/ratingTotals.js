import {eq, sql} from 'drizzle-orm';

import {businesses} from '../../db/schema/businesses.js';

/** `countDelta` is 1 for an inserted review and -1 for a deleted one. */
export async function adjustRatingTotals(tx, {businessId, rating}, countDelta) {
  await tx
    .update(businesses)
    .set({
      ratingCount: sql`${businesses.ratingCount} + ${countDelta}`,
      ratingSum: sql`${businesses.ratingSum} + ${countDelta * rating}`,
    })
    .where(eq(businesses.id, businessId));
}
