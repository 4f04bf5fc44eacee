import {openBookingDetails} from '../support/booking.js';
import {attachPhoto, sendMessages, submitMessage} from '../support/chat.js';
import {
  createAppointment,
  createBookableBusiness,
  createUser,
} from '../support/factories.js';
import {LOGINS, test} from '../support/fixtures.js';
import {LONG_NAME} from '../support/trustScenarios.js';

test('Chats and a thread', async ({phone, page, capturer}) => {
  await capturer.captureQueryStates('chats', {
    pathPattern: /^\/threads$/,
    async openScreen() {
      await phone.launchApp({login: LOGINS.client});
      await phone.tapTab('Chats');
    },
  });
  await phone.expectText('Come with dry hair');
  await capturer.captureScreen('chats-full');

  await phone.tapButton(/^Nora Lind/);
  await submitMessage(phone, 'Perfect, see you at two');
  await phone.expectText(/^Sent /);
  await capturer.captureScreen('chat-thread-full');

  await phone.tapButton('Chat options');
  await capturer.captureScreen('chat-thread-menu');
  await phone.tapButton('Close');

  await phone.tapButton(/^Nora Lind: Come with dry hair/);
  await capturer.captureScreen('chat-message-sheet');
  await phone.tapButton('Close');

  await attachPhoto(phone);
  await phone.fillField(
    'Message',
    'Or maybe something closer to this one? I keep changing my mind.',
  );
  await capturer.captureScreen('chat-thread-draft');

  await page.route('**/media?*', route => route.abort());
  await phone.tapButton('Send');
  await phone.expectText('Tap to retry');
  await capturer.captureScreen('chat-thread-failed');

  await phone.setOffline(true);
  await phone.tapButton(/not sent$/);
  await capturer.captureScreen('chat-failed-message-sheet');
  await phone.tapButton('Delete message');
  await capturer.captureScreen('chat-thread-cached');

  await phone.fillField('Message', 'Running five minutes late');
  await phone.tapButton('Back');
  await capturer.captureScreen('chats-cached');
});

test('New, long and blocked threads', async ({phone, server, capturer}) => {
  const client = await createUser(server, {displayName: LONG_NAME});
  const {owner, service} = await createBookableBusiness(server, {
    service: {name: 'Full balayage with gloss, bond treatment and blow-dry'},
  });
  await createAppointment(server, {
    client,
    service,
    start: '2027-01-15T19:00:00Z',
  });
  const members = {sender: client, recipient: owner};
  const thread = await sendMessages(server, {...members, texts: []});
  await phone.launchApp({login: owner.login});
  await phone.tapTab('Chats');
  await phone.expectText('No chats yet');
  await capturer.captureScreen('chats-empty');

  await capturer.captureQueryStates('chat-thread', {
    pathPattern: /^\/threads\/.+/,
    openScreen: () => phone.openLink(`preen://threads/${thread.id}`),
  });
  await phone.expectText('Say hello');
  await capturer.captureScreen('chat-thread-empty');

  const texts = Array.from(
    {length: 24},
    (_, index) =>
      `Question ${index + 1}: https://example.com/${'long'.repeat(index)}`,
  );
  await sendMessages(server, {...members, texts});
  await phone.expectText('Question 24:');
  await phone.fillField('Message', 'Too long. '.repeat(402));
  await phone.findText('Question 12:').scrollIntoViewIfNeeded();
  await phone.findButton(/^Go to latest message/).waitFor();
  await capturer.captureScreen('chat-thread-long');

  await server.sendRequest('PUT', `/user-blocks/${client.id}`, {
    login: owner.login,
  });
  await submitMessage(phone, 'Please stop');
  await phone.expectText('You blocked');
  await capturer.captureScreen('chat-thread-blocked');

  await phone.tapButton('Back');
  await capturer.captureScreen('chats-long');
});

test('Message on an appointment after a user block', async ({
  phone,
  server,
  capturer,
}) => {
  const client = await createUser(server);
  const {owner, service} = await createBookableBusiness(server);
  const appointment = await createAppointment(server, {
    client,
    service,
    start: '2027-01-14T19:00:00Z',
  });
  await server.sendRequest('PUT', `/user-blocks/${client.id}`, {
    login: owner.login,
  });
  await openBookingDetails(phone, client, appointment);
  await phone.expectText('Need another time?');
  await capturer.captureScreen('booking-details-starts-soon');

  await phone.tapButton('Message');
  await phone.expectText("You can't message this account");
  await capturer.captureScreen('chat-thread-unavailable');
});
