import {mergeIntervals} from './intervals.js';
import {applyStaffHours, expandWeeklyHours} from './openingHours.js';
import {LIMITS} from '../../limits.js';
import {DAY_MS, MINUTE_MS} from '../../time.js';

const SLOT_STEP_MS = 15 * MINUTE_MS;

/**
 * @typedef {object} Schedule Everything that decides one service's slots.
 * @property {string} timezone
 * @property {object} hours The business's weekly hours.
 * @property {number} minNoticeMinutes
 * @property {number} durationMin
 * @property {{userId: string, hours: ?object, busyIntervals: object[]}[]} staff
 */

function listFreeStarts({
  workIntervals,
  busyIntervals,
  durationMs,
  bookableRange,
}) {
  const starts = [];
  let busyIndex = 0;
  for (const interval of workIntervals) {
    for (
      let start = interval.start;
      start + durationMs <= interval.end && start < bookableRange.end;
      start += SLOT_STEP_MS
    ) {
      while (
        busyIndex < busyIntervals.length &&
        busyIntervals[busyIndex].end <= start
      ) {
        busyIndex += 1;
      }
      const isFree =
        busyIndex === busyIntervals.length ||
        busyIntervals[busyIndex].start >= start + durationMs;
      if (isFree && start >= bookableRange.start) {
        starts.push(start);
      }
    }
  }
  return starts;
}

function generateStaffSlots(schedule, {range, now}) {
  const {timezone, hours, minNoticeMinutes, durationMin} = schedule;
  const businessIntervals = expandWeeklyHours(hours, timezone, range);
  const latestStart = now.getTime() + LIMITS.maxAdvanceDays * DAY_MS;
  const bookableRange = {
    start: Math.max(range.start, now.getTime() + minNoticeMinutes * MINUTE_MS),
    end: Math.min(range.end, latestStart + 1),
  };
  return schedule.staff.map(member => ({
    userId: member.userId,
    starts: listFreeStarts({
      workIntervals: applyStaffHours(businessIntervals, {
        staffHours: member.hours,
        timezone,
        range,
      }),
      busyIntervals: mergeIntervals(member.busyIntervals),
      durationMs: durationMin * MINUTE_MS,
      bookableRange,
    }),
  }));
}

/**
 * Returns, in ascending epoch milliseconds, the starts within `range` at which
 * at least one staff member is free for the whole service.
 * @param {Schedule} schedule
 */
export function generateSlots(schedule, {range, now}) {
  const slots = new Set();
  for (const {starts} of generateStaffSlots(schedule, {range, now})) {
    starts.forEach(start => slots.add(start));
  }
  return [...slots].sort((first, second) => first - second);
}

/**
 * Returns the ids of the staff for whom generateSlots lists the Date `start`.
 * @param {Schedule} schedule
 */
export function listFreeStaffIds(schedule, {start, now}) {
  const range = {start: start.getTime(), end: start.getTime() + 1};
  return generateStaffSlots(schedule, {range, now})
    .filter(({starts}) => starts.length > 0)
    .map(({userId}) => userId);
}

/** Without a `staffUserId`, returns the schedule of all staff. */
export function filterScheduleByStaff(schedule, staffUserId) {
  return staffUserId
    ? {
        ...schedule,
        staff: schedule.staff.filter(member => member.userId === staffUserId),
      }
    : schedule;
}
