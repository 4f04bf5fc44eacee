import {sql} from 'drizzle-orm';

/** SQL condition that `followerId` follows `userId`. */
export function isFollowedBy(userId, followerId) {
  return sql`exists (select from follows where follower_id = ${followerId} and followee_id = ${userId})`;
}
