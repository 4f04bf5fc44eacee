import {sendMessages} from '../factories/messages.js';
import {createUser} from '../factories/users.js';
import {attachPhoto, submitMessage} from '../steps/chat.js';
import {isUploadUrl} from '../steps/media.js';
import {expect, LOGINS, test} from '../support/fixtures.js';

async function launchInThread(phone, texts) {
  const [sender, recipient] = await Promise.all([
    createUser(phone.server, {displayName: 'Ana Ruiz'}),
    createUser(phone.server),
  ]);
  const thread = await sendMessages(phone.server, {sender, recipient, texts});
  await phone.launchApp({
    login: recipient.login,
    link: `preen://threads/${thread.id}`,
  });
  await phone.expectText(texts.at(-1));
  return {sender, recipient, thread};
}

async function expectOfflineChat(phone) {
  await phone.tapTab('Chats');
  await expect(phone.page.getByRole('alert', {name: 'Offline'})).toBeVisible();
  await phone.expectButton(/^June Park/);
  await phone.tapButton(/^Nora Lind/);
  await phone.expectText('Could we go a little cooler, like this?');
  await phone.fillField('Message', 'On my way');
  await phone.expectText('Connect to send messages');
  await expect(phone.findButton('Send')).toBeDisabled();
  await expect(phone.findButton('Add a photo')).toBeDisabled();
}

test('acceptance check 12: chats open offline with sending disabled, after a restart too', async ({
  phone,
}) => {
  await phone.launchApp({login: LOGINS.client});
  await phone.tapTab('Chats');
  await phone.tapButton(/^Nora Lind/);
  await phone.expectText('Could we go a little cooler, like this?');
  await phone.tapButton('Back');

  await phone.setOffline(true);
  await expectOfflineChat(phone);

  await phone.restartApp();
  await expectOfflineChat(phone);
});

test('two users exchange text and an image, with read marks', async ({
  phone,
  secondPhone,
}) => {
  await phone.launchApp({login: LOGINS.client});
  await secondPhone.launchApp({login: LOGINS.soloProfessional});
  await secondPhone.tapTab('Chats');
  await phone.tapTab('Chats');
  await phone.tapButton(/^June Park/);

  await attachPhoto(phone);
  await submitMessage(phone, 'This shade?');
  await phone.expectText(/^Sent 10:/);
  await secondPhone.tapButton(/^Maya Reed, 1 unread, This shade\?/);

  const image = secondPhone
    .findButton(/^Maya Reed: Photo, This shade\?/)
    .locator('img');
  await expect
    .poll(() => image.evaluate(element => element.naturalWidth))
    .toBeGreaterThan(0);
  await phone.expectText(/^Read 10:/);

  await submitMessage(secondPhone, 'I have it in stock');
  await phone.expectText('I have it in stock');
  await expect(secondPhone.findText(/^(Sent|Sending)/)).toBeHidden();
  await secondPhone.expectText(/^Read 10:/);
});

test('messages sent during a disconnection arrive once and in order', async ({
  phone,
  page,
  server,
}) => {
  const members = await launchInThread(phone, ['First']);
  await expect
    .poll(() =>
      server.sendRequest('GET', '/me/unread-counts', {
        login: members.recipient.login,
      }),
    )
    .toMatchObject({chats: 0});
  await phone.setOffline(true);
  await sendMessages(server, {...members, texts: ['Second', 'Third']});

  await phone.setOffline(false);

  await expect(page.getByRole('button', {name: /^Ana Ruiz:/})).toHaveText([
    'Third',
    'Second',
    'First',
  ]);
});

test('a draft and a failed message survive a restart', async ({
  phone,
  page,
}) => {
  await launchInThread(phone, ['Send me a photo']);
  await page.route(isUploadUrl, route => route.abort());
  await attachPhoto(phone);
  await phone.tapButton('Send');
  await phone.expectText('Tap to retry');
  await phone.fillField('Message', 'Did you get');

  await phone.restartApp();
  await phone.tapTab('Chats');
  await phone.tapButton(/^Ana Ruiz, Not sent: Photo/);
  await expect(page.getByRole('textbox', {name: 'Message'})).toHaveValue(
    'Did you get',
  );
  await phone.expectText('Tap to retry');
  await page.unroute(isUploadUrl);
  await phone.tapButton('You: Photo, not sent');

  await phone.expectText(/^Sent 10:/);
});

test('older messages load on scroll without moving the list', async ({
  phone,
  page,
}) => {
  const texts = Array.from({length: 70}, (_, index) => `Message ${index + 1}.`);
  let releaseResponse;
  const release = new Promise(resolve => {
    releaseResponse = resolve;
  });
  await page.route(/messages\?before=/, route =>
    release.then(() => route.continue()),
  );
  await launchInThread(phone, texts);
  const oldestLoadedMessage = phone.findText('Message 21.');
  await oldestLoadedMessage.scrollIntoViewIfNeeded();
  const expectedBox = await oldestLoadedMessage.boundingBox();

  releaseResponse();

  await phone.expectText('Message 1.');
  await expect
    .poll(() => oldestLoadedMessage.boundingBox())
    .toEqual(expectedBox);
});

test('blocking replaces the composer until the user unblocks', async ({
  phone,
  page,
}) => {
  await launchInThread(phone, ['Hello']);

  await phone.tapButton('Chat options');
  await phone.tapButton('Block');
  await page
    .getByRole('dialog', {name: 'Block Ana Ruiz?'})
    .getByRole('button', {name: 'Block'})
    .click();
  await phone.expectText('You blocked Ana.');
  await expect(phone.findButton('Send')).toBeHidden();

  await phone.tapButton('Unblock');
  await phone.tapSheetButton('Unblock');
  await phone.expectButton('Send');
});
