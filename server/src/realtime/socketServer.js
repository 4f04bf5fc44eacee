import {Server} from 'socket.io';

import {reportError} from '../http/errorHandler.js';
import {LIMITS} from '../limits.js';
import {authenticateSocket} from './authenticateSocket.js';
import {createPostgresAdapter} from './postgresAdapter.js';
import {getSessionRoom, getUserRoom} from './rooms.js';

// Broadcasts, including sign-outs, are lost while the adapter is disconnected.
// A client whose transport closes reconnects, authenticates and fetches what it missed.
function closeLocalTransports(io) {
  for (const socket of io.sockets.sockets.values()) {
    socket.conn.close();
  }
}

/** Each socket has `data.caller`, and is in its user's and its session's room. */
export function createSocketServer({db, listenerPool, logger}) {
  const io = new Server({
    serveClient: false,
    maxHttpBufferSize: LIMITS.maxJsonBytes,
    adapter: createPostgresAdapter({
      pool: db.$client,
      listenerPool,
      logger,
      onReconnect: () => closeLocalTransports(io),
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
