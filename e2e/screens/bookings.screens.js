import {
  cancelAppointment,
  createAppointment,
  createPaidAppointment,
  listUpcomingAppointments,
} from '../factories/appointments.js';
import {createBookingScenario} from '../factories/scenarios.js';
import {openBookingDetails} from '../steps/booking.js';
import {LOGINS, test} from '../support/fixtures.js';
import {buildInstant, MONDAY, TODAY} from '../support/testData.js';

const DEMO_CLIENT = {login: LOGINS.client};

test('Bookings, Booking details and Reschedule', async ({
  phone,
  server,
  capturer,
}) => {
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
  await phone
    .findOption(/[AP]M$/)
    .first()
    .click();
  await capturer.captureScreen('reschedule-full');
});

test('Empty Bookings and a late cancellation', async ({
  phone,
  server,
  capturer,
}) => {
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
  await phone.tapTab('Past');
  await phone.expectText('No past appointments');
  await capturer.captureScreen('bookings-past-empty');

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

test("A professional's own bookings", async ({
  phone,
  server,
  scenario,
  capturer,
}) => {
  const professional = {login: LOGINS.soloProfessional};
  await createAppointment(server, {
    client: professional,
    service: scenario.service,
    start: buildInstant(MONDAY, '11:00'),
  });
  await phone.launchApp(professional);
  await phone.tapButton('More');
  await phone.tapButton('My own bookings');
  await phone.expectText('Vale Hair');
  await capturer.captureScreen('my-bookings-full');
});

test('Reschedule after a cancellation', async ({
  phone,
  server,
  scenario,
  capturer,
}) => {
  const {client, owner, service} = scenario;
  const appointment = await createAppointment(server, {
    client,
    service,
    start: buildInstant(MONDAY, '11:00'),
  });
  await openBookingDetails(phone, client, appointment);
  await phone.tapButton('Reschedule');
  await phone.selectOptions('2:00 PM');

  await cancelAppointment(server, owner, appointment);
  await phone.expectText("This booking can't be moved now");
  await capturer.captureScreen('reschedule-unavailable');
});
