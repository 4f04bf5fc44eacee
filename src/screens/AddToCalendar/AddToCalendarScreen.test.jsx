import {fireEvent, screen} from '@testing-library/react-native';

import {AddToCalendarScreen} from './AddToCalendarScreen';
import {suggestBooking} from './suggestBooking';
import {
  buildCalendar,
  buildInterval,
  DATE,
  MEMBER_ID,
  OWNER_ID,
  parseTime,
  TIMEZONE,
} from '../../../test/calendarFixtures';
import {buildFixture} from '../../../test/fixtures';
import {
  buildErrorResponse,
  mockRoute,
  NETWORK_FAILURE,
} from '../../../test/mockApi';
import {renderScreen} from '../../../test/renderScreen';
import {pressButton} from '../../../test/userActions';
import {
  convertBlockToValues,
  convertValuesToBlock,
} from '../../components/calendar/blockForm';

const [TRIM, CUT] = [30, 60].map(durationMin =>
  buildFixture('Service', {
    durationMin,
    active: true,
    staffUserIds: [OWNER_ID, MEMBER_ID],
  }),
);
const CALENDAR = buildCalendar({
  appointments: [
    {...buildInterval('10:00', '11:00'), serviceId: CUT.id, guestName: 'Ava'},
  ],
});

describe('suggestBooking', () => {
  function suggestAt(time, target) {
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
    expect(suggestAt('12:03')).toEqual({
      staffUserId: OWNER_ID,
      start: parseTime('12:00'),
      serviceId: CUT.id,
    });
  });

  it('suggests a free team member while the current user is busy', () => {
    expect(suggestAt('10:20')).toMatchObject({
      staffUserId: MEMBER_ID,
      start: parseTime('10:20'),
    });
  });

  it('suggests the next opening of a given staffUserId', () => {
    expect(suggestAt('10:20', {staffUserId: OWNER_ID})).toMatchObject({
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

      expect(suggestAt('10:20', {calendar, staffUserId: OWNER_ID}).start).toBe(
        parseTime('10:20'),
      );
    },
  );

  it('suggests the current time after closing', () => {
    expect(suggestAt('19:07').start).toBe(parseTime('19:05'));
  });

  it('suggests a service that fits the tapped time', () => {
    const target = {staffUserId: OWNER_ID, start: parseTime('09:30')};

    expect(suggestAt('08:00', target)).toEqual({...target, serviceId: TRIM.id});
  });
});

it('keeps an all-day block that ends on a 25-hour day unchanged through its form', () => {
  const block = {
    ...buildInterval('2027-11-05T00:00-04:00', '2027-11-08T00:00-05:00'),
    note: 'Away',
  };

  expect(
    convertValuesToBlock(convertBlockToValues(block, TIMEZONE), TIMEZONE),
  ).toEqual(block);
});

describe('a guest booking', () => {
  function renderForm(params) {
    mockRoute(
      'GET /businesses/{id}',
      buildFixture('Business', {services: [CUT]}),
    );
    renderScreen(AddToCalendarScreen, {
      currentUser: buildFixture('CurrentUser', {
        id: OWNER_ID,
        business: {isOwner: true},
      }),
      params: {staffUserId: OWNER_ID, ...params},
    });
  }

  async function fillForm(time) {
    mockRoute('GET /businesses/{id}/calendar', CALENDAR);
    renderForm({date: DATE, start: parseTime(time)});
    fireEvent.changeText(await screen.findByLabelText("Guest's name"), 'Sam');
  }

  async function submitForm() {
    await pressButton('Add booking');
    return screen.findByRole('alert');
  }

  it('names the appointment that the chosen time overlaps', async () => {
    await fillForm('09:30');

    expect(
      await screen.findByText('Overlaps Ava, 10:00 AM – 11:00 AM.'),
    ).toBeVisible();
  });

  it("names the Monday appointment that a Sunday night's start overlaps", async () => {
    const mondayAppointment = {
      ...buildInterval('2027-01-18T00:00-05:00', '2027-01-18T01:00-05:00'),
      guestName: 'Ava',
    };
    mockRoute('GET /businesses/{id}/calendar', ({query}) =>
      buildCalendar({
        appointments: query.endDate >= '2027-01-18' ? [mondayAppointment] : [],
      }),
    );

    renderForm({
      date: '2027-01-17',
      start: Date.parse('2027-01-17T23:30-05:00'),
    });

    expect(
      await screen.findByText('Overlaps Ava, 12:00 AM – 1:00 AM.'),
    ).toBeVisible();
  });

  it('shows which staff are free at the chosen time', async () => {
    await fillForm('10:00');

    await pressButton(/^Team member/);

    expect(
      await screen.findByRole('radio', {name: /Nora Lind/}),
    ).toHaveTextContent(/Busy/);
    expect(screen.getByRole('radio', {name: /Imani Cole/})).toHaveTextContent(
      /Free/,
    );
  });

  it('explains slot_unavailable and keeps the input', async () => {
    mockRoute(
      'POST /bookings/manual',
      buildErrorResponse(409, 'slot_unavailable'),
    );
    await fillForm('14:00');

    expect(await submitForm()).toHaveTextContent(/overlaps another booking/);
    expect(screen.getByLabelText("Guest's name")).toHaveDisplayValue('Sam');
  });

  it('repeats its id after a network failure', async () => {
    const createBooking = mockRoute('POST /bookings/manual', NETWORK_FAILURE);
    await fillForm('14:00');

    await submitForm();
    await submitForm();

    const [[firstRequest], [secondRequest]] = createBooking.mock.calls;
    expect(secondRequest.body.id).toBe(firstRequest.body.id);
  });
});
