import {and, eq, not, sql} from 'drizzle-orm';

import {definePreparedQuery} from '../../db/preparedQuery.js';
import {posts} from '../../db/schema/posts.js';
import {NotFoundError} from '../../http/errors.js';
import {hasNoUserBlock} from '../safety/userBlockRules.js';

/** SQL condition that `userId` is not suspended and has no userBlock with `viewerId`. */
export function isUserVisibleTo(userId, viewerId) {
  return and(
    hasNoUserBlock(userId, viewerId),
    sql`(select suspended_at is null from users as subject where subject.id = ${userId})`,
  );
}

/** SQL condition that `viewerId` may see a posts row. */
export function isPostVisibleTo(viewerId) {
  return and(not(posts.deleted), isUserVisibleTo(posts.authorId, viewerId));
}

function buildVisiblePostQuery(db) {
  return db
    .select({authorId: posts.authorId, likeCount: posts.likeCount})
    .from(posts)
    .where(
      and(
        eq(posts.id, sql.placeholder('postId')),
        isPostVisibleTo(sql.placeholder('viewerId')),
      ),
    );
}

function definePostLookup(name, buildQuery) {
  const selectPost = definePreparedQuery(name, buildQuery);
  return async (db, {caller, postId}) => {
    const [post] = await selectPost(db, {postId, viewerId: caller.userId});
    if (!post) {
      throw new NotFoundError('post', postId);
    }
    return post;
  };
}

/** Takes `(db, {caller, postId})`. Throws 404 unless the caller may see the post. */
export const assertPostVisible = definePostLookup(
  'select_visible_post',
  buildVisiblePostQuery,
);

/**
 * As assertPostVisible, and returns `{authorId, likeCount}` under a row lock,
 * which serializes the post's likes, comments and deletion.
 */
export const lockVisiblePost = definePostLookup('lock_visible_post', db =>
  buildVisiblePostQuery(db).for('no key update'),
);
