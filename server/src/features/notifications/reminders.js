import {eq, sql} from 'drizzle-orm';

import {definePreparedQuery} from '../../db/preparedQuery.js';
import {reminders} from '../../db/schema/notifications.js';
import {addMilliseconds, HOUR_MS} from '../../time.js';

const REMINDER_OFFSETS_MS = [24 * HOUR_MS, 2 * HOUR_MS];

const insertReminders = definePreparedQuery('insert_reminders', db =>
  db.insert(reminders).select(
    db
      .select({
        id: sql`gen_random_uuid()`,
        appointmentId: sql`${sql.placeholder('appointmentId')}::uuid`,
        sendAt: sql`send_at`,
        sent: sql`false`,
      })
      .from(
        sql`unnest(${sql.placeholder('sendTimes')}::timestamptz[]) as send_at`,
      ),
  ),
);

/** Creates the reminders of a client's confirmed appointment that are not overdue. */
export async function createReminders(tx, appointment) {
  const now = new Date();
  const sendTimes = REMINDER_OFFSETS_MS.map(offsetMs =>
    addMilliseconds(appointment.start, -offsetMs),
  ).filter(sendAt => sendAt > now);
  if (appointment.clientUserId && sendTimes.length > 0) {
    await insertReminders(tx, {appointmentId: appointment.id, sendTimes});
  }
}

export async function deleteReminders(tx, appointmentId) {
  await tx.delete(reminders).where(eq(reminders.appointmentId, appointmentId));
}
