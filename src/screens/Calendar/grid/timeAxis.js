import {
  convertLocalTime,
  getDayInterval,
} from '../../../components/calendar/intervals';
import {moment} from '../../../format/dates';
import {getLocale} from '../../../format/locale';
import {HOUR_MS, MINUTE_MS} from '../../../format/time';

// An axis maps the instants of one day to minutes from the top of the grid.

const MINUTES_PER_DAY = 24 * 60;

/** Measures elapsed time, so a daylight-saving day has 23 or 25 rows. */
export function createElapsedAxis(date, timezone) {
  const range = getDayInterval(date, timezone);
  return {
    range,
    getMinute: instant => (instant - range.start) / MINUTE_MS,
    getInstant: minute => range.start + minute * MINUTE_MS,
  };
}

/** Measures wall-clock time, so that every day of a week shares the same 24 rows. */
export function createWallClockAxis(date, timezone) {
  const range = getDayInterval(date, timezone);
  return {
    range,
    getMinute(instant) {
      const time = moment.tz(instant, timezone);
      return instant === range.end
        ? MINUTES_PER_DAY
        : time.hours() * 60 + time.minutes();
    },
    getInstant: minute =>
      convertLocalTime(
        date,
        moment.utc(minute * MINUTE_MS).format('HH:mm'),
        timezone,
      ),
  };
}

/** Labels each hour of `date`. An hour that occurs twice gets its zone's abbreviation. */
export function listHourLabels(date, timezone) {
  const {start, end} = getDayInterval(date, timezone);
  const hourFormat = getLocale().uses24HourClock ? 'HH:mm' : 'h A';
  const times = Array.from(
    {length: Math.ceil((end - start) / HOUR_MS)},
    (_, index) => moment.tz(start + index * HOUR_MS, timezone),
  );
  return times.map(time => {
    const isRepeated = times.some(
      other => other !== time && other.hours() === time.hours(),
    );
    return time.format(isRepeated ? `${hourFormat}[\n]z` : hourFormat);
  });
}
