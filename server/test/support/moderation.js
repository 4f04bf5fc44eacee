import {execFile} from 'node:child_process';
import {fileURLToPath} from 'node:url';

import {sendRequest} from './requests.js';
import {testServer} from './testServer.js';

const SCRIPT_PATH = fileURLToPath(
  new URL('../../scripts/moderate.js', import.meta.url),
);

/** Runs the script with only DATABASE_URL set. Resolves to `{exitCode, stdout, stderr}`. */
export function runModerationScript(...commandArguments) {
  const env = {DATABASE_URL: testServer.dependencies.config.databaseUrl};
  return new Promise(resolve => {
    execFile(
      process.execPath,
      [SCRIPT_PATH, ...commandArguments],
      {env},
      (error, stdout, stderr) =>
        resolve({exitCode: error?.code ?? 0, stdout, stderr}),
    );
  });
}

export function postReport({user, ...fields}) {
  return sendRequest('POST', '/reports', {
    user,
    body: {reason: 'spam', ...fields},
  });
}
