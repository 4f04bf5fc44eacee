import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {NotificationSettingsScreen} from './NotificationSettingsScreen';
import {buildFixture} from '../../../test/fixtures';
import {mockRoute, NETWORK_FAILURE} from '../../../test/mockApi';
import {renderScreen} from '../../../test/renderScreen';
import {pressButton} from '../../../test/userActions';

beforeEach(() => {
  mockRoute(
    'GET /me/notification-settings',
    buildFixture('NotificationSettings', {messages: true}),
  );
});

it('restores a switch and explains when its change fails', async () => {
  mockRoute('PATCH /me/notification-settings', NETWORK_FAILURE);
  renderScreen(NotificationSettingsScreen);

  fireEvent(await screen.findByLabelText('Messages'), 'valueChange', false);

  expect(await screen.findByText(/can't reach Preen/)).toBeVisible();
  await waitFor(() =>
    expect(screen.getByLabelText('Messages')).toHaveProp(
      Platform.OS === 'android' ? 'on' : 'value',
      true,
    ),
  );
});

it('prompts from the banner while the permission is undetermined', async () => {
  let status = 'undetermined';
  const notifications = {
    getPermissionStatus: async () => status,
    async requestPermission() {
      status = 'granted';
    },
  };
  renderScreen(NotificationSettingsScreen, {platform: {notifications}});

  await pressButton('Turn on');

  await waitFor(() =>
    expect(screen.queryByText(/Notifications are off/)).not.toBeOnTheScreen(),
  );
});
