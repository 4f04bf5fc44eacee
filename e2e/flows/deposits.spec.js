import {
  createPaidAppointment,
  fetchAppointment,
  fetchRefundedCents,
  listUpcomingAppointments,
} from '../factories/appointments.js';
import {DEPOSIT_CENTS} from '../factories/scenarios.js';
import {
  openBooking,
  openBookingDetails,
  PAY_LABEL,
  payWithTestCard,
} from '../steps/booking.js';
import {expect, test} from '../support/fixtures.js';
import {buildInstant, MONDAY, MONDAY_LABEL} from '../support/testData.js';

test.use({hasDeposit: true});

/** Holds Monday at 2:00 PM, and ends with the card sheet open. */
async function holdSlot(phone, scenario) {
  await openBooking(phone, scenario);
  await phone.selectOptions(MONDAY_LABEL, '2:00 PM');
  await phone.expectText('Deposit refunded if you cancel by Jan 17, 2:00 PM');
  await phone.tapButton(PAY_LABEL);
  await phone.expectText('Test mode');
  const [hold] = await listUpcomingAppointments(phone.server, scenario.client);
  return hold;
}

function createMondayAppointment(server, {client, service}) {
  return createPaidAppointment(server, {
    client,
    service,
    start: buildInstant(MONDAY, '14:00'),
  });
}

async function openCancelSheet(phone, client, appointment) {
  await openBookingDetails(phone, client, appointment);
  await phone.tapButton('Cancel booking');
}

test('acceptance check 4: an abandoned hold is cancelled after 10 minutes and frees its slot', async ({
  phone,
  server,
  scenario,
}) => {
  const hold = await holdSlot(phone, scenario);
  await phone.tapSheetButton('Close');
  await phone.expectText(/Held for \d+:\d\d/);

  await phone.setClock(Date.parse(hold.createdAt) + 10 * 60_000);

  await phone.expectText('Your hold has expired');
  expect((await fetchAppointment(server, scenario.client, hold)).status).toBe(
    'cancelled',
  );
  await phone.tapButton('Pick another time');
  await phone.selectOptions(MONDAY_LABEL);
  await expect(phone.findOption('2:00 PM')).toBeVisible();
});

test("acceptance check 5: a paid deposit confirms the booking, and the professional's calendar shows it", async ({
  phone,
  secondPhone,
  server,
  scenario,
}) => {
  await secondPhone.launchApp({login: scenario.owner.login});
  await secondPhone.selectOptions(MONDAY_LABEL);
  const hold = await holdSlot(phone, scenario);

  await payWithTestCard(phone, 'Succeeds');

  await phone.expectText("You're booked");
  expect(await fetchAppointment(server, scenario.client, hold)).toMatchObject({
    status: 'confirmed',
    depositStatus: 'paid',
  });
  await secondPhone.tapButton(/Kim Lee/);
  await secondPhone.expectText('Deposit paid');
});

test('a declined card frees the slot, and another card books the same time', async ({
  phone,
  server,
  scenario,
}) => {
  const hold = await holdSlot(phone, scenario);
  await payWithTestCard(phone, 'Declines');
  await phone.expectText('Your card was declined');
  await expect
    .poll(() => listUpcomingAppointments(server, scenario.client))
    .toEqual([]);

  await phone.tapButton('Try another card');
  await payWithTestCard(phone, 'Succeeds');

  await phone.expectText("You're booked");
  expect(await listUpcomingAppointments(server, scenario.client)).toMatchObject(
    [{status: 'confirmed', start: hold.start}],
  );
});

test('resumes a hold from Bookings after a restart, without storing its secret', async ({
  phone,
  scenario,
}) => {
  const hold = await holdSlot(phone, scenario);
  await phone.restartApp();
  await phone.tapTab('Bookings');
  await phone.expectText(/Held for \d+:\d\d/);
  await expect.poll(() => phone.readStorage()).toContain(hold.id);
  expect(await phone.readStorage()).not.toContain(hold.paymentClientSecret);

  await phone.tapButton(PAY_LABEL);
  await payWithTestCard(phone, 'Succeeds');

  await phone.expectText("You're booked");
});

test('"Pick another time" releases the hold', async ({
  phone,
  server,
  scenario,
}) => {
  await holdSlot(phone, scenario);
  await phone.tapSheetButton('Close');

  await phone.tapButton('Pick another time');

  await expect(phone.findOption(MONDAY_LABEL)).toBeVisible();
  await expect
    .poll(() => listUpcomingAppointments(server, scenario.client))
    .toEqual([]);
});

test('a cancellation before the deadline refunds the deposit', async ({
  phone,
  server,
  scenario,
}) => {
  const appointment = await createMondayAppointment(server, scenario);
  await openCancelSheet(phone, scenario.client, appointment);
  await phone.expectText('Your $20 deposit will be refunded.');

  await phone.tapSheetButton('Cancel booking');

  await phone.expectText('Your $20 deposit was refunded.');
  expect(await fetchRefundedCents(server, appointment)).toBe(DEPOSIT_CENTS);
});

test('acceptance check 8: a cancellation 3 hours before the start keeps the deposit and says so', async ({
  phone,
  server,
  scenario,
}) => {
  const appointment = await createMondayAppointment(server, scenario);
  await server.setClock(buildInstant(MONDAY, '11:00'));
  await openCancelSheet(phone, scenario.client, appointment);
  await phone.expectText("Your $20 deposit won't be refunded.");

  await phone.tapSheetButton('Cancel booking');

  await phone.expectText("Your $20 deposit wasn't refunded");
  expect(
    await fetchAppointment(server, scenario.client, appointment),
  ).toMatchObject({status: 'cancelled', depositStatus: 'kept'});
  expect(await fetchRefundedCents(server, appointment)).toBe(0);
});

test('asks again if the deadline passes while the cancel sheet is open', async ({
  phone,
  server,
  scenario,
}) => {
  const appointment = await createMondayAppointment(server, scenario);
  await openCancelSheet(phone, scenario.client, appointment);
  await phone.expectText('Your $20 deposit will be refunded.');
  await phone.page.route('**/cancel', async route => {
    await phone.setClock(buildInstant('2027-01-17', '14:01'));
    await route.continue();
  });

  await phone.tapSheetButton('Cancel booking');

  await phone.expectText('Check it and confirm again.');
  await phone.expectText("Your $20 deposit won't be refunded.");
  expect(
    (await fetchAppointment(server, scenario.client, appointment)).status,
  ).toBe('confirmed');
});
