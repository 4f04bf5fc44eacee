import {intersectIntervals, mergeIntervals} from './intervals.js';
import {convertLocalTime, getLocalDayNumber, getWeekday} from './localTime.js';

const MINUTES_PER_DAY = 24 * 60;

function parseMinuteOfDay(time) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Converts "HH:mm" times to minutes. An `end` before its `start` is on the next day. */
export function parseOpeningInterval({start, end}) {
  const startMinute = parseMinuteOfDay(start);
  const endMinute = parseMinuteOfDay(end);
  return {
    startMinute,
    endMinute:
      endMinute < startMinute ? endMinute + MINUTES_PER_DAY : endMinute,
  };
}

function expandFromDay(firstDay, {hours, timezone, range}) {
  // A slot that starts within range can end on the next day.
  const lastDay = getLocalDayNumber(timezone, range.end) + 1;
  const intervals = [];
  for (let day = firstDay; day <= lastDay; day += 1) {
    for (const openingInterval of hours[getWeekday(day)] ?? []) {
      const {startMinute, endMinute} = parseOpeningInterval(openingInterval);
      intervals.push({
        start: convertLocalTime(timezone, day, startMinute),
        end: convertLocalTime(timezone, day, endMinute),
      });
    }
  }
  return mergeIntervals(intervals).filter(
    ({start, end}) => end > range.start && start < range.end,
  );
}

/** Returns the merged intervals of weekly `hours` that overlap `range`, unclipped. */
export function expandWeeklyHours(hours, timezone, range) {
  const rangeStartDay = getLocalDayNumber(timezone, range.start);
  const intervals = expandFromDay(rangeStartDay - 2, {hours, timezone, range});
  if (
    intervals.length === 0 ||
    getLocalDayNumber(timezone, intervals[0].start) >= rangeStartDay - 1
  ) {
    return intervals;
  }
  // Slots step from the start of a merged interval, and this one may have begun
  // days earlier. Expanding from the Sunday of the previous week finds its start,
  // and gives hours that never close the same steps for every range.
  return expandFromDay(rangeStartDay - getWeekday(rangeStartDay) - 7, {
    hours,
    timezone,
    range,
  });
}

/** Limits `businessIntervals` to `staffHours`. Null means the business's hours. */
export function applyStaffHours(
  businessIntervals,
  {staffHours, timezone, range},
) {
  return staffHours
    ? intersectIntervals(
        businessIntervals,
        expandWeeklyHours(staffHours, timezone, range),
      )
    : businessIntervals;
}
