import {formatDate, formatMonthDay, getLocalDate, moment} from './dates';
import {getLocale} from './locale';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

function getClockFormat() {
  return getLocale().uses24HourClock ? 'HH:mm' : 'h:mm A';
}

export function formatTime(instant, timezone) {
  return moment.tz(instant, timezone).format(getClockFormat());
}

/** Formats an opening or closing time, given as "HH:mm". */
export function formatWallClockTime(time) {
  return moment.utc(time, 'HH:mm').format(getClockFormat());
}

function getUtcOffsetMs(instant, timezone) {
  return moment.tz(instant, timezone).utcOffset() * MINUTE_MS;
}

/** True if the wall-clock time at `instant` occurs twice, because daylight saving ends. */
export function isRepeatedTime(instant, timezone) {
  const instantMs = moment(instant).valueOf();
  const getClockShiftMs = radiusMs =>
    getUtcOffsetMs(instantMs - radiusMs, timezone) -
    getUtcOffsetMs(instantMs + radiusMs, timezone);
  const shiftMs = getClockShiftMs(DAY_MS);
  return shiftMs > 0 && getClockShiftMs(shiftMs) > 0;
}

function formatZoneAbbreviation(instant, timezone) {
  const zonedTime = moment.tz(instant, timezone);
  return /^[A-Z]/.test(zonedTime.zoneAbbr())
    ? zonedTime.zoneAbbr()
    : `GMT${zonedTime.format('Z')}`;
}

/** The zone's abbreviation at `instant`, or '' if the phone's clock shows the same time. */
export function formatZoneLabel(instant, timezone) {
  return getUtcOffsetMs(instant, timezone) ===
    getUtcOffsetMs(instant, getLocale().timezone)
    ? ''
    : formatZoneAbbreviation(instant, timezone);
}

/** "2:00 PM", or "2:00 PM EST" on a phone in another zone and for a repeated time. */
export function formatZonedTime(instant, timezone) {
  const zoneLabel = isRepeatedTime(instant, timezone)
    ? formatZoneAbbreviation(instant, timezone)
    : formatZoneLabel(instant, timezone);
  return `${formatTime(instant, timezone)} ${zoneLabel}`.trim();
}

/** For a time whose zone is stated elsewhere: only a repeated time has a label. */
export function formatUnambiguousTime(instant, timezone) {
  return isRepeatedTime(instant, timezone)
    ? formatZonedTime(instant, timezone)
    : formatTime(instant, timezone);
}

export function formatTimeRange(start, end, timezone) {
  return `${formatUnambiguousTime(start, timezone)} – ${formatZonedTime(end, timezone)}`;
}

export function formatDateTime(instant, timezone, separator = ' · ') {
  return (
    formatDate(getLocalDate(instant, timezone)) +
    separator +
    formatZonedTime(instant, timezone)
  );
}

export function formatDuration(durationMin) {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatCountdown(remainingMs) {
  const seconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function formatTimeAgo(instant) {
  const elapsedMs = moment().diff(instant);
  if (elapsedMs < MINUTE_MS) {
    return 'Just now';
  }
  if (elapsedMs < HOUR_MS) {
    return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  }
  if (elapsedMs < DAY_MS) {
    return `${Math.floor(elapsedMs / HOUR_MS)} h ago`;
  }
  if (elapsedMs < 7 * DAY_MS) {
    return `${Math.floor(elapsedMs / DAY_MS)} d ago`;
  }
  const {timezone} = getLocale();
  return formatMonthDay(getLocalDate(instant, timezone), timezone);
}
