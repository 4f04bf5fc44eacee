import {fork} from 'node:child_process';
import {once} from 'node:events';

import {testServer} from './testServer.js';
import {findFreePort} from '../../dev/findFreePort.js';

const ENTRY_URL = new URL('./serverProcessEntry.js', import.meta.url);

/**
 * Starts a server and its worker in a child process, on the test server's
 * database and the system clock. Returns `{url, port, stop(signal)}`, where
 * `stop` resolves to the exit code.
 */
export async function startServerProcess({port, environment} = {}) {
  const {databaseUrl, databasePoolSize, mediaDirectory, logLevel} =
    testServer.dependencies.config;
  const serverPort = port ?? (await findFreePort());
  const childProcess = fork(ENTRY_URL, {
    execArgv: [],
    env: {
      PORT: serverPort,
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: databasePoolSize,
      MEDIA_DIRECTORY: mediaDirectory,
      LOG_LEVEL: logLevel,
      ...environment,
    },
  });
  const exit = once(childProcess, 'exit');
  const [result] = await Promise.race([once(childProcess, 'message'), exit]);
  if (result !== 'ready') {
    throw new Error(
      `Server process on port ${serverPort} exited with code ${result}`,
    );
  }

  return {
    url: `http://127.0.0.1:${serverPort}`,
    port: serverPort,
    async stop(signal = 'SIGTERM') {
      childProcess.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
