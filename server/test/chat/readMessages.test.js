import {beforeEach, describe, expect, it} from 'vitest';

import {SECOND_MS} from '../../src/time.js';
import {
  createTestThread,
  markTestMessageRead,
  requestMessages,
  sendTestMessage,
} from '../support/chat.js';
import {createTestUser, createTestUserBlock} from '../support/factories.js';
import {
  listActivity,
  registerPushToken,
  runJobsAfter,
} from '../support/notifications.js';
import {
  fetchAllItems,
  sendConcurrently,
  sendRequest,
} from '../support/requests.js';
import {connectSocket, waitForEvent} from '../support/sockets.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

let thread;
let senderSocket;
let sentMessages;

beforeEach(async () => {
  thread = await createTestThread();
  senderSocket = await connectSocket(thread.owner);
  sentMessages = await sendConcurrently(5, async index => {
    const {message} = await sendTestMessage(senderSocket, thread, {
      text: `Message ${index + 1}`,
    });
    return message;
  });
});

describe('GET /threads/{id}/messages', () => {
  async function listSequencePages(query) {
    const pages = [];
    let cursor;
    do {
      const {body} = await requestMessages(thread, thread.client, {
        ...query,
        cursor,
        limit: 2,
      });
      pages.push(body.items.map(({sequence}) => sequence));
      cursor = body.nextCursor;
    } while (cursor);
    return pages;
  }

  it('pages newest first', async () => {
    expect(await listSequencePages()).toEqual([[5, 4], [3, 2], [1]]);
  });

  it('pages oldest first with after', async () => {
    expect(await listSequencePages({after: sentMessages[1].id})).toEqual([
      [3, 4],
      [5],
    ]);
  });

  it('pages newest first with before', async () => {
    expect(await listSequencePages({before: sentMessages[3].id})).toEqual([
      [3, 2],
      [1],
    ]);
  });

  it('rejects after together with before', async () => {
    const {body} = await requestMessages(thread, thread.client, {
      after: sentMessages[0].id,
      before: sentMessages[3].id,
    });

    expect(body.error.code).toBe('invalid_input');
  });

  it('returns 404 when after is a message of another thread', async () => {
    const otherThread = await createTestThread({client: thread.client});

    const {status} = await requestMessages(otherThread, thread.client, {
      after: sentMessages[0].id,
    });

    expect(status).toBe(404);
  });

  it('returns 404 to a non-member', async () => {
    const {status} = await requestMessages(thread, await createTestUser());

    expect(status).toBe(404);
  });
});

describe('message:read', () => {
  async function getUnreadMessageCount() {
    const {body} = await sendRequest('GET', '/me/unread-counts', {
      user: thread.client,
    });
    return body.chats;
  }

  it('marks messages up to messageId and emits a receipt to the sender', async () => {
    const receipt = waitForEvent(senderSocket, 'message:read');

    await markTestMessageRead(
      await connectSocket(thread.client),
      sentMessages[2],
    );

    expect(await receipt).toMatchObject({
      threadId: thread.id,
      messageId: sentMessages[2].id,
      sequence: 3,
      readerId: thread.client.id,
    });
    expect(await getUnreadMessageCount()).toBe(2);
  });

  it("does not mark the caller's own messages", async () => {
    await markTestMessageRead(senderSocket, sentMessages[4]);

    expect(await getUnreadMessageCount()).toBe(5);
  });

  it('rejects a non-member', async () => {
    const {error} = await markTestMessageRead(
      await connectSocket(await createTestUser()),
      sentMessages[4],
    );

    expect(error.code).toBe('not_found');
    expect(await getUnreadMessageCount()).toBe(5);
  });
});

describe('message pushes', () => {
  async function collectPushes() {
    await registerPushToken(thread.client);
    await runJobsAfter(3 * SECOND_MS);
    return testServer.outbox.listEntries();
  }

  it('pushes the last message of a burst once, with no Activity row', async () => {
    await collectPushes();
    await runJobsAfter(120 * SECOND_MS);

    expect(testServer.outbox.listEntries()).toEqual([
      {
        channel: 'push',
        recipient: thread.client.id,
        title: 'Nora Lind',
        body: 'Message 5',
      },
    ]);
    expect(await listActivity(thread.client)).toEqual([]);
  });

  it('skips a message that was read', async () => {
    await markTestMessageRead(
      await connectSocket(thread.client),
      sentMessages[4],
    );

    expect(await collectPushes()).toEqual([]);
  });

  it('skips a sender who has since been blocked', async () => {
    await createTestUserBlock({blocker: thread.client, blocked: thread.owner});

    expect(await collectPushes()).toEqual([]);
  });

  it('skips a recipient who switched messages off', async () => {
    await sendRequest('PATCH', '/me/notification-settings', {
      user: thread.client,
      body: {messages: false},
    });

    expect(await collectPushes()).toEqual([]);
  });

  it('lists the latest unread message for background fetch until it is acknowledged', async () => {
    const user = thread.client;
    const notificationId = sentMessages[4].id;

    const items = await fetchAllItems(user, '/notifications/undelivered');
    await sendRequest('POST', '/notifications/acknowledge', {
      user,
      body: {notificationIds: [notificationId]},
    });

    expect(items).toMatchObject([
      {
        body: 'Message 5',
        data: {notificationId, link: `preen://threads/${thread.id}`},
      },
    ]);
    expect(await fetchAllItems(user, '/notifications/undelivered')).toEqual([]);
  });
});
