import {moment, WEEKDAYS} from '../../../format/dates';

export const END_OF_DAY = '24:00';

const DEFAULT_INTERVALS = [{start: '09:00', end: '18:00'}];

export const DEFAULT_HOURS = {
  0: [],
  1: DEFAULT_INTERVALS,
  2: DEFAULT_INTERVALS,
  3: DEFAULT_INTERVALS,
  4: DEFAULT_INTERVALS,
  5: DEFAULT_INTERVALS,
  6: [{start: '10:00', end: '16:00'}],
};

/** Gives each absent, closed weekday an empty list. */
export function fillWeekdays(hours) {
  return Object.fromEntries(
    WEEKDAYS.map(weekday => [weekday, hours[weekday] ?? []]),
  );
}

export function normalizeEndTime(time) {
  return time === '00:00' ? END_OF_DAY : time;
}

/** A weekday that is switched on starts with the intervals of the first open one. */
export function suggestDayIntervals(hours) {
  return (
    WEEKDAYS.map(weekday => hours[weekday]).find(
      intervals => intervals.length > 0,
    ) ?? DEFAULT_INTERVALS
  );
}

function addHours(time, hourCount) {
  return moment.utc(time, 'HH:mm').add(hourCount, 'hours').format('HH:mm');
}

/** Appends two hours that start one hour after the last interval. */
export function appendInterval(intervals) {
  const {end} = intervals.at(-1);
  return [
    ...intervals,
    {start: addHours(end, 1), end: normalizeEndTime(addHours(end, 3))},
  ];
}
