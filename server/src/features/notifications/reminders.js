import {eq} from 'drizzle-orm';

import {reminders} from '../../db/schema/notifications.js';
import {addMilliseconds, HOUR_MS} from '../../time.js';

const REMINDER_OFFSETS_MS = [24 * HOUR_MS, 2 * HOUR_MS];

/** Creates the reminders of a client's confirmed appointment that are not overdue. */
export async function createReminders(tx, appointment) {
  const now = new Date();
  const rows = REMINDER_OFFSETS_MS.map(offsetMs => ({
    appointmentId: appointment.id,
    sendAt: addMilliseconds(appointment.start, -offsetMs),
  })).filter(({sendAt}) => sendAt > now);
  if (appointment.clientUserId && rows.length > 0) {
    await tx.insert(reminders).values(rows);
  }
}

export async function deleteReminders(tx, appointmentId) {
  await tx.delete(reminders).where(eq(reminders.appointmentId, appointmentId));
}
