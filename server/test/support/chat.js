import {randomUUID} from 'node:crypto';

import {createTestService, createTestUser} from './factories.js';
import {sendRequest} from './requests.js';

/** A thread between a `client` and the `owner` of a business, which offers `service`. */
export async function createTestThread({client} = {}) {
  const clientUser = client ?? (await createTestUser());
  const service = await createTestService();
  const {owner} = service.business;
  const {body} = await sendRequest('POST', '/threads', {
    user: clientUser,
    body: {userId: owner.id},
  });
  return {id: body.id, client: clientUser, owner, service};
}

/** Resolves to the acknowledgement, `{message}` or `{error}`. */
export function sendTestMessage(socket, thread, fields) {
  return socket.emitWithAck('message:send', {
    id: randomUUID(),
    threadId: thread.id,
    text: 'Hello',
    ...fields,
  });
}

export function markTestMessageRead(socket, message) {
  return socket.emitWithAck('message:read', {
    threadId: message.threadId,
    messageId: message.id,
  });
}

export function requestMessages(thread, user, query) {
  return sendRequest('GET', `/threads/${thread.id}/messages`, {user, query});
}
