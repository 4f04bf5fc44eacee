import {renderHook, waitFor} from '@testing-library/react-native';

import {PendingLinkProvider, usePendingLink} from './PendingLinkProvider';
import {createTestPlatform} from '../../test/testPlatform';
import {PlatformContext} from '../platform/PlatformContext';

it('holds the link of the notification that launched the app', async () => {
  const expectedUrl = 'preen://bookings/1';
  const platform = createTestPlatform({
    notifications: {getInitialUrl: async () => expectedUrl},
  });

  const {result} = renderHook(usePendingLink, {
    wrapper: ({children}) => (
      <PlatformContext value={platform}>
        <PendingLinkProvider>{children}</PendingLinkProvider>
      </PlatformContext>
    ),
  });

  await waitFor(() => expect(result.current.pendingUrl).toBe(expectedUrl));
});
