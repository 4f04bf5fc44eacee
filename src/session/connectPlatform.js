import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';

import {setApiUrl} from '../api/client';
import {setLocale} from '../format/locale';

/** Hands the platform and the API address to the modules that live outside React. */
export function connectPlatform({platform, apiUrl}) {
  setApiUrl(apiUrl);
  setLocale(platform.readLocale());
  onlineManager.setEventListener(platform.connectivity.addListener);
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', appState => {
      setLocale(platform.readLocale());
      setFocused(appState === 'active');
    });
    return () => subscription.remove();
  });
}
