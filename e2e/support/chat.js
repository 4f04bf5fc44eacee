import {randomUUID} from 'node:crypto';

import {io} from 'socket.io-client';

import {LOGINS} from './fixtures.js';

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

export async function submitMessage(phone, text) {
  await phone.fillField('Message', text);
  await phone.tapButton('Send');
}

/** Attaches a demo user's avatar in the composer. */
export async function attachPhoto(phone) {
  const {avatarUrl} = await phone.server.sendRequest('GET', '/me', {
    login: LOGINS.teamMember,
  });
  const response = await fetch(avatarUrl);
  const file = {
    name: 'photo',
    mimeType: response.headers.get('Content-Type'),
    buffer: Buffer.from(await response.arrayBuffer()),
  };
  await phone.tapButton('Add a photo');
  await phone.pickFiles(file, () => phone.tapButton('Choose from library'));
  await phone.page.getByRole('img', {name: 'Photo to send'}).waitFor();
}
