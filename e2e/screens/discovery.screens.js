import {createBookableBusiness} from '../factories/businesses.js';
import {
  changeLocation,
  findBusinessCards,
  openSearch,
  panMapSouth,
  SEARCH_LABEL,
} from '../steps/discovery.js';
import {LOGINS, test} from '../support/fixtures.js';
import {LONG_BUSINESS_NAME, LONG_SERVICE_NAME} from '../support/testData.js';

test('Discover list', async ({phone, server, capturer}) => {
  await capturer.captureQueryStates('discover', {
    pathPattern: /^\/(businesses|trending-posts)$/,
    openScreen: () => phone.launchApp({login: LOGINS.client}),
  });
  await findBusinessCards(phone).first().waitFor();
  await phone.expectButton(/^Look: /);
  await capturer.captureScreen('discover-full');

  await createBookableBusiness(server, {
    business: {name: LONG_BUSINESS_NAME},
    service: {name: LONG_SERVICE_NAME},
  });
  await phone.selectOptions('Hair');
  await phone.expectButton(/^Book Hand-painted balayage/);
  await phone
    .findButton(/^Filters/)
    .evaluate(element => element.scrollIntoView());
  await capturer.captureScreen('discover-long-name');

  await phone.tapButton(/^Filters/);
  await capturer.captureScreen('discover-filter-sheet');
  await phone.tapButton(/^Location/);
  await phone.fillField('City or postcode', 'Portl');
  await phone.expectButton(/^Portland, Maine/);
  await capturer.captureScreen('discover-location-sheet');

  await phone.tapButton(/^Portland, Maine/);
  await phone.tapButton('Show results');
  await phone.expectText('No providers within 10 km');
  await capturer.captureScreen('discover-empty');
});

test('Discover without location', async ({phone, capturer}) => {
  await phone.launchApp({login: LOGINS.client, isLocationAllowed: false});
  await phone.expectText('Where should we look?');
  await capturer.captureScreen('discover-location-denied');

  await phone.tapButton('Use my current location');
  await phone.expectText('Location is turned off');
  await capturer.captureScreen('discover-location-blocked');

  await phone.submitField('City or postcode', '00000');
  await phone.expectText("We don't know that postcode");
  await capturer.captureScreen('discover-unknown-postcode');
});

test('Discover map', async ({phone, capturer}) => {
  await phone.launchApp({login: LOGINS.client});
  await findBusinessCards(phone).first().waitFor();
  await capturer.captureQueryStates('map', {
    pathPattern: /^\/businesses$/,
    openScreen: () => phone.tapButton('Show map'),
  });
  await phone.expectButton(/^Copper & Comb, from/);
  await capturer.captureScreen('map-full');

  await phone.tapButton(/^Copper & Comb, from/);
  await capturer.captureScreen('map-selected');

  await phone.tapButton('Close');
  await phone.tapFirstButton(/, and \d+ more$/);
  await phone.tapButton('Next provider');
  await capturer.captureScreen('map-cluster');

  await phone.tapButton('Close');
  await panMapSouth(phone, 200);
  await capturer.captureScreen('map-moved');

  await changeLocation(phone, 'Yonkers');
  await phone.expectText('No providers within 10 km');
  await capturer.captureScreen('map-empty');
});

test('Search', async ({phone, capturer}) => {
  await phone.launchApp({login: LOGINS.client});
  await openSearch(phone);
  await capturer.captureQueryStates('search-suggestions', {
    pathPattern: /^\/search-suggestions$/,
    openScreen: () => phone.fillField(SEARCH_LABEL, 'ma'),
  });
  await phone.expectText('People');
  await capturer.captureScreen('search-suggestions-full');

  await capturer.captureQueryStates('search', {
    pathPattern: /^\/businesses$/,
    openScreen: () => phone.submitField(SEARCH_LABEL, 'balayage'),
  });
  await findBusinessCards(phone).first().waitFor();
  await capturer.captureScreen('search-full');

  await phone.submitField(SEARCH_LABEL, 'Maya');
  await phone.expectText('Maya Reed');
  await capturer.captureScreen('search-empty');

  await phone.tapButton('Clear');
  await phone.expectText('Recent');
  await capturer.captureScreen('search-recent');
});

test('Trending looks', async ({phone, page, capturer}) => {
  await phone.launchApp({login: LOGINS.client});
  await phone.tapButton('See all');
  await phone.expectButton(/^Look: /);
  await capturer.captureScreen('trending-full');

  await capturer.captureQueryStates('trending', {
    pathPattern: /^\/trending-posts$/,
    openScreen: () => phone.selectOptions('Nails'),
  });

  await page.route('**/trending-posts?*', route =>
    route.fulfill({json: {items: [], nextCursor: null}}),
  );
  await phone.selectOptions('Barber');
  await phone.expectText('No looks within 10 km');
  await capturer.captureScreen('trending-empty');
});
