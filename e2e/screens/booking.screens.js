import {
  buildInstant,
  createBookingScenario,
  findOption,
  listUpcomingAppointments,
  openBooking,
  PAY_LABEL,
  payWithTestCard,
  selectOptions,
  tapSheetButton,
} from '../support/booking.js';
import {createAppointment, createUser} from '../support/factories.js';
import {LOGINS, test} from '../support/fixtures.js';

test('Booking', async ({phone, server, capturer}) => {
  const {business} = await server.sendRequest('GET', '/me', {
    login: LOGINS.owner,
  });
  await phone.launchApp({
    login: LOGINS.client,
    link: `preen://businesses/${business.id}`,
  });
  await phone.tapButton('Book');
  await phone.expectText('Choose a service');
  await capturer.captureScreen('booking-services');

  await capturer.captureQueryStates('booking', {
    pathPattern: /\/slots$/,
    openScreen: () => phone.tapButton(/Cut and finish/),
  });
  await phone.tapButton('Change service');
  await capturer.captureScreen('booking-service-sheet');

  await selectOptions(phone, /Balayage/, 'Nora Lind');
  await phone.tapButton('Pick a date');
  await phone.tapButton('Next month');
  await capturer.captureScreen('booking-month-sheet');

  await selectOptions(phone, 'Saturday, February 20', '11:00 AM');
  await capturer.captureScreen('booking-full');
});

test.describe('on a phone in another time zone', () => {
  test.use({timezoneId: 'America/Los_Angeles'});

  test('Booking with long names', async ({phone, server, capturer}) => {
    const scenario = await createBookingScenario(server, {
      business: {
        name: 'The Very Long Established Williamsburg House of Hair & Color',
        hours: {1: [{start: '09:00', end: '13:00'}]},
      },
      service: {
        name: 'Hand-painted balayage with gloss, bond repair and a blow-dry',
      },
    });
    await openBooking(phone, scenario);
    await selectOptions(phone, 'Friday, January 15, no openings');
    await capturer.captureScreen('booking-no-openings');

    await phone.tapButton('Go to Mon, Jan 18');
    await selectOptions(phone, '9:00 AM');
    await phone.tapButton('Add a note for Rosa');
    await phone.fillField('Note (optional)', 'I may be five minutes late.');
    await capturer.captureScreen('booking-long-names');

    await createAppointment(server, {
      client: await createUser(server),
      service: scenario.service,
      start: buildInstant('09:00'),
    });
    await phone.tapButton('Confirm booking');
    await phone.expectText('That time was just taken');
    await capturer.captureScreen('booking-taken');

    await findOption(phone, '11:00 AM').click();
    await phone.tapButton('Confirm booking');
    await phone.expectText("You're booked");
    await capturer.captureScreen('confirmation-long-names');
  });
});

test('Booking when daylight saving ends', async ({phone, server, capturer}) => {
  const scenario = await createBookingScenario(server, {
    business: {hours: {0: [{start: '00:30', end: '03:00'}]}},
  });
  await openBooking(phone, scenario);
  await phone.tapButton('Pick a date');
  for (let monthIndex = 0; monthIndex < 10; monthIndex += 1) {
    await phone.tapButton('Next month');
  }
  await selectOptions(phone, 'Sunday, November 7', '1:15 AM EDT');
  await capturer.captureScreen('booking-repeated-hour');
});

test('Confirmation', async ({phone, server, capturer}) => {
  const scenario = await createBookingScenario(server, {hasDeposit: true});
  await openBooking(phone, scenario);
  await selectOptions(phone, '11:00 AM');
  await phone.expectText('non-refundable');
  await capturer.captureScreen('booking-non-refundable');

  await selectOptions(phone, 'Monday, January 18', '2:00 PM');
  await phone.tapButton(PAY_LABEL);
  await phone.expectText('Test mode');
  await capturer.captureScreen('confirmation-card-sheet');

  await payWithTestCard(phone, 'Declines');
  await phone.expectText('Your card was declined');
  await capturer.captureScreen('confirmation-declined');

  await phone.tapButton('Try another card');
  await tapSheetButton(phone, 'Close');
  await capturer.captureScreen('confirmation-hold');

  const [hold] = await listUpcomingAppointments(server, scenario.client);
  await phone.setClock(hold.holdExpiresAt);
  await phone.expectText('Your hold has expired');
  await capturer.captureScreen('confirmation-expired');

  await phone.tapButton('Hold this time again');
  await payWithTestCard(phone, 'Succeeds');
  await phone.expectText("We'll remind you");
  await capturer.captureScreen('confirmation-full');
});
