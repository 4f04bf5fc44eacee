import {expect, it} from 'vitest';

import {DEV_RATE_LIMIT_RULES} from '../../dev/devConfig.js';
import {createTestThread, sendTestMessage} from '../support/chat.js';
import {connectSocket} from '../support/sockets.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer({
  rateLimitRules: {
    ...DEV_RATE_LIMIT_RULES,
    socketEventsPerUser: {points: 1, duration: 60},
  },
});

it("limits events across a user's sockets", async () => {
  const thread = await createTestThread();
  await sendTestMessage(await connectSocket(thread.client), thread);

  const {error} = await sendTestMessage(
    await connectSocket(thread.client),
    thread,
  );

  expect(error).toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: expect.any(Number),
  });
});
