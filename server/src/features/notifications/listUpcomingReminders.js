import {and, eq, gt, sql} from 'drizzle-orm';

import {isGroupEnabled} from './groups.js';
import {
  APPOINTMENT_TEXT_COLUMNS,
  isAppointmentUpcoming,
  staffUsers,
} from './notificationQuery.js';
import {renderPush} from './renderNotification.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {users} from '../../db/schema/accounts.js';
import {appointments} from '../../db/schema/appointments.js';
import {businesses} from '../../db/schema/businesses.js';
import {clockSettings, reminders} from '../../db/schema/notifications.js';
import {LIMITS} from '../../limits.js';

const now = sql.placeholder('now');

const selectUpcomingReminders = definePreparedQuery(
  'select_upcoming_reminders',
  db =>
    db
      .select({
        ...APPOINTMENT_TEXT_COLUMNS,
        id: reminders.id,
        userId: users.id,
        sendAt: reminders.sendAt,
        appointmentStart: appointments.start,
      })
      .from(users)
      .innerJoin(appointments, eq(appointments.clientUserId, users.id))
      .innerJoin(reminders, eq(reminders.appointmentId, appointments.id))
      .innerJoin(businesses, eq(businesses.id, appointments.businessId))
      .leftJoin(staffUsers, eq(staffUsers.id, appointments.staffUserId))
      .leftJoin(clockSettings, eq(clockSettings.userId, users.id))
      .where(
        and(
          eq(users.id, sql.placeholder('userId')),
          isGroupEnabled(users, 'reminders'),
          isAppointmentUpcoming(now),
          gt(reminders.sendAt, now),
        ),
      )
      .orderBy(reminders.sendAt)
      .limit(LIMITS.maxPageSize),
);

/** Returns one page, since a phone can schedule only a limited number of notifications. */
export async function listUpcomingReminders({db}, {caller}) {
  const rows = await selectUpcomingReminders(db, {
    userId: caller.userId,
    now: new Date(),
  });
  const items = rows.map(row => ({
    id: row.id,
    appointmentId: row.appointment.id,
    sendAt: row.sendAt,
    ...renderPush({...row, type: 'reminder'}),
  }));
  return {items, nextCursor: null};
}
