import {createGuestBooking} from '../factories/appointments.js';
import {createBusiness} from '../factories/businesses.js';
import {
  createLateCancellation,
  createUnassignedAppointment,
} from '../factories/scenarios.js';
import {createUser} from '../factories/users.js';
import {LOGINS, test} from '../support/fixtures.js';
import {buildInstant, LONG_USER_NAME, TODAY} from '../support/testData.js';

test('Calendar views', async ({phone, capturer}) => {
  await capturer.captureQueryStates('calendar', {
    pathPattern: /\/calendar$/,
    async openScreen() {
      await phone.launchApp({login: LOGINS.owner});
      await phone.expectButton('More');
    },
  });
  await phone.expectText('Imani');
  await capturer.captureScreen('calendar-full');

  await phone.selectOptions('Week');
  await capturer.captureScreen('calendar-week-full');
  await phone.tapButton('Team member, Nora');
  await capturer.captureScreen('calendar-staff-filter');
  await phone.selectOptions('Everyone');
  await capturer.captureScreen('calendar-team-week');

  await phone.tapButton(/pick a date/);
  await capturer.captureScreen('calendar-month-picker');
  await phone.tapButton('Close');
  await phone.tapButton('More');
  await capturer.captureScreen('calendar-menu');
});

test('Calendar appointment sheet', async ({phone, capturer}) => {
  await phone.launchApp({login: LOGINS.owner});
  await phone.selectOptions('Sunday, January 17');
  await phone.findButton(/^Maya Reed, Balayage/).scrollIntoViewIfNeeded();
  await capturer.captureScreen('calendar-other-day');
  await capturer.captureQueryStates('calendar-sheet', {
    pathPattern: /^\/bookings\//,
    openScreen: () => phone.tapButton(/^Maya Reed, Balayage/),
  });
  await phone.expectText('Available once the appointment starts.');
  await capturer.captureScreen('calendar-sheet-full');

  await phone.tapButton('Move or reassign');
  await phone.expectText('Openings');
  await capturer.captureScreen('move-appointment-full');
  await phone.tapButton('Back');

  await phone.selectOptions('Wednesday, January 13');
  await phone.tapButton(/^Maya Reed, Occasion styling/);
  await phone.expectText('Post the look');
  await capturer.captureScreen('calendar-sheet-completed');
  await phone.tapButton('Change to no-show');
  await capturer.captureScreen('calendar-no-show-sheet');
});

test('Calendar lists', async ({phone, server, scenario, capturer}) => {
  await createUnassignedAppointment(server, scenario, {
    staffName: LONG_USER_NAME,
    guestName: LONG_USER_NAME,
    guestPhone: '+17185550142',
  });
  await createLateCancellation(server, scenario);
  await phone.launchApp({login: scenario.owner.login});
  await phone.expectText('Left team');
  await capturer.captureScreen('calendar-former-staff');
  await phone.tapButton('Review');
  await capturer.captureScreen('unassigned-full');
  await phone.tapButton(/Maximiliana/);
  await phone.expectText('Move or reassign');
  await capturer.captureScreen('calendar-sheet-long-name');
  await phone.tapButton('Close');
  await phone.tapButton('Back');

  await phone.tapButton('More');
  await capturer.captureQueryStates('calendar-cancellations', {
    pathPattern: /\/calendar$/,
    openScreen: () => phone.tapButton('Cancelled and no-shows'),
  });
  await phone.expectText('$20 kept');
  await capturer.captureScreen('calendar-cancellations-full');
  await phone.tapButton('Next month');
  await phone.expectText('None in February');
  await capturer.captureScreen('calendar-cancellations-empty');
  await phone.tapButton('Previous month');
  await phone.tapButton(/Kim Lee/);
  await phone.tapButton('Refund the deposit');
  await capturer.captureScreen('calendar-refund-sheet');
});

test('Calendar of a solo professional', async ({
  phone,
  server,
  scenario,
  capturer,
}) => {
  await createGuestBooking(server, scenario, {
    start: buildInstant(TODAY, '10:00'),
  });
  await phone.launchApp({login: scenario.owner.login});
  await phone.tapButton(/^Sam/);
  await phone.tapButton('Complete');
  await phone.expectText('Book again');
  await capturer.captureScreen('calendar-sheet-guest-completed');

  await phone.tapButton('Book again');
  await phone.expectText('Openings');
  await capturer.captureScreen('calendar-book-again');
  await phone.tapButton('Add booking');
  await phone.expectText('2 visits');
  await capturer.captureScreen('calendar-overlapping');

  await phone.tapButton('More');
  await phone.expectText('Opening hours');
  await capturer.captureScreen('calendar-solo-menu');
});

test('Calendar before listing', async ({phone, server, capturer}) => {
  const {login} = await createUser(server, {role: 'pro'});
  await phone.launchApp({login});
  await phone.expectText('Your calendar starts here');
  await capturer.captureScreen('calendar-no-business');

  await createBusiness(server, {login});
  await phone.restartApp();
  await phone.expectText("Clients can't book you yet");
  await capturer.captureScreen('calendar-unlisted');
  await phone.tapButton('Add to calendar');
  await phone.expectText('No services yet');
  await capturer.captureScreen('add-to-calendar-empty');
});
