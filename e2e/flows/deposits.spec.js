import {
  buildInstant,
  createBookingScenario,
  createPaidAppointment,
  DEPOSIT_CENTS,
  fetchAppointment,
  findOption,
  listUpcomingAppointments,
  openBooking,
  openBookingDetails,
  PAY_LABEL,
  payWithTestCard,
  selectOptions,
  tapSheetButton,
} from '../support/booking.js';
import {expect, test} from '../support/fixtures.js';

const MONDAY = 'Monday, January 18';

let scenario;
test.beforeEach(async ({server}) => {
  scenario = await createBookingScenario(server, {hasDeposit: true});
});

/** Holds Monday at 2:00 PM, and ends with the card sheet open. */
async function holdSlot(phone) {
  await openBooking(phone, scenario);
  await selectOptions(phone, MONDAY, '2:00 PM');
  await phone.expectText('Deposit refunded if you cancel by Jan 17, 2:00 PM');
  await phone.tapButton(PAY_LABEL);
  await phone.expectText('Test mode');
  const [hold] = await listUpcomingAppointments(phone.server, scenario.client);
  return hold;
}

function createMondayAppointment(server) {
  const {client, service} = scenario;
  return createPaidAppointment(server, {
    client,
    service,
    start: buildInstant('14:00'),
  });
}

async function openCancelSheet(phone, appointment) {
  await openBookingDetails(phone, scenario.client, appointment);
  await phone.tapButton('Cancel booking');
}

async function fetchRefundedCents(server, {paymentId}) {
  return (await server.sendRequest('GET', `/dev/payments/${paymentId}`))
    .refundedCents;
}

test('acceptance check 4: an abandoned hold is cancelled after 10 minutes and frees its slot', async ({
  phone,
  server,
}) => {
  const hold = await holdSlot(phone);
  await tapSheetButton(phone, 'Close');
  await phone.expectText(/Held for \d+:\d\d/);

  await phone.setClock(Date.parse(hold.createdAt) + 10 * 60_000);

  await phone.expectText('Your hold has expired');
  expect((await fetchAppointment(server, scenario.client, hold)).status).toBe(
    'cancelled',
  );
  await phone.tapButton('Pick another time');
  await selectOptions(phone, MONDAY);
  await expect(findOption(phone, '2:00 PM')).toBeVisible();
});

test("acceptance check 5: a paid deposit confirms the booking, and the professional's calendar shows it", async ({
  phone,
  secondPhone,
  server,
}) => {
  await secondPhone.launchApp({login: scenario.owner.login});
  await selectOptions(secondPhone, MONDAY);
  const hold = await holdSlot(phone);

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
}) => {
  const hold = await holdSlot(phone);
  await payWithTestCard(phone, 'Declines');
  await phone.expectText('Your card was declined');
  expect(await listUpcomingAppointments(server, scenario.client)).toEqual([]);

  await phone.tapButton('Try another card');
  await payWithTestCard(phone, 'Succeeds');

  await phone.expectText("You're booked");
  expect(await listUpcomingAppointments(server, scenario.client)).toMatchObject(
    [{status: 'confirmed', start: hold.start}],
  );
});

test('resumes a hold from Bookings after a restart, without storing its secret', async ({
  phone,
  page,
}) => {
  const hold = await holdSlot(phone);
  await phone.restartApp();
  await phone.tapTab('Bookings');
  await phone.expectText(/Held for \d+:\d\d/);
  const storedState = JSON.stringify(
    await page.context().storageState({indexedDB: true}),
  );
  expect(storedState).toContain(hold.id);
  expect(storedState).not.toContain(hold.paymentClientSecret);

  await phone.tapButton(PAY_LABEL);
  await payWithTestCard(phone, 'Succeeds');

  await phone.expectText("You're booked");
});

test('"Pick another time" releases the hold', async ({phone, server}) => {
  await holdSlot(phone);
  await tapSheetButton(phone, 'Close');

  await phone.tapButton('Pick another time');

  await expect(findOption(phone, MONDAY)).toBeVisible();
  expect(await listUpcomingAppointments(server, scenario.client)).toEqual([]);
});

test('a cancellation before the deadline refunds the deposit', async ({
  phone,
  server,
}) => {
  const appointment = await createMondayAppointment(server);
  await openCancelSheet(phone, appointment);
  await phone.expectText('Your $20 deposit will be refunded.');

  await tapSheetButton(phone, 'Cancel booking');

  await phone.expectText('Your $20 deposit was refunded.');
  expect(await fetchRefundedCents(server, appointment)).toBe(DEPOSIT_CENTS);
});

test('acceptance check 8: a cancellation 3 hours before the start keeps the deposit and says so', async ({
  phone,
  server,
}) => {
  const appointment = await createMondayAppointment(server);
  await server.setClock(buildInstant('11:00'));
  await openCancelSheet(phone, appointment);
  await phone.expectText("Your $20 deposit won't be refunded.");

  await tapSheetButton(phone, 'Cancel booking');

  await phone.expectText("Your $20 deposit wasn't refunded");
  expect(
    await fetchAppointment(server, scenario.client, appointment),
  ).toMatchObject({status: 'cancelled', depositStatus: 'kept'});
  expect(await fetchRefundedCents(server, appointment)).toBe(0);
});

test('asks again if the deadline passes while the cancel sheet is open', async ({
  phone,
  server,
}) => {
  const appointment = await createMondayAppointment(server);
  await openCancelSheet(phone, appointment);
  await phone.expectText('Your $20 deposit will be refunded.');
  await phone.page.route('**/cancel', async route => {
    await phone.setClock(buildInstant('14:01', '2027-01-17'));
    await route.continue();
  });

  await tapSheetButton(phone, 'Cancel booking');

  await phone.expectText('Check it and confirm again.');
  await phone.expectText("Your $20 deposit won't be refunded.");
  expect(
    (await fetchAppointment(server, scenario.client, appointment)).status,
  ).toBe('confirmed');
});
