import {eq, inArray, sql} from 'drizzle-orm';

import {comments, posts} from '../../db/schema/posts.js';

/**
 * Deletes a comment with its notifications, and corrects commentCount. It
 * checks no permission, and does nothing if the comment is already deleted.
 */
export async function removeComment(tx, commentId) {
  const isComment = eq(comments.id, commentId);
  // Lock the post before the comment, in the same order as removePost.
  await tx
    .select({id: posts.id})
    .from(posts)
    .where(
      inArray(
        posts.id,
        tx.select({id: comments.postId}).from(comments).where(isComment),
      ),
    )
    .for('no key update');
  const [comment] = await tx
    .delete(comments)
    .where(isComment)
    .returning({postId: comments.postId});
  if (comment) {
    await tx
      .update(posts)
      .set({commentCount: sql`${posts.commentCount} - 1`})
      .where(eq(posts.id, comment.postId));
  }
}
