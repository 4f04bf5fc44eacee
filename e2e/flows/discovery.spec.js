import {
  buildInstant,
  createBookingScenario,
  listUpcomingAppointments,
} from '../support/booking.js';
import {
  changeLocation,
  findCards,
  openSearch,
  panMapSouth,
  SEARCH_LABEL,
  submitField,
} from '../support/discovery.js';
import {createBookableBusiness} from '../support/factories.js';
import {expect, LOGINS, test} from '../support/fixtures.js';

test('acceptance check 11: a denied location asks for a city or postcode, and results load after entry', async ({
  phone,
}) => {
  await phone.launchApp({login: LOGINS.client, isLocationAllowed: false});

  await submitField(phone, 'City or postcode', '11249');

  await expect(findCards(phone).first()).toBeVisible();
  await expect(phone.findButton('Filters, Brooklyn, 10 km')).toBeVisible();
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
    {status: 'confirmed', start: buildInstant('11:30', '2027-01-14')},
  ]);
});

test('opens a trending look as a bookable post', async ({phone}) => {
  await phone.launchApp({login: LOGINS.client});

  await phone
    .findButton(/^Look: /)
    .first()
    .click();

  await phone.expectText('Book this look');
});

test('widens the radius of an empty result in one tap', async ({phone}) => {
  await phone.launchApp({login: LOGINS.client});
  await changeLocation(phone, 'Newark, NJ');
  await phone.expectText('No providers within 10 km');

  await phone.tapButton('Search within 25 km');

  await expect(findCards(phone).first()).toBeVisible();
  await expect(phone.findButton('Filters, Newark, 25 km')).toBeVisible();
});

test('shows the card and openings of a tapped map pin', async ({
  phone,
  server,
}) => {
  await createBookableBusiness(server);
  await phone.launchApp({login: LOGINS.client});
  await phone.tapButton('Show map');

  await phone.tapButton(/^Vale Hair, from \$80/);

  await expect(findCards(phone)).toHaveAccessibleName(/^Vale Hair, /);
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
  await phone.findButton(/^Copper & Comb, from/).waitFor();
  const filterButton = phone.findButton(/^Filters/);

  await panMapSouth(phone, 300);
  await phone.tapButton('Search this area');
  await expect(filterButton).not.toHaveAccessibleName(
    /Williamsburg|Near you|Map area/,
  );
  await phone.tapButton('Show list');
  await expect(findCards(phone).first()).not.toHaveAccessibleName(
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
  await phone
    .findButton(/^Book Signature cut/)
    .first()
    .waitFor();

  await phone.setOffline(true);
  await phone.setClock('2027-01-14T22:00:00Z');
  await phone.restartApp();

  await expect(
    phone.findButton('See times for Signature cut at Vale Hair'),
  ).toBeVisible();
  await expect(phone.findButton(/^Book Signature cut/)).toHaveCount(0);
});

test('narrows the results with the distance slider', async ({phone, page}) => {
  await phone.launchApp({login: LOGINS.client});
  await phone.tapButton(/^Filters/);
  const slider = page.getByRole('slider', {name: 'Search radius'});

  await slider.dragTo(slider, {targetPosition: {x: 1, y: 20}});
  await phone.tapButton('Show results');

  await expect(phone.findButton('Filters, Williamsburg, 1 km')).toBeVisible();
  await expect(findCards(phone).last()).toHaveAccessibleName(
    / (0\.\d|1\.0) km/,
  );
});

test('saves the position of a dragged address pin', async ({
  phone,
  page,
  server,
}) => {
  const {owner, business} = await createBookableBusiness(server);
  const {login} = owner;
  await phone.launchApp({login, link: 'preen://business-settings'});
  await phone.tapButton(/^Contact and address/);
  const map = page.getByTestId('map');
  await map.scrollIntoViewIfNeeded();

  await page
    .getByRole('img', {name: 'Address pin'})
    .dragTo(map, {targetPosition: {x: 60, y: 60}});
  await phone.tapButton(/^Save/);

  await expect
    .poll(
      async () =>
        (await server.sendRequest('GET', `/businesses/${business.id}`, {login}))
          .lng,
    )
    .toBeLessThan(business.lng - 0.002);
});
