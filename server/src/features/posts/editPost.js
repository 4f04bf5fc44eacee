import {eq} from 'drizzle-orm';

import {getPost} from './loadPosts.js';
import {removePost} from './removePost.js';
import {lockVisiblePost} from './visibility.js';
import {posts} from '../../db/schema/posts.js';
import {runTransaction} from '../../db/transaction.js';
import {ForbiddenError} from '../../http/errors.js';

async function lockOwnPost(tx, {caller, postId}) {
  const {authorId} = await lockVisiblePost(tx, {caller, postId});
  if (authorId !== caller.userId) {
    throw new ForbiddenError(`The caller is not the author of post ${postId}`);
  }
}

export async function updatePost(dependencies, {caller, postId, caption}) {
  await runTransaction(dependencies.db, async tx => {
    await lockOwnPost(tx, {caller, postId});
    await tx.update(posts).set({caption}).where(eq(posts.id, postId));
  });
  return getPost(dependencies, {caller, postId});
}

export async function deletePost({db}, {caller, postId}) {
  await runTransaction(db, async tx => {
    await lockOwnPost(tx, {caller, postId});
    await removePost(tx, postId);
  });
}
