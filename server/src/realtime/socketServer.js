import {createAdapter} from '@socket.io/postgres-adapter';
import {Server} from 'socket.io';

import {reportError} from '../http/errorHandler.js';
import {LIMITS} from '../limits.js';
import {authenticateSocket} from './authenticateSocket.js';
import {getSessionRoom, getUserRoom} from './rooms.js';

/** Each socket has `data.caller`, and is in its user's and its session's room. */
export function createSocketServer({db, logger}) {
  const io = new Server({
    serveClient: false,
    maxHttpBufferSize: LIMITS.maxJsonBytes,
    adapter: createAdapter(db.$client, {
      errorHandler: error => logger.warn({error}, 'Socket.IO adapter failed'),
    }),
  });

  io.use(async (socket, next) => {
    try {
      socket.data.caller = await authenticateSocket(db, socket);
      next();
    } catch (error) {
      const apiError = reportError(logger, error, {eventName: 'handshake'});
      next(Object.assign(new Error(apiError.code), {data: apiError.toJSON()}));
    }
  });

  io.on('connection', socket => {
    const {userId, sessionId} = socket.data.caller;
    socket.join([getUserRoom(userId), getSessionRoom(sessionId)]);
    // A sign-out between the handshake and the join found no socket to close.
    authenticateSocket(db, socket).catch(() => socket.conn.close());
  });

  return io;
}
