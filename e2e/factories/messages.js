import {randomUUID} from 'node:crypto';

import {io} from 'socket.io-client';

/** Sends each of `texts` from the user `sender` to the user `recipient`, and resolves to their thread. */
export async function sendMessages(server, {sender, recipient, texts}) {
  const thread = await server.sendRequest('POST', '/threads', {
    login: sender.login,
    body: {userId: recipient.id},
  });
  const socket = io(server.url, {
    auth: {token: await server.getToken(sender.login)},
    transports: ['websocket'],
    forceNew: true,
  });
  for (const text of texts) {
    await socket.emitWithAck('message:send', {
      id: randomUUID(),
      threadId: thread.id,
      text,
    });
  }
  socket.disconnect();
  return thread;
}
