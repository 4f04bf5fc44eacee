import {
  cancelAppointment,
  createAppointment,
} from '../factories/appointments.js';
import {createBookingScenario} from '../factories/scenarios.js';
import {
  openBookingDetails,
  PAY_LABEL,
  payWithTestCard,
} from '../steps/booking.js';
import {expect, test} from '../support/fixtures.js';
import {buildInstant, TODAY} from '../support/testData.js';

async function closeSheet(phone) {
  await phone.tapSheetButton('Close');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
}

function deferPaymentWebhooks(page) {
  return page.route('**/dev/payments/*/confirm', route =>
    route.continue({
      postData: {...route.request().postDataJSON(), deferWebhook: true},
    }),
  );
}

test('A deposit from its hold to its refund', async ({
  phone,
  page,
  server,
  capturer,
}) => {
  const {client, owner, service} = await createBookingScenario(server, {
    hasDeposit: true,
  });
  const hold = await createAppointment(server, {
    client,
    service,
    start: buildInstant(TODAY, '14:00'),
  });
  await openBookingDetails(phone, client, hold);
  await phone.tapButton('Cancel booking');
  await phone.expectText("You won't pay");
  await capturer.captureScreen('booking-details-hold-cancel-sheet');
  await closeSheet(phone);

  await phone.tapButton(PAY_LABEL);
  await phone.expectText('Test mode');
  await closeSheet(phone);
  await phone.expectText('Pay the non-refundable deposit');
  await capturer.captureScreen('confirmation-non-refundable-hold');

  await deferPaymentWebhooks(page);
  await phone.tapButton(PAY_LABEL);
  await payWithTestCard(phone, 'Succeeds');
  await phone.expectText('Confirming your payment');
  await capturer.captureScreen('confirmation-confirming');

  await server.sendRequest('POST', `/dev/payments/${hold.paymentId}/webhooks`);
  await phone.expectText("You're booked");
  await phone.tapButton('Done');
  await cancelAppointment(server, owner, hold);
  await phone.expectText('Your $20 deposit was refunded.');
  await capturer.captureScreen('booking-details-refunded');
});
