import {useToast} from './ToastProvider';
import {useIsOnline} from '../hooks/useIsOnline';

/** Returns `checkConnection()`. Offline, that shows `offlineMessage` and returns false. */
export function useConnectionCheck(offlineMessage) {
  const isOnline = useIsOnline();
  const showToast = useToast();

  return function checkConnection() {
    if (!isOnline) {
      showToast(offlineMessage);
    }
    return isOnline;
  };
}
