import {
  countDaysBetween,
  formatDate,
  formatMonthDay,
  formatRelativeDate,
  getLocalDate,
  getToday,
  moment,
} from './dates';
import {getLocale} from './locale';
import {formatTime} from './time';

// Messages are dated in the phone's time zone.

export function formatMessageTime(instant) {
  return formatTime(instant, getLocale().timezone);
}

/** "Today", "Yesterday", "Monday" within a week, then "Jan 4", with the year if it differs. */
export function formatMessageDay(instant) {
  const {timezone} = getLocale();
  const date = getLocalDate(instant, timezone);
  const today = getToday(timezone);
  const ageDays = countDaysBetween(date, today);
  if (ageDays <= 1) {
    return formatRelativeDate(date, timezone);
  }
  if (ageDays < 7) {
    return formatDate(date, 'weekday');
  }
  return formatMonthDay(date, timezone);
}

export function isSameLocalDay(firstInstant, secondInstant) {
  return moment
    .tz(firstInstant, getLocale().timezone)
    .isSame(secondInstant, 'day');
}

/** The time for an instant today, otherwise its day. */
export function formatMessageTimestamp(instant) {
  return isSameLocalDay(instant, Date.now())
    ? formatMessageTime(instant)
    : formatMessageDay(instant);
}
