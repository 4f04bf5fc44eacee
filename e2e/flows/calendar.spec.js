import {
  createAppointment,
  createGuestBooking,
  fetchCalendar,
} from '../factories/appointments.js';
import {createTeamMember} from '../factories/teamMembers.js';
import {createUser} from '../factories/users.js';
import {expect, test} from '../support/fixtures.js';
import {buildInstant, TODAY} from '../support/testData.js';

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
  scenario,
}) => {
  await phone.launchApp({login: scenario.owner.login});
  const getTapCount = await startTapCounter(page);

  await tapEmptyTime(phone, '2 PM');
  await expect(page.getByRole('textbox', {name: "Guest's name"})).toBeFocused();
  await page.keyboard.type('Sam');
  await phone.tapButton('Add booking');

  await expect(
    phone.findButton(/^Sam, Signature cut, 2:00 PM/),
  ).toBeInViewport();
  expect(await getTapCount()).toBe(2);
  expect((await fetchCalendar(server, scenario)).appointments).toMatchObject([
    {guestName: 'Sam', source: 'manual', start: buildInstant(TODAY, '14:00')},
  ]);
});

test('the calendar moves to the day of a booking made with the add button', async ({
  phone,
  scenario,
}) => {
  await phone.launchApp({login: scenario.owner.login});
  await phone.tapButton('Add to calendar');
  await phone.fillField("Guest's name", 'Sam');
  await phone.tapButton('Start date, Today');
  await phone.selectOptions('Tuesday, January 26');
  await phone.selectOptions('4:00 PM');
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
  scenario,
}) => {
  await createGuestBooking(server, scenario, {
    start: '2027-01-15T15:00:00.000Z',
  });
  await phone.launchApp({login: scenario.owner.login});
  await phone.selectOptions('Wednesday, January 13');
  await phone.expectText('No visits');

  await phone.setClock('2027-01-15T09:00:00-05:00');
  await phone.page.clock.fastForward('00:30');

  await expect(phone.findButton(/^Sam/)).toBeInViewport();
});

test('a new booking appears on an open calendar without a refresh', async ({
  phone,
  server,
  scenario,
}) => {
  await phone.launchApp({login: scenario.owner.login});
  await phone.expectText('No visits');

  await createAppointment(server, {
    client: await createUser(server),
    service: scenario.service,
    start: buildInstant(TODAY, '11:00'),
  });

  await phone.expectButton(/^Kim Lee, Signature cut, 11:00 AM/);
});

test('time off lists the appointments that it covers, and can be edited and removed', async ({
  phone,
  server,
  scenario,
}) => {
  await createGuestBooking(server, scenario, {
    start: buildInstant(TODAY, '11:00'),
  });
  await phone.launchApp({login: scenario.owner.login});
  await phone.tapButton('Add to calendar');
  await phone.tapTab('Blocked time');
  await phone.toggleSwitch('All day');
  await phone.tapButton('End date, Today');
  await phone.selectOptions('Saturday, January 16');
  await phone.tapButton('Block time');
  await phone.expectText('1 appointment is still booked');

  await phone.tapButton(/^Sam/);
  await phone.tapButton('Move or reassign');
  await phone.tapButton('Start date, Today');
  await phone.selectOptions('Sunday, January 17');
  await phone.tapButton('Save change');
  await phone.expectText('Nothing is booked in this time');

  await phone.tapButton('Edit');
  await phone.fillField('Reason (optional)', 'Vacation');
  await phone.tapButton('Save');
  await phone.expectText('Vacation');
  expect((await fetchCalendar(server, scenario)).blocks).toMatchObject([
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
  scenario,
}) => {
  const member = await createTeamMember(server, scenario, 'Tess Moon');
  const start = buildInstant(TODAY, '11:00');
  await createGuestBooking(server, scenario, {start, staffUserId: member.id});
  await createGuestBooking(server, scenario, {start, guestName: 'Olive'});

  await phone.launchApp({login: member.login});

  await phone.expectButton(/^Sam,.*with Tess Moon/);
  await expect(phone.findText(/Rosa|Olive/)).toBeHidden();
});

test('the calendar and its appointments open offline after a restart', async ({
  phone,
  server,
  scenario,
}) => {
  await createGuestBooking(server, scenario, {
    start: buildInstant(TODAY, '11:00'),
  });
  await phone.launchApp({login: scenario.owner.login});
  await phone.expectText('Sam');

  await phone.setOffline(true);
  await phone.restartApp();
  await phone.tapButton(/^Sam/);

  await phone.expectText('1 h · Rosa Vale');
  await phone.expectText('Connect to the internet to see notes');
});
