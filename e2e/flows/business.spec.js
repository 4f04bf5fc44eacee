import {
  completePayoutOnboarding,
  createBookableBusiness,
  fetchBusiness,
} from '../factories/businesses.js';
import {findTimeOptions, openBooking} from '../steps/booking.js';
import {
  fillBusinessDetails,
  launchBusinessSettings,
  pickTime,
  startPayoutOnboarding,
} from '../steps/business.js';
import {
  findBusinessCards,
  openSearch,
  SEARCH_LABEL,
} from '../steps/discovery.js';
import {chooseDemoPhotos} from '../steps/media.js';
import {signInWithCode} from '../steps/signIn.js';
import {expect, test} from '../support/fixtures.js';
import {MONDAY_LABEL} from '../support/testData.js';

async function signUp(phone, {login, roleTitle, displayName}) {
  await phone.launchApp();
  await signInWithCode(phone, login);
  await phone.tapButton(roleTitle);
  await phone.fillField('Your name', displayName);
  await phone.tapButton('Continue');
}

async function submitBusinessDetails(phone, address) {
  await signUp(phone, {
    login: 'rosa@example.com',
    roleTitle: /I'm a professional/,
    displayName: 'Rosa Vale',
  });
  await fillBusinessDetails(phone, {name: 'Vale Nails', address});
  await phone.tapButton('Continue');
}

test('a new professional publishes a service that a new client finds and books', async ({
  phone,
  secondPhone,
}) => {
  await submitBusinessDetails(phone, '160 Grand St, Brooklyn, NY 11249');
  await phone.expectText('When are you open?');
  await phone.tapButton('Continue');
  await phone.fillField('Service name', 'Chrome set');
  await phone.fillField('Price', '49,50');
  await phone.tapButton('Publish my business');
  await phone.expectText("You're bookable");

  await signUp(secondPhone, {
    login: 'zoe@example.com',
    roleTitle: /I'm a client/,
    displayName: 'Zoë Quinn',
  });
  await openSearch(secondPhone);
  await secondPhone.submitField(SEARCH_LABEL, 'Vale Nails');
  await findBusinessCards(secondPhone).first().click();
  await secondPhone.expectText('$49.50');
  await secondPhone.tapButton('Book Chrome set');
  await secondPhone.selectOptions(MONDAY_LABEL, '2:00 PM');
  await secondPhone.tapButton('Confirm booking');
  await secondPhone.tapButton('See my bookings');

  await secondPhone.expectText('Mon, Jan 18 · 2:00 PM');
  await secondPhone.expectText('Chrome set');
});

test('set-up resolves an ambiguous address and resumes after a restart', async ({
  phone,
}) => {
  await submitBusinessDetails(phone, '12 Main St, Springfield');
  await phone.expectText('Several places have that name.');
  await phone.tapButton(/^Springfield Oregon/);
  await phone.tapButton('Continue');
  await phone.expectText('Step 2 of 3');

  await phone.restartApp();
  await phone.expectText('Add your opening hours and a service.');
  await phone.tapButton('Finish');

  await phone.expectText('Step 2 of 3');
  await phone.expectText('in Los Angeles time');
});

test('edited opening hours change the slots', async ({
  phone,
  secondPhone,
  scenario,
}) => {
  await launchBusinessSettings(phone, scenario.owner.login);
  await phone.tapButton(/^Opening hours/);
  await pickTime(phone, /^Tuesday end/, '10:00 AM');
  await phone.tapButton('Add hours on Tuesday');
  await pickTime(phone, 'Tuesday start, 11:00 AM', '11:45 AM');
  await phone.tapButton('Copy Tuesday to other days');
  await phone.toggleCheckbox('Monday');
  await phone.tapButton('Copy to 1 day');
  await phone.tapButton('Save');
  await phone.expectText('Hours saved');

  await openBooking(secondPhone, scenario);
  await secondPhone.selectOptions(MONDAY_LABEL);

  await expect(findTimeOptions(secondPhone)).toHaveText([
    '9:00 AM',
    '11:45 AM',
    '12:00 PM',
  ]);
});

test('an owner sets up payouts, then requires a deposit', async ({
  phone,
  secondPhone,
  server,
  scenario,
}) => {
  await launchBusinessSettings(phone, scenario.owner.login);
  await phone.tapButton(/^Payouts/);
  await startPayoutOnboarding(phone);
  await completePayoutOnboarding(server, scenario.business);
  await phone.tapButton('Check again');
  await phone.tapButton('Choose a service');
  await phone.tapButton(/^Signature cut/);
  await phone.toggleSwitch('Require a deposit');
  await phone.selectOptions('30%');
  await phone.tapButton('Save');
  await phone.expectText('$24 deposit');

  await openBooking(secondPhone, scenario);
  await secondPhone.selectOptions(MONDAY_LABEL, '2:00 PM');

  await secondPhone.expectButton('Pay $24 deposit');
});

test('hiding the only service unlists the business until it is restored', async ({
  phone,
  server,
}) => {
  async function toggleService() {
    await phone.tapButton(/^Services/);
    await phone.tapButton(/^Signature cut/);
    await phone.toggleSwitch('Show to clients');
    await phone.tapButton('Save');
    await phone.expectButton('Add a service');
    await phone.tapButton('Back');
  }
  const {owner} = await createBookableBusiness(server);
  await launchBusinessSettings(phone, owner.login);

  await toggleService();
  await phone.expectText('Not listed yet');

  await toggleService();
  await phone.expectText(/^Listed in Discover/);
});

test('an owner saves a cover photo, a moved address and booking rules', async ({
  phone,
  server,
  scenario,
}) => {
  await launchBusinessSettings(phone, scenario.owner.login);

  await phone.tapButton(/^Business profile/);
  await phone.fillField('Description', 'Curls and color');
  await chooseDemoPhotos(phone, 'Add a cover photo');
  await phone.expectButton('Change cover photo');
  await phone.tapButton('Save');

  await phone.tapButton(/^Contact and address/);
  await phone.fillField('Address', '1 N State St, Chicago, IL 60602');
  await phone.tapButton('Save');

  await phone.tapButton(/^Booking rules.*Chicago time/);
  await phone.tapButton(/^Minimum notice/);
  await phone.selectOptions('2 h ahead');
  await phone.tapButton(/^Time zone/);
  await phone.fillField('Search by city', 'denver');
  await phone.selectOptions(/^Denver/);
  await phone.tapButton('Save');
  await phone.expectText('Booking rules saved');

  expect(await fetchBusiness(server, scenario)).toMatchObject({
    description: 'Curls and color',
    coverKey: expect.any(String),
    phone: scenario.business.phone,
    localityName: 'Chicago',
    minNoticeMinutes: 120,
    timezone: 'America/Denver',
  });
});
