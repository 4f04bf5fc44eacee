import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import {SearchScreen} from './SearchScreen';
import {buildFixture, buildPage} from '../../../test/fixtures';
import {mockRoute} from '../../../test/mockApi';
import {renderScreen} from '../../../test/renderScreen';
import {pressButton} from '../../../test/userActions';
import {readStoredValue, writeStoredValue} from '../../api/deviceStorage';

const SUGGESTIONS = buildFixture('SearchSuggestions', {
  services: [{name: 'Balayage'}],
  businesses: [{name: 'Balm Spa', distanceKm: 2}],
  users: [{displayName: 'Bala Rao'}],
});

async function renderSearch() {
  const result = renderScreen(SearchScreen, {
    platform: {
      location: {getCurrentPosition: async () => ({lat: 40, lng: -73})},
    },
  });
  await screen.findByText('Browse');
  return result;
}

function enterText(text) {
  fireEvent.changeText(screen.getByLabelText('Salon, service or artist'), text);
}

function submitText(text) {
  enterText(text);
  fireEvent(screen.getByLabelText('Salon, service or artist'), 'submitEditing');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('requests suggestions once for a burst of keystrokes', async () => {
  const listSuggestions = mockRoute('GET /search-suggestions', SUGGESTIONS);
  await renderSearch();

  ['b', 'ba', 'bal '].forEach(enterText);
  await screen.findByText('Balayage');

  expect(listSuggestions.mock.calls).toMatchObject([[{query: {q: 'bal'}}]]);
});

it('lists the businesses that offer a suggested service', async () => {
  mockRoute('GET /search-suggestions', SUGGESTIONS);
  const listBusinesses = mockRoute(
    'GET /businesses',
    buildPage([buildFixture('BusinessCard', {name: 'Studio Juniper'})]),
  );
  await renderSearch();

  enterText('bal');
  await userEvent.press(await screen.findByText('Balayage'));

  expect(await screen.findByText('Studio Juniper')).toBeVisible();
  expect(listBusinesses.mock.lastCall[0].query.q).toBe('Balayage');
});

it.each([
  [
    'Balm Spa',
    'Provider',
    {businessId: SUGGESTIONS.businesses[0].id, distanceKm: 2},
  ],
  ['Bala Rao', 'UserProfile', {userId: SUGGESTIONS.users[0].id}],
])('opens the suggestion %s in %s', async (title, screenName, params) => {
  mockRoute('GET /search-suggestions', SUGGESTIONS);
  const {navigate} = await renderSearch();

  enterText('bal');
  await userEvent.press(await screen.findByText(title));

  expect(navigate).toHaveBeenCalledWith(screenName, params);
});

it('shows matching people when no business matches', async () => {
  mockRoute('GET /businesses', buildPage([]));
  mockRoute('GET /users', buildPage(SUGGESTIONS.users));
  await renderSearch();

  submitText('bala rao');

  expect(await screen.findByText('Bala Rao')).toBeVisible();
});

it('moves a repeated search to the front of the recent searches', async () => {
  await writeStoredValue('recentSearches', ['fade', 'balayage']);
  await renderSearch();

  submitText(' Balayage ');

  await waitFor(async () =>
    expect(await readStoredValue('recentSearches')).toEqual([
      'Balayage',
      'fade',
    ]),
  );
});

it('removes a recent search', async () => {
  await writeStoredValue('recentSearches', ['fade', 'balayage']);
  await renderSearch();

  await pressButton('Remove fade');

  expect(await readStoredValue('recentSearches')).toEqual(['balayage']);
});
