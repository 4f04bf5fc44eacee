import {
  countDaysBetween,
  formatDate,
  getLocalDate,
  getToday,
} from '../../format/dates';
import {DAY_MS, formatWallClockTime, formatZonedTime} from '../../format/time';

function formatUpcomingTime(instant, timezone) {
  const date = getLocalDate(instant, timezone);
  const dayCount = countDaysBetween(getToday(timezone), date);
  const time = `at ${formatZonedTime(instant, timezone)}`;
  if (dayCount === 0) {
    return time;
  }
  const day =
    dayCount === 1
      ? 'tomorrow'
      : formatDate(date, dayCount < 7 ? 'weekday' : 'short');
  return `${day} ${time}`;
}

/** The text after "Open" or "Closed", or null for a business without hours. */
export function formatOpenStateDetail({isOpen, opensAt, closesAt}, timezone) {
  if (!isOpen) {
    return opensAt && `· Opens ${formatUpcomingTime(opensAt, timezone)}`;
  }
  if (!closesAt) {
    return '24 hours';
  }
  return Date.parse(closesAt) - Date.now() < DAY_MS
    ? `until ${formatZonedTime(closesAt, timezone)}`
    : `until ${formatUpcomingTime(closesAt, timezone)}`;
}

/** One line for each of a weekday's `intervals`. */
export function formatDayHours(intervals = []) {
  const lines = intervals.map(({start, end}) =>
    start === '00:00' && end === '24:00'
      ? 'Open 24 hours'
      : `${formatWallClockTime(start)} – ${formatWallClockTime(end)}`,
  );
  return lines.join('\n') || 'Closed';
}
