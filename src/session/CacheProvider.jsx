import {useIsRestoring} from '@tanstack/react-query';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useState} from 'react';

import {createPersistOptions} from './cachePersistence';
import {useSession} from './SessionProvider';
import {createQueryClient} from '../queries/createQueryClient';

function RestoredContent({children}) {
  return useIsRestoring() ? null : children;
}

function SessionCacheProvider({sessionId, children}) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(sessionId));
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}>
      <RestoredContent>{children}</RestoredContent>
    </PersistQueryClientProvider>
  );
}

/** Gives each session its own query cache, so that no data passes to the next user. */
export function CacheProvider({children}) {
  const sessionId = useSession().session?.id;
  return (
    <SessionCacheProvider key={sessionId} sessionId={sessionId}>
      {children}
    </SessionCacheProvider>
  );
}
