import {randomUUID} from 'node:crypto';

import {afterAll, beforeAll, expect, it, vi} from 'vitest';

import {createSocketPushGateway} from '../../src/gateways/socketPushGateway.js';
import {listPushSessions} from '../../src/realtime/pushTokens.js';
import {createTestThread, sendTestMessage} from '../support/chat.js';
import {sendRequest} from '../support/requests.js';
import {startServerProcess} from '../support/serverProcess.js';
import {connectSocket, waitForEvent} from '../support/sockets.js';
import {
  setClock,
  setUpTestServer,
  TEST_START_TIME,
  testServer,
} from '../support/testServer.js';

const MESSAGE_COUNT = 1000;
const SENDER_RECONNECT_INTERVAL = 37;
const RECIPIENT_RECONNECT_INTERVAL = 140;

setUpTestServer();

const servers = [];

beforeAll(async () => {
  // A later clock jump would expire the adapter's heartbeats from these processes.
  setClock(TEST_START_TIME);
  servers.push(await startServerProcess());
  servers.push(await startServerProcess());
});

afterAll(() => Promise.all(servers.map(server => server.stop())));

/** A client that follows the ordering and catch-up rules of docs/realtime.md. */
function createRecipient(thread, firstMessage) {
  const displayedMessages = [firstMessage];
  const messageBySequence = new Map();
  const emittedIds = [];
  let socket;

  function addMessage(message) {
    messageBySequence.set(message.sequence, message);
    while (messageBySequence.has(displayedMessages.length + 1)) {
      displayedMessages.push(
        messageBySequence.get(displayedMessages.length + 1),
      );
    }
  }

  async function fetchMissedMessages({url}) {
    let page;
    do {
      const response = await fetch(
        `${url}/threads/${thread.id}/messages?after=${displayedMessages.at(-1).id}`,
        {headers: {Authorization: `Bearer ${thread.owner.token}`}},
      );
      page = await response.json();
      page.items.forEach(addMessage);
    } while (page.nextCursor);
  }

  return {
    displayedMessages,
    emittedIds,
    async connect(server) {
      socket = await connectSocket(thread.owner, server);
      socket.on('message:new', message => {
        emittedIds.push(message.id);
        addMessage(message);
      });
      await fetchMissedMessages(server);
    },
    disconnect: () => socket?.close(),
  };
}

it(
  'delivers 1,000 messages once and in order despite disconnections',
  {timeout: 180_000},
  async () => {
    const thread = await createTestThread();
    const expectedIds = Array.from({length: MESSAGE_COUNT}, () => randomUUID());
    let senderSocket = await connectSocket(thread.client, servers[0]);
    const {message} = await sendTestMessage(senderSocket, thread, {
      id: expectedIds[0],
    });
    const recipient = createRecipient(thread, message);
    let connection;

    for (let index = 1; index < MESSAGE_COUNT; index += 1) {
      const id = expectedIds[index];
      // The recipient catches up while messages continue, and is offline for half of them.
      const recipientPhase = index % RECIPIENT_RECONNECT_INTERVAL;
      if (recipientPhase === 0) {
        connection = recipient.connect(
          servers[(index / RECIPIENT_RECONNECT_INTERVAL) % 2],
        );
      } else if (recipientPhase === RECIPIENT_RECONNECT_INTERVAL / 2) {
        await connection;
        recipient.disconnect();
      }
      // The sender loses an acknowledgement and resends through the other process.
      if (index % SENDER_RECONNECT_INTERVAL === 0) {
        senderSocket.emit('message:send', {
          id,
          threadId: thread.id,
          text: 'Hello',
        });
        senderSocket.close();
        senderSocket = await connectSocket(thread.client, servers[index % 2]);
      }
      await sendTestMessage(senderSocket, thread, {id});
    }
    await connection;

    await vi.waitFor(
      () => expect(recipient.displayedMessages).toHaveLength(MESSAGE_COUNT),
      10_000,
    );
    expect(recipient.displayedMessages.map(({id}) => id)).toEqual(expectedIds);
    expect(recipient.emittedIds.length).toBeGreaterThan(0);
    expect(new Set(recipient.emittedIds).size).toBe(
      recipient.emittedIds.length,
    );
  },
);

it('delivers a message that exceeds the NOTIFY payload limit', async () => {
  const thread = await createTestThread();
  const event = waitForEvent(
    await connectSocket(thread.owner, servers[1]),
    'message:new',
  );
  const text = '💅'.repeat(4000);

  const {message} = await sendTestMessage(
    await connectSocket(thread.client, servers[0]),
    thread,
    {text},
  );

  expect(await event).toEqual({...message, text});
});

it('disconnects a signed-out session from another process', async () => {
  const {client} = await createTestThread();
  const disconnection = waitForEvent(
    await connectSocket(client, servers[1]),
    'disconnect',
  );

  await sendRequest('DELETE', '/auth/session', {user: client});

  expect(await disconnection).toBe('io server disconnect');
});

it('receives a push refusal from a socket on another process', async () => {
  const {client} = await createTestThread();
  const pushGateway = createSocketPushGateway(testServer.dependencies);
  await pushGateway.register('installation', client.sessionId);
  const socket = await connectSocket(client, servers[1]);
  socket.on('notification:new', (push, acknowledge) =>
    acknowledge({status: 'refused'}),
  );

  const {isSent, completion} = await pushGateway.send(
    client.id,
    'Title',
    'Body',
    {notificationId: randomUUID()},
  );
  await completion;

  expect(isSent).toBe(true);
  expect(await listPushSessions(testServer.db, {userId: client.id})).toEqual(
    [],
  );
});
