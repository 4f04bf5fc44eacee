import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {DiscoverMap} from './DiscoverMap';
import {buildFixture, buildPage} from '../../../test/fixtures';
import {mockRoute} from '../../../test/mockApi';
import {renderScreen} from '../../../test/renderScreen';
import {pressButton} from '../../../test/userActions';

const SEARCH = {
  location: {source: 'locality', name: 'Brooklyn', lat: 40, lng: -73},
  radiusKm: 10,
};
// 22 m apart.
const BUSINESSES = [
  {name: 'Copper & Comb', lat: 40},
  {name: 'Studio Juniper', lat: 40.0002},
].map(fields => buildFixture('BusinessCard', {...fields, lng: -73}));

function listMarkers() {
  return screen.getByTestId('map').props.markers;
}

beforeEach(async () => {
  jest.useFakeTimers();
  mockRoute('GET /businesses', buildPage(BUSINESSES));
  renderScreen(() => <DiscoverMap search={SEARCH} />);
  fireEvent(await screen.findByTestId('map'), 'layout', {
    nativeEvent: {layout: {width: 390, height: 600}},
  });
  await waitFor(() => expect(listMarkers()).toHaveLength(1));
});
afterEach(() => jest.useRealTimers());

it('steps through the businesses that share a pin', async () => {
  act(() => listMarkers()[0].onPress());

  await pressButton('Next provider');

  expect(screen.getByText('Studio Juniper')).toBeVisible();
  expect(screen.getByText('2 of 2 here')).toBeVisible();
});

it('splits a shared pin when the user zooms in', () => {
  fireEvent(screen.getByTestId('map'), 'userMove', {
    lat: 40,
    lng: -73,
    radiusKm: 0.05,
  });

  expect(listMarkers()).toHaveLength(2);
});
