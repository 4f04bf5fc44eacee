import {and, count, eq, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';

import {isUnreadBy, MESSAGE_COLUMNS, serializeMessage} from './messageQuery.js';
import {users} from '../../db/schema/accounts.js';
import {businesses, teamMembers} from '../../db/schema/businesses.js';
import {messages} from '../../db/schema/chat.js';
import {media} from '../../db/schema/media.js';
import {isActiveMembershipOf} from '../businesses/businessAccess.js';
import {
  pickUserSummaryColumns,
  serializeUserSummary,
} from '../users/userSummary.js';

const unreadMessages = alias(messages, 'unread_messages');

/**
 * Selects what serializeThreadSummary reads, for the placeholder `userId`.
 * `source` is the threads table, or a subquery with its id and lastSequence.
 */
export function buildThreadQuery(db, {source, otherMemberId, extraColumns}) {
  const unreadCount = db
    .select({unreadCount: count()})
    .from(unreadMessages)
    .where(
      and(
        isUnreadBy(unreadMessages, sql.placeholder('userId')),
        eq(unreadMessages.threadId, source.id),
      ),
    );
  return db
    .select({
      id: source.id,
      otherMember: pickUserSummaryColumns(users),
      business: {id: businesses.id, name: businesses.name},
      unreadCount: sql`${unreadCount}`.mapWith(Number),
      ...MESSAGE_COLUMNS,
      ...extraColumns,
    })
    .from(source)
    .innerJoin(users, eq(users.id, otherMemberId))
    .leftJoin(teamMembers, isActiveMembershipOf(users.id))
    .leftJoin(businesses, eq(businesses.id, teamMembers.businessId))
    .leftJoin(
      messages,
      and(
        eq(messages.threadId, source.id),
        eq(messages.sequence, source.lastSequence),
      ),
    )
    .leftJoin(media, eq(media.key, messages.imageKey));
}

export function serializeThreadSummary(config, row, userId) {
  const {id, otherMember, business, message, unreadCount} = row;
  return {
    id,
    memberIds: [userId, otherMember.id].sort(),
    otherMember: {...serializeUserSummary(config, otherMember), business},
    lastMessage: message && serializeMessage(config, row),
    unreadCount,
  };
}
