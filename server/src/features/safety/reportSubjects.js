import {and, eq, isNotNull, isNull, not, sql} from 'drizzle-orm';

import {users} from '../../db/schema/accounts.js';
import {businesses} from '../../db/schema/businesses.js';
import {messages, threads} from '../../db/schema/chat.js';
import {comments, posts} from '../../db/schema/posts.js';
import {reviews} from '../../db/schema/reviews.js';

const QUERY_BUILDER_BY_SUBJECT_TYPE = {
  post: (db, id) =>
    db
      .select({
        authorId: posts.authorId,
        text: posts.caption,
        mediaKeys: posts.mediaKeys,
      })
      .from(posts)
      .where(and(eq(posts.id, id), not(posts.deleted))),
  comment: (db, id) =>
    db
      .select({authorId: comments.authorId, text: comments.body})
      .from(comments)
      .where(eq(comments.id, id)),
  message: (db, id) =>
    db
      .select({
        authorId: messages.senderId,
        text: messages.text,
        mediaKeys: sql`array_remove(array[${messages.imageKey}], null)`,
        memberIds: sql`array[${threads.firstMemberId}, ${threads.secondMemberId}]`,
      })
      .from(messages)
      .innerJoin(threads, eq(threads.id, messages.threadId))
      .where(eq(messages.id, id)),
  review: (db, id) =>
    db
      .select({authorId: reviews.authorId, text: reviews.body})
      .from(reviews)
      .where(and(eq(reviews.id, id), isNull(reviews.removedAt))),
  review_reply: (db, id) =>
    db
      .select({authorId: businesses.ownerId, text: reviews.reply})
      .from(reviews)
      .innerJoin(businesses, eq(businesses.id, reviews.businessId))
      .where(and(eq(reviews.id, id), isNotNull(reviews.reply))),
  // A report of a business is a report of its owner.
  user: (db, id) =>
    db
      .select({
        authorId: users.id,
        text: sql`concat_ws(' | ', ${users.displayName}, ${users.bio}, ${businesses.name}, ${businesses.description})`,
        mediaKeys: sql`array_remove(array[${users.avatarKey}, ${businesses.coverKey}], null)`,
      })
      .from(users)
      .leftJoin(businesses, eq(businesses.ownerId, users.id))
      .where(eq(users.id, id)),
};

/**
 * Returns `{authorId, text, mediaKeys?, memberIds?}`, or undefined if the
 * subject does not exist. A subject with `memberIds` is private to those users.
 */
export async function findSubject(db, {subjectType, subjectId}) {
  const buildQuery = QUERY_BUILDER_BY_SUBJECT_TYPE[subjectType];
  const [subject] = await buildQuery(db, subjectId);
  return subject;
}
