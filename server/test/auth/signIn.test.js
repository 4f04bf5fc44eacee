import {describe, expect, it} from 'vitest';

import {accounts, sessions, signInCodes} from '../../src/db/schema/accounts.js';
import {createTestUser} from '../support/factories.js';
import {
  countStatuses,
  sendConcurrently,
  sendRequest,
} from '../support/requests.js';
import {requestSignInCode} from '../support/signIn.js';
import {setClock, setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

const EMAIL = 'kim@example.com';

function postCodeRequest(body = {identifier: EMAIL}) {
  return sendRequest('POST', '/auth/request', {body});
}

function requestCode(body = {identifier: EMAIL}) {
  return requestSignInCode(body);
}

function verifyCode(code, body = {identifier: EMAIL}) {
  return sendRequest('POST', '/auth/verify', {body: {...body, code}});
}

function sendWrongCodes(attemptCount, correctCode) {
  const wrongCode = correctCode === '000000' ? '111111' : '000000';
  return sendConcurrently(attemptCount, () => verifyCode(wrongCode));
}

describe('identifiers', () => {
  it.each([
    [' Kim@Example.com ', undefined, EMAIL],
    ['(718) 555-0142', 'US', '+17185550142'],
    ['1 718.555.0142', 'us', '+17185550142'],
    ['+1 718 555 0142', 'DE', '+17185550142'],
    ['\u202a+1 (718) 555\u20110142\u202c', undefined, '+17185550142'],
    ['0151 23456789', 'DE', '+4915123456789'],
    ['0049 151 23456789', 'DE', '+4915123456789'],
  ])(
    'signs %j in region %s in as %s',
    async (identifier, countryCode, expectedIdentifier) => {
      const body = {identifier, countryCode};

      await verifyCode(await requestCode(body), body);

      expect(await testServer.db.select().from(accounts)).toMatchObject([
        {identifier: expectedIdentifier},
      ]);
    },
  );

  it.each([
    ['kim@', 'invalid_email'],
    ['kim.example.com', 'invalid_email'],
    ['kim@example.com\r\nBcc: eve@example.com', 'invalid_email'],
    ['555', 'invalid_phone'],
  ])('rejects %j with %s', async (identifier, expectedCode) => {
    const response = await postCodeRequest({identifier, countryCode: 'US'});

    expect(response).toMatchObject({
      status: 422,
      body: {error: {fields: {identifier: expectedCode}}},
    });
  });

  it.each([
    [EMAIL, 'email'],
    ['+17185550142', 'sms'],
  ])('sends the code for %s by %s', async (identifier, expectedChannel) => {
    await postCodeRequest({identifier});

    expect(testServer.outbox.listEntries(identifier)).toMatchObject([
      {channel: expectedChannel},
    ]);
  });
});

describe('POST /auth/request', () => {
  it('responds identically for an existing and an unknown account', async () => {
    await createTestUser({identifier: EMAIL});

    const responses = [
      await postCodeRequest(),
      await postCodeRequest({identifier: 'new@example.com'}),
    ];

    expect(responses).toMatchObject([
      {status: 204, body: ''},
      {status: 204, body: ''},
    ]);
  });

  it('returns 429 after five requests for one identifier', async () => {
    const responses = await sendConcurrently(7, () => postCodeRequest());

    expect(countStatuses(responses)).toEqual({204: 5, 429: 2});
  });

  it('stores neither the code nor the identifier', async () => {
    const code = await requestCode();

    const storedText = JSON.stringify(
      await testServer.db.select().from(signInCodes),
    );

    expect(storedText).not.toMatch(new RegExp(`${code}|${EMAIL}`));
  });
});

describe('POST /auth/verify', () => {
  it('reports that a new account has no profile', async () => {
    const response = await verifyCode(await requestCode());

    expect(response.body.hasProfile).toBe(false);
  });

  it('reports that an existing account has a profile', async () => {
    await createTestUser({identifier: EMAIL});

    const response = await verifyCode(await requestCode());

    expect(response.body.hasProfile).toBe(true);
  });

  it('stores only a hash of the session token', async () => {
    const {body} = await verifyCode(await requestCode());

    expect(
      JSON.stringify(await testServer.db.select().from(sessions)),
    ).not.toContain(body.token);
  });

  it('accepts a code once', async () => {
    const code = await requestCode();

    const responses = await sendConcurrently(3, () => verifyCode(code));

    expect(countStatuses(responses)).toEqual({200: 1, 401: 2});
  });

  it('rejects a code after 10 minutes', async () => {
    const code = await requestCode();
    setClock('2027-03-01T12:10:30Z');

    expect((await verifyCode(code)).status).toBe(401);
  });

  it('allows five wrong codes among parallel attempts', async () => {
    const responses = await sendWrongCodes(20, await requestCode());

    expect(countStatuses(responses)).toEqual({401: 5, 429: 15});
  });

  it('keeps the failure count when a new code is requested', async () => {
    await sendWrongCodes(4, await requestCode());

    const responses = await sendWrongCodes(2, await requestCode());

    expect(countStatuses(responses)).toEqual({401: 1, 429: 1});
  });

  it.each([
    ['2027-03-01T12:14:30Z', 429],
    ['2027-03-01T12:15:30Z', 200],
  ])(
    'answers a correct code at %s, after a lock at 12:00, with %i',
    async (now, expectedStatus) => {
      await sendWrongCodes(5, await requestCode());
      setClock(now);

      const response = await verifyCode(await requestCode());

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('refuses a suspended account', async () => {
    await createTestUser({identifier: EMAIL, suspendedAt: new Date()});

    const response = await verifyCode(await requestCode());

    expect(response.body.error.code).toBe('account_suspended');
  });
});
