import {useCallback, useSyncExternalStore} from 'react';

import {useSocket} from './SocketProvider';

export function useIsSocketConnected() {
  const socket = useSocket();
  const addListener = useCallback(
    listener => {
      socket.on('connect', listener).on('disconnect', listener);
      return () => socket.off('connect', listener).off('disconnect', listener);
    },
    [socket],
  );
  return useSyncExternalStore(addListener, () => socket.connected);
}
