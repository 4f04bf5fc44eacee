import {and, eq, or, sql} from 'drizzle-orm';

import {findComment, isCommentDeletableBy} from './loadComments.js';
import {removeComment} from './removeComment.js';
import {comments, posts} from '../../db/schema/posts.js';
import {runTransaction} from '../../db/transaction.js';
import {
  ConflictError,
  ForbiddenError,
  NotFoundError,
} from '../../http/errors.js';
import {createNotifications} from '../notifications/createNotifications.js';
import {
  isPostVisibleTo,
  isUserVisibleTo,
  lockVisiblePost,
} from '../posts/visibility.js';

/** One notification each for the authors of the post and of `parentComment`. */
function buildNotifications(comment, {postAuthorId, parentComment}) {
  const detailsByUserId = new Map([[postAuthorId, null]]);
  if (parentComment?.postId === comment.postId) {
    detailsByUserId.set(parentComment.authorId, {isReply: true});
  }
  detailsByUserId.delete(comment.authorId);
  return [...detailsByUserId].map(([userId, details]) => ({
    userId,
    type: 'comment',
    actorUserId: comment.authorId,
    postId: comment.postId,
    commentId: comment.id,
    details,
  }));
}

export function createComment(
  {config, db},
  {caller, postId, id, body, replyToCommentId},
) {
  return runTransaction(db, async tx => {
    const findById = commentId =>
      findComment({config, db: tx}, {caller, commentId});

    const post = await lockVisiblePost(tx, {caller, postId});
    const {rowCount} = await tx
      .insert(comments)
      .values({id, postId, authorId: caller.userId, body})
      .onConflictDoNothing();
    const comment = await findById(id);
    if (comment?.authorId !== caller.userId || comment.postId !== postId) {
      throw new ConflictError(
        'id_conflict',
        `id (${id}) belongs to another comment`,
      );
    }

    if (rowCount > 0) {
      await tx
        .update(posts)
        .set({commentCount: sql`${posts.commentCount} + 1`})
        .where(eq(posts.id, postId));
      const parentComment =
        replyToCommentId && (await findById(replyToCommentId));
      await createNotifications(
        tx,
        buildNotifications(comment, {
          postAuthorId: post.authorId,
          parentComment,
        }),
      );
    }
    return comment;
  });
}

/** A userBlock does not stop either author from deleting the comment. */
export async function deleteComment({db}, {caller, commentId}) {
  const [comment] = await db
    .select({canDelete: isCommentDeletableBy(caller.userId)})
    .from(comments)
    .innerJoin(posts, eq(posts.id, comments.postId))
    .where(
      and(
        eq(comments.id, commentId),
        or(
          isCommentDeletableBy(caller.userId),
          and(
            isPostVisibleTo(caller.userId),
            isUserVisibleTo(comments.authorId, caller.userId),
          ),
        ),
      ),
    );
  if (!comment) {
    throw new NotFoundError('comment', commentId);
  }
  if (!comment.canDelete) {
    throw new ForbiddenError(
      `The caller wrote neither comment ${commentId} nor its post`,
    );
  }
  await runTransaction(db, tx => removeComment(tx, commentId));
}
