import moment from 'moment-timezone';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const TIMEZONE_NAMES = new Set(moment.tz.names());

export function addMilliseconds(date, durationMs) {
  return new Date(date.getTime() + durationMs);
}

const TWO_DIGIT_TEXTS = Array.from({length: 60}, (_, value) =>
  String(value).padStart(2, '0'),
);

/**
 * As toISOString, for a Date or epoch milliseconds in a four-digit year. V8's own
 * takes several times as long, which dominates a response with hundreds of instants.
 */
export function formatInstant(instant) {
  const date = new Date(instant);
  const month = TWO_DIGIT_TEXTS[date.getUTCMonth() + 1];
  const day = TWO_DIGIT_TEXTS[date.getUTCDate()];
  const hours = TWO_DIGIT_TEXTS[date.getUTCHours()];
  const minutes = TWO_DIGIT_TEXTS[date.getUTCMinutes()];
  const seconds = TWO_DIGIT_TEXTS[date.getUTCSeconds()];
  const milliseconds = String(date.getUTCMilliseconds()).padStart(3, '0');
  return `${date.getUTCFullYear()}-${month}-${day}T${hours}:${minutes}:${seconds}.${milliseconds}Z`;
}
