import {clipInterval} from '../../components/calendar/intervals';
import {
  listFreeIntervals,
  selectSchedule,
} from '../../components/calendar/schedule';

function sumDurations(intervals) {
  return intervals.reduce((total, {start, end}) => total + end - start, 0);
}

/** `bookedRatio` is booked time over booked and free time, or null if there is neither. */
export function summarizeDay(calendar, staffUserId, range) {
  const schedule = selectSchedule(calendar, staffUserId, range);
  const bookedIntervals = schedule.entries
    .filter(entry => entry.appointment)
    .map(entry => clipInterval(entry, range));
  const bookedMs = sumDurations(bookedIntervals);
  const totalMs = bookedMs + sumDurations(listFreeIntervals(schedule));
  return {
    appointmentCount: bookedIntervals.length,
    bookedRatio: totalMs > 0 ? bookedMs / totalMs : null,
  };
}
