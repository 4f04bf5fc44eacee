import {AppRegistry} from 'react-native';

import appManifest from '../app.json';
import {App} from './App';
import {registerBackgroundTasks} from './session/notifications/registerBackgroundTasks';

/** Registers the root component, and the tasks that run while the app is closed. */
export function registerApp(appProps) {
  registerBackgroundTasks(appProps);
  AppRegistry.registerComponent(
    appManifest.name,
    () =>
      function Root() {
        return <App {...appProps} />;
      },
  );
}
