import {onlineManager} from '@tanstack/react-query';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {BookingScreen} from './BookingScreen';
import {buildFixture} from '../../../test/fixtures';
import {
  buildFieldErrorResponse,
  mockRoute,
  TIMEOUT_FAILURE,
} from '../../../test/mockApi';
import {renderScreen} from '../../../test/renderScreen';
import {countDaysBetween, listDates} from '../../format/dates';

const NOW = '2027-01-14T15:20:00.000Z';
const MONDAY_SLOTS = ['2027-01-18T15:00:00.000Z', '2027-01-18T19:00:00.000Z'];
const PHONE_LABEL = 'Your phone number (optional)';
const STAFF_MEMBER = buildFixture('UserSummary');
const SERVICE = buildFixture('Service', {
  active: true,
  durationMin: 60,
  priceCents: 8000,
  depositCents: 2000,
  staffUserIds: [STAFF_MEMBER.id],
});
const BUSINESS = buildFixture('Business', {
  isBookable: true,
  services: [SERVICE],
  staff: [STAFF_MEMBER],
});

function renderBooking({
  business = BUSINESS,
  slots = MONDAY_SLOTS,
  ...params
} = {}) {
  mockRoute('GET /businesses/{id}', business);
  const listSlots = mockRoute(
    'GET /services/{id}/slots',
    ({query: {startDate, endDate}}) => ({
      timezone: BUSINESS.timezone,
      days: listDates(startDate, countDaysBetween(startDate, endDate) + 1).map(
        date => ({
          date,
          slots: slots.filter(start => start.startsWith(date)),
        }),
      ),
    }),
  );
  const {navigate} = renderScreen(BookingScreen, {
    params: {businessId: BUSINESS.id, serviceId: SERVICE.id, ...params},
  });
  return {listSlots, navigate};
}

async function submitTime(name) {
  fireEvent.press(await screen.findByLabelText(name));
  await act(async () =>
    fireEvent.press(screen.getByLabelText('Pay $20 deposit')),
  );
}

beforeEach(() => jest.useFakeTimers({now: new Date(NOW)}));
afterEach(() => jest.useRealTimers());

it('requests the slots without waiting for the business', async () => {
  const {listSlots} = renderBooking({business: new Promise(() => {})});

  await waitFor(() => expect(listSlots).toHaveBeenCalledTimes(1));
});

it('opens on the first free day, even if that is months away', async () => {
  renderBooking({slots: ['2027-06-01T14:00:00.000Z']});

  fireEvent.press(await screen.findByLabelText('10:00 AM'));

  expect(screen.getByText('Tue, Jun 1 · 10:00 AM – 11:00 AM')).toBeVisible();
});

it('distinguishes the repeated hour when daylight saving ends', async () => {
  jest.setSystemTime(new Date('2027-11-05T12:00:00Z'));
  renderBooking({
    slots: ['2027-11-07T05:00:00.000Z', '2027-11-07T06:00:00.000Z'],
  });

  fireEvent.press(await screen.findByLabelText('1:00 AM EDT'));

  expect(screen.getByLabelText('1:00 AM EST')).not.toBeChecked();
  expect(screen.getByText(/1:00 AM EDT – 1:00 AM EST/)).toBeVisible();
});

it('says so if no bookable date has a slot', async () => {
  renderBooking({slots: []});

  expect(await screen.findByText('No openings')).toBeVisible();
});

it('preselects start and states its refund deadline', async () => {
  renderBooking({start: MONDAY_SLOTS[1]});

  expect(await screen.findByLabelText('2:00 PM')).toBeChecked();
  expect(screen.getByText(/cancel by Jan 17, 2:00 PM/)).toBeVisible();
});

it('says that the deposit is non-refundable within the cutoff', async () => {
  renderBooking({slots: ['2027-01-15T15:15:00.000Z']});

  fireEvent.press(await screen.findByLabelText('10:15 AM'));

  expect(screen.getByText(/non-refundable/)).toBeVisible();
});

it('says that start was taken if it is not listed', async () => {
  renderBooking({start: '2027-01-18T17:00:00.000Z'});

  expect(await screen.findByText(/That time was just taken/)).toBeVisible();
  expect(screen.getByLabelText('Pay $20 deposit')).toBeDisabled();
});

it('offers the other services if serviceId is no longer listed', async () => {
  renderBooking({serviceId: buildFixture('Service').id});

  expect(
    await screen.findByText('That service is no longer offered.'),
  ).toBeVisible();
});

it('reuses the id after a timeout, also for another time', async () => {
  const createBooking = mockRoute('POST /bookings', TIMEOUT_FAILURE);
  renderBooking();

  await submitTime('10:00 AM');
  await submitTime('2:00 PM');

  const [[firstRequest], [secondRequest]] = createBooking.mock.calls;
  expect(secondRequest.body.id).toBe(firstRequest.body.id);
});

it('records a blank phone number as answered', async () => {
  mockRoute('POST /bookings', ({body}) => buildFixture('Appointment', body));
  const updateProfile = mockRoute('PATCH /me', buildFixture('CurrentUser'));
  renderBooking();

  await submitTime('10:00 AM');

  expect(updateProfile.mock.lastCall[0].body).toEqual({
    hasAnsweredPhonePrompt: true,
    countryCode: 'US',
  });
});

it('does not book if the phone number is rejected', async () => {
  const createBooking = mockRoute('POST /bookings', TIMEOUT_FAILURE);
  mockRoute('PATCH /me', buildFieldErrorResponse({phone: 'invalid_phone'}));
  renderBooking({start: MONDAY_SLOTS[0]});
  fireEvent.changeText(await screen.findByLabelText(PHONE_LABEL), '12');

  await submitTime('10:00 AM');

  expect(screen.getByRole('alert')).toHaveTextContent(/phone number/);
  expect(createBooking).not.toHaveBeenCalled();
});

it('disables booking offline', async () => {
  renderBooking({start: MONDAY_SLOTS[0]});
  await screen.findByLabelText('10:00 AM');

  act(() => onlineManager.setOnline(false));

  expect(screen.getByLabelText('Pay $20 deposit')).toBeDisabled();
});
