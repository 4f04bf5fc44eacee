import {createBlock, createGuestBooking} from '../factories/appointments.js';
import {
  createBookableBusiness,
  createService,
} from '../factories/businesses.js';
import {createTeamMember} from '../factories/teamMembers.js';
import {expect, LOGINS, test} from '../support/fixtures.js';
import {buildInstant, TODAY} from '../support/testData.js';

const FIRST_NAMES =
  'Ada Bea Cruz Dev Eli Fatima Gus Hana Ines Jo Konstantin'.split(' ');
const QUARTER_HOUR_MS = 15 * 60_000;

test('Grid with one staff member', async ({phone, capturer}) => {
  await phone.launchApp({login: LOGINS.soloProfessional});
  await phone.expectText('June');
  await capturer.captureScreen('calendar-solo');
});

test('Grid with 12 staff and short appointments', async ({
  phone,
  server,
  scenario,
  capturer,
}) => {
  const shortService = await createService(server, scenario, {
    name: 'Fringe trim',
    durationMin: 15,
  });
  for (const [index, name] of FIRST_NAMES.entries()) {
    const member = await createTeamMember(server, scenario, `${name} Stone`);
    const start = new Date(
      Date.parse(buildInstant(TODAY, '09:00')) + index * QUARTER_HOUR_MS,
    );
    const guestName = `${FIRST_NAMES.at(-1 - index)} Ray`;
    await createGuestBooking(server, scenario, {
      start,
      guestName,
      serviceId: shortService.id,
    });
    await createGuestBooking(server, scenario, {
      start,
      guestName,
      staffUserId: member.id,
    });
  }
  await phone.launchApp({login: scenario.owner.login});
  await phone.expectText('Rosa');
  await capturer.captureScreen('calendar-12-staff');

  await phone.findButton(/with Konstantin Stone/).scrollIntoViewIfNeeded();
  await expect(phone.findText(/^Konstantin$/)).toBeInViewport();
  await capturer.captureScreen('calendar-12-staff-scrolled');
});

for (const [hourCount, now, starts] of [
  [23, '2027-03-14T05:40Z', ['2027-03-14T04:30Z', '2027-03-14T06:30Z']],
  [
    25,
    '2027-11-07T04:40Z',
    ['2027-11-07T03:30Z', '2027-11-07T05:00Z', '2027-11-07T06:00Z'],
  ],
]) {
  test(`Grid with overnight hours on a ${hourCount}-hour day`, async ({
    phone,
    server,
    capturer,
  }) => {
    await server.setClock(now);
    const scenario = await createBookableBusiness(server, {
      business: {hours: {6: [{start: '22:00', end: '05:00'}]}},
    });
    for (const [index, start] of starts.entries()) {
      await createGuestBooking(server, scenario, {
        start: new Date(start),
        guestName: FIRST_NAMES[index],
      });
    }
    const date = now.slice(0, 10);
    await createBlock(server, scenario, {
      start: `${date}T08:00:00Z`,
      end: `${date}T08:30:00Z`,
    });
    await phone.launchApp({login: scenario.owner.login});
    await phone.expectText('Bea');
    await capturer.captureScreen(`calendar-${hourCount}-hours`);
    await phone.selectOptions('Week');
    await capturer.captureScreen(`calendar-${hourCount}-hours-week`);
  });
}
