import fc from 'fast-check';
import moment from 'moment-timezone';
import {expect, it} from 'vitest';

import {
  generateSlots,
  listFreeStaffIds,
} from '../../src/features/slots/generateSlots.js';
import {DAY_MS, MINUTE_MS} from '../../src/time.js';

const SEED = 20270314;
const TICK_MS = 5 * MINUTE_MS;
const TICKS_PER_DAY = DAY_MS / TICK_MS;
const TICKS_PER_STEP = 3;
const RANGE_DAYS = 3;
const LOOKBACK_DAYS = 8;

// Each range contains a daylight-saving transition, or has an unusual offset.
const ZONE_DATES = [
  ['America/New_York', '2027-03-13'],
  ['America/New_York', '2027-11-06'],
  ['Europe/Berlin', '2027-10-30'],
  ['America/Santiago', '2027-09-04'],
  ['America/Havana', '2027-11-06'],
  ['Australia/Lord_Howe', '2027-10-01'],
  ['Asia/Kathmandu', '2027-06-15'],
  ['Pacific/Kiritimati', '2027-12-30'],
];

function formatTick(tick) {
  return tick === TICKS_PER_DAY
    ? '24:00'
    : moment.utc(tick * TICK_MS).format('HH:mm');
}

const dayHoursArbitrary = fc.array(
  fc
    .tuple(fc.nat(TICKS_PER_DAY - 1), fc.nat(TICKS_PER_DAY))
    .filter(([start, end]) => start !== end)
    .map(([start, end]) => ({start: formatTick(start), end: formatTick(end)})),
  {maxLength: 2},
);

// Wednesday has no hours, so that every run of open time has a start.
const hoursArbitrary = fc.record(
  Object.fromEntries(
    [0, 1, 2, 4, 5, 6].map(weekday => [weekday, dayHoursArbitrary]),
  ),
);

const scenarioArbitrary = fc
  .constantFrom(...ZONE_DATES)
  .chain(([timezone, date]) => {
    const rangeStart = Date.parse(date);
    const busyIntervalArbitrary = fc
      .tuple(fc.nat(RANGE_DAYS * TICKS_PER_DAY), fc.integer({min: 1, max: 60}))
      .map(([tick, tickCount]) => ({
        start: rangeStart + tick * TICK_MS,
        end: rangeStart + (tick + tickCount) * TICK_MS,
      }));
    const staffArbitrary = fc.record({
      userId: fc.uuid(),
      hours: fc.option(hoursArbitrary, {freq: 2}),
      busyIntervals: fc.array(busyIntervalArbitrary, {maxLength: 6}),
    });
    return fc.record({
      range: fc.constant({
        start: rangeStart,
        end: rangeStart + RANGE_DAYS * DAY_MS,
      }),
      now: fc
        .integer({min: -DAY_MS, max: DAY_MS})
        .map(offsetMs => new Date(rangeStart + offsetMs)),
      schedule: fc.record({
        timezone: fc.constant(timezone),
        hours: hoursArbitrary,
        minNoticeMinutes: fc.nat(600),
        durationMin: fc.integer({min: 5, max: 240}),
        staff: fc.array(staffArbitrary, {minLength: 1, maxLength: 3}),
      }),
    });
  });

function collectOpenTicks(hours, timezone, range) {
  const openTicks = new Set();
  for (
    let dayOffset = -LOOKBACK_DAYS - 2;
    dayOffset <= RANGE_DAYS + 2;
    dayOffset += 1
  ) {
    const day = moment.utc(range.start).add(dayOffset, 'days');
    for (const {start, end} of hours[day.day()] ?? []) {
      const closingDay = day.clone().add(end < start ? 1 : 0, 'days');
      const opensAt = moment
        .tz(`${day.format('YYYY-MM-DD')} ${start}`, timezone)
        .valueOf();
      const closesAt = moment
        .tz(`${closingDay.format('YYYY-MM-DD')} ${end}`, timezone)
        .valueOf();
      for (let tick = opensAt; tick < closesAt; tick += TICK_MS) {
        openTicks.add(tick);
      }
    }
  }
  return openTicks;
}

/** Tests every 5-minute tick against every rule, with no interval arithmetic. */
function generateReferenceSlots({schedule, range, now}) {
  const businessTicks = collectOpenTicks(
    schedule.hours,
    schedule.timezone,
    range,
  );
  const earliestStart = Math.max(
    range.start,
    now.getTime() + schedule.minNoticeMinutes * MINUTE_MS,
  );
  const serviceTickCount = Math.ceil(
    (schedule.durationMin * MINUTE_MS) / TICK_MS,
  );
  const slots = new Set();

  for (const member of schedule.staff) {
    const staffTicks = collectOpenTicks(
      member.hours ?? schedule.hours,
      schedule.timezone,
      range,
    );
    const isWorking = tick => businessTicks.has(tick) && staffTicks.has(tick);
    const isFree = tick =>
      isWorking(tick) &&
      !member.busyIntervals.some(({start, end}) => start <= tick && tick < end);
    let workedTickCount = 0;
    for (
      let tick = range.start - LOOKBACK_DAYS * DAY_MS;
      tick < range.end;
      tick += TICK_MS
    ) {
      if (tick >= earliestStart && workedTickCount % TICKS_PER_STEP === 0) {
        const serviceTicks = Array.from(
          {length: serviceTickCount},
          (_, index) => tick + index * TICK_MS,
        );
        if (serviceTicks.every(isFree)) {
          slots.add(tick);
        }
      }
      workedTickCount = isWorking(tick) ? workedTickCount + 1 : 0;
    }
  }
  return [...slots].sort((first, second) => first - second);
}

it('generates the same slots as the brute-force reference', () => {
  fc.assert(
    fc.property(scenarioArbitrary, scenario => {
      expect(generateSlots(scenario.schedule, scenario)).toEqual(
        generateReferenceSlots(scenario),
      );
    }),
    {seed: SEED, numRuns: 300},
  );
});

it('finds free staff for exactly the listed starts', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({schedule, range, now}) => {
      const ticks = Array.from(
        {length: RANGE_DAYS * TICKS_PER_DAY},
        (_, index) => range.start + index * TICK_MS,
      );

      const bookableTicks = ticks.filter(
        tick =>
          listFreeStaffIds(schedule, {start: new Date(tick), now}).length > 0,
      );

      expect(bookableTicks).toEqual(generateSlots(schedule, {range, now}));
    }),
    {seed: SEED, numRuns: 20},
  );
});
