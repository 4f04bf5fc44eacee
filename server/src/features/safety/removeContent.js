import {eq} from 'drizzle-orm';

import {resolveSubjectReports} from './reportQueue.js';
import {findSubject} from './reportSubjects.js';
import {users} from '../../db/schema/accounts.js';
import {businesses} from '../../db/schema/businesses.js';
import {messages} from '../../db/schema/chat.js';
import {runTransaction} from '../../db/transaction.js';
import {NotFoundError} from '../../http/errors.js';
import {removeComment} from '../comments/removeComment.js';
import {deleteMedia} from '../media/attachments.js';
import {removePost} from '../posts/removePost.js';
import {removeReview, removeReviewReply} from '../reviews/removeReview.js';

const REMOVED_MESSAGE_TEXT = 'This message was removed.';

// The row stays, because sequence numbers, read marks and `after` refer to it.
async function redactMessage(tx, messageId, {mediaKeys}) {
  await tx
    .update(messages)
    .set({text: REMOVED_MESSAGE_TEXT, imageKey: null})
    .where(eq(messages.id, messageId));
  await deleteMedia(tx, mediaKeys);
}

async function redactProfile(tx, userId, {mediaKeys}) {
  await tx
    .update(users)
    .set({displayName: users.handle, bio: null, avatarKey: null})
    .where(eq(users.id, userId));
  await tx
    .update(businesses)
    .set({description: null, coverKey: null})
    .where(eq(businesses.ownerId, userId));
  await deleteMedia(tx, mediaKeys);
}

const REMOVER_BY_SUBJECT_TYPE = {
  post: removePost,
  comment: removeComment,
  message: redactMessage,
  review: removeReview,
  review_reply: removeReviewReply,
  user: redactProfile,
};

/** Removes a subject, reported or not, and resolves its open reports. */
export function removeContent({db}, {subjectType, subjectId}) {
  return runTransaction(db, async tx => {
    const subject = await findSubject(tx, {subjectType, subjectId});
    if (!subject) {
      throw new NotFoundError(subjectType, subjectId);
    }
    await REMOVER_BY_SUBJECT_TYPE[subjectType](tx, subjectId, subject);
    await resolveSubjectReports(tx, {subjectType, subjectId}, 'removed');
  });
}
