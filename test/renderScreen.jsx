import {EventEmitter} from 'node:events';

import {QueryClientProvider} from '@tanstack/react-query';
import {render} from '@testing-library/react-native';

import {buildFixture} from './fixtures';
import {TestNavigator} from './TestNavigator';
import {createTestPlatform} from './testPlatform';
import {AppFrame} from '../src/components/AppFrame';
import {PlatformContext} from '../src/platform/PlatformContext';
import {createQueryClient} from '../src/queries/createQueryClient';
import {QUERY_KEYS} from '../src/queries/queryKeys';
import {PendingLinkProvider} from '../src/session/PendingLinkProvider';
import {SessionContext} from '../src/session/SessionProvider';
import {SocketContext} from '../src/session/SocketProvider';
import './mockApi';

function createTestQueryClient(currentUser) {
  const queryClient = createQueryClient();
  const {queries, mutations} = queryClient.getDefaultOptions();
  // An infinite gcTime leaves no timer to keep Jest running.
  queryClient.setDefaultOptions({
    queries: {...queries, retry: false, gcTime: Infinity},
    mutations: {...mutations, gcTime: Infinity},
  });
  queryClient.setQueryData([QUERY_KEYS.currentUser], currentUser);
  return queryClient;
}

/**
 * Renders `component` as a signed-in screen. Returns the test's `platform`,
 * `session`, `socket` and `queryClient`, and `navigate`, a Jest mock that
 * receives `(screenName, params)` when the screen opens another.
 */
export function renderScreen(
  component,
  {
    params,
    currentUser = buildFixture('CurrentUser'),
    platform: platformOverrides,
    socket = new EventEmitter(),
  } = {},
) {
  const platform = createTestPlatform(platformOverrides);
  const queryClient = createTestQueryClient(currentUser);
  const navigate = jest.fn();
  const session = {
    session: {id: 'session-id', token: 'session-token', hasProfile: true},
    startSession: jest.fn(),
    completeOnboarding: jest.fn(),
    endSession: jest.fn(),
  };

  render(
    <PlatformContext value={platform}>
      <platform.SafeAreaProvider>
        <AppFrame>
          <PendingLinkProvider>
            <SessionContext value={session}>
              <QueryClientProvider client={queryClient}>
                <SocketContext value={socket}>
                  <TestNavigator
                    component={component}
                    params={params}
                    onNavigate={navigate}
                  />
                </SocketContext>
              </QueryClientProvider>
            </SessionContext>
          </PendingLinkProvider>
        </AppFrame>
      </platform.SafeAreaProvider>
    </PlatformContext>,
  );
  return {platform, session, socket, queryClient, navigate};
}
