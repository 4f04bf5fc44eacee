import {screen, userEvent, waitFor} from '@testing-library/react-native';

import {ConfirmationScreen} from './ConfirmationScreen';
import {buildFixture, buildPage} from '../../../test/fixtures';
import {buildErrorResponse, mockRoute} from '../../../test/mockApi';
import {renderScreen} from '../../../test/renderScreen';

const HOLD_FIELDS = {
  status: 'pending_payment',
  depositCents: 2000,
  holdExpiresAt: '2027-01-14T15:30:00.000Z',
  paymentClientSecret: 'pi_1_secret_1',
  allowedActions: ['pay', 'cancel'],
};

function renderConfirmation(
  fields,
  {permissionStatus = 'granted', collectPayment} = {},
) {
  const appointment = buildFixture('AppointmentDetail', {
    start: '2027-01-14T19:00:00.000Z',
    ...fields,
  });
  const appointmentId = appointment.id;
  mockRoute('GET /bookings/{id}', appointment);
  mockRoute('GET /config', buildFixture('PublicConfig'));
  mockRoute(
    'GET /me/reminders',
    buildPage([
      buildFixture('Reminder'),
      buildFixture('Reminder', {
        appointmentId,
        sendAt: '2027-01-14T17:00:00.000Z',
      }),
    ]),
  );
  return renderScreen(ConfirmationScreen, {
    params: {appointmentId, shouldOpenPayment: true},
    platform: {
      paymentSheet: {collectPayment},
      notifications: {getPermissionStatus: async () => permissionStatus},
    },
  });
}

it("waits for the server's status after the payment sheet succeeds", async () => {
  renderConfirmation(HOLD_FIELDS, {
    collectPayment: async () => ({isSubmitted: true}),
  });

  expect(await screen.findByText('Confirming your payment')).toBeVisible();
  expect(screen.getByLabelText('Pay $20 deposit')).toBeDisabled();
});

it("promises only this appointment's scheduled reminders", async () => {
  renderConfirmation({status: 'confirmed'});

  expect(
    await screen.findByText("We'll remind you 2 hours before."),
  ).toBeVisible();
});

it('promises no reminder if notifications are denied', async () => {
  renderConfirmation({status: 'confirmed'}, {permissionStatus: 'denied'});

  expect(await screen.findByText('Reminders are off.')).toBeVisible();
  expect(screen.queryByText(/We'll remind you/)).toBeNull();
});

it('requests an undetermined notification permission', async () => {
  const {platform} = renderConfirmation(
    {status: 'confirmed'},
    {permissionStatus: 'undetermined'},
  );

  await waitFor(() =>
    expect(platform.notifications.requestPermission).toHaveBeenCalledTimes(1),
  );
});

it('announces the refund of a payment that arrived after the hold expired', async () => {
  renderConfirmation({
    status: 'cancelled',
    cancellationReason: 'hold_expired',
    depositCents: 2000,
    depositStatus: 'refund_pending',
  });

  expect(
    await screen.findByText("We're refunding your $20 deposit."),
  ).toBeVisible();
});

it('stops offering another card once the slot is taken', async () => {
  mockRoute('POST /bookings', buildErrorResponse(409, 'slot_unavailable'));
  renderConfirmation({
    status: 'cancelled',
    cancellationReason: 'payment_declined',
  });

  await userEvent.press(await screen.findByLabelText('Try another card'));

  expect(await screen.findByText(/That time was just taken/)).toBeVisible();
  expect(screen.queryByLabelText('Try another card')).toBeNull();
});

it('caches the upcoming bookings once the booking is confirmed', async () => {
  const listBookings = mockRoute('GET /bookings', buildPage([]));
  renderConfirmation({status: 'confirmed'});

  await screen.findByText(/We'll remind you/);

  expect(listBookings.mock.lastCall[0].query.scope).toBe('upcoming');
});

describe('holding the time again', () => {
  const TERMS = {
    priceCents: 8000,
    depositCents: 2000,
    createdAt: '2027-01-13T18:55:00.000Z',
    refundDeadline: '2027-01-13T19:00:00.000Z',
  };

  async function holdSlotAgain(changedTerms) {
    renderConfirmation(
      {...TERMS, status: 'cancelled', cancellationReason: 'hold_expired'},
      {collectPayment: async () => ({isSubmitted: true})},
    );
    const holdButton = await screen.findByLabelText('Hold this time again');
    const newHold = buildFixture('AppointmentDetail', {
      ...HOLD_FIELDS,
      ...TERMS,
      ...changedTerms,
    });
    mockRoute('POST /bookings', {...newHold, clientHistory: undefined});
    mockRoute('GET /bookings/{id}', newHold);
    await userEvent.press(holdButton);
  }

  it('opens the payment sheet if the terms are the same', async () => {
    await holdSlotAgain();

    expect(await screen.findByText('Confirming your payment')).toBeVisible();
  });

  it.each([
    [{createdAt: '2027-01-13T19:06:00.000Z'}, /Pay the non-refundable deposit/],
    [{depositCents: 3000}, '$30'],
    [{priceCents: 9000}, '$70'],
  ])(
    'waits for a tap after the change %j',
    async (changedTerms, expectedText) => {
      await holdSlotAgain(changedTerms);

      expect(await screen.findByText(expectedText)).toBeVisible();
      expect(screen.getByRole('button', {name: /^Pay \$/})).toBeEnabled();
    },
  );
});
