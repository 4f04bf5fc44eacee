import moment from 'moment-timezone';

import {DAY_MS, formatInstant, MINUTE_MS} from '../../time.js';

// A day number counts calendar days from 1970-01-01, in no particular zone.
const EPOCH_WEEKDAY = 4;

// moment normalizes the name on every lookup, which cost more than the conversion.
const zoneByName = new Map();

function getZone(timezone) {
  if (!zoneByName.has(timezone)) {
    zoneByName.set(timezone, moment.tz.zone(timezone));
  }
  return zoneByName.get(timezone);
}

export function parseDayNumber(date) {
  return Date.parse(date) / DAY_MS;
}

export function formatDayNumber(dayNumber) {
  return formatInstant(dayNumber * DAY_MS).slice(0, 'YYYY-MM-DD'.length);
}

/** Weekday 0 is Sunday. */
export function getWeekday(dayNumber) {
  return (dayNumber + EPOCH_WEEKDAY) % 7;
}

export function getLocalDayNumber(timezone, instantMs) {
  const offsetMs = getZone(timezone).utcOffset(instantMs) * MINUTE_MS;
  return Math.floor((instantMs - offsetMs) / DAY_MS);
}

/**
 * Returns the epoch milliseconds of a wall-clock time. A time that daylight
 * saving skips moves forward, and a repeated one is its first occurrence.
 */
export function convertLocalTime(timezone, dayNumber, minuteOfDay = 0) {
  const wallClockMs = dayNumber * DAY_MS + minuteOfDay * MINUTE_MS;
  return wallClockMs + getZone(timezone).parse(wallClockMs) * MINUTE_MS;
}

/** Returns the interval from the start of `startDate` to the end of `endDate`. */
export function convertDateRange(timezone, {startDate, endDate}) {
  return {
    start: convertLocalTime(timezone, parseDayNumber(startDate)),
    end: convertLocalTime(timezone, parseDayNumber(endDate) + 1),
  };
}
