import {once} from 'node:events';
import {createServer} from 'node:http';
import {json as readJson} from 'node:stream/consumers';

import {expect, it, onTestFinished} from 'vitest';

import {createHttpSmsSender} from '../../src/gateways/httpSmsSender.js';

const SMS = {to: '+17185550142', text: '123456'};

async function startGateway(status) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({
      authorization: request.headers.authorization,
      body: await readJson(request),
    });
    response.writeHead(status).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close());
  return {
    requests,
    smsSender: createHttpSmsSender({
      url: `http://127.0.0.1:${server.address().port}`,
      token: 'secret',
    }),
  };
}

it('posts the message with the bearer token', async () => {
  const {requests, smsSender} = await startGateway(202);

  await smsSender.sendSms(SMS);

  expect(requests).toEqual([{authorization: 'Bearer secret', body: SMS}]);
});

it('throws sms_unavailable for an error status', async () => {
  const {smsSender} = await startGateway(500);

  await expect(smsSender.sendSms(SMS)).rejects.toMatchObject({
    status: 503,
    code: 'sms_unavailable',
  });
});
