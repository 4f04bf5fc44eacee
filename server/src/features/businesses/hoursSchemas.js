import {z} from '@hono/zod-openapi';

import {LIMITS} from '../../limits.js';
import {DAY_MS, MINUTE_MS} from '../../time.js';
import {parseOpeningInterval} from '../slots/openingHours.js';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const START_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const END_TIME_PATTERN = /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/;

function createTimeSchema(pattern) {
  return z
    .string()
    .trim()
    .overwrite(time => time.replace(/^\d:/, '0$&'))
    .refine(time => pattern.test(time), {
      params: {code: 'invalid_time'},
      message: 'must be a time of day in the format HH:mm',
      abort: true,
    });
}

function createWeekSchema(daySchema) {
  return z.strictObject(
    Object.fromEntries(
      WEEKDAYS.map(weekday => [weekday, daySchema.optional()]),
    ),
  );
}

/** Returns the indexes of the intervals of `weekday` that start inside an earlier interval. */
function findOverlappingIndexes(hours, weekday) {
  const previousDayEnds = (hours[WEEKDAYS.at(weekday - 1)] ?? []).map(
    interval => parseOpeningInterval(interval).endMinute - DAY_MS / MINUTE_MS,
  );
  const intervals = (hours[weekday] ?? [])
    .map((interval, index) => ({index, ...parseOpeningInterval(interval)}))
    .sort((first, second) => first.startMinute - second.startMinute);

  const overlappingIndexes = [];
  let latestEndMinute = Math.max(0, ...previousDayEnds);
  for (const {index, startMinute, endMinute} of intervals) {
    if (startMinute < latestEndMinute) {
      overlappingIndexes.push(index);
    }
    latestEndMinute = Math.max(latestEndMinute, endMinute);
  }
  return overlappingIndexes;
}

function reportOverlaps(hours, refinementContext) {
  for (const weekday of WEEKDAYS) {
    for (const index of findOverlappingIndexes(hours, weekday)) {
      refinementContext.addIssue({
        code: 'custom',
        path: [weekday, index, 'start'],
        params: {code: 'overlapping_interval'},
        message: 'must not lie inside another interval',
      });
    }
  }
}

function sortIntervals(hours) {
  return Object.fromEntries(
    Object.entries(hours).map(([weekday, intervals]) => [
      weekday,
      intervals.toSorted((first, second) =>
        first.start.localeCompare(second.start),
      ),
    ]),
  );
}

const intervalInputSchema = z
  .object({
    start: createTimeSchema(START_TIME_PATTERN),
    end: createTimeSchema(END_TIME_PATTERN),
  })
  .refine(({start, end}) => start !== end, {
    path: ['end'],
    params: {code: 'empty_interval'},
    message: 'must differ from start; a whole day is 00:00 to 24:00',
  });

export const weeklyHoursInputSchema = createWeekSchema(
  z.array(intervalInputSchema).max(LIMITS.maxIntervalsPerDay),
)
  .superRefine(reportOverlaps)
  .transform(sortIntervals);

export const weeklyHoursSchema = createWeekSchema(
  z.array(
    z.object({start: z.string(), end: z.string()}).openapi('OpeningInterval'),
  ),
).openapi('WeeklyHours', {
  description:
    'Weekday 0 is Sunday, and an absent weekday is closed. An end before its start is on the next day.',
});
