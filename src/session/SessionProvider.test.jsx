import {act, renderHook, waitFor} from '@testing-library/react-native';

import {SessionProvider, useSession} from './SessionProvider';
import {startStoredSession} from './storedSession';
import {createTestPlatform} from '../../test/testPlatform';
import {deviceStorage, writeStoredValue} from '../api/deviceStorage';
import {PlatformContext} from '../platform/PlatformContext';

async function renderStoredSession() {
  await startStoredSession({token: 'stored-token', hasProfile: true});
  const platform = createTestPlatform();
  const {result} = renderHook(useSession, {
    wrapper: ({children}) => (
      <PlatformContext value={platform}>
        <SessionProvider>{children}</SessionProvider>
      </PlatformContext>
    ),
  });
  await waitFor(() => expect(result.current).not.toBeNull());
  return {result, platform};
}

it('restores the stored session', async () => {
  const {result} = await renderStoredSession();

  expect(result.current.session.token).toBe('stored-token');
});

it('clears the token, cache and drafts on sign-out', async () => {
  const {result} = await renderStoredSession();
  await writeStoredValue('draft', {caption: 'Curls'});

  await act(result.current.endSession);

  expect(await deviceStorage.getAllKeys()).toEqual([]);
});

it('cancels scheduled notifications on sign-out', async () => {
  const {result, platform} = await renderStoredSession();

  await act(result.current.endSession);

  expect(platform.notifications.cancelAll).toHaveBeenCalled();
});
