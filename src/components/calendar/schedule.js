import {
  clipInterval,
  getDayInterval,
  hasOverlap,
  parseInterval,
  subtractIntervals,
} from './intervals';
import {MINUTE_MS} from '../../format/time';

const STAFF_STEP_MS = 5 * MINUTE_MS;
const SUGGESTION_STEP_MS = 30 * MINUTE_MS;

export function roundDownToStaffStep(instant) {
  return instant - (instant % STAFF_STEP_MS);
}

/**
 * Returns what `calendar` holds for `staffUserId` within `range`. Each of
 * `entries` is an interval with its `appointment` or `block`.
 */
export function selectSchedule(calendar, staffUserId, range) {
  const isOwn = record => record.staffUserId === staffUserId;
  const isInRange = interval => hasOverlap(interval, range);
  const workingIntervals = calendar.staff.find(isOwn)?.workingIntervals ?? [];
  return {
    range,
    workingIntervals: workingIntervals.map(parseInterval).filter(isInRange),
    entries: [
      ...calendar.appointments
        .filter(isOwn)
        .map(appointment => ({...parseInterval(appointment), appointment})),
      ...calendar.blocks
        .filter(isOwn)
        .map(block => ({...parseInterval(block), block})),
    ].filter(isInRange),
  };
}

/** As selectSchedule, without completed and no-show appointments, whose time can be booked again. */
function selectBusySchedule(calendar, staffUserId, range) {
  const appointments = calendar.appointments.filter(
    ({status}) => status !== 'completed' && status !== 'no_show',
  );
  return selectSchedule({...calendar, appointments}, staffUserId, range);
}

/** The working time within the schedule's range that no entry covers. */
export function listFreeIntervals({range, workingIntervals, entries}) {
  return workingIntervals.flatMap(interval =>
    subtractIntervals(clipInterval(interval, range), entries),
  );
}

/**
 * Suggests starts on `date`, from `now` on, at which `durationMin` fits: the
 * start of each free interval, then its half hours.
 */
export function listFreeStarts(
  calendar,
  {staffUserId, date, durationMin, now},
) {
  const day = getDayInterval(date, calendar.timezone);
  const durationMs = durationMin * MINUTE_MS;
  const schedule = selectBusySchedule(calendar, staffUserId, {
    start: Math.max(day.start, roundDownToStaffStep(now)),
    // The last start of the day may run past midnight.
    end: day.end + durationMs - STAFF_STEP_MS,
  });
  const starts = [];
  for (const interval of listFreeIntervals(schedule)) {
    let {start} = interval;
    while (start + durationMs <= interval.end) {
      starts.push(start);
      start += SUGGESTION_STEP_MS - ((start - day.start) % SUGGESTION_STEP_MS);
    }
  }
  return starts;
}

/** The schedule for the time that an appointment would take. Its `entries` are the conflicts. */
export function selectScheduleAt(calendar, {staffUserId, start, durationMin}) {
  return selectBusySchedule(calendar, staffUserId, {
    start,
    end: start + durationMin * MINUTE_MS,
  });
}

export function isOutsideWorkingHours({range, workingIntervals}) {
  return subtractIntervals(range, workingIntervals).length > 0;
}

export function listActiveUsers(calendar) {
  return calendar.staff.filter(({isActive}) => isActive).map(({user}) => user);
}

export function findStaffUser(calendar, staffUserId) {
  return calendar.staff.find(member => member.staffUserId === staffUserId)
    ?.user;
}
