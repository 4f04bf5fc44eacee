import {TEST_LOGIN_BY_HANDLE} from './buildUsers.js';
import {createRandom} from './random.js';
import {addMilliseconds, DAY_MS} from '../../src/time.js';

const FOLLOW_PERIOD_MS = 30 * DAY_MS;

function getFollowProbability(follower, followee, postCount) {
  if (TEST_LOGIN_BY_HANDLE[follower.handle]) {
    return TEST_LOGIN_BY_HANDLE[followee.handle] ? 1 : postCount * 0.35;
  }
  return 0.03 + postCount * (followee.role === 'pro' ? 0.08 : 0.03);
}

export function buildFollows({users, posts, now}) {
  const follows = users
    .filter(user => user.avatarKey)
    .flatMap(followee => {
      const random = createRandom('follows', followee.id);
      const postCount = posts.filter(
        post => post.authorId === followee.id,
      ).length;
      return users
        .filter(
          user =>
            user !== followee &&
            random.getFraction() <
              getFollowProbability(user, followee, postCount),
        )
        .map(follower => {
          // Followers with avatars are the newest, so that they lead each list.
          const periodCount =
            random.getFraction() + (follower.avatarKey ? 0 : 1);
          return {
            followerId: follower.id,
            followeeId: followee.id,
            createdAt: addMilliseconds(now, -periodCount * FOLLOW_PERIOD_MS),
          };
        });
    });
  return {follows};
}
