import {runBackgroundSync} from './pushDelivery';
import {setApiUrl, setCredentials} from '../../api/client';
import {readStoredSession} from '../storedSession';

/** Registers the handlers that the system calls while no component is mounted. */
export function registerBackgroundTasks({platform, apiUrl}) {
  const {backgroundFetch, notifications} = platform;
  notifications.registerEventHandlers();
  backgroundFetch.registerHeadlessTask(async () => {
    const session = await readStoredSession();
    if (session) {
      setApiUrl(apiUrl);
      // A revoked session must stop reminding. The next launch signs it out.
      setCredentials({
        token: session.token,
        onRejected: notifications.cancelAll,
      });
      await runBackgroundSync(notifications);
    }
  });
}
