import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';

import {onTestFinished} from 'vitest';

import {testServer} from '../support/testServer.js';

/** Starts a TCP proxy to the test database, so that an outage affects only its clients. */
export async function startDatabaseProxy() {
  const url = new URL(testServer.dependencies.config.databaseUrl);
  const target = {host: url.hostname, port: url.port || 5432, noDelay: true};
  const sockets = new Set();
  const server = createServer({noDelay: true}, socket => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address();
  url.host = `127.0.0.1:${port}`;

  function dropConnections() {
    sockets.forEach(socket => socket.destroy());
  }

  function beginOutage() {
    server.close();
    dropConnections();
  }

  onTestFinished(beginOutage);
  return {
    environment: {DATABASE_URL: url.href},
    dropConnections,
    beginOutage,
    endOutage: () => once(server.listen(port, '127.0.0.1'), 'listening'),
  };
}
