import {and, asc, eq, isNull} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';

import {findSubject} from './reportSubjects.js';
import {users} from '../../db/schema/accounts.js';
import {reports} from '../../db/schema/safety.js';
import {NotFoundError} from '../../http/errors.js';

const reporters = alias(users, 'reporters');
const isOpen = isNull(reports.resolution);

/** Returns the `limit` oldest open reports, each with its `subject` if that still exists. */
export async function listOpenReports({db}, {limit}) {
  const rows = await db
    .select({
      id: reports.id,
      subjectType: reports.subjectType,
      subjectId: reports.subjectId,
      reason: reports.reason,
      details: reports.details,
      createdAt: reports.createdAt,
      reporterHandle: reporters.handle,
      authorHandle: users.handle,
    })
    .from(reports)
    .leftJoin(reporters, eq(reporters.id, reports.reporterId))
    .leftJoin(users, eq(users.id, reports.reportedUserId))
    .where(isOpen)
    .orderBy(asc(reports.createdAt), asc(reports.id))
    .limit(limit);

  const items = [];
  for (const row of rows) {
    items.push({...row, subject: await findSubject(db, row)});
  }
  return {items, openCount: await db.$count(reports, isOpen)};
}

/** Resolves the open reports that match `condition`, and returns their count. */
async function resolveReports(db, condition, resolution) {
  const {rowCount} = await db
    .update(reports)
    .set({resolution, resolvedAt: new Date()})
    .where(and(condition, isOpen));
  return rowCount;
}

export function resolveSubjectReports(
  db,
  {subjectType, subjectId},
  resolution,
) {
  return resolveReports(
    db,
    and(eq(reports.subjectType, subjectType), eq(reports.subjectId, subjectId)),
    resolution,
  );
}

export async function dismissReport({db}, {reportId}) {
  if ((await resolveReports(db, eq(reports.id, reportId), 'dismissed')) === 0) {
    throw new NotFoundError('open report', reportId);
  }
}
