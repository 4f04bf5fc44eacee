import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {DeleteAccountScreen} from './DeleteAccountScreen';
import {buildFixture} from '../../../test/fixtures';
import {
  buildErrorResponse,
  mockRoute,
  NETWORK_FAILURE,
} from '../../../test/mockApi';
import {renderScreen} from '../../../test/renderScreen';

const USD_TOTAL = {currency: 'USD', amountCents: 4000};

function mockPreview(overrides) {
  mockRoute(
    'GET /me/deletion-preview',
    buildFixture('DeletionPreview', overrides),
  );
}

async function confirmDeletion() {
  for (const name of ['Delete my account', 'Delete for good']) {
    fireEvent.press(await screen.findByRole('button', {name}));
  }
}

it.each([
  [
    "You'll get back €15.50 and $40 in deposits.",
    {
      asClient: {
        appointmentCount: 2,
        refundedDeposits: [{currency: 'EUR', amountCents: 1550}, USD_TOTAL],
      },
    },
  ],
  [
    '3 upcoming appointments with you will stay',
    {asTeamMember: {appointmentCount: 3}},
  ],
  [
    '$40 in deposits will be refunded',
    {asOwner: {refundedDeposits: [USD_TOTAL]}},
  ],
  ['you have 1 guest booking.', {asOwner: {guestAppointmentCount: 1}}],
])('states "%s"', async (expectedText, preview) => {
  mockPreview(preview);

  renderScreen(DeleteAccountScreen);

  expect(await screen.findByText(expectedText, {exact: false})).toBeVisible();
});

it('asks again when a refund deadline passes before the confirmation', async () => {
  mockPreview();
  const deleteAccount = mockRoute('DELETE /me', ({query}) =>
    query.expectedKeptDepositCount === 0
      ? buildErrorResponse(409, 'refund_changed')
      : undefined,
  );
  const {session} = renderScreen(DeleteAccountScreen);
  await screen.findByText('Before you go');
  mockPreview({
    asClient: {
      appointmentCount: 1,
      keptDeposits: [USD_TOTAL],
      keptDepositCount: 1,
    },
  });

  await confirmDeletion();
  await screen.findByText(/You'll lose \$40 in deposits/);
  await confirmDeletion();

  await waitFor(() => expect(session.endSession).toHaveBeenCalledTimes(1));
  expect(deleteAccount).toHaveBeenCalledTimes(2);
});

it('keeps the session when the request fails', async () => {
  mockPreview();
  mockRoute('DELETE /me', NETWORK_FAILURE);
  const {session} = renderScreen(DeleteAccountScreen);

  await confirmDeletion();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /can't reach Preen/,
  );
  expect(session.endSession).not.toHaveBeenCalled();
});
