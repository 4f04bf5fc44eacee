import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';

import {usePlatform} from '../../platform/PlatformContext';
import {QUERY_KEYS} from '../../queries/queryKeys';

const PERMISSION_KEY = [QUERY_KEYS.notifications, 'permission'];

/**
 * `status` is 'granted', 'denied' or 'undetermined', and undefined until it has
 * been read. It is read again on return to the foreground. `requestPermission`
 * is stable, and prompts only while the status is 'undetermined'.
 */
export function useNotificationPermission() {
  const {notifications} = usePlatform();
  const queryClient = useQueryClient();
  const {data: status} = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: async () => ({status: await notifications.getPermissionStatus()}),
    select: permission => permission.status,
    networkMode: 'always',
    staleTime: 0,
  });

  const requestPermission = useCallback(async () => {
    await notifications.requestPermission();
    await queryClient.cancelQueries({queryKey: PERMISSION_KEY});
    await queryClient.invalidateQueries({queryKey: PERMISSION_KEY});
  }, [notifications, queryClient]);

  return {status, requestPermission};
}
