import {eq, getTableColumns, sql} from 'drizzle-orm';

import {definePreparedQuery} from '../../db/preparedQuery.js';
import {appointments} from '../../db/schema/appointments.js';
import {businesses} from '../../db/schema/businesses.js';

const acquireLock = definePreparedQuery('acquire_booking_lock', db =>
  db
    .select({isLocked: sql`true`})
    .from(
      sql`pg_advisory_xact_lock(hashtextextended(${sql.placeholder('key')}, 0))`,
    ),
);

/**
 * Serializes writes to one staff member's calendar until `tx` ends. Take it
 * before the check: concurrent inserts deadlock on the exclusion constraint.
 */
export async function lockStaffCalendar(tx, staffUserId) {
  await acquireLock(tx, {key: `calendar:${staffUserId}`});
}

/** Serializes the counting of one client's holds. Take it before lockStaffCalendar. */
export async function lockClientHolds(tx, clientUserId) {
  await acquireLock(tx, {key: `holds:${clientUserId}`});
}

/** Selects appointments rows for update, each with its business's `ownerId`. */
export function lockAppointments(tx, condition) {
  return tx
    .select({...getTableColumns(appointments), ownerId: businesses.ownerId})
    .from(appointments)
    .innerJoin(businesses, eq(businesses.id, appointments.businessId))
    .where(condition)
    .for('no key update', {of: appointments});
}

export async function lockAppointment(tx, appointmentId) {
  const [appointment] = await lockAppointments(
    tx,
    eq(appointments.id, appointmentId),
  );
  return appointment;
}
