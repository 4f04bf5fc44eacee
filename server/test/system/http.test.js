import {expect, it} from 'vitest';

import {signInCodes} from '../../src/db/schema/accounts.js';
import {rateLimits} from '../../src/db/schema/infrastructure.js';
import {sendRequest} from '../support/requests.js';
import {
  runJobs,
  setClock,
  setUpTestServer,
  testServer,
} from '../support/testServer.js';

setUpTestServer();

it('answers GET /health without a token', async () => {
  expect(await sendRequest('GET', '/health')).toMatchObject({
    status: 200,
    body: {status: 'ok'},
  });
});

it("publishes the operator's links", async () => {
  expect((await sendRequest('GET', '/config')).body.termsUrl).toBe(
    'https://preen.example/terms',
  );
});

it('returns not_found for an unknown route', async () => {
  expect(await sendRequest('GET', '/unknown')).toMatchObject({
    status: 404,
    body: {error: {code: 'not_found'}},
  });
});

it.each([
  ['malformed JSON', 'application/json', '{"identifier":'],
  ['an empty body', 'application/json', ''],
  ['a form body', 'application/x-www-form-urlencoded', 'identifier=kim'],
])('returns 422 for %s', async (description, contentType, body) => {
  const response = await fetch(`${testServer.url}/auth/request`, {
    method: 'POST',
    headers: {'Content-Type': contentType},
    body,
  });

  expect(response.status).toBe(422);
});

it('returns 413 for a JSON body over 100 KB', async () => {
  const response = await sendRequest('POST', '/auth/request', {
    body: {identifier: 'a'.repeat(103_000)},
  });

  expect(response.status).toBe(413);
});

it.each([
  ['rate_limits', rateLimits],
  ['sign_in_codes', signInCodes],
])('deletes expired rows of %s periodically', async (tableName, table) => {
  await sendRequest('POST', '/auth/request', {
    body: {identifier: 'kim@example.com'},
  });
  setClock('2027-03-03T12:00:00Z');

  await runJobs();

  expect(await testServer.db.$count(table)).toBe(0);
});
