import {onlineManager} from '@tanstack/react-query';
import {act, screen, userEvent} from '@testing-library/react-native';

import {BookingDetailsScreen} from './BookingDetailsScreen';
import {buildFixture} from '../../../test/fixtures';
import {mockRoute} from '../../../test/mockApi';
import {renderScreen} from '../../../test/renderScreen';

async function renderBookingDetails(fields) {
  const currentUser = buildFixture('CurrentUser');
  const appointment = buildFixture('AppointmentDetail', {
    clientUserId: currentUser.id,
    serviceName: 'Balayage',
    status: 'confirmed',
    start: '2099-01-14T19:00:00.000Z',
    end: '2099-01-14T20:00:00.000Z',
    priceCents: 8000,
    depositCents: 2000,
    ...fields,
  });
  mockRoute('GET /bookings/{id}', appointment);
  const result = renderScreen(BookingDetailsScreen, {
    params: {appointmentId: appointment.id},
    currentUser,
  });
  await screen.findByText('Balayage');
  return result;
}

it.each([
  ['kept', /Your \$20 deposit wasn't refunded/],
  ['refund_pending', /We're refunding your \$20 deposit/],
  ['refunded', /Your \$20 deposit was refunded/],
  ['refund_failed', /We couldn't refund your \$20 deposit/],
])(
  'explains the depositStatus %s of a cancelled booking',
  async (depositStatus, expectedText) => {
    await renderBookingDetails({
      status: 'cancelled',
      cancellationReason: 'client',
      depositStatus,
    });

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

it.each([
  ['paid', '$60'],
  ['refund_failed', '$60'],
  ['refund_pending', '$80'],
  ['refunded', '$80'],
])(
  'with depositStatus %s, leaves %s to pay at the salon',
  async (depositStatus, expectedAmount) => {
    await renderBookingDetails({depositStatus});

    expect(screen.getByText('Pay at the salon')).toBeVisible();
    expect(screen.getByText(expectedAmount)).toBeVisible();
  },
);

it('says that cancelling a hold costs no deposit', async () => {
  await renderBookingDetails({
    status: 'pending_payment',
    holdExpiresAt: '2027-01-14T15:30:00.000Z',
    cancellationRefundCents: 0,
    allowedActions: ['cancel'],
  });

  await userEvent.press(screen.getByText('Cancel booking'));

  expect(
    await screen.findByText("You won't pay the $20 deposit."),
  ).toBeOnTheScreen();
});

it('opens the chat with the staff member when it is too late to reschedule', async () => {
  const staffUserId = buildFixture('UserSummary').id;
  const {navigate} = await renderBookingDetails({
    staffUserId,
    allowedActions: ['cancel', 'message'],
  });

  await userEvent.press(screen.getByText('Need another time?'));

  expect(navigate).toHaveBeenCalledWith('ChatThread', {userId: staffUserId});
});

it('disables paying offline and gives the reason', async () => {
  await renderBookingDetails({
    status: 'pending_payment',
    holdExpiresAt: '2099-01-14T15:30:00.000Z',
    allowedActions: ['pay'],
  });

  act(() => onlineManager.setOnline(false));

  expect(screen.getByLabelText('Pay $20 deposit')).toBeDisabled();
  expect(screen.getByText('Connect to the internet to pay.')).toBeVisible();
});
