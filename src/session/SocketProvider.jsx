import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
} from 'react';
import {io} from 'socket.io-client';

import {useSession} from './SessionProvider';
import {apiClient, isSessionRejection} from '../api/client';
import {SECOND_MS} from '../format/time';
import {useIsAppActive} from '../hooks/useIsAppActive';
import {useIsOnline} from '../hooks/useIsOnline';

const HANDSHAKE_RETRY_DELAY_MS = 5 * SECOND_MS;

export const SocketContext = createContext(null);

export function useSocket() {
  return useContext(SocketContext);
}

export function useSocketEvent(eventName, onEvent) {
  const socket = useSocket();
  const handleEvent = useEffectEvent(onEvent);
  useEffect(() => {
    const listener = (...eventArguments) => handleEvent(...eventArguments);
    socket.on(eventName, listener);
    return () => socket.off(eventName, listener);
  }, [socket, eventName]);
}

// Socket.IO reconnects with backoff after a transport failure, but not after
// the server has closed the socket or refused its handshake.
function maintainConnection(socket, onSessionRejected) {
  let retryTimer;

  function handleConnectError(error) {
    if (isSessionRejection(error.data)) {
      onSessionRejected();
    } else if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), HANDSHAKE_RETRY_DELAY_MS);
    }
  }

  function handleDisconnect(reason) {
    if (reason === 'io server disconnect') {
      socket.connect();
    }
  }

  socket
    .on('connect_error', handleConnectError)
    .on('disconnect', handleDisconnect)
    .connect();
  return () => {
    clearTimeout(retryTimer);
    socket
      .off('connect_error', handleConnectError)
      .off('disconnect', handleDisconnect)
      .disconnect();
  };
}

/** Holds the session's one Socket.IO connection while the phone is online. */
export function SocketProvider({children}) {
  const {session, endSession} = useSession();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const socket = useMemo(
    () =>
      io(apiClient.defaults.baseURL, {
        auth: {token: session.token},
        transports: ['websocket'],
        autoConnect: false,
        forceNew: true,
      }),
    [session.token],
  );

  useEffect(
    () => (isOnline ? maintainConnection(socket, endSession) : undefined),
    [socket, isOnline, endSession],
  );

  // Skips the rest of the backoff delay on return to the foreground.
  useEffect(() => {
    if (
      isAppActive &&
      socket.active &&
      socket.io.engine?.readyState === 'closed'
    ) {
      socket.disconnect().connect();
    }
  }, [socket, isAppActive]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}
