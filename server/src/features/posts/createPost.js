import {and, eq, sql} from 'drizzle-orm';

import {resolveLinkedStaff} from './linkedServices.js';
import {getPost} from './loadPosts.js';
import {createTags} from './tags.js';
import {users} from '../../db/schema/accounts.js';
import {posts} from '../../db/schema/posts.js';
import {runTransaction} from '../../db/transaction.js';
import {ConflictError, ValidationError} from '../../http/errors.js';
import {attachMedia} from '../media/attachments.js';
import {lockUsers} from '../users/lockUsers.js';

/** Attaches the uploads and returns the post's `{mediaType, coverKey}`. */
async function attachPostMedia(tx, {caller, mediaKeys, posterKey}) {
  const attachKeys = (keys, fieldName) =>
    attachMedia(tx, {
      keys,
      accountId: caller.accountId,
      purpose: 'post',
      fieldName,
    });

  const items = await attachKeys(mediaKeys, 'mediaKeys');
  if (items.every(item => item.type === 'photo')) {
    if (posterKey) {
      throw new ValidationError(
        {posterKey: 'poster_without_video'},
        'posterKey requires a video in mediaKeys',
      );
    }
    return {mediaType: 'photo', coverKey: mediaKeys[0]};
  }

  if (items.length > 1) {
    throw new ValidationError(
      {mediaKeys: 'video_with_other_media'},
      `mediaKeys has ${items.length} keys, but a video must be the only one`,
    );
  }
  if (posterKey) {
    const [poster] = await attachKeys([posterKey], 'posterKey');
    if (poster.type !== 'photo') {
      throw new ValidationError(
        {posterKey: 'invalid_media_key'},
        `posterKey (${posterKey}) must name a photo`,
      );
    }
  }
  return {mediaType: 'video', coverKey: posterKey};
}

async function insertPost(tx, {caller, posterKey, taggedHandles, ...columns}) {
  const {id, mediaKeys, serviceId} = columns;
  const mediaColumns = await attachPostMedia(tx, {
    caller,
    mediaKeys,
    posterKey,
  });
  const staffUserId =
    serviceId && (await resolveLinkedStaff(tx, {caller, serviceId}));
  const {rowCount} = await tx
    .insert(posts)
    .values({...columns, ...mediaColumns, staffUserId, authorId: caller.userId})
    .onConflictDoNothing();
  if (rowCount === 0) {
    throw new ConflictError(
      'id_conflict',
      `id (${id}) belongs to another user's post`,
    );
  }
  await createTags(tx, {caller, postId: id, taggedHandles});
  await tx
    .update(users)
    .set({postCount: sql`${users.postCount} + 1`})
    .where(eq(users.id, caller.userId));
}

export async function createPost(dependencies, {caller, ...input}) {
  await runTransaction(dependencies.db, async tx => {
    // A concurrent retry waits here, and then finds the first request's post.
    await lockUsers(tx, [caller.userId]);
    const existingCount = await tx.$count(
      posts,
      and(eq(posts.id, input.id), eq(posts.authorId, caller.userId)),
    );
    if (existingCount === 0) {
      await insertPost(tx, {caller, ...input});
    }
  });
  return getPost(dependencies, {caller, postId: input.id});
}
