import {summarizeDay} from './summarizeDay';
import {
  buildCalendar,
  buildInterval,
  DATE,
  OWNER_ID,
  TIMEZONE,
} from '../../../test/calendarFixtures';
import {getDayInterval} from '../../components/calendar/intervals';

it("excludes blocked time from a day's bookedRatio", () => {
  const calendar = buildCalendar({
    appointments: [buildInterval('09:00', '11:00')],
    blocks: [buildInterval('13:00', '17:00')],
  });

  expect(
    summarizeDay(calendar, OWNER_ID, getDayInterval(DATE, TIMEZONE)),
  ).toEqual({appointmentCount: 1, bookedRatio: 0.5});
});
