import {createContext, useContext, useEffect, useMemo, useState} from 'react';

import {usePlatform} from '../platform/PlatformContext';

const PendingLinkContext = createContext(null);

/** Returns `{pendingUrl, openLink, clearPendingUrl}`. `openLink` takes a preen:// URL. */
export function usePendingLink() {
  return useContext(PendingLinkContext);
}

/**
 * Holds the last deep link or tapped notification until a navigator opens it,
 * so that a link survives a cold start and sign-in.
 */
export function PendingLinkProvider({children}) {
  const {links, notifications} = usePlatform();
  const [pendingUrl, setPendingUrl] = useState(null);

  useEffect(() => {
    const unsubscribeFunctions = [links, notifications].map(source => {
      source.getInitialUrl().then(url => url && setPendingUrl(url));
      return source.addUrlListener(setPendingUrl);
    });
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }, [links, notifications]);

  const value = useMemo(
    () => ({
      pendingUrl,
      openLink: setPendingUrl,
      clearPendingUrl: () => setPendingUrl(null),
    }),
    [pendingUrl],
  );
  return <PendingLinkContext value={value}>{children}</PendingLinkContext>;
}
