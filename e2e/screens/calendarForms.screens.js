import {createBlock, createGuestBooking} from '../factories/appointments.js';
import {createUnassignedAppointment} from '../factories/scenarios.js';
import {BUSINESS_PATH_PATTERN} from '../steps/business.js';
import {LOGINS, test} from '../support/fixtures.js';
import {buildInstant, TODAY} from '../support/testData.js';

test('Calendar forms', async ({phone, capturer}) => {
  await phone.launchApp({login: LOGINS.owner});
  await phone.tapButton('Add to calendar');
  await phone.expectText('Openings');
  await capturer.captureScreen('add-to-calendar-full');
  await phone.tapButton(/^Service/);
  await phone.selectOptions(/^Balayage/);
  await phone.tapButton(/^Team member/);
  await capturer.captureScreen('add-to-calendar-staff-sheet');
  await phone.selectOptions(/^Nora Lind/);
  await phone.tapButton('Add booking');
  await phone.expectText("Enter the guest's name.");
  await capturer.captureScreen('add-to-calendar-invalid');

  await phone.tapTab('Blocked time');
  await capturer.captureScreen('add-to-calendar-block');
  await phone.toggleSwitch('All day');
  await phone.fillField('Reason (optional)', 'Color course');
  await phone.tapButton('Block time');
  await phone.expectText('still booked');
  await capturer.captureScreen('block-details-full');
  await phone.tapButton('Edit');
  await capturer.captureScreen('edit-block-full');
  await capturer.captureOfflineScreen('edit-block-offline');
  await phone.tapButton('Back');
  await phone.tapButton('Remove');
  await capturer.captureScreen('block-details-remove-sheet');
  await phone.tapButton('Keep it blocked');
  await phone.tapButton('Back');
  await phone.expectText('Color course');
  await phone.setOffline(true);
  await capturer.captureScreen('calendar-covered-offline');
});

test('Add to calendar before its services load', async ({phone, capturer}) => {
  await capturer.captureQueryStates('add-to-calendar', {
    pathPattern: BUSINESS_PATH_PATTERN,
    async openScreen() {
      await phone.launchApp({login: LOGINS.owner});
      await phone.tapButton('Add to calendar');
    },
  });
  await phone.expectText('Openings');
});

test('Move appointment before its staff load', async ({
  phone,
  server,
  scenario,
  capturer,
}) => {
  await createGuestBooking(server, scenario, {
    start: buildInstant(TODAY, '11:00'),
  });
  await capturer.captureQueryStates('move-appointment', {
    pathPattern: BUSINESS_PATH_PATTERN,
    async openScreen() {
      await phone.launchApp({login: scenario.owner.login});
      await phone.tapButton(/^Sam/);
      await phone.tapButton('Move or reassign');
    },
  });
  await phone.expectText('Openings');
});

test('Blocked time without appointments', async ({
  phone,
  server,
  scenario,
  capturer,
}) => {
  await createBlock(server, scenario, {
    start: buildInstant(TODAY, '12:00'),
    end: buildInstant(TODAY, '13:00'),
  });
  await phone.launchApp({login: scenario.owner.login});
  await capturer.captureQueryStates('block-details', {
    pathPattern: /^\/blocks\//,
    openScreen: () => phone.tapButton(/^Blocked/),
  });
  await phone.expectText('Nothing is booked in this time');
  await capturer.captureScreen('block-details-empty');
});

test('The last reassignment', async ({phone, server, scenario, capturer}) => {
  await createUnassignedAppointment(server, scenario);
  await phone.launchApp({login: scenario.owner.login});
  await phone.tapButton('Review');
  await phone.tapButton(/^Sam/);
  await phone.tapButton('Move or reassign');
  await phone.tapButton('Reassign');
  await phone.expectText('All reassigned');
  await capturer.captureScreen('unassigned-empty');
});
