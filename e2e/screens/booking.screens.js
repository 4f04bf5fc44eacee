import {listUpcomingAppointments} from '../factories/appointments.js';
import {updateService} from '../factories/businesses.js';
import {
  bookAsAnotherClient,
  createBookingScenario,
} from '../factories/scenarios.js';
import {openBooking, PAY_LABEL, payWithTestCard} from '../steps/booking.js';
import {fetchDemoBusinessLink} from '../steps/provider.js';
import {LOGINS, test} from '../support/fixtures.js';
import {
  buildInstant,
  LONG_BUSINESS_NAME,
  LONG_SERVICE_NAME,
  MONDAY_LABEL,
  TODAY,
} from '../support/testData.js';

test('Booking', async ({phone, server, capturer}) => {
  const link = await fetchDemoBusinessLink(server);
  await phone.launchApp({login: LOGINS.client, link});
  await phone.tapButton('Book');
  await phone.expectText('Choose a service');
  await capturer.captureScreen('booking-services');

  await capturer.captureQueryStates('booking', {
    pathPattern: /\/slots$/,
    openScreen: () => phone.tapButton(/Cut and finish/),
  });
  await phone.tapButton('Change service');
  await capturer.captureScreen('booking-service-sheet');

  await phone.selectOptions(/Balayage/, 'Nora Lind');
  await phone.tapButton('Pick a date');
  await phone.tapButton('Next month');
  await capturer.captureScreen('booking-month-sheet');

  await phone.selectOptions('Saturday, February 20', '11:00 AM');
  await capturer.captureScreen('booking-full');
});

test.describe('on a phone in another time zone', () => {
  test.use({timezoneId: 'America/Los_Angeles'});

  test('Booking with long names', async ({phone, server, capturer}) => {
    const scenario = await createBookingScenario(server, {
      business: {
        name: LONG_BUSINESS_NAME,
        hours: {1: [{start: '09:00', end: '13:00'}]},
      },
      service: {name: LONG_SERVICE_NAME},
    });
    await openBooking(phone, scenario);
    await phone.selectOptions('Friday, January 15, no openings');
    await capturer.captureScreen('booking-no-openings');

    await phone.tapButton('Go to Mon, Jan 18');
    await phone.selectOptions('9:00 AM');
    await phone.tapButton('Add a note for Rosa');
    await phone.fillField('Note (optional)', 'I may be five minutes late.');
    await capturer.captureScreen('booking-long-names');

    await bookAsAnotherClient(server, scenario, '09:00');
    await phone.tapButton('Confirm booking');
    await phone.expectText('That time was just taken');
    await capturer.captureScreen('booking-taken');

    await phone.selectOptions('11:00 AM');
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
  await phone.selectOptions('Sunday, November 7', '1:15 AM EDT');
  await capturer.captureScreen('booking-repeated-hour');
});

test('Confirmation', async ({phone, server, capturer}) => {
  const scenario = await createBookingScenario(server, {hasDeposit: true});
  await openBooking(phone, scenario);
  await phone.selectOptions('11:00 AM');
  await phone.expectText('non-refundable');
  await capturer.captureScreen('booking-non-refundable');

  await phone.selectOptions(MONDAY_LABEL, '2:00 PM');
  await phone.tapButton(PAY_LABEL);
  await phone.expectText('Test mode');
  await capturer.captureScreen('confirmation-card-sheet');

  await payWithTestCard(phone, 'Declines');
  await phone.expectText('Your card was declined');
  await capturer.captureScreen('confirmation-declined');

  await phone.tapButton('Try another card');
  await phone.tapSheetButton('Close');
  await capturer.captureScreen('confirmation-hold');
  await capturer.captureOfflineScreen('confirmation-offline');

  const [hold] = await listUpcomingAppointments(server, scenario.client);
  await phone.setClock(hold.holdExpiresAt);
  await phone.expectText('Your hold has expired');
  await capturer.captureScreen('confirmation-expired');

  await phone.tapButton('Hold this time again');
  await payWithTestCard(phone, 'Succeeds');
  await phone.expectText("We'll remind you");
  await capturer.captureScreen('confirmation-full');
});

test('Booking after the business is unlisted', async ({
  phone,
  server,
  scenario,
  capturer,
}) => {
  await openBooking(phone, scenario);
  await phone.expectText('Pick a time');
  await phone.tapButton('Back');
  await updateService(server, scenario, {active: false});
  await phone.expectButton('Book Signature cut');
  // The cached business becomes stale.
  await phone.setClock(buildInstant(TODAY, '10:30'));

  await phone.tapButton('Book Signature cut');
  await phone.expectText('Not taking bookings');
  await capturer.captureScreen('booking-empty');
});
