import {suggestBooking} from './suggestBooking';
import {
  buildCalendar,
  buildInterval,
  DATE,
  MEMBER_ID,
  OWNER_ID,
  parseTime,
} from '../../../test/calendarFixtures';
import {buildFixture} from '../../../test/fixtures';

const [TRIM, CUT] = [30, 60].map(durationMin =>
  buildFixture('Service', {
    durationMin,
    active: true,
    staffUserIds: [OWNER_ID, MEMBER_ID],
  }),
);
const CALENDAR = buildCalendar({
  appointments: [{...buildInterval('10:00', '11:00'), serviceId: CUT.id}],
});

function suggestBookingAt(time, target) {
  return suggestBooking({
    calendar: CALENDAR,
    services: [TRIM, CUT],
    currentUserId: OWNER_ID,
    date: DATE,
    now: parseTime(time),
    ...target,
  });
}

it('suggests the current user, the current time and the most booked service', () => {
  expect(suggestBookingAt('12:03')).toEqual({
    staffUserId: OWNER_ID,
    start: parseTime('12:00'),
    serviceId: CUT.id,
  });
});

it('suggests a free team member while the current user is busy', () => {
  expect(suggestBookingAt('10:20')).toMatchObject({
    staffUserId: MEMBER_ID,
    start: parseTime('10:20'),
  });
});

it('suggests the next opening of a given staffUserId', () => {
  expect(suggestBookingAt('10:20', {staffUserId: OWNER_ID})).toMatchObject({
    staffUserId: OWNER_ID,
    start: parseTime('11:00'),
  });
});

it.each(['no_show', 'completed'])(
  'suggests the remaining time of a %s appointment',
  status => {
    const calendar = buildCalendar({
      appointments: [{...buildInterval('10:00', '11:00'), status}],
    });

    expect(
      suggestBookingAt('10:20', {calendar, staffUserId: OWNER_ID}).start,
    ).toBe(parseTime('10:20'));
  },
);

it('suggests the current time after closing', () => {
  expect(suggestBookingAt('19:07').start).toBe(parseTime('19:05'));
});

it('suggests a service that fits the tapped time', () => {
  const target = {staffUserId: OWNER_ID, start: parseTime('09:30')};

  expect(suggestBookingAt('08:00', target)).toEqual({
    ...target,
    serviceId: TRIM.id,
  });
});
