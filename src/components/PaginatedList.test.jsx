import {onlineManager} from '@tanstack/react-query';
import {screen} from '@testing-library/react-native';

import {PaginatedList} from './PaginatedList';
import {buildFixture, buildPage} from '../../test/fixtures';
import {mockRoute, TIMEOUT_FAILURE} from '../../test/mockApi';
import {renderScreen} from '../../test/renderScreen';
import {usePaginatedQuery} from '../queries/usePaginatedQuery';
import {RowListSkeleton} from './skeleton/RowListSkeleton';
import {Text} from './Text';
import {pressButton} from '../../test/userActions';

function ListScreen() {
  const query = usePaginatedQuery({
    queryKey: ['appointments'],
    path: '/bookings',
  });
  return (
    <PaginatedList
      query={query}
      renderItem={({item}) => <Text>{item.serviceName}</Text>}
      skeleton={<RowListSkeleton />}
      emptyState={<Text>Nothing yet</Text>}
    />
  );
}

function buildAppointmentPage(serviceName, nextCursor) {
  return buildPage([buildFixture('Appointment', {serviceName})], nextCursor);
}

it('shows the skeleton while loading', async () => {
  renderScreen(ListScreen);

  expect(await screen.findByRole('progressbar')).toBeVisible();
});

it('shows the empty state for no items', async () => {
  mockRoute('GET /bookings', buildPage([]));
  renderScreen(ListScreen);

  expect(await screen.findByText('Nothing yet')).toBeVisible();
});

it('loads the next page with its cursor', async () => {
  mockRoute('GET /bookings', ({query}) =>
    query.cursor === 'next'
      ? buildAppointmentPage('Gloss')
      : buildAppointmentPage('Balayage', 'next'),
  );
  renderScreen(ListScreen);

  expect(await screen.findByText('Gloss')).toBeOnTheScreen();
});

it('loads on Retry after a timeout', async () => {
  mockRoute(
    'GET /bookings',
    buildAppointmentPage('Balayage'),
  ).mockReturnValueOnce(TIMEOUT_FAILURE);
  renderScreen(ListScreen);

  await pressButton('Retry');

  expect(await screen.findByText('Balayage')).toBeOnTheScreen();
});

it('shows the offline state without cached items', async () => {
  onlineManager.setOnline(false);
  renderScreen(ListScreen);

  expect(await screen.findByText("You're offline")).toBeVisible();
});
