import {and, eq, gt, inArray, ne, sql} from 'drizzle-orm';

import {CAN_MESSAGE, IS_OWN_THREAD, OTHER_MEMBER_ID} from './threadAccess.js';
import {buildThreadQuery, serializeThreadSummary} from './threadQuery.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {appointments} from '../../db/schema/appointments.js';
import {businesses, teamMembers} from '../../db/schema/businesses.js';
import {threads} from '../../db/schema/chat.js';
import {NotFoundError} from '../../http/errors.js';
import {hasBlocked} from '../safety/userBlockRules.js';

const selectThread = definePreparedQuery('select_thread', db =>
  buildThreadQuery(db, {
    source: threads,
    otherMemberId: OTHER_MEMBER_ID,
    extraColumns: {
      canMessage: CAN_MESSAGE,
      isBlocked: hasBlocked(sql.placeholder('userId'), OTHER_MEMBER_ID),
    },
  }).where(IS_OWN_THREAD),
);

// One member is the client. The other is still on the team, as the
// appointment's staff member or as the owner.
const selectNextAppointment = definePreparedQuery(
  'select_thread_appointment',
  db => {
    const memberIds = [
      sql.placeholder('userId'),
      sql.placeholder('otherMemberId'),
    ];
    return db
      .select({
        id: appointments.id,
        serviceName: appointments.serviceName,
        start: appointments.start,
        timezone: businesses.timezone,
      })
      .from(appointments)
      .innerJoin(businesses, eq(businesses.id, appointments.businessId))
      .innerJoin(teamMembers, eq(teamMembers.businessId, businesses.id))
      .where(
        and(
          inArray(appointments.clientUserId, memberIds),
          eq(appointments.status, 'confirmed'),
          gt(appointments.start, sql.placeholder('now')),
          sql`${teamMembers.status} = 'active'`,
          inArray(teamMembers.userId, memberIds),
          ne(teamMembers.userId, appointments.clientUserId),
          inArray(teamMembers.userId, [
            appointments.staffUserId,
            businesses.ownerId,
          ]),
        ),
      )
      .orderBy(appointments.start)
      .limit(1);
  },
);

export async function getThread({config, db}, {caller: {userId}, threadId}) {
  const [row] = await selectThread(db, {userId, threadId});
  if (!row) {
    throw new NotFoundError('thread', threadId);
  }
  const [nextAppointment = null] = await selectNextAppointment(db, {
    userId,
    otherMemberId: row.otherMember.id,
    now: new Date(),
  });
  return {
    ...serializeThreadSummary(config, row, userId),
    canMessage: row.canMessage,
    isBlocked: row.isBlocked,
    nextAppointment,
  };
}
