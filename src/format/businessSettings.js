import {formatWeekday, WEEKDAYS} from './dates';
import {formatCount} from './numbers';
import {DAY_MS, formatDuration, MINUTE_MS} from './time';

export function listOpenWeekdays(hours) {
  return WEEKDAYS.filter(weekday => hours[weekday]?.length > 0);
}

/** "Every day", "Tue – Sat" or "Mon, Wed, Fri". */
export function formatOpenWeekdays(hours) {
  const weekdays = listOpenWeekdays(hours);
  if (weekdays.length === WEEKDAYS.length) {
    return 'Every day';
  }
  const names = weekdays.map(weekday => formatWeekday(weekday, 'shortWeekday'));
  const isRange = names.length > 2 && WEEKDAYS.join().includes(weekdays.join());
  return isRange
    ? `${names[0]} – ${names.at(-1)}`
    : names.join(', ') || 'No hours set';
}

export function formatMinNotice(minNoticeMinutes) {
  if (minNoticeMinutes === 0) {
    return 'No notice needed';
  }
  const dayCount = (minNoticeMinutes * MINUTE_MS) / DAY_MS;
  return Number.isInteger(dayCount)
    ? `${formatCount(dayCount, 'day')} ahead`
    : `${formatDuration(minNoticeMinutes)} ahead`;
}

/** "America/New_York" gives "New York". */
export function formatTimezoneCity(timezone) {
  return timezone.split('/').at(-1).replaceAll('_', ' ');
}

/** "America/Argentina/San_Juan" gives "Argentina", and "UTC" gives undefined. */
export function formatTimezoneRegion(timezone) {
  return timezone.split('/').at(-2)?.replaceAll('_', ' ');
}
