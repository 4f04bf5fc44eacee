import {listUpcomingAppointments} from '../factories/appointments.js';
import {
  createBookableBusiness,
  fetchBusiness,
} from '../factories/businesses.js';
import {createBookingScenario} from '../factories/scenarios.js';
import {launchBusinessSettings} from '../steps/business.js';
import {
  changeLocation,
  findBusinessCards,
  openSearch,
  panMapSouth,
  SEARCH_LABEL,
} from '../steps/discovery.js';
import {expect, LOGINS, test} from '../support/fixtures.js';
import {buildInstant, TODAY} from '../support/testData.js';

test('acceptance check 11: a denied location asks for a city or postcode, and results load after entry', async ({
  phone,
}) => {
  await phone.launchApp({login: LOGINS.client, isLocationAllowed: false});

  await phone.submitField('City or postcode', '11249');

  await expect(findBusinessCards(phone).first()).toBeVisible();
  await phone.expectButton('Filters, Brooklyn, 10 km');
});

test('books an opening from a search with a typo', async ({phone, server}) => {
  const {client} = await createBookingScenario(server);
  await phone.launchApp({login: client.login});
  await openSearch(phone);

  await phone.fillField(SEARCH_LABEL, 'signture cut');
  await phone.tapButton('Signature cut');
  await phone.tapButton('Book Signature cut at Vale Hair, Today, 11:30 AM');
  await phone.tapButton('Confirm booking');

  await phone.expectText("You're booked");
  expect(await listUpcomingAppointments(server, client)).toMatchObject([
    {status: 'confirmed', start: buildInstant(TODAY, '11:30')},
  ]);
});

test('opens a trending look as a bookable post', async ({phone}) => {
  await phone.launchApp({login: LOGINS.client});

  await phone.tapFirstButton(/^Look: /);

  await phone.expectText('Book this look');
});

test('widens the radius of an empty result in one tap', async ({phone}) => {
  await phone.launchApp({login: LOGINS.client});
  await changeLocation(phone, 'Newark, NJ');
  await phone.expectText('No providers within 10 km');

  await phone.tapButton('Search within 25 km');

  await expect(findBusinessCards(phone).first()).toBeVisible();
  await phone.expectButton('Filters, Newark, 25 km');
});

test('shows the card and openings of a tapped map pin', async ({
  phone,
  server,
}) => {
  await createBookableBusiness(server);
  await phone.launchApp({login: LOGINS.client});
  await phone.tapButton('Show map');

  await phone.tapButton(/^Vale Hair, from \$80/);

  await expect(findBusinessCards(phone)).toHaveAccessibleName(/^Vale Hair, /);
  await expect(phone.findButton(/^Book Signature cut/)).toHaveCount(3);
});

test('reaches each business on one coordinate through their shared map pin', async ({
  phone,
  server,
}) => {
  await createBookableBusiness(server);
  await createBookableBusiness(server, {business: {name: 'Vale Nails'}});
  await phone.launchApp({login: LOGINS.client});
  await phone.tapButton('Show map');
  await phone.tapButton(/^Vale (Hair|Nails), from \$80, and \d+ more$/);
  const cardTitle = phone.findText(/^Vale (Hair|Nails)$/);
  const firstTitle = await cardTitle.textContent();

  await phone.tapButton('Next provider');

  await expect(cardTitle).toHaveText(
    firstTitle === 'Vale Hair' ? 'Vale Nails' : 'Vale Hair',
  );
});

test('searches a panned map area, and returns to the device location', async ({
  phone,
}) => {
  await phone.launchApp({login: LOGINS.client});
  await phone.tapButton('Show map');
  await phone.expectButton(/^Copper & Comb, from/);
  const filterButton = phone.findButton(/^Filters/);

  await panMapSouth(phone, 300);
  await phone.tapButton('Search this area');
  await expect(filterButton).not.toHaveAccessibleName(
    /Williamsburg|Near you|Map area/,
  );
  await phone.tapButton('Show list');
  await expect(findBusinessCards(phone).first()).not.toHaveAccessibleName(
    /^Copper & Comb/,
  );

  await phone.tapButton('Show map');
  await phone.tapButton('Back to my location');
  await expect(filterButton).toHaveAccessibleName(/Williamsburg/);
  await expect(phone.findButton(/^Copper & Comb, from/)).toBeInViewport();
});

test('opens offline on the cached list, without the openings that have passed', async ({
  phone,
  server,
}) => {
  await createBookableBusiness(server);
  await phone.launchApp({login: LOGINS.client});
  await phone.expectButton(/^Book Signature cut/);

  await phone.setOffline(true);
  await phone.setClock('2027-01-14T22:00:00Z');
  await phone.restartApp();

  await phone.expectButton('See times for Signature cut at Vale Hair');
  await expect(phone.findButton(/^Book Signature cut/)).toHaveCount(0);
});

test('narrows the results with the distance slider', async ({phone, page}) => {
  await phone.launchApp({login: LOGINS.client});
  await phone.tapButton(/^Filters/);
  const slider = page.getByRole('slider', {name: 'Search radius'});

  await slider.dragTo(slider, {targetPosition: {x: 1, y: 20}});
  await phone.tapButton('Show results');

  await phone.expectButton('Filters, Williamsburg, 1 km');
  await expect(findBusinessCards(phone).last()).toHaveAccessibleName(
    / (0\.\d|1\.0) km/,
  );
});

test('saves the position of a dragged address pin', async ({
  phone,
  page,
  server,
  scenario,
}) => {
  await launchBusinessSettings(phone, scenario.owner.login);
  await phone.tapButton(/^Contact and address/);
  const map = page.getByTestId('map');
  await map.scrollIntoViewIfNeeded();

  await page
    .getByRole('img', {name: 'Address pin'})
    .dragTo(map, {targetPosition: {x: 60, y: 60}});
  await phone.tapButton(/^Save/);

  await expect
    .poll(async () => (await fetchBusiness(server, scenario)).lng)
    .toBeLessThan(scenario.business.lng - 0.002);
});
