import {
  createGuestBooking,
  fetchCalendar,
  fetchRefundedCents,
} from '../factories/appointments.js';
import {
  createLateCancellation,
  createUnassignedAppointment,
  DEPOSIT_CENTS,
} from '../factories/scenarios.js';
import {expect, test} from '../support/fixtures.js';
import {buildInstant, TODAY} from '../support/testData.js';

test('an appointment can be completed from its start, then corrected', async ({
  phone,
  server,
  scenario,
}) => {
  const start = buildInstant(TODAY, '11:00');
  await createGuestBooking(server, scenario, {start});
  await phone.launchApp({login: scenario.owner.login});
  await phone.tapButton(/^Sam/);
  await expect(phone.findButton('Complete')).toBeDisabled();

  await phone.setClock(start);
  await phone.tapButton('Complete');
  await phone.expectText(/^Completed$/);

  await phone.tapButton('Change to no-show');
  await phone.tapButton('Mark as no-show');
  await phone.expectButton('Change to completed');
  expect((await fetchCalendar(server, scenario)).appointments).toMatchObject([
    {status: 'no_show'},
  ]);
});

test("the owner reassigns a former team member's appointment", async ({
  phone,
  server,
  scenario,
}) => {
  await createUnassignedAppointment(server, scenario);
  await phone.launchApp({login: scenario.owner.login});

  await phone.tapButton('Review');
  await phone.tapButton(/^Sam/);
  await phone.tapButton('Move or reassign');
  await phone.tapButton('Reassign');
  await phone.tapButton('Back to the calendar');

  await phone.expectButton(/^Sam,.*with Rosa Vale/);
});

test('the owner refunds the kept deposit of a cancelled appointment', async ({
  phone,
  server,
  scenario,
}) => {
  const appointment = await createLateCancellation(server, scenario);
  await phone.launchApp({login: scenario.owner.login});

  await phone.tapButton('More');
  await phone.tapButton('Cancelled and no-shows');
  await phone.tapButton(/\$20 kept/);
  await phone.tapButton('Refund the deposit');
  await phone.tapButton('Refund $20');

  await phone.expectText('Deposit refunded');
  expect(await fetchRefundedCents(server, appointment)).toBe(DEPOSIT_CENTS);
});

test('a cancelled appointment leaves the calendar', async ({
  phone,
  server,
  scenario,
}) => {
  await createGuestBooking(server, scenario, {
    start: buildInstant(TODAY, '11:00'),
  });
  await phone.launchApp({login: scenario.owner.login});
  await phone.tapButton(/^Sam/);

  await phone.tapButton('Cancel booking');
  const dialog = phone.page.getByRole('dialog', {name: 'Cancel this booking?'});
  await dialog.getByRole('button', {name: 'Cancel booking'}).click();
  await expect(dialog).toBeHidden();
  await phone.tapButton('Close');

  await phone.expectText('No visits');
});

test("Book again copies a guest's details", async ({
  phone,
  server,
  scenario,
}) => {
  const guest = {guestName: 'Sam', guestPhone: '+17185550142'};
  await createGuestBooking(server, scenario, {
    ...guest,
    start: buildInstant(TODAY, '09:00'),
  });
  await phone.launchApp({login: scenario.owner.login});
  await phone.tapButton(/^Sam/);
  await phone.tapButton('Complete');

  await phone.tapButton('Book again');
  await phone.tapButton('Add booking');

  await phone.expectText('2 visits');
  expect((await fetchCalendar(server, scenario)).appointments).toMatchObject([
    {status: 'completed'},
    {...guest, status: 'confirmed'},
  ]);
});
