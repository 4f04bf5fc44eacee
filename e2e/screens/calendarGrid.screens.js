import {
  addBlock,
  addGuestBooking,
  addService,
  addTeamMember,
  getInstantToday,
  tapRadio,
} from '../support/calendar.js';
import {createBookableBusiness} from '../support/factories.js';
import {expect, LOGINS, test} from '../support/fixtures.js';

const NAMES = 'Ada Bea Cruz Dev Eli Fatima Gus Hana Ines Jo Konstantin'.split(
  ' ',
);
const QUARTER_HOUR_MS = 15 * 60_000;

test('Grid with one staff member', async ({phone, capturer}) => {
  await phone.launchApp({login: LOGINS.soloProfessional});
  await phone.expectText('June');
  await capturer.captureScreen('calendar-solo');
});

test('Grid with 12 staff and short appointments', async ({
  phone,
  server,
  capturer,
}) => {
  const salon = await createBookableBusiness(server);
  const trim = await addService(server, salon, {
    name: 'Fringe trim',
    durationMin: 15,
  });
  for (const [index, name] of NAMES.entries()) {
    const member = await addTeamMember(server, salon, `${name} Stone`);
    const start = new Date(
      Date.parse(getInstantToday('09:00')) + index * QUARTER_HOUR_MS,
    );
    const guestName = `${NAMES.at(-1 - index)} Ray`;
    await addGuestBooking(server, salon, {
      start,
      guestName,
      serviceId: trim.id,
    });
    await addGuestBooking(server, salon, {
      start,
      guestName,
      staffUserId: member.id,
    });
  }
  await phone.launchApp({login: salon.owner.login});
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
    const salon = await createBookableBusiness(server, {
      business: {hours: {6: [{start: '22:00', end: '05:00'}]}},
    });
    for (const [index, start] of starts.entries()) {
      await addGuestBooking(server, salon, {
        start: new Date(start),
        guestName: NAMES[index],
      });
    }
    const date = now.slice(0, 10);
    await addBlock(server, salon, {
      start: `${date}T08:00:00Z`,
      end: `${date}T08:30:00Z`,
    });
    await phone.launchApp({login: salon.owner.login});
    await phone.expectText('Bea');
    await capturer.captureScreen(`calendar-${hourCount}-hours`);
    await tapRadio(phone, 'Week');
    await capturer.captureScreen(`calendar-${hourCount}-hours-week`);
  });
}
