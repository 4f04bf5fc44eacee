import {sql} from 'drizzle-orm';
import {
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import {users} from './accounts.js';
import {
  defineCreationTime,
  defineId,
  defineInstant,
  defineNullableReference,
  defineReference,
} from './columns.js';

export const reportSubjectTypeEnum = pgEnum('report_subject_type', [
  'post',
  'comment',
  'message',
  'review',
  'review_reply',
  'user',
]);
export const reportReasonEnum = pgEnum('report_reason', [
  'spam',
  'harassment',
  'inappropriate',
  'impersonation',
  'other',
]);
export const reportResolutionEnum = pgEnum('report_resolution', [
  'dismissed',
  'removed',
  'suspended',
]);

export const userBlocks = pgTable(
  'user_blocks',
  {
    blockerId: defineReference(users),
    blockedId: defineReference(users),
    createdAt: defineCreationTime(),
  },
  table => [
    primaryKey({columns: [table.blockerId, table.blockedId]}),
    index().on(table.blockedId),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: defineId(),
    reporterId: defineNullableReference(users),
    subjectType: reportSubjectTypeEnum().notNull(),
    // No foreign key: a report stays open when the author deletes its subject.
    subjectId: uuid().notNull(),
    reportedUserId: defineNullableReference(users),
    reason: reportReasonEnum().notNull(),
    details: text(),
    // Both are null while the report is open.
    resolution: reportResolutionEnum(),
    resolvedAt: defineInstant(),
    createdAt: defineCreationTime(),
  },
  table => [
    uniqueIndex('reports_open_unique')
      .on(table.subjectId, table.subjectType, table.reporterId)
      .where(sql`resolution is null`),
    index('reports_open_index')
      .on(table.createdAt)
      .where(sql`resolution is null`),
    index().on(table.reporterId),
    index().on(table.reportedUserId),
  ],
);
