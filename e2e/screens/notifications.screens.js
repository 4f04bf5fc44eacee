import {createUser, fetchUser, followUser} from '../factories/users.js';
import {LOGINS, test} from '../support/fixtures.js';
import {LONG_USER_NAME} from '../support/testData.js';

async function launchOnChats(phone, options) {
  await phone.launchApp(options);
  await phone.tapTab('Chats');
}

test('Activity and notification settings', async ({
  phone,
  server,
  capturer,
}) => {
  const follower = await createUser(server, {displayName: LONG_USER_NAME});
  const owner = await fetchUser(server, LOGINS.owner);
  await followUser(server, follower, owner);
  await launchOnChats(phone, {login: LOGINS.owner});

  await capturer.captureQueryStates('activity', {
    pathPattern: /^\/notifications$/,
    openScreen: () => phone.tapButton(/^Activity/),
  });
  await phone.expectText('New follower');
  await capturer.captureScreen('activity-full');

  await capturer.captureQueryStates('notification-settings', {
    pathPattern: /notification-settings$/,
    openScreen: () => phone.tapButton('Notification settings'),
  });
  await phone.expectText('Team invites');
  await capturer.captureScreen('notification-settings-full');
});

test('Empty Activity and denied permission', async ({
  phone,
  server,
  capturer,
}) => {
  const {login} = await createUser(server);
  await launchOnChats(phone, {login, areNotificationsAllowed: false});
  await phone.tapButton('Activity');
  await phone.expectText('Nothing here yet');
  await capturer.captureScreen('activity-empty');

  await phone.tapButton('Notification settings');
  await phone.expectText('Notifications are off');
  await phone.setOffline(true);
  await capturer.captureScreen('notification-settings-denied');
});
