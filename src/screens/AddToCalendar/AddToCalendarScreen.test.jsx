import {fireEvent, screen} from '@testing-library/react-native';

import {AddToCalendarScreen} from './AddToCalendarScreen';
import {
  buildCalendar,
  buildInterval,
  DATE,
  MEMBER_ID,
  OWNER_ID,
  parseTime,
} from '../../../test/calendarFixtures';
import {buildFixture} from '../../../test/fixtures';
import {
  buildErrorResponse,
  mockRoute,
  NETWORK_FAILURE,
} from '../../../test/mockApi';
import {renderScreen} from '../../../test/renderScreen';
import {pressButton} from '../../../test/userActions';

const CUT = buildFixture('Service', {
  durationMin: 60,
  active: true,
  staffUserIds: [OWNER_ID, MEMBER_ID],
});
const CALENDAR = buildCalendar({
  appointments: [
    {...buildInterval('10:00', '11:00'), serviceId: CUT.id, guestName: 'Ava'},
  ],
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
