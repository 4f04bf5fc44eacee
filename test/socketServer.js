import {once} from 'node:events';
import {createServer} from 'node:http';

import {Server} from 'socket.io';
import {io} from 'socket.io-client';

let closeFunctions = [];

/**
 * Starts an in-memory Socket.IO server that lasts until the test ends, and connects
 * `socket` to it. `handlers[eventName](payload)` returns each event's acknowledgement.
 */
export async function startSocketServer(handlers = {}) {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const server = new Server(httpServer, {serveClient: false});
  server.on('connection', serverSocket => {
    for (const [eventName, handleEvent] of Object.entries(handlers)) {
      serverSocket.on(eventName, async (payload, acknowledge) => {
        const response = await handleEvent(payload);
        acknowledge?.(response);
      });
    }
  });

  const socket = io(`http://127.0.0.1:${httpServer.address().port}`, {
    transports: ['websocket'],
    forceNew: true,
  });
  await new Promise(resolve => socket.once('connect', resolve));
  closeFunctions.push(() => {
    socket.disconnect();
    return server.close();
  });
  return {server, socket};
}

afterEach(async () => {
  await Promise.all(closeFunctions.map(close => close()));
  closeFunctions = [];
});
