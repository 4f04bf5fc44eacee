import {and, eq, gt, inArray, lte, notExists, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';

import {createNotifications} from './createNotifications.js';
import {isAppointmentUpcoming} from './notificationQuery.js';
import {appointments} from '../../db/schema/appointments.js';
import {reminders} from '../../db/schema/notifications.js';
import {runTransaction} from '../../db/transaction.js';

const BATCH_SIZE = 100;

const laterReminders = alias(reminders, 'later_reminders');

function lockDueReminders(tx, now) {
  const isLatestDue = notExists(
    tx
      .select({id: laterReminders.id})
      .from(laterReminders)
      .where(
        and(
          eq(laterReminders.appointmentId, reminders.appointmentId),
          gt(laterReminders.sendAt, reminders.sendAt),
          lte(laterReminders.sendAt, now),
        ),
      ),
  );
  return tx
    .select({
      id: reminders.id,
      appointmentId: reminders.appointmentId,
      userId: appointments.clientUserId,
      isCurrent: and(isAppointmentUpcoming(now), isLatestDue),
    })
    .from(reminders)
    .innerJoin(appointments, eq(appointments.id, reminders.appointmentId))
    .where(and(sql`not ${reminders.sent}`, lte(reminders.sendAt, now)))
    .orderBy(reminders.sendAt)
    .limit(BATCH_SIZE)
    .for('update', {of: reminders, skipLocked: true});
}

/** Returns the number of reminders that it marked as sent. */
async function sendReminderBatch(tx) {
  const rows = await lockDueReminders(tx, new Date());
  if (rows.length === 0) {
    return 0;
  }
  await tx
    .update(reminders)
    .set({sent: true})
    .where(
      inArray(
        reminders.id,
        rows.map(row => row.id),
      ),
    );
  // The notification keeps the reminder's id, under which the phone scheduled it.
  await createNotifications(
    tx,
    rows
      .filter(row => row.isCurrent && row.userId)
      .map(({id, userId, appointmentId}) => ({
        id,
        userId,
        appointmentId,
        type: 'reminder',
      })),
  );
  return rows.length;
}

/** Creates a notification for each due reminder. Concurrent calls take different rows. */
export async function sendDueReminders({db}) {
  let rowCount;
  do {
    rowCount = await runTransaction(db, sendReminderBatch);
  } while (rowCount === BATCH_SIZE);
}
