import {isMidnight, parseInterval} from './intervals';
import {formatDate, getLocalDate} from '../../format/dates';
import {formatDateTime, formatTimeRange} from '../../format/time';

export function isAllDayBlock(block, timezone) {
  const {start, end} = parseInterval(block);
  return isMidnight(start, timezone) && isMidnight(end, timezone);
}

/** Returns when `block` applies, as two lines. */
export function describeBlockTime(block, timezone) {
  const {start, end} = parseInterval(block);
  const firstDate = getLocalDate(start, timezone);
  const lastDate = getLocalDate(end - 1, timezone);
  const isAllDay = isAllDayBlock(block, timezone);
  if (firstDate === lastDate) {
    return {
      title: formatDate(firstDate, 'long'),
      subtitle: isAllDay ? 'All day' : formatTimeRange(start, end, timezone),
    };
  }
  return isAllDay
    ? {
        title: `${formatDate(firstDate)} – ${formatDate(lastDate)}`,
        subtitle: 'All day',
      }
    : {
        title: `From ${formatDateTime(start, timezone)}`,
        subtitle: `Until ${formatDateTime(end, timezone)}`,
      };
}
