import {expect, it} from 'vitest';

import {DEFAULT_RATE_LIMIT_RULES} from '../../src/http/rateLimiter.js';
import {
  countStatuses,
  sendConcurrently,
  sendRequest,
} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer({
  rateLimitRules: DEFAULT_RATE_LIMIT_RULES,
  environment: {TRUSTED_PROXY_COUNT: 1},
});

function requestCodes(requestCount, buildForwardedHeader) {
  return sendConcurrently(requestCount, index =>
    sendRequest('POST', '/auth/request', {
      body: {identifier: `user${index}@example.com`},
      headers: {'X-Forwarded-For': buildForwardedHeader(index)},
    }),
  );
}

it('limits one address, whatever it prepends to X-Forwarded-For', async () => {
  const responses = await requestCodes(
    32,
    index => `192.0.2.${index}, 198.51.100.7`,
  );

  expect(countStatuses(responses)).toEqual({204: 30, 429: 2});
});

it('counts each address behind the proxy separately', async () => {
  const responses = await requestCodes(32, index => `192.0.2.${index}`);

  expect(countStatuses(responses)).toEqual({204: 32});
});
