import {expect, it, vi} from 'vitest';

import {findFreePort} from '../../dev/findFreePort.js';
import {createSmtpMailer} from '../../src/gateways/smtpMailer.js';
import {sendRequest} from '../support/requests.js';
import {requestSignInCode} from '../support/signIn.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

const IDENTIFIER = 'kim@example.com';

setUpTestServer();

function postCodeRequest() {
  return sendRequest('POST', '/auth/request', {body: {identifier: IDENTIFIER}});
}

it('returns 503 for a sign-in code while SMTP is unreachable, then signs in', async () => {
  const unreachableMailer = createSmtpMailer({
    url: `smtp://127.0.0.1:${await findFreePort()}`,
    from: 'hello@preen.example',
  });
  vi.spyOn(testServer.dependencies.mailer, 'sendMail').mockImplementationOnce(
    unreachableMailer.sendMail,
  );
  expect(await postCodeRequest()).toMatchObject({
    status: 503,
    body: {error: {code: 'email_unavailable'}},
  });

  const code = await requestSignInCode({identifier: IDENTIFIER});
  const {body} = await sendRequest('POST', '/auth/verify', {
    body: {identifier: IDENTIFIER, code},
  });
  expect(body.token).toEqual(expect.any(String));
});
