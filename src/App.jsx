import {useState} from 'react';

import {AppFrame} from './components/AppFrame';
import {ErrorBoundary} from './components/ErrorBoundary';
import {RootNavigator} from './navigators/RootNavigator';
import {PlatformContext} from './platform/PlatformContext';
import {CacheProvider} from './session/CacheProvider';
import {connectPlatform} from './session/connectPlatform';
import {PendingLinkProvider} from './session/PendingLinkProvider';
import {SessionProvider} from './session/SessionProvider';
import {ThemeProvider} from './theme';

/** `children` are rendered above every screen. */
export function App({platform, apiUrl, children}) {
  // Runs once, before any child makes a request or formats a date.
  useState(() => connectPlatform({platform, apiUrl}));

  return (
    <PlatformContext value={platform}>
      <platform.SafeAreaProvider>
        <ThemeProvider>
          <AppFrame>
            <PendingLinkProvider>
              <SessionProvider>
                <CacheProvider>
                  <ErrorBoundary>
                    <RootNavigator>{children}</RootNavigator>
                  </ErrorBoundary>
                </CacheProvider>
              </SessionProvider>
            </PendingLinkProvider>
          </AppFrame>
        </ThemeProvider>
      </platform.SafeAreaProvider>
    </PlatformContext>
  );
}
