import {createAppointment} from '../factories/appointments.js';
import {createBookableBusiness} from '../factories/businesses.js';
import {sendMessages} from '../factories/messages.js';
import {createUpcomingScenario} from '../factories/scenarios.js';
import {blockUser, createUser} from '../factories/users.js';
import {openBookingDetails} from '../steps/booking.js';
import {attachPhoto, submitMessage} from '../steps/chat.js';
import {isUploadUrl} from '../steps/media.js';
import {LOGINS, test} from '../support/fixtures.js';
import {LONG_SERVICE_NAME, LONG_USER_NAME} from '../support/testData.js';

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

  await page.route(isUploadUrl, route => route.abort());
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
  const client = await createUser(server, {displayName: LONG_USER_NAME});
  const {owner, service} = await createBookableBusiness(server, {
    service: {name: LONG_SERVICE_NAME},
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
  await phone.expectButton(/^Go to latest message/);
  await capturer.captureScreen('chat-thread-long');

  await blockUser(server, owner, client);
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
  const {client, owner, appointment} = await createUpcomingScenario(
    server,
    '14:00',
  );
  await blockUser(server, owner, client);
  await openBookingDetails(phone, client, appointment);
  await phone.expectText('Need another time?');
  await capturer.captureScreen('booking-details-starts-soon');

  await phone.tapButton('Message');
  await phone.expectText("You can't message this account");
  await capturer.captureScreen('chat-thread-unavailable');
});
