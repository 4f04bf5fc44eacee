import {expect, it} from 'vitest';

import {createFixture, resolveReferences} from './fixtures.js';
import {callOperation, OPERATIONS} from './operations.js';
import {setUpTestServer} from '../../support/testServer.js';

setUpTestServer();

it('declares only the expected operations public', () => {
  const publicRoutes = OPERATIONS.filter(
    ({security}) => security.length === 0,
  ).map(({method, pathTemplate}) => `${method} ${pathTemplate}`);

  expect(publicRoutes.sort()).toEqual([
    'GET /b/{id}',
    'GET /config',
    'GET /health',
    'GET /media/private/{key}/{fileName}',
    'GET /media/{key}/{fileName}',
    'GET /p/{id}',
    'GET /stripe/onboarding/{outcome}',
    'POST /auth/request',
    'POST /auth/verify',
    'POST /stripe/webhook',
  ]);
});

it.each([
  ['without a token', undefined],
  ['with an unknown token', 'unknown'],
])(
  'returns 401 from every operation that is not public %s',
  async (description, token) => {
    const fixture = createFixture();
    for (const operation of OPERATIONS.filter(
      ({security}) => security.length > 0,
    )) {
      const request = await resolveReferences(fixture, operation.validRequest);
      const {status} = await callOperation(operation, {...request, token});
      expect.soft(status, operation.operationId).toBe(401);
    }
  },
);
