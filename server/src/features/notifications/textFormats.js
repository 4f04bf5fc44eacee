import moment from 'moment-timezone';

const MAX_EXCERPT_GRAPHEME_COUNT = 140;

const graphemeSegmenter = new Intl.Segmenter();

/**
 * Formats `instant` in `timezone`. The zone is named unless the phone's `clock`
 * is known to show the same time.
 */
export function formatAppointmentTime(instant, timezone, clock) {
  const time = moment.tz(instant, timezone);
  const text = time.format(
    `ddd, MMM D [at] ${clock?.uses24HourClock ? 'HH:mm' : 'h:mm A'}`,
  );
  if (
    clock?.timezone &&
    moment.tz(instant, clock.timezone).utcOffset() === time.utcOffset()
  ) {
    return text;
  }
  // A zone with no abbreviation has only an offset, such as "+04".
  return `${text} ${time.zoneAbbr().replace(/^[+-]/, 'GMT$&')}`;
}

/** Shortens a user's text to one line for a notification body. */
export function formatExcerpt(text) {
  const line = text.replace(/\s+/g, ' ');
  let graphemeCount = 0;
  for (const {index} of graphemeSegmenter.segment(line)) {
    graphemeCount += 1;
    if (graphemeCount > MAX_EXCERPT_GRAPHEME_COUNT) {
      return `${line.slice(0, index).trimEnd()}…`;
    }
  }
  return line;
}
