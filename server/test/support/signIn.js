import {sendRequest} from './requests.js';
import {testServer} from './testServer.js';

/** Posts `body` to /auth/request and returns the code that the server sent. */
export async function requestSignInCode(body) {
  await sendRequest('POST', '/auth/request', {body});
  return testServer.outbox.listEntries().at(-1).body.match(/\d{6}/)[0];
}
