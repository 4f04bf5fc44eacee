import {filterScheduleByStaff, generateSlots} from './generateSlots.js';
import {loadSchedules} from './loadSchedules.js';
import {getLocalDayNumber} from './localTime.js';
import {LIMITS} from '../../limits.js';
import {DAY_MS} from '../../time.js';

// Most services have a slot in the first window, so few reach the longer ones.
const SEARCH_WINDOW_DAYS = [2, 10, LIMITS.maxRangeDays];

function generateFirstDaySlots(schedule, {range, now}) {
  const slots = generateSlots(schedule, {range, now});
  const getDay = start => getLocalDayNumber(schedule.timezone, start);
  // range ends part-way through its last day, which the next window covers whole.
  if (slots.length === 0 || getDay(slots[0]) === getDay(range.end)) {
    return [];
  }
  const firstDay = getDay(slots[0]);
  return slots.filter(start => getDay(start) === firstDay);
}

/**
 * For each `{serviceId, staffUserId?}` in `requests`, returns the slots (epoch
 * milliseconds) of the first day that has any, or [] if the longest window has
 * none. Takes at most one query for each of SEARCH_WINDOW_DAYS.
 */
export async function findNextSlots(db, requests) {
  const now = new Date();
  const searches = requests.map(request => ({...request, slots: []}));

  for (const dayCount of SEARCH_WINDOW_DAYS) {
    const pendingSearches = searches.filter(
      search => search.slots.length === 0,
    );
    if (pendingSearches.length === 0) {
      break;
    }
    const range = {
      start: now.getTime(),
      end: now.getTime() + dayCount * DAY_MS,
    };
    const serviceIds = pendingSearches.map(search => search.serviceId);
    const schedules = await loadSchedules(db, {serviceIds, range, now});
    for (const search of pendingSearches) {
      const schedule = schedules.find(
        ({serviceId}) => serviceId === search.serviceId,
      );
      if (schedule?.isServiceActive) {
        search.slots = generateFirstDaySlots(
          filterScheduleByStaff(schedule, search.staffUserId),
          {range, now},
        );
      }
    }
  }
  return searches.map(search => search.slots);
}
