import {addDays, getLocalDate, moment} from '../../format/dates';

// An interval is a half-open `{start, end}` in epoch milliseconds.

/** Epoch milliseconds of the wall-clock `time` ("HH:mm") on `date`. */
export function convertLocalTime(date, time, timezone) {
  return moment.tz(`${date} ${time}`, timezone).valueOf();
}

export function getDayInterval(date, timezone) {
  return {
    start: convertLocalTime(date, '00:00', timezone),
    end: convertLocalTime(addDays(date, 1), '00:00', timezone),
  };
}

export function isMidnight(instant, timezone) {
  const date = getLocalDate(instant, timezone);
  return getDayInterval(date, timezone).start === instant;
}

export function parseInterval({start, end}) {
  return {start: Date.parse(start), end: Date.parse(end)};
}

export function hasOverlap(first, second) {
  return first.start < second.end && second.start < first.end;
}

export function clipInterval(interval, bounds) {
  return {
    ...interval,
    start: Math.max(interval.start, bounds.start),
    end: Math.min(interval.end, bounds.end),
  };
}

/** Returns the parts of `interval` that none of `removedIntervals` covers. */
export function subtractIntervals(interval, removedIntervals) {
  let parts = [interval];
  for (const removed of removedIntervals) {
    parts = parts
      .flatMap(({start, end}) => [
        {start, end: Math.min(end, removed.start)},
        {start: Math.max(start, removed.end), end},
      ])
      .filter(({start, end}) => start < end);
  }
  return parts;
}
