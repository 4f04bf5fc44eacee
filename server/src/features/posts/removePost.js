import {and, eq, not, sql} from 'drizzle-orm';

import {users} from '../../db/schema/accounts.js';
import {appointments} from '../../db/schema/appointments.js';
import {notifications} from '../../db/schema/notifications.js';
import {comments, likes, posts, tags} from '../../db/schema/posts.js';
import {deleteMedia} from '../media/attachments.js';

const DELETED_POST_COLUMNS = {
  deleted: true,
  mediaKeys: [],
  coverKey: null,
  caption: '',
  category: null,
  serviceId: null,
  staffUserId: null,
  likeCount: 0,
  commentCount: 0,
  trendingAt: null,
};

/**
 * Deletes a post with its media, likes, comments, tags and notifications. It
 * checks no permission, and does nothing if the post is already deleted.
 */
export async function removePost(tx, postId) {
  const [post] = await tx
    .select({
      authorId: posts.authorId,
      mediaKeys: posts.mediaKeys,
      coverKey: posts.coverKey,
    })
    .from(posts)
    .where(and(eq(posts.id, postId), not(posts.deleted)))
    .for('no key update');
  if (!post) {
    return;
  }

  await tx.update(posts).set(DELETED_POST_COLUMNS).where(eq(posts.id, postId));
  for (const table of [notifications, comments, likes, tags]) {
    await tx.delete(table).where(eq(table.postId, postId));
  }
  await tx
    .update(appointments)
    .set({postId: null})
    .where(eq(appointments.postId, postId));
  await tx
    .update(users)
    .set({postCount: sql`${users.postCount} - 1`})
    .where(eq(users.id, post.authorId));
  const keys = [...post.mediaKeys, post.coverKey].filter(Boolean);
  await deleteMedia(tx, [...new Set(keys)]);
}
