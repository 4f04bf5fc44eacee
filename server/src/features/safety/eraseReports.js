import {and, eq, ne, or} from 'drizzle-orm';

import {reports} from '../../db/schema/safety.js';

/**
 * Deletes the reports whose subject is deleted with the account of `userId`.
 * Their other reports lose `details`, which may name the user.
 */
export async function eraseReports(tx, userId) {
  const isAboutUser = eq(reports.reportedUserId, userId);
  await tx
    .delete(reports)
    .where(and(isAboutUser, ne(reports.subjectType, 'review')));
  await tx
    .update(reports)
    .set({details: null})
    .where(or(isAboutUser, eq(reports.reporterId, userId)));
}
