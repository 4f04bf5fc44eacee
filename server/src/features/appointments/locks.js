import {eq, getTableColumns} from 'drizzle-orm';

import {acquireAdvisoryLock} from '../../db/advisoryLock.js';
import {appointments} from '../../db/schema/appointments.js';
import {businesses} from '../../db/schema/businesses.js';

/**
 * Serializes writes to one staff member's calendar until `tx` ends. Take it
 * before the check: concurrent inserts deadlock on the exclusion constraint.
 */
export async function lockStaffCalendar(tx, staffUserId) {
  await acquireAdvisoryLock(tx, `calendar:${staffUserId}`);
}

/** Serializes the counting of one client's holds. Take it before lockStaffCalendar. */
export async function lockClientHolds(tx, clientUserId) {
  await acquireAdvisoryLock(tx, `holds:${clientUserId}`);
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
