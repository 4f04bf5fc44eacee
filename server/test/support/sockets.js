import {io} from 'socket.io-client';
import {onTestFinished} from 'vitest';

import {testServer} from './testServer.js';

export function waitForEvent(socket, eventName) {
  return new Promise(resolve => socket.once(eventName, resolve));
}

/** Resolves to a connected socket that closes with the test, or rejects with the handshake error. */
export function connectSocket(user, {url = testServer.url} = {}) {
  const socket = io(url, {
    auth: {token: user.token},
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => socket.close());
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}
