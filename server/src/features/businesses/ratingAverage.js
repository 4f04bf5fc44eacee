/** Returns the mean rating to one decimal, or null without reviews. */
export function calculateRatingAverage({ratingSum, ratingCount}) {
  return ratingCount > 0
    ? Math.round((ratingSum * 10) / ratingCount) / 10
    : null;
}
