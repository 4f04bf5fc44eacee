import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';

import {
  readStoredSession,
  startStoredSession,
  writeStoredSession,
} from './storedSession';
import {setCredentials} from '../api/client';
import {deviceStorage} from '../api/deviceStorage';
import {usePlatform} from '../platform/PlatformContext';

export const SessionContext = createContext(null);

/** Returns `{session, startSession, completeOnboarding, endSession}`. `session` is null when signed out. */
export function useSession() {
  return useContext(SessionContext);
}

/** Renders `children` once the stored session has been read. */
export function SessionProvider({children}) {
  const platform = usePlatform();
  const [session, setSession] = useState(undefined);

  const endSession = useCallback(async () => {
    setCredentials(null);
    setSession(null);
    await Promise.allSettled([
      deviceStorage.clear(),
      platform.notifications.cancelAll(),
      platform.mediaPicker.clearFiles(),
      platform.clearImageCache(),
    ]);
  }, [platform]);

  const activateSession = useCallback(
    nextSession => {
      setCredentials(
        nextSession && {token: nextSession.token, onRejected: endSession},
      );
      setSession(nextSession);
    },
    [endSession],
  );

  useEffect(() => {
    readStoredSession().then(activateSession, () => activateSession(null));
  }, [activateSession]);

  const value = useMemo(
    () => ({
      session,
      endSession,
      async startSession(credentials) {
        activateSession(await startStoredSession(credentials));
      },
      /** Opens Home, under `nextScreen` if one is given. */
      async completeOnboarding(nextScreen) {
        const nextSession = {...session, hasProfile: true, nextScreen};
        await writeStoredSession(nextSession);
        setSession(nextSession);
      },
    }),
    [session, activateSession, endSession],
  );

  return session === undefined ? null : (
    <SessionContext value={value}>{children}</SessionContext>
  );
}
