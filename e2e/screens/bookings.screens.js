import {createAppointment, createPaidAppointment, listUpcomingAppointments} from '../factories/appointments.js';
import {createBookingScenario} from '../factories/scenarios.js';
import {openBookingDetails} from '../steps/booking.js';
import {LOGINS, test} from '../support/fixtures.js';
import {buildInstant, MONDAY, TODAY} from '../support/testData.js';

const DEMO_CLIENT = {login: LOGINS.client};

test('Bookings, Booking details and Reschedule', async ({phone, server, capturer}) => {
  const {service} = await createBookingScenario(server, {hasDeposit: true});
  await createAppointment(server, {
    client: DEMO_CLIENT,
    service,
    start: buildInstant(MONDAY, '11:00'),
  });
  await phone.launchApp({...DEMO_CLIENT, areNotificationsAllowed: false});
  await phone.tapTab('Bookings');
  await phone.expectText('Reminders are off.');
  await phone.expectText('Held for');
  await capturer.captureScreen('bookings-full');

  await phone.tapTab('Past');
  await phone.expectText('How was it?');
  await capturer.captureScreen('bookings-past');

  await phone.tapButton(/Occasion styling/);
  await capturer.captureScreen('booking-details-past');
  await phone.tapButton('Back');

  await phone.tapTab('Upcoming');
  await phone.tapButton(/Balayage/);
  await capturer.captureScreen('booking-details-full');

  await phone.tapButton('Cancel booking');
  await capturer.captureScreen('booking-details-cancel-sheet');
  await phone.tapSheetButton('Keep my booking');

  await capturer.captureQueryStates('reschedule', {
    pathPattern: /\/slots$/,
    openScreen: () => phone.tapButton('Reschedule'),
  });
  await phone.findOption(/[AP]M$/)
    .first()
    .click();
  await capturer.captureScreen('reschedule-full');
});

test('empty Bookings and a late cancellation', async ({phone, server, capturer}) => {
  const {client, service} = await createBookingScenario(server, {
    hasDeposit: true,
  });
  await phone.launchApp({login: client.login});
  await capturer.captureQueryStates('bookings', {
    pathPattern: /^\/bookings$/,
    openScreen: () => phone.tapTab('Bookings'),
  });
  await phone.expectText('No appointments yet');
  await capturer.captureScreen('bookings-empty');

  const {id} = await createPaidAppointment(server, {
    client,
    service,
    start: buildInstant(TODAY, '14:00'),
  });
  await phone.openLink(`preen://bookings/${id}`);
  await phone.tapButton('Cancel booking');
  await capturer.captureScreen('booking-details-late-cancel-sheet');

  await phone.tapSheetButton('Cancel booking');
  await phone.expectText("wasn't refunded");
  await capturer.captureScreen('booking-details-cancelled');
});

test('Booking details for staff', async ({phone, server, capturer}) => {
  const [appointment] = await listUpcomingAppointments(server, DEMO_CLIENT);
  await capturer.captureQueryStates('booking-details', {
    pathPattern: /^\/bookings\/[\w-]+$/,
    async openScreen() {
      await openBookingDetails(phone, {login: LOGINS.owner}, appointment);
      await phone.expectText('Booking details');
    },
  });
  await phone.expectText('Maya Reed');
  await capturer.captureScreen('booking-details-staff');
});
