import {authenticateToken} from '../http/authentication.js';

/** Returns the caller whose session token is in the socket's handshake. */
export function authenticateSocket(db, socket) {
  const {token} = socket.handshake.auth;
  return authenticateToken(db, {
    token: typeof token === 'string' ? token : undefined,
    access: 'profile',
  });
}
