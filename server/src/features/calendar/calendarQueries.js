import {and, eq, or, sql} from 'drizzle-orm';

import {definePreparedQuery} from '../../db/preparedQuery.js';
import {appointments} from '../../db/schema/appointments.js';
import {blocks} from '../../db/schema/blocks.js';
import {LIMITS} from '../../limits.js';
import {MINUTE_MS} from '../../time.js';
import {buildAppointmentQuery} from '../appointments/appointmentQuery.js';
import {serializeAppointment} from '../appointments/serializeAppointment.js';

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
const occupiesTime = sql`(${status} <> 'cancelled' and (${status} <> 'pending_payment' or ${holdExpiresAt} > ${sql.placeholder('now')}))`;
const wasBooked = sql`(${depositCents} = 0 or ${depositStatus} <> 'none')`;

const selectAppointments = definePreparedQuery(
  'select_calendar_appointments',
  db =>
    buildAppointmentQuery(db)
      .where(
        and(
          isInCalendarRange(appointments),
          // Implied by the range, but gives the index on start a lower bound.
          sql`${appointments.start} > ${sql.placeholder('earliestStart')}`,
          or(
            occupiesTime,
            sql`${sql.placeholder('includeCancelled')} and ${wasBooked}`,
          ),
        ),
      )
      .orderBy(appointments.start, appointments.id),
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
  {viewerId, includeCancelled = false, ...filter},
) {
  const view = {viewerId, now: new Date()};
  const rows = await selectAppointments(db, {
    ...buildRangeParameters(filter),
    ...view,
    includeCancelled,
  });
  return rows.map(row => serializeAppointment(config, row, view));
}

export function listCalendarBlocks(db, filter) {
  return selectBlocks(db, buildRangeParameters(filter));
}
