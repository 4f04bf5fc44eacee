import {screen, waitFor} from '@testing-library/react-native';

import {StaffAppointmentPanel} from './StaffAppointmentPanel';
import {buildFixture} from '../../../test/fixtures';
import {mockRoute} from '../../../test/mockApi';
import {renderScreen} from '../../../test/renderScreen';
import {pressButton} from '../../../test/userActions';

const CLIENT = buildFixture('UserSummary', {displayName: 'Maya Reed'});

function renderPanel(fields) {
  const appointment = buildFixture('AppointmentDetail', {
    status: 'confirmed',
    clientUserId: CLIENT.id,
    client: CLIENT,
    ...fields,
  });
  return {
    appointment,
    ...renderScreen(() => <StaffAppointmentPanel appointment={appointment} />),
  };
}

it("shows the client's visit and no-show counts", async () => {
  renderPanel({clientHistory: {visitCount: 3, noShowCount: 1}});

  expect(await screen.findByText('3 visits · 1 no-show')).toBeVisible();
});

it('disables Complete and No-show before the start, with the reason', async () => {
  renderPanel({allowedActions: ['cancel', 'reschedule']});

  expect(
    await screen.findByText('Available once the appointment starts.'),
  ).toBeVisible();
  expect(screen.getByRole('button', {name: 'Complete'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'No-show'})).toBeDisabled();
});

it('states that a no-show keeps the deposit', async () => {
  renderPanel({
    allowedActions: ['complete', 'no_show'],
    depositStatus: 'paid',
    depositCents: 4000,
  });

  await pressButton('No-show');

  expect(
    await screen.findByText(/The \$40 deposit will be kept/),
  ).toBeVisible();
});

describe('cancelling an appointment with a paid deposit', () => {
  const PAID_FIELDS = {
    allowedActions: ['cancel'],
    depositStatus: 'paid',
    depositCents: 4000,
    cancellationRefundCents: 4000,
  };

  it('states the refund first', async () => {
    renderPanel(PAID_FIELDS);

    await pressButton('Cancel booking');

    expect(
      await screen.findByText('The $40 deposit will be refunded.'),
    ).toBeVisible();
  });

  it('sends the stated refund as expectedRefundCents', async () => {
    const {appointment} = renderPanel(PAID_FIELDS);
    const cancelAppointment = mockRoute('POST /bookings/{id}/cancel', {
      ...appointment,
      status: 'cancelled',
    });

    await pressButton('Cancel booking');
    await screen.findByText('Cancel this booking?');
    await pressButton('Cancel booking');

    await waitFor(() =>
      expect(screen.queryByText('Cancel this booking?')).not.toBeOnTheScreen(),
    );
    expect(cancelAppointment.mock.lastCall[0].body).toMatchObject({
      expectedRefundCents: 4000,
    });
  });
});

it('calls a guest', async () => {
  const {platform} = renderPanel({
    client: null,
    guestName: 'Sam',
    guestPhone: '+17185550142',
  });

  await pressButton('Call');

  expect(platform.links.openUrl).toHaveBeenCalledWith('tel:+17185550142');
});

it("opens the client's chat", async () => {
  const {navigate} = renderPanel({allowedActions: ['message']});

  await pressButton('Message');

  expect(navigate).toHaveBeenCalledWith('ChatThread', {userId: CLIENT.id});
});

it('starts a post with the service linked and the client tagged', async () => {
  const {navigate, appointment} = renderPanel({
    status: 'completed',
    allowedActions: ['post_look'],
  });

  await pressButton('Post the look');

  expect(navigate).toHaveBeenCalledWith('NewPost', {
    serviceId: appointment.serviceId,
    taggedUser: CLIENT,
  });
});
