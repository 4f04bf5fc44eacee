import {generateSlots} from './generateSlots.js';
import {loadSchedule} from './loadSchedules.js';
import {
  convertDateRange,
  formatDayNumber,
  getLocalDayNumber,
  parseDayNumber,
} from './localTime.js';
import {NotFoundError} from '../../http/errors.js';
import {formatInstant, HOUR_MS} from '../../time.js';

const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** The interval that contains the dates in any zone, for use before the zone is loaded. */
export function widenDateRange(dateRange) {
  const {start, end} = convertDateRange('UTC', dateRange);
  return {start: start - MAX_UTC_OFFSET_MS, end: end + MAX_UTC_OFFSET_MS};
}

/** Lists each slot under the local date on which it starts, as in slotListSchema. */
export function buildSlotList(schedule, {startDate, endDate, now}) {
  const {timezone} = schedule;
  const firstDay = parseDayNumber(startDate);
  const days = Array.from(
    {length: parseDayNumber(endDate) - firstDay + 1},
    (_, dayIndex) => ({
      date: formatDayNumber(firstDay + dayIndex),
      slots: [],
    }),
  );
  const range = convertDateRange(timezone, {startDate, endDate});
  for (const start of generateSlots(schedule, {range, now})) {
    days[getLocalDayNumber(timezone, start) - firstDay].slots.push(
      formatInstant(start),
    );
  }
  return {timezone, days};
}

export async function listSlots({db}, {serviceId, staffUserId, ...dateRange}) {
  const now = new Date();
  const schedule = await loadSchedule(db, {
    serviceId,
    staffUserId,
    range: widenDateRange(dateRange),
    now,
  });
  if (!schedule?.isServiceActive) {
    throw new NotFoundError('service', serviceId);
  }
  return buildSlotList(schedule, {
    ...dateRange,
    now,
  });
}
