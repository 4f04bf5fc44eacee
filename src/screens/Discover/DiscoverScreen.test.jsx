import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import {DiscoverScreen} from './DiscoverScreen';
import {buildFixture, buildPage} from '../../../test/fixtures';
import {mockRoute} from '../../../test/mockApi';
import {renderScreen} from '../../../test/renderScreen';
import {pressButton} from '../../../test/userActions';
import {readStoredValue, writeStoredValue} from '../../api/deviceStorage';
import {PlatformError} from '../../platform/PlatformError';

const POSITION = {lat: 40.7143, lng: -73.9614};
const STORED_FILTERS = {
  location: {source: 'device', ...POSITION},
  radiusKm: 3,
  sort: 'price',
};
const PAST_START = '2020-01-14T15:00:00.000Z';
const FUTURE_START = new Date(Date.now() + 3_600_000).toISOString();
const BUSINESS = buildFixture('BusinessCard', {
  name: 'Copper & Comb',
  service: {name: 'Beard trim'},
  nextSlots: [PAST_START, FUTURE_START],
});

function renderDiscover({position = POSITION, errorCode} = {}) {
  const listBusinesses = mockRoute('GET /businesses', buildPage([BUSINESS]));
  async function getCurrentPosition() {
    if (errorCode) {
      throw new PlatformError(errorCode);
    }
    return position;
  }
  return {
    listBusinesses,
    ...renderScreen(DiscoverScreen, {
      platform: {location: {getCurrentPosition}},
    }),
  };
}

async function submitLocality(text, {items = [], isUnknownPostcode = false}) {
  mockRoute('GET /localities', {...buildPage(items), isUnknownPostcode});
  const field = await screen.findByLabelText('City or postcode');
  fireEvent.changeText(field, text);
  fireEvent(field, 'submitEditing');
}

function waitForSearch(listBusinesses, expectedQuery) {
  return waitFor(() =>
    expect(listBusinesses.mock.lastCall[0].query).toMatchObject(expectedQuery),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('searches 10 km around the device by default', async () => {
  const {listBusinesses} = renderDiscover();

  await waitForSearch(listBusinesses, {
    ...POSITION,
    radiusKm: 10,
    sort: 'distance',
  });
});

it('opens Booking on the one slot that has not passed', async () => {
  const {navigate} = renderDiscover();

  await pressButton(/^Book Beard trim/);

  expect(navigate).toHaveBeenCalledWith('Booking', {
    businessId: BUSINESS.id,
    serviceId: BUSINESS.service.id,
    start: FUTURE_START,
  });
});

describe('the filter sheet', () => {
  async function changeFilters() {
    await pressButton(/^Filters/);

    fireEvent(screen.getByLabelText('Search radius'), 'valueChange', 3);
    await userEvent.press(screen.getByRole('radio', {name: 'Price'}));
    await pressButton('Show results');
  }

  it('applies the radius and sort', async () => {
    const {listBusinesses} = renderDiscover();

    await changeFilters();

    await waitForSearch(listBusinesses, {radiusKm: 3, sort: 'price'});
  });

  it('stores the radius and sort', async () => {
    renderDiscover();

    await changeFilters();

    expect(await readStoredValue('discoveryFilters')).toEqual(STORED_FILTERS);
  });
});

it('searches the area that the user moved the map to', async () => {
  const {listBusinesses} = renderDiscover();
  await pressButton('Show map');

  fireEvent(screen.getByTestId('map'), 'userMove', {
    lat: 41,
    lng: -73,
    radiusKm: 2,
  });
  await pressButton('Search this area');

  await waitForSearch(listBusinesses, {lat: 41, lng: -73});
});

describe('without a device position', () => {
  it.each(['location_denied', 'location_blocked', 'location_unavailable'])(
    'searches the best match for a submitted city after %s',
    async errorCode => {
      const {listBusinesses} = renderDiscover({errorCode});

      await submitLocality('portland', {
        items: [45.5, 43.7].map(lat => buildFixture('Locality', {lat})),
      });

      await waitForSearch(listBusinesses, {lat: 45.5});
    },
  );

  it('asks for a city after an unknown postcode', async () => {
    renderDiscover({errorCode: 'location_denied'});

    await submitLocality('SW1A 1AA', {isUnknownPostcode: true});

    expect(await screen.findByText(/Enter your city instead/)).toBeVisible();
  });

  it('offers Settings when the permission is permanently denied', async () => {
    const {platform} = renderDiscover({errorCode: 'location_blocked'});

    await pressButton('Use my current location');
    await pressButton('Settings');

    expect(platform.links.openSettings).toHaveBeenCalled();
  });
});

describe('with stored filters', () => {
  beforeEach(() => writeStoredValue('discoveryFilters', STORED_FILTERS));

  it('follows the device to a new position', async () => {
    const position = {lat: 40.68, lng: -73.97};
    const {listBusinesses} = renderDiscover({position});

    await waitForSearch(listBusinesses, {...position, radiusKm: 3});
  });

  it.each([
    ['has moved 10 m', {position: {...POSITION, lat: 40.7144}}],
    ['has no signal', {errorCode: 'location_unavailable'}],
  ])('keeps the stored position when the device %s', async (_, options) => {
    const {listBusinesses} = renderDiscover(options);

    await screen.findByText('Copper & Comb');

    expect(listBusinesses.mock.calls).toMatchObject([[{query: POSITION}]]);
  });

  it('discards the stored position when the permission is withdrawn', async () => {
    renderDiscover({errorCode: 'location_blocked'});

    await screen.findByLabelText('City or postcode');

    expect((await readStoredValue('discoveryFilters')).location).toBeNull();
  });
});
