import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {
  displayPushOnce,
  runBackgroundSync,
  syncScheduledReminders,
} from './pushDelivery';
import {useNotificationPermission} from './useNotificationPermission';
import {useIsAppActive} from '../../hooks/useIsAppActive';
import {usePlatform} from '../../platform/PlatformContext';
import {refreshActivity} from '../../queries/notifications';
import {
  usePushRegistrationMutation,
  useRemindersQuery,
} from '../../queries/pushes';
import {useSocketEvent} from '../SocketProvider';
import {useIsSocketConnected} from '../useIsSocketConnected';

// Repeats on each reconnection and return to the foreground: the phone's time
// zone may have changed, or a refusal may have cleared the token.
function usePushRegistration(permissionStatus) {
  const {mutate: setRegistration} = usePushRegistrationMutation();
  const isConnected = useIsSocketConnected();
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (permissionStatus && isConnected && isAppActive) {
      setRegistration(permissionStatus === 'granted');
    }
  }, [permissionStatus, isConnected, isAppActive, setRegistration]);
}

function useScheduledReminders(permissionStatus) {
  const {notifications} = usePlatform();
  const {data} = useRemindersQuery({enabled: permissionStatus === 'granted'});
  useEffect(() => {
    if (permissionStatus === 'denied') {
      syncScheduledReminders(notifications, []);
    } else if (data) {
      syncScheduledReminders(notifications, data.items);
    }
  }, [notifications, permissionStatus, data]);
}

/** Receives the signed-in user's notifications by socket, by schedule and by background fetch. */
export function useNotificationDelivery() {
  const {backgroundFetch, notifications} = usePlatform();
  const queryClient = useQueryClient();
  const {status} = useNotificationPermission();
  usePushRegistration(status);
  useScheduledReminders(status);

  useEffect(() => {
    if (status === 'granted') {
      backgroundFetch.scheduleTask(() => runBackgroundSync(notifications));
    }
  }, [backgroundFetch, notifications, status]);

  useSocketEvent('notification:new', async (push, acknowledge) => {
    // `status` is not refreshed while the app is in the background.
    if ((await notifications.getPermissionStatus()) === 'granted') {
      await displayPushOnce(notifications, push);
      acknowledge({status: 'displayed'});
    } else {
      acknowledge({status: 'refused'});
    }
  });
  useSocketEvent('activity:changed', () => refreshActivity(queryClient));
  useSocketEvent('connect', () => refreshActivity(queryClient));
}
