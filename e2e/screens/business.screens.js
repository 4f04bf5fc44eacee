import {
  completePayoutOnboarding,
  createBookableBusiness,
} from '../factories/businesses.js';
import {
  BUSINESS_PATH_PATTERN,
  BUSINESS_SETTINGS_LINK,
  fillBusinessDetails,
  launchBusinessSettings,
  pickTime,
  startPayoutOnboarding,
} from '../steps/business.js';
import {LOGINS, test} from '../support/fixtures.js';
import {LONG_BUSINESS_NAME, LONG_SERVICE_NAME} from '../support/testData.js';

async function discardChanges(phone) {
  await phone.tapButton('Back');
  await phone.tapButton('Discard');
}

test('Business set-up', async ({phone, capturer}) => {
  await phone.launchApp({login: 'rosa@example.com'});
  await phone.tapButton(/I'm a professional/);
  await phone.fillField('Your name', 'Rosa Vale');
  await phone.tapButton('Continue');
  await phone.expectText('About your business');
  await capturer.captureScreen('business-setup-empty');

  await phone.tapButton('Continue');
  await phone.expectText('Choose at least one category.');
  await capturer.captureScreen('business-setup-invalid');

  await fillBusinessDetails(phone, {
    name: 'Vale Nails',
    address: '12 Main St, Springfield',
  });
  await phone.findButton(/^Springfield Illinois/).scrollIntoViewIfNeeded();
  await capturer.captureScreen('business-setup-candidates');

  await phone.tapButton(/^Springfield Illinois/);
  await phone.findText('to mark your door').scrollIntoViewIfNeeded();
  await capturer.captureScreen('business-setup-full');

  await phone.tapButton('Continue');
  await phone.expectText('When are you open?');
  await capturer.captureScreen('business-setup-hours');

  await phone.tapButton('Continue');
  await phone.expectText('Add your first service');
  await capturer.captureScreen('business-setup-service');
  await capturer.captureOfflineScreen('business-setup-offline');

  await phone.openLink(BUSINESS_SETTINGS_LINK);
  await phone.expectText('Get listed in Discover');
  await capturer.captureScreen('business-settings-unlisted');
  await phone.tapButton(/^Services/);
  await capturer.captureScreen('services-empty');
  await phone.tapButton('Back');
  await phone.expectText('Get listed in Discover');
  await phone.tapButton('Back');

  await phone.fillField('Service name', 'Gel manicure');
  await phone.fillField('Price', '45');
  await phone.tapButton('Publish my business');
  await phone.expectText("You're bookable");
  await capturer.captureScreen('business-setup-finished');
});

test('Business settings', async ({phone, capturer}) => {
  await capturer.captureQueryStates('business-settings', {
    pathPattern: BUSINESS_PATH_PATTERN,
    openScreen: () => launchBusinessSettings(phone, LOGINS.owner),
  });
  await phone.expectText('Listed in Discover');
  await capturer.captureScreen('business-settings-full');

  await phone.tapButton(/^Business profile/);
  await capturer.captureScreen('business-profile-full');
  await capturer.captureOfflineScreen('business-profile-offline');
  await phone.tapButton('Back');

  await phone.tapButton(/^Contact and address/);
  await phone.expectText('Found in');
  await capturer.captureScreen('business-contact-full');
  await capturer.captureOfflineScreen('business-contact-offline');
  await phone.tapButton('Back');

  await phone.tapButton(/^Services/);
  await capturer.captureScreen('services-full');
  await phone.tapButton(/^Balayage/);
  await capturer.captureScreen('service-editor-full');
  await capturer.captureOfflineScreen('service-editor-offline');
  await phone.page.getByRole('checkbox').last().scrollIntoViewIfNeeded();
  await capturer.captureScreen('service-editor-staff');
});

test('Booking rules and opening hours', async ({phone, capturer}) => {
  await launchBusinessSettings(phone, LOGINS.owner);
  await phone.tapButton(/^Booking rules/);
  await capturer.captureScreen('booking-rules-full');
  await capturer.captureOfflineScreen('booking-rules-offline');
  await phone.tapButton(/^Minimum notice/);
  await capturer.captureScreen('booking-rules-notice-sheet');
  await phone.selectOptions('2 h ahead');
  await phone.tapButton(/^Time zone/);
  await phone.fillField('Search by city', 'san');
  await capturer.captureScreen('booking-rules-timezone-sheet');
  await phone.tapButton('Close');
  await discardChanges(phone);

  await phone.tapButton(/^Opening hours/);
  await capturer.captureScreen('business-hours-full');
  await pickTime(phone, /^Monday end/, '2:00 AM');
  await pickTime(phone, /^Tuesday end/, '1:00 PM');
  await phone.tapButton('Add hours on Tuesday');
  await pickTime(phone, 'Tuesday start, 2:00 PM', '12:30 PM');
  await phone.tapButton('Save');
  await phone.expectText('These hours start before the earlier ones end.');
  await capturer.captureScreen('business-hours-invalid');
  await phone.tapButton(/^Wednesday end/);
  await capturer.captureScreen('time-picker-sheet');
  await phone.tapButton('Close');
  await phone.tapButton('Copy Tuesday to other days');
  await phone.toggleCheckbox('Wednesday');
  await capturer.captureScreen('business-hours-copy-sheet');
  await phone.tapButton('Copy to 1 day');
  await phone.setOffline(true);
  await capturer.captureScreen('business-hours-offline');
});

test('Payouts and long names', async ({phone, server, capturer}) => {
  const {owner, business} = await createBookableBusiness(server, {
    business: {name: LONG_BUSINESS_NAME},
    service: {name: LONG_SERVICE_NAME, priceCents: 120_050},
  });
  await launchBusinessSettings(phone, owner.login);
  await phone.expectText('Finish your profile');
  await capturer.captureScreen('business-settings-long-name');
  await phone.tapButton(/^Services/);
  await capturer.captureScreen('services-long-name');

  await phone.tapButton('Add a service');
  await phone.fillField('Duration in minutes', '2');
  await phone.fillField('Price', '19.999');
  await phone.tapButton('Add service');
  await capturer.captureScreen('service-editor-invalid');

  await phone.tapButton('Set up');
  await capturer.captureScreen('payouts-sheet');
  await startPayoutOnboarding(phone);
  await capturer.captureScreen('payouts-sheet-pending');
  await completePayoutOnboarding(server, business);
  await phone.tapButton('Check again');
  await phone.expectText('Payouts are on');
  await capturer.captureScreen('payouts-sheet-active');
});
