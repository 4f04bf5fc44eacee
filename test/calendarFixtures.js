import {buildFixture} from './fixtures';

export const OWNER_ID = '00000000-0000-4000-8000-000000000001';
export const MEMBER_ID = '00000000-0000-4000-8000-000000000002';
export const DATE = '2027-01-14';
export const TIMEZONE = 'America/New_York';

/** Epoch milliseconds of "HH:mm" on DATE. */
export function parseTime(time) {
  return Date.parse(`${DATE}T${time}-05:00`);
}

/** `start` and `end` are each an instant, or "HH:mm" on DATE. */
export function buildInterval(start, end) {
  const formatInstant = text =>
    new Date(text.includes('T') ? text : parseTime(text)).toISOString();
  return {start: formatInstant(start), end: formatInstant(end)};
}

/** A calendar of two staff members. Entries are the owner's unless they have a `staffUserId`. */
export function buildCalendar({
  workingIntervals = [buildInterval('09:00', '17:00')],
  appointments = [],
  blocks = [],
} = {}) {
  const addStaff = entry => ({staffUserId: OWNER_ID, ...entry});
  return buildFixture('Calendar', {
    staff: [
      {id: OWNER_ID, displayName: 'Nora Lind'},
      {id: MEMBER_ID, displayName: 'Imani Cole'},
    ].map(user => ({
      staffUserId: user.id,
      user,
      isActive: true,
      workingIntervals,
    })),
    appointments: appointments.map(addStaff),
    blocks: blocks.map(addStaff),
  });
}
