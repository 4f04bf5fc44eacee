import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

import {getFormatter} from './locale';

// A date is a 'YYYY-MM-DD' string in the business's time zone. An instant is an
// ISO 8601 string or epoch milliseconds.

// Import moment from here: the package's main entry adds 660 KB of zone history.
export {moment};

const DATE_FORMAT = 'YYYY-MM-DD';

const DATE_STYLES = {
  short: {weekday: 'short', month: 'short', day: 'numeric'},
  long: {weekday: 'long', month: 'long', day: 'numeric'},
  monthDay: {month: 'short', day: 'numeric'},
  monthDayYear: {month: 'short', day: 'numeric', year: 'numeric'},
  month: {month: 'long'},
  monthYear: {month: 'long', year: 'numeric'},
  weekday: {weekday: 'long'},
  shortWeekday: {weekday: 'short'},
};

const RELATIVE_DAY_LABELS = {'-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow'};
const KNOWN_SUNDAY = '2027-01-03';

/** Weekday numbers in display order, Monday first. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export function getLocalDate(instant, timezone) {
  return moment.tz(instant, timezone).format(DATE_FORMAT);
}

export function getToday(timezone) {
  return getLocalDate(Date.now(), timezone);
}

export function addDays(date, dayCount) {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function countDaysBetween(startDate, endDate) {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

export function isSameYear(firstDate, secondDate) {
  return moment.utc(firstDate).isSame(moment.utc(secondDate), 'year');
}

export function getWeekStart(date) {
  return moment.utc(date).startOf('isoWeek').format(DATE_FORMAT);
}

export function listDates(startDate, dayCount) {
  return Array.from({length: dayCount}, (_, index) =>
    addDays(startDate, index),
  );
}

/** @param {keyof DATE_STYLES} style In en-US, 'short' gives "Thu, Jan 14". */
export function formatDate(date, style = 'short') {
  const options = {...DATE_STYLES[style], timeZone: 'UTC'};
  return getFormatter(Intl.DateTimeFormat, options).format(
    moment.utc(date).toDate(),
  );
}

/** "Jan 4", with the year if that is not the current one. */
export function formatMonthDay(date, timezone) {
  const isCurrentYear = isSameYear(date, getToday(timezone));
  return formatDate(date, isCurrentYear ? 'monthDay' : 'monthDayYear');
}

export function formatWeekday(weekday, style = 'weekday') {
  return formatDate(addDays(KNOWN_SUNDAY, weekday), style);
}

/** "Yesterday", "Today", "Tomorrow" or the short date. */
export function formatRelativeDate(date, timezone) {
  return (
    RELATIVE_DAY_LABELS[countDaysBetween(getToday(timezone), date)] ??
    formatDate(date)
  );
}
