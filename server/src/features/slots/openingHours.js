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

/** Returns the merged intervals of weekly `hours` that overlap `range`, unclipped. */
export function expandWeeklyHours(hours, timezone, range) {
  // Slots step from the start of a merged interval, which may be days before
  // range.start. Starting on the Sunday of the previous week finds that start,
  // and gives hours that never close the same steps for every range.
  const rangeStartDay = getLocalDayNumber(timezone, range.start);
  const firstDay = rangeStartDay - getWeekday(rangeStartDay) - 7;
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
