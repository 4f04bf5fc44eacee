import {blockUser, createUser} from '../factories/users.js';
import {launchSettings} from '../steps/settings.js';
import {LOGINS, test} from '../support/fixtures.js';
import {LONG_USER_NAME} from '../support/testData.js';

test('Settings for a client', async ({phone, capturer}) => {
  await launchSettings(phone, LOGINS.client);
  await capturer.captureScreen('settings-full');
  await capturer.captureOfflineScreen('settings-offline');

  await phone.tapButton(/^List your business/);
  await capturer.captureScreen('settings-role-sheet');
  await phone.tapButton('Close');

  await phone.findText('GeoNames').scrollIntoViewIfNeeded();
  await capturer.captureScreen('settings-end');

  await capturer.captureQueryStates('delete-account', {
    pathPattern: /deletion-preview$/,
    openScreen: () => phone.tapButton('Delete account'),
  });
  await phone.expectText('Before you go');
  await capturer.captureScreen('delete-account-full');
  await phone.tapButton('Delete my account');
  await capturer.captureScreen('delete-account-sheet');
});

for (const [role, login] of [
  ['owner', LOGINS.owner],
  ['team-member', LOGINS.teamMember],
]) {
  test(`Settings for the ${role}`, async ({phone, capturer}) => {
    await launchSettings(phone, login);
    await capturer.captureScreen(`settings-${role}`);

    await phone.tapButton('Delete account');
    await phone.expectText('Before you go');
    await capturer.captureScreen(`delete-account-${role}`);
  });
}

test('Blocking as an owner', async ({phone, server, capturer}) => {
  const {id} = await createUser(server, {displayName: LONG_USER_NAME});
  await phone.launchApp({login: LOGINS.owner, link: `preen://users/${id}`});

  await phone.tapButton('More options');
  await phone.tapButton('Block account');
  await capturer.captureScreen('block-user-sheet');
});

test('Blocked accounts', async ({phone, server, capturer}) => {
  const displayNames = ['Kim Lee', LONG_USER_NAME];
  for (const displayName of displayNames) {
    const user = await createUser(server, {displayName});
    await blockUser(server, {login: LOGINS.client}, user);
  }
  await launchSettings(phone, LOGINS.client);
  await capturer.captureQueryStates('blocked-users', {
    pathPattern: /^\/user-blocks$/,
    openScreen: () => phone.tapButton('Blocked accounts'),
  });
  await phone.expectText('Kim Lee');
  await capturer.captureScreen('blocked-users-full');

  await phone.tapButton(`Unblock ${LONG_USER_NAME}`);
  await capturer.captureScreen('unblock-sheet');
  await phone.tapButton('Unblock');
  await phone.tapButton('Unblock Kim Lee');
  await phone.tapButton('Unblock');
  await phone.expectText("You haven't blocked anyone");
  await capturer.captureScreen('blocked-users-empty');
});
