import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

import {findFreePort} from '../../server/dev/findFreePort.js';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Thursday, 10:20 in New York. The demo data, the server and the browser all start here. */
export const START_TIME = '2027-01-14T15:20:00Z';

/** Starts the server's dev entry on a free port, and resolves once it listens. */
export async function startServerProcess({databaseUrl, mediaDirectory}) {
  const port = await findFreePort();
  const child = spawn(process.execPath, ['server/dev/index.js'], {
    cwd: PROJECT_DIRECTORY,
    env: {
      PORT: port,
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
      START_TIME,
      SEED_PHOTO_DIRECTORY: process.env.SEED_PHOTO_DIRECTORY,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  await new Promise((resolve, reject) => {
    child.stdout.on(
      'data',
      chunk => String(chunk).includes('Server: ') && resolve(),
    );
    exit.then(([exitCode]) =>
      reject(new Error(`The dev server exited with code ${exitCode}`)),
    );
  });

  return {
    url: `http://127.0.0.1:${port}`,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
    },
  };
}
