import {and, eq, isNotNull, or, sql} from 'drizzle-orm';

import {messages, threads} from '../../db/schema/chat.js';
import {media} from '../../db/schema/media.js';
import {notifications} from '../../db/schema/notifications.js';
import {deleteMedia} from '../media/attachments.js';

const MEDIA_BATCH_SIZE = 200;

/** Each row of `table` adds 1 to `counter` in the row of `parentTable` that `parentColumn` names. */
const COUNTED_RELATIONS = [
  {
    table: 'likes',
    userColumn: 'user_id',
    parentTable: 'posts',
    parentColumn: 'post_id',
    counter: 'like_count',
  },
  {
    table: 'comments',
    userColumn: 'author_id',
    parentTable: 'posts',
    parentColumn: 'post_id',
    counter: 'comment_count',
  },
  {
    table: 'follows',
    userColumn: 'follower_id',
    parentTable: 'users',
    parentColumn: 'followee_id',
    counter: 'follower_count',
  },
  {
    table: 'follows',
    userColumn: 'followee_id',
    parentTable: 'users',
    parentColumn: 'follower_id',
    counter: 'following_count',
  },
];

// Counting the rows that the statement itself deletes keeps a concurrent
// deletion of one of them from being subtracted twice.
function deleteCountedRows(tx, userId, relation) {
  const counter = sql.identifier(relation.counter);
  return tx.execute(sql`
    with deleted_rows as (
      delete from ${sql.identifier(relation.table)}
      where ${sql.identifier(relation.userColumn)} = ${userId}
      returning ${sql.identifier(relation.parentColumn)} as parent_id
    )
    update ${sql.identifier(relation.parentTable)}
    set ${counter} = ${counter} - totals.row_count
    from (select parent_id, count(*) as row_count from deleted_rows group by parent_id) as totals
    where id = totals.parent_id`);
}

/** Deletes the user's likes, comments and follows, and corrects other users' counts. */
export async function eraseSocialActivity(tx, userId) {
  for (const relation of COUNTED_RELATIONS) {
    await deleteCountedRows(tx, userId, relation);
  }
  // A follow notification has no subject row to cascade from.
  await tx
    .delete(notifications)
    .where(
      and(
        eq(notifications.actorUserId, userId),
        eq(notifications.type, 'follow'),
      ),
    );
}

/** Deletes the account's uploads, and the images that others sent to its user. */
export async function eraseMedia(tx, {accountId, userId}) {
  const isMember = or(
    eq(threads.firstMemberId, userId),
    eq(threads.secondMemberId, userId),
  );
  // The lock keeps the other member from sending an image after the keys are read.
  await tx.select({id: threads.id}).from(threads).where(isMember).for('update');

  const imageKeys = tx
    .select({key: messages.imageKey})
    .from(messages)
    .innerJoin(threads, eq(threads.id, messages.threadId))
    .where(and(isMember, isNotNull(messages.imageKey)));
  const rows = await tx
    .select({key: media.key})
    .from(media)
    .where(eq(media.uploaderAccountId, accountId))
    .union(imageKeys);

  const keys = rows.map(row => row.key);
  for (let index = 0; index < keys.length; index += MEDIA_BATCH_SIZE) {
    await deleteMedia(tx, keys.slice(index, index + MEDIA_BATCH_SIZE));
  }
}
