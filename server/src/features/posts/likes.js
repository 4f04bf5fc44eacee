import {and, eq} from 'drizzle-orm';

import {lockVisiblePost} from './visibility.js';
import {likes, posts} from '../../db/schema/posts.js';
import {runTransaction} from '../../db/transaction.js';

export function setLike({db}, {caller, postId, isLiked}) {
  const {userId} = caller;
  return runTransaction(db, async tx => {
    const post = await lockVisiblePost(tx, {caller, postId});
    const {rowCount} = isLiked
      ? await tx.insert(likes).values({postId, userId}).onConflictDoNothing()
      : await tx
          .delete(likes)
          .where(and(eq(likes.postId, postId), eq(likes.userId, userId)));
    const likeCount = post.likeCount + (isLiked ? rowCount : -rowCount);
    if (rowCount > 0) {
      await tx.update(posts).set({likeCount}).where(eq(posts.id, postId));
    }
    return {likeCount};
  });
}
