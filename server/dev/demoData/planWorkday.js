import {
  intersectIntervals,
  mergeIntervals,
} from '../../src/features/slots/intervals.js';
import {HOUR_MS, MINUTE_MS} from '../../src/time.js';

const STEP_MS = 30 * MINUTE_MS;
const BREAK_OFFSET_MS = 4 * HOUR_MS;

function isAvailable(interval, workday, reservedIntervals) {
  return (
    interval.end <= workday.end &&
    intersectIntervals([interval], mergeIntervals(reservedIntervals)).length ===
      0
  );
}

function listAvailableIntervals(durationMs, workday, reservedIntervals) {
  const intervals = [];
  for (let {start} = workday; start < workday.end; start += STEP_MS) {
    intervals.push({start, end: start + durationMs});
  }
  return intervals.filter(interval =>
    isAvailable(interval, workday, reservedIntervals),
  );
}

/**
 * Returns a `lunchBreak` and `visits` inside the interval `workday` that avoid
 * `bookedIntervals` and leave one gap that fits the longest of `services`.
 */
export function planWorkday(
  random,
  {workday, services, bookedIntervals, bookingProbability},
) {
  const lunchBreak = listAvailableIntervals(
    STEP_MS,
    workday,
    bookedIntervals,
  ).find(({start}) => start >= workday.start + BREAK_OFFSET_MS);
  const reservedIntervals = [...bookedIntervals, lunchBreak];
  const gapMs =
    Math.max(...services.map(service => service.durationMin)) * MINUTE_MS;
  reservedIntervals.push(
    ...random.sampleItems(
      listAvailableIntervals(gapMs, workday, reservedIntervals),
      1,
    ),
  );

  const visits = [];
  let {start} = workday;
  while (start < workday.end) {
    const service = random.pickItem(services);
    const visit = {
      service,
      start,
      end: start + service.durationMin * MINUTE_MS,
    };
    if (
      random.getFraction() < bookingProbability &&
      isAvailable(visit, workday, reservedIntervals)
    ) {
      visits.push(visit);
      start = visit.end;
    } else {
      start += STEP_MS;
    }
  }
  return {lunchBreak, visits};
}
