import {sql} from 'drizzle-orm';

import {findSubject} from './reportSubjects.js';
import {reports} from '../../db/schema/safety.js';
import {NotFoundError, ValidationError} from '../../http/errors.js';

// User blocks do not apply: an author could otherwise evade a report by
// blocking the user who has just seen the content.
function isVisibleTo(subject, userId) {
  return !subject.memberIds || subject.memberIds.includes(userId);
}

/** While the caller's report of the subject is open, a repeat returns that report. */
export async function createReport({db}, {caller: {userId}, ...input}) {
  const {subjectType, subjectId} = input;
  const subject = await findSubject(db, input);
  if (!subject || !isVisibleTo(subject, userId)) {
    throw new NotFoundError(subjectType, subjectId);
  }
  if (subject.authorId === userId) {
    throw new ValidationError(
      {subjectId: 'cannot_report_self'},
      `${subjectType} ${subjectId} is the caller's own`,
    );
  }

  const [report] = await db
    .insert(reports)
    .values({...input, reporterId: userId, reportedUserId: subject.authorId})
    .onConflictDoUpdate({
      target: [reports.subjectId, reports.subjectType, reports.reporterId],
      targetWhere: sql`resolution is null`,
      set: {subjectId},
    })
    .returning({
      id: reports.id,
      reason: reports.reason,
      details: reports.details,
      createdAt: reports.createdAt,
    });
  return {...report, subjectType, subjectId};
}
