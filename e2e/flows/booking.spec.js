import {
  createAppointment,
  fetchAppointment,
  listUpcomingAppointments,
} from '../factories/appointments.js';
import {bookAsAnotherClient} from '../factories/scenarios.js';
import {
  findTimeOptions,
  openBooking,
  openBookingDetails,
} from '../steps/booking.js';
import {expect, LOGINS, test} from '../support/fixtures.js';
import {buildInstant, MONDAY, MONDAY_LABEL} from '../support/testData.js';

test('acceptance check 1: a new client sees empty Bookings with a link to Discover', async ({
  phone,
  page,
  scenario,
}) => {
  await phone.launchApp({login: scenario.client.login});
  await phone.tapTab('Bookings');
  await phone.expectText('No appointments yet — find a provider');

  await phone.tapButton('Discover nearby');

  await expect(
    page.getByRole('tab', {name: 'Discover', selected: true}),
  ).toBeVisible();
});

test('acceptance check 2: the last 60-minute slot of 09:00–17:00 is 16:00', async ({
  phone,
  scenario,
}) => {
  await openBooking(phone, scenario);

  await phone.selectOptions(MONDAY_LABEL);

  await expect(findTimeOptions(phone)).toHaveCount(29);
  await expect(findTimeOptions(phone).last()).toHaveText('4:00 PM');
});

test('acceptance check 3: a 10:00–11:00 appointment removes the 10:30 slot', async ({
  phone,
  server,
  scenario,
}) => {
  await bookAsAnotherClient(server, scenario, '10:00');
  await openBooking(phone, scenario);

  await phone.selectOptions(MONDAY_LABEL);

  await expect(phone.findOption('9:00 AM')).toBeVisible();
  await expect(findTimeOptions(phone)).toHaveCount(22);
  await expect(phone.findOption('10:30 AM')).toHaveCount(0);
});

test('books with a note and a phone number, and lists the appointment', async ({
  phone,
  server,
  scenario,
}) => {
  await openBooking(phone, scenario);
  await phone.selectOptions(MONDAY_LABEL, '2:00 PM');
  await phone.tapButton('Add a note for Rosa');
  await phone.fillField('Note (optional)', 'Just a trim');
  await phone.fillField('Your phone number (optional)', '(347) 555-0188');
  await phone.tapButton('Confirm booking');
  await phone.expectText("We'll remind you 24 hours and 2 hours before.");

  await phone.tapButton('See my bookings');

  await phone.expectText('Mon, Jan 18 · 2:00 PM');
  const [appointment] = await listUpcomingAppointments(server, scenario.client);
  expect(
    await fetchAppointment(server, scenario.owner, appointment),
  ).toMatchObject({
    note: 'Just a trim',
    clientPhone: '+13475550188',
  });
});

test("lists a professional's own booking under My bookings", async ({
  phone,
  page,
  scenario,
}) => {
  await openBooking(phone, {...scenario, client: {login: LOGINS.owner}});
  await phone.selectOptions(MONDAY_LABEL, '2:00 PM');
  await phone.tapButton('Confirm booking');

  await phone.tapButton('See my bookings');

  await expect(page.getByRole('heading', {name: 'My bookings'})).toBeVisible();
  await phone.expectText('Mon, Jan 18 · 2:00 PM');
});

test('books a date months ahead through the month picker', async ({
  phone,
  scenario,
}) => {
  await openBooking(phone, scenario);
  await phone.tapButton('Pick a date');
  for (const month of ['February', 'March', 'April', 'May']) {
    await phone.tapButton('Next month');
    await phone.expectText(`${month} 2027`);
  }

  await phone.selectOptions('Thursday, May 20', '9:00 AM');
  await expect(phone.findOption('Thursday, May 20')).toBeInViewport();
  await phone.tapButton('Confirm booking');

  await phone.expectText("You're booked");
  await phone.expectText('Thursday, May 20');
});

test('a lost race says that the time was taken and refreshes the slots', async ({
  phone,
  server,
  scenario,
}) => {
  await openBooking(phone, scenario);
  await phone.selectOptions(MONDAY_LABEL, '2:00 PM');
  await bookAsAnotherClient(server, scenario, '14:00');

  await phone.tapButton('Confirm booking');

  await phone.expectText('That time was just taken');
  await expect(phone.findOption('2:00 PM')).toHaveCount(0);
  await phone.selectOptions('3:00 PM');
  await expect(phone.findText('That time was just taken')).toBeHidden();
  await phone.tapButton('Confirm booking');
  await phone.expectText("You're booked");
});

test('a retry after a lost response creates one appointment', async ({
  phone,
  page,
  server,
  scenario,
}) => {
  await openBooking(phone, scenario);
  await phone.selectOptions(MONDAY_LABEL, '2:00 PM');
  await page.route(
    `${server.url}/bookings`,
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await phone.tapButton('Confirm booking');
  await phone.expectText("We can't reach Preen");

  await phone.tapButton('Confirm booking');

  await phone.expectText("You're booked");
  expect(await listUpcomingAppointments(server, scenario.client)).toHaveLength(
    1,
  );
});

test('going back while booking keeps the previous screen under Confirmation', async ({
  phone,
  page,
  server,
  scenario,
}) => {
  await openBooking(phone, scenario);
  await phone.selectOptions(MONDAY_LABEL, '2:00 PM');
  const bookButton = phone.findButton(`Book ${scenario.service.name}`);
  await page.route(`${server.url}/bookings`, async route => {
    await bookButton.waitFor();
    await route.continue();
  });
  await phone.tapButton('Confirm booking');

  await phone.tapButton('Back');
  await phone.expectText("You're booked");
  await phone.tapButton('Done');

  await expect(bookButton).toBeVisible();
});

test('reschedules an appointment', async ({phone, server, scenario}) => {
  const {client, service} = scenario;
  const appointment = await createAppointment(server, {
    client,
    service,
    start: buildInstant(MONDAY, '14:00'),
  });
  await openBookingDetails(phone, client, appointment);

  await phone.tapButton('Reschedule');
  await phone.selectOptions('Tuesday, January 19', '11:00 AM');
  await phone.tapButton('Move booking');

  await phone.expectText('Tuesday, January 19');
  const {start} = await fetchAppointment(server, client, appointment);
  expect(start).toBe(buildInstant('2027-01-19', '11:00'));
});

test('opens a listed booking offline after a restart', async ({
  phone,
  server,
  scenario,
}) => {
  const {client, service} = scenario;
  await createAppointment(server, {
    client,
    service,
    start: buildInstant(MONDAY, '14:00'),
  });
  await phone.launchApp({login: client.login});
  await phone.tapTab('Bookings');
  await phone.expectText('Mon, Jan 18 · 2:00 PM');
  await phone.setOffline(true);
  await phone.restartApp();

  await phone.tapTab('Bookings');
  await phone.tapButton(/Mon, Jan 18/);

  await phone.expectText('160 Grand St');
});
