import {
  addGuestBooking,
  addLateCancellation,
  addTeamMember,
  fetchCalendar,
  getInstantToday,
} from '../support/calendar.js';
import {expect} from '../support/fixtures.js';
import {test} from '../support/salonFixture.js';

test('an appointment can be completed from its start, then corrected', async ({
  phone,
  server,
  salon,
}) => {
  const start = getInstantToday('11:00');
  await addGuestBooking(server, salon, {start});
  await phone.launchApp({login: salon.owner.login});
  await phone.tapButton(/^Sam/);
  await expect(phone.findButton('Complete')).toBeDisabled();

  await phone.setClock(start);
  await phone.tapButton('Complete');
  await phone.expectText(/^Completed$/);

  await phone.tapButton('Change to no-show');
  await phone.tapButton('Mark as no-show');
  await expect(phone.findButton('Change to completed')).toBeVisible();
  expect((await fetchCalendar(server, salon)).appointments).toMatchObject([
    {status: 'no_show'},
  ]);
});

test("the owner reassigns a former team member's appointment", async ({
  phone,
  server,
  salon,
}) => {
  const {login} = salon.owner;
  const member = await addTeamMember(server, salon, 'Tess Moon');
  await addGuestBooking(server, salon, {
    start: getInstantToday('11:00'),
    staffUserId: member.id,
  });
  await server.sendRequest('DELETE', `/team-members/${member.teamMemberId}`, {
    login,
  });
  await phone.launchApp({login});

  await phone.tapButton('Review');
  await phone.tapButton(/^Sam/);
  await phone.tapButton('Move or reassign');
  await phone.tapButton('Reassign');
  await phone.tapButton('Back to the calendar');

  await expect(phone.findButton(/^Sam,.*with Rosa Vale/)).toBeVisible();
});

test('the owner refunds the kept deposit of a cancelled appointment', async ({
  phone,
  server,
  salon,
}) => {
  const {paymentId} = await addLateCancellation(server, salon);
  await phone.launchApp({login: salon.owner.login});

  await phone.tapButton('More');
  await phone.tapButton('Cancelled and no-shows');
  await phone.tapButton(/\$20 kept/);
  await phone.tapButton('Refund the deposit');
  await phone.tapButton('Refund $20');

  await phone.expectText('Deposit refunded');
  expect(
    await server.sendRequest('GET', `/dev/payments/${paymentId}`),
  ).toMatchObject({refundedCents: 2000});
});

test('a cancelled appointment leaves the calendar', async ({
  phone,
  server,
  salon,
}) => {
  await addGuestBooking(server, salon, {start: getInstantToday('11:00')});
  await phone.launchApp({login: salon.owner.login});
  await phone.tapButton(/^Sam/);

  await phone.tapButton('Cancel booking');
  const dialog = phone.page.getByRole('dialog', {name: 'Cancel this booking?'});
  await dialog.getByRole('button', {name: 'Cancel booking'}).click();
  await expect(dialog).toBeHidden();
  await phone.tapButton('Close');

  await phone.expectText('No visits');
});

test("Book again copies a guest's details", async ({phone, server, salon}) => {
  const guest = {guestName: 'Sam', guestPhone: '+17185550142'};
  await addGuestBooking(server, salon, {
    ...guest,
    start: getInstantToday('09:00'),
  });
  await phone.launchApp({login: salon.owner.login});
  await phone.tapButton(/^Sam/);
  await phone.tapButton('Complete');

  await phone.tapButton('Book again');
  await phone.tapButton('Add booking');

  await phone.expectText('2 visits');
  expect((await fetchCalendar(server, salon)).appointments).toMatchObject([
    {status: 'completed'},
    {...guest, status: 'confirmed'},
  ]);
});
