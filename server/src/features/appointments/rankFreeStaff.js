import {sql} from 'drizzle-orm';

import {loadAppointmentSchedule} from './availability.js';
import {bindIdList} from '../../db/conditions.js';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {listFreeStaffIds} from '../slots/generateSlots.js';
import {convertLocalTime, getLocalDayNumber} from '../slots/localTime.js';

// Ties are broken at random, so that concurrent requests try different staff first.
const selectStaffByAppointmentCount = definePreparedQuery(
  'select_staff_by_appointment_count',
  db =>
    db
      .select({userId: sql`staff.user_id`})
      .from(sql`unnest(${bindIdList('staffIds')}) as staff (user_id)`)
      .orderBy(sql`(
      select count(*) from appointments
      where staff_user_id = staff.user_id
        and start >= ${sql.placeholder('dayStart')} and start < ${sql.placeholder('dayEnd')}
        and status <> 'cancelled'
        and (status <> 'pending_payment' or hold_expires_at > ${sql.placeholder('now')})
    ), random()`),
);

/** Returns the ids of the staff who are free for `appointment`, fewest appointments that day first. */
export async function rankFreeStaff(db, appointment) {
  const {start} = appointment;
  const now = new Date();
  const schedule = await loadAppointmentSchedule(db, appointment, {now});
  const staffIds = schedule ? listFreeStaffIds(schedule, {start, now}) : [];
  if (staffIds.length <= 1) {
    return staffIds;
  }
  const {timezone} = schedule;
  const dayNumber = getLocalDayNumber(timezone, start.getTime());
  const rows = await selectStaffByAppointmentCount(db, {
    staffIds,
    dayStart: new Date(convertLocalTime(timezone, dayNumber)),
    dayEnd: new Date(convertLocalTime(timezone, dayNumber + 1)),
    now,
  });
  return rows.map(row => row.userId);
}
