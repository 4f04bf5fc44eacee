import {focusManager} from '@tanstack/react-query';
import {act, renderHook, waitFor} from '@testing-library/react-native';

import {SessionContext} from './SessionProvider';
import {SocketProvider, useSocket} from './SocketProvider';
import {startSocketServer} from '../../test/socketServer';
import {setApiUrl} from '../api/client';
import {HOUR_MS} from '../format/time';

let endSession;
let server;
let socket;

function waitForEvent(eventName) {
  return new Promise(resolve => socket.once(eventName, resolve));
}

function getServerSocket() {
  return server.sockets.sockets.get(socket.id);
}

beforeEach(async () => {
  ({server} = await startSocketServer());
  setApiUrl(`http://127.0.0.1:${server.httpServer.address().port}`);
  endSession = jest.fn();
  const sessionValue = {session: {token: 'session-token'}, endSession};
  socket = renderHook(useSocket, {
    wrapper: ({children}) => (
      <SessionContext value={sessionValue}>
        <SocketProvider>{children}</SocketProvider>
      </SessionContext>
    ),
  }).result.current;
  await waitForEvent('connect');
});

it('sends the session token in the handshake', () => {
  expect(getServerSocket().handshake.auth).toEqual({token: 'session-token'});
});

it('reconnects after a transport failure without ending the session', async () => {
  getServerSocket().conn.close();

  await waitForEvent('connect');

  expect(endSession).not.toHaveBeenCalled();
});

it('skips the backoff delay on return to the foreground', async () => {
  socket.io.reconnectionDelay(HOUR_MS).reconnectionDelayMax(HOUR_MS);
  act(() => focusManager.setFocused(false));
  getServerSocket().conn.close();
  await waitForEvent('disconnect');

  act(() => focusManager.setFocused(true));

  await waitFor(() => expect(socket.connected).toBe(true));
});

it.each([
  ['unauthenticated', 1],
  ['database_unavailable', 0],
])(
  'after a handshake rejected with %s, ends the session %i times',
  async (code, expectedCallCount) => {
    server.use((serverSocket, next) =>
      next(Object.assign(new Error(code), {data: {code}})),
    );

    getServerSocket().disconnect();
    await waitForEvent('connect_error');

    expect(endSession).toHaveBeenCalledTimes(expectedCallCount);
  },
);
