import {randomUUID} from 'node:crypto';

import {eq} from 'drizzle-orm';
import {beforeEach, expect, it} from 'vitest';

import {sessions} from '../../src/db/schema/accounts.js';
import {
  createTestThread,
  requestMessages,
  sendTestMessage,
} from '../support/chat.js';
import {
  createTestMedia,
  createTestUser,
  createTestUserBlock,
} from '../support/factories.js';
import {sendConcurrently} from '../support/requests.js';
import {connectSocket, waitForEvent} from '../support/sockets.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

let thread;
let clientSocket;
let ownerSocket;

beforeEach(async () => {
  thread = await createTestThread();
  clientSocket = await connectSocket(thread.client);
  ownerSocket = await connectSocket(thread.owner);
});

it('acknowledges a message and emits it to both members', async () => {
  const events = [clientSocket, ownerSocket].map(socket =>
    waitForEvent(socket, 'message:new'),
  );

  const {message} = await sendTestMessage(clientSocket, thread, {text: ' Hi '});

  expect(message).toMatchObject({
    senderId: thread.client.id,
    sequence: 1,
    text: 'Hi',
    image: null,
    readAt: null,
  });
  expect(await Promise.all(events)).toEqual([message, message]);
});

it('numbers unacknowledged sends in the order of their emission', async () => {
  const results = await sendConcurrently(30, () =>
    sendTestMessage(clientSocket, thread),
  );

  expect(results.map(({message}) => message.sequence)).toEqual(
    results.map((_, index) => index + 1),
  );
});

it('stores concurrent resends once and leaves no gap in the sequence', async () => {
  const {key} = await createTestMedia({
    uploader: thread.client,
    purpose: 'message',
  });
  const fields = {id: randomUUID(), imageKey: key};
  const sockets = [clientSocket, await connectSocket(thread.client)];

  const [first, second] = await Promise.all(
    sockets.map(socket => sendTestMessage(socket, thread, fields)),
  );
  const {message} = await sendTestMessage(clientSocket, thread);

  expect(second).toEqual({message: first.message});
  expect(message.sequence).toBe(2);
});

it("rejects another user's message id", async () => {
  const {message} = await sendTestMessage(clientSocket, thread);

  const {error} = await sendTestMessage(ownerSocket, thread, {id: message.id});

  expect(error.code).toBe('id_conflict');
});

it('returns an image with its dimensions and signed URLs', async () => {
  const {key} = await createTestMedia({
    uploader: thread.client,
    purpose: 'message',
  });

  const {message} = await sendTestMessage(clientSocket, thread, {
    text: null,
    imageKey: key,
  });

  expect(message.image).toMatchObject({
    width: 1080,
    height: 1350,
    urls: {feed: expect.stringContaining('signature=')},
  });
  expect((await requestMessages(thread, thread.owner)).body.items).toEqual([
    message,
  ]);
});

it.each([
  ['another user', 'owner', 'message'],
  ['another purpose', 'client', 'post'],
])(
  'rejects an image uploaded by or for %s',
  async (_, uploaderName, purpose) => {
    const {key} = await createTestMedia({
      uploader: thread[uploaderName],
      purpose,
    });

    const {error} = await sendTestMessage(clientSocket, thread, {
      imageKey: key,
    });

    expect(error.fields).toEqual({imageKey: 'invalid_media_key'});
    expect((await requestMessages(thread, thread.client)).body.items).toEqual(
      [],
    );
  },
);

it('rejects a non-member', async () => {
  const socket = await connectSocket(await createTestUser());

  const {error} = await sendTestMessage(socket, thread);

  expect(error.code).toBe('not_found');
});

it('rejects both members after a user block', async () => {
  await createTestUserBlock({blocker: thread.owner, blocked: thread.client});

  for (const socket of [clientSocket, ownerSocket]) {
    const {error} = await sendTestMessage(socket, thread);
    expect(error.code).toBe('messaging_blocked');
  }
});

it('rejects a revoked session whose socket is still connected', async () => {
  await testServer.db
    .delete(sessions)
    .where(eq(sessions.id, thread.client.sessionId));

  const {error} = await sendTestMessage(clientSocket, thread);

  expect(error.code).toBe('unauthenticated');
});

it.each([
  ['empty_message', ' \n '],
  ['too_big', '💅'.repeat(4001)],
  ['invalid_character', 'a\0b'],
  ['invalid_type', 7],
])('rejects text with the field code %s', async (expectedCode, text) => {
  const {error} = await sendTestMessage(clientSocket, thread, {text});

  expect(error).toMatchObject({
    code: 'invalid_input',
    fields: {text: expectedCode},
  });
});

it.each([[[]], [[null]], [['text']], [[Buffer.from('x')]]])(
  'rejects the event arguments %j',
  async eventArguments => {
    const {error} = await clientSocket.emitWithAck(
      'message:send',
      ...eventArguments,
    );

    expect(error.code).toBe('invalid_input');
  },
);

it('handles events with a missing or non-function acknowledgement', async () => {
  const buildPayload = () => ({
    id: randomUUID(),
    threadId: thread.id,
    text: 'Hi',
  });
  clientSocket.emit('message:send');
  clientSocket.emit('message:read', null, 7);
  clientSocket.emit('message:send', buildPayload());
  clientSocket.emit('message:send', buildPayload(), 'not a function');

  const {message} = await sendTestMessage(clientSocket, thread);

  expect(message.sequence).toBe(3);
});
