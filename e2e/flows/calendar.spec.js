import {
  addGuestBooking,
  addTeamMember,
  fetchCalendar,
  getInstantToday,
  tapRadio,
} from '../support/calendar.js';
import {createAppointment, createUser} from '../support/factories.js';
import {expect} from '../support/fixtures.js';
import {test} from '../support/salonFixture.js';

async function tapEmptyTime(phone, hourLabel) {
  const label = phone.page.getByText(hourLabel, {exact: true});
  await expect(label).toBeInViewport();
  const {x, y, width, height} = await label.boundingBox();
  await phone.page.mouse.click(x + 2 * width, y + height);
}

/** Returns a function that resolves to the number of taps since this call. */
async function startTapCounter(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });
  return () => page.evaluate(() => window.tapCount);
}

test('acceptance check 6: a guest booking appears on the calendar with source manual', async ({
  phone,
  page,
  server,
  salon,
}) => {
  await phone.launchApp({login: salon.owner.login});
  const getTapCount = await startTapCounter(page);

  await tapEmptyTime(phone, '2 PM');
  await expect(page.getByRole('textbox', {name: "Guest's name"})).toBeFocused();
  await page.keyboard.type('Sam');
  await phone.tapButton('Add booking');

  await expect(
    phone.findButton(/^Sam, Signature cut, 2:00 PM/),
  ).toBeInViewport();
  expect(await getTapCount()).toBe(2);
  expect((await fetchCalendar(server, salon)).appointments).toMatchObject([
    {guestName: 'Sam', source: 'manual', start: getInstantToday('14:00')},
  ]);
});

test('the calendar moves to the day of a booking made with the add button', async ({
  phone,
  salon,
}) => {
  await phone.launchApp({login: salon.owner.login});
  await phone.tapButton('Add to calendar');
  await phone.fillField("Guest's name", 'Sam');
  await phone.tapButton('Start date, Today');
  await tapRadio(phone, 'Tuesday, January 26');
  await tapRadio(phone, '4:00 PM');
  await phone.tapButton('Add booking');

  await expect(
    phone.findButton(/^Sam, Signature cut, 4:00 PM/),
  ).toBeInViewport();
  await phone.tapButton('Today');
  await phone.expectText('No visits');
});

test('a calendar left open overnight moves to the new day', async ({
  phone,
  server,
  salon,
}) => {
  await addGuestBooking(server, salon, {start: '2027-01-15T15:00:00.000Z'});
  await phone.launchApp({login: salon.owner.login});
  await tapRadio(phone, 'Wednesday, January 13');
  await phone.expectText('No visits');

  await phone.setClock('2027-01-15T09:00:00-05:00');
  await phone.page.clock.fastForward('00:30');

  await expect(phone.findButton(/^Sam/)).toBeInViewport();
});

test('a new booking appears on an open calendar without a refresh', async ({
  phone,
  server,
  salon,
}) => {
  await phone.launchApp({login: salon.owner.login});
  await phone.expectText('No visits');

  await createAppointment(server, {
    client: await createUser(server),
    service: salon.service,
    start: getInstantToday('11:00'),
  });

  await expect(
    phone.findButton(/^Kim Lee, Signature cut, 11:00 AM/),
  ).toBeVisible();
});

test('time off lists the appointments that it covers, and can be edited and removed', async ({
  phone,
  page,
  server,
  salon,
}) => {
  await addGuestBooking(server, salon, {start: getInstantToday('11:00')});
  await phone.launchApp({login: salon.owner.login});
  await phone.tapButton('Add to calendar');
  await phone.tapTab('Blocked time');
  await page.getByRole('switch', {name: 'All day'}).click();
  await phone.tapButton('End date, Today');
  await tapRadio(phone, 'Saturday, January 16');
  await phone.tapButton('Block time');
  await phone.expectText('1 appointment is still booked');

  await phone.tapButton(/^Sam/);
  await phone.tapButton('Move or reassign');
  await phone.tapButton('Start date, Today');
  await tapRadio(phone, 'Sunday, January 17');
  await phone.tapButton('Save change');
  await phone.expectText('Nothing is booked in this time');

  await phone.tapButton('Edit');
  await phone.fillField('Reason (optional)', 'Vacation');
  await phone.tapButton('Save');
  await phone.expectText('Vacation');
  expect((await fetchCalendar(server, salon)).blocks).toMatchObject([
    {
      start: '2027-01-14T05:00:00.000Z',
      end: '2027-01-17T05:00:00.000Z',
      note: 'Vacation',
    },
  ]);

  await phone.tapButton('Remove');
  await phone.tapButton('Remove blocked time');
  await phone.expectText('No visits');
  await expect(phone.findButton(/^Blocked/)).toBeHidden();
});

test('a team member sees only their own column', async ({
  phone,
  server,
  salon,
}) => {
  const member = await addTeamMember(server, salon, 'Tess Moon');
  const start = getInstantToday('11:00');
  await addGuestBooking(server, salon, {start, staffUserId: member.id});
  await addGuestBooking(server, salon, {start, guestName: 'Olive'});

  await phone.launchApp({login: member.login});

  await expect(phone.findButton(/^Sam,.*with Tess Moon/)).toBeVisible();
  await expect(phone.findText(/Rosa|Olive/)).toBeHidden();
});

test('the calendar and its appointments open offline after a restart', async ({
  phone,
  server,
  salon,
}) => {
  await addGuestBooking(server, salon, {start: getInstantToday('11:00')});
  await phone.launchApp({login: salon.owner.login});
  await phone.expectText('Sam');

  await phone.setOffline(true);
  await phone.restartApp();
  await phone.tapButton(/^Sam/);

  await phone.expectText('1 h · Rosa Vale');
  await phone.expectText('Connect to the internet to see notes');
});
