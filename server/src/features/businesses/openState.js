import {DAY_MS} from '../../time.js';
import {expandWeeklyHours} from '../slots/openingHours.js';

// Longer than a week that contains a daylight-saving change.
const LOOKAHEAD_MS = 8 * DAY_MS;

/** `closesAt` is null for hours that never close, and `opensAt` for hours that never open. */
export function getOpenState({hours, timezone}, now) {
  const range = {start: now.getTime(), end: now.getTime() + LOOKAHEAD_MS};
  const [interval] = expandWeeklyHours(hours, timezone, range);
  if (!interval) {
    return {isOpen: false, opensAt: null, closesAt: null};
  }
  const isOpen = interval.start <= range.start;
  return {
    isOpen,
    opensAt: isOpen ? null : new Date(interval.start),
    closesAt:
      isOpen && interval.end < range.end ? new Date(interval.end) : null,
  };
}
