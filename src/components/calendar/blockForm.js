import {isAllDayBlock} from './blockTimes';
import {convertLocalTime, getDayInterval, parseInterval} from './intervals';
import {getLocalDate} from '../../format/dates';

/** An all-day block gets daytime hours, which show if the user switches All day off. */
export function convertBlockToValues(block, timezone) {
  const {start, end} = parseInterval(block);
  const note = block.note ?? '';
  if (!isAllDayBlock(block, timezone)) {
    return {isAllDay: false, start, end, note};
  }
  return {
    isAllDay: true,
    start: convertLocalTime(getLocalDate(start, timezone), '09:00', timezone),
    end: convertLocalTime(getLocalDate(end - 1, timezone), '17:00', timezone),
    note,
  };
}

/** With `isAllDay`, the block includes the whole of its first and last dates. */
export function convertValuesToBlock({isAllDay, start, end, note}, timezone) {
  const getDay = instant =>
    getDayInterval(getLocalDate(instant, timezone), timezone);
  return {
    start: new Date(isAllDay ? getDay(start).start : start).toISOString(),
    end: new Date(isAllDay ? getDay(end).end : end).toISOString(),
    note,
  };
}
