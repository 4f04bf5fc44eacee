import {
  getActionFromState,
  getStateFromPath,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';

import {usePendingLink} from '../session/PendingLinkProvider';

const URL_PREFIX = 'preen://';

function buildLinkConfig(screens) {
  const linkedScreens = screens.filter(screen => screen.path);
  return {
    screens: Object.fromEntries(
      linkedScreens.map(({name, path}) => [name, path]),
    ),
  };
}

/** Returns the navigation action for `url`, or undefined if no screen has its path. */
export function parseDeepLink(url, screens) {
  if (!url.startsWith(URL_PREFIX)) {
    return undefined;
  }
  const config = buildLinkConfig(screens);
  const state = getStateFromPath(url.slice(URL_PREFIX.length), config);
  return state && getActionFromState(state, config);
}

/** Opens the pending link above the current screen. Returns NavigationContainer props. */
export function useDeepLinks(screens) {
  const navigationRef = useNavigationContainerRef();
  const {pendingUrl, clearPendingUrl} = usePendingLink();

  const openPendingLink = useCallback(() => {
    if (pendingUrl && navigationRef.isReady()) {
      clearPendingUrl();
      const action = parseDeepLink(pendingUrl, screens);
      if (action) {
        navigationRef.dispatch(action);
      }
    }
  }, [pendingUrl, clearPendingUrl, navigationRef, screens]);

  useEffect(openPendingLink, [openPendingLink]);
  return {ref: navigationRef, onReady: openPendingLink};
}
