import {and, eq, not, or, sql} from 'drizzle-orm';

import {CALENDAR_APPOINTMENT_FIELDS} from './schemas.js';
import {aggregateJsonRows} from '../../db/jsonRows.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {users} from '../../db/schema/accounts.js';
import {appointments} from '../../db/schema/appointments.js';
import {blocks} from '../../db/schema/blocks.js';
import {posts} from '../../db/schema/posts.js';
import {LIMITS} from '../../limits.js';
import {MINUTE_MS} from '../../time.js';
import {buildPhotoUrls} from '../media/mediaUrls.js';

const appointmentColumns = Object.fromEntries(
  CALENDAR_APPOINTMENT_FIELDS.map(name => [name, appointments[name]]),
);

export const blockColumns = {
  id: blocks.id,
  businessId: blocks.businessId,
  staffUserId: blocks.staffUserId,
  start: blocks.start,
  end: blocks.end,
  note: blocks.note,
};

function isInCalendarRange(table) {
  const staffUserId = sql.placeholder('staffUserId');
  return and(
    eq(table.businessId, sql.placeholder('businessId')),
    sql`(${staffUserId}::uuid is null or ${table.staffUserId} = ${staffUserId})`,
    sql`${table.end} > ${sql.placeholder('rangeStart')}`,
    sql`${table.start} < ${sql.placeholder('rangeEnd')}`,
  );
}

const {status, holdExpiresAt, depositCents, depositStatus} = appointments;
const isDisplayed = sql`(${status} <> 'cancelled' and (${status} <> 'pending_payment' or ${holdExpiresAt} > ${sql.placeholder('now')}))`;
const wasBooked = sql`(${depositCents} = 0 or ${depositStatus} <> 'none')`;

const selectAppointments = definePreparedQuery(
  'select_calendar_appointments',
  db =>
    db
      .select({
        rows: aggregateJsonRows(
          {
            ...appointmentColumns,
            client: users.displayName,
            lookPhoto: posts.coverKey,
          },
          {orderBy: [appointments.start, appointments.id]},
        ),
      })
      .from(appointments)
      .leftJoin(users, eq(users.id, appointments.clientUserId))
      .leftJoin(
        posts,
        and(eq(posts.id, appointments.postId), not(posts.deleted)),
      )
      .where(
        and(
          isInCalendarRange(appointments),
          // Implied by the range, but gives the index on start a lower bound.
          sql`${appointments.start} > ${sql.placeholder('earliestStart')}`,
          or(
            isDisplayed,
            sql`${sql.placeholder('includeCancelled')} and ${wasBooked}`,
          ),
        ),
      ),
);

const selectBlocks = definePreparedQuery('select_calendar_blocks', db =>
  db
    .select(blockColumns)
    .from(blocks)
    .where(isInCalendarRange(blocks))
    .orderBy(blocks.start, blocks.id),
);

function buildRangeParameters({businessId, staffUserId, range}) {
  return {
    businessId,
    staffUserId,
    rangeStart: new Date(range.start),
    rangeEnd: new Date(range.end),
    earliestStart: new Date(range.start - LIMITS.maxDurationMin * MINUTE_MS),
  };
}

/**
 * Lists the appointments that overlap `range`, of all staff if `staffUserId` is
 * null. Holds that ended unpaid are omitted, with `includeCancelled` too.
 */
export async function listCalendarAppointments(
  {config, db},
  {includeCancelled = false, ...filter},
) {
  const [{rows}] = await selectAppointments(db, {
    ...buildRangeParameters(filter),
    now: new Date(),
    includeCancelled,
  });
  return rows.map(row => ({
    ...row,
    client: row.client === null ? null : {displayName: row.client},
    lookPhoto: buildPhotoUrls(config, row.lookPhoto),
  }));
}

export function listCalendarBlocks(db, filter) {
  return selectBlocks(db, buildRangeParameters(filter));
}
