import {createUser, fetchUser, followUser} from '../factories/users.js';
import {LOGINS, test} from '../support/fixtures.js';
import {LONG_USER_NAME} from '../support/testData.js';

const LONG_PROFILE = {
  displayName: LONG_USER_NAME,
  handle: 'maximiliana_wolfeschlegelstein',
};

function waitForGrid(phone) {
  return phone.expectButton(/^(Photo|\d+ photos|Video):/);
}

test('Own profile', async ({phone, capturer}) => {
  await phone.launchApp({login: LOGINS.owner});
  await capturer.captureQueryStates('profile', {
    pathPattern: /^\/users\/.+\/posts$/,
    openScreen: () => phone.tapTab('Profile'),
  });
  await waitForGrid(phone);
  await capturer.captureScreen('profile-full');

  await capturer.captureQueryStates('follow-list', {
    pathPattern: /\/followers$/,
    openScreen: () => phone.tapButton(/Followers/),
  });
  await phone.expectButton(/^Follow /);
  await capturer.captureScreen('follow-list-full');

  await phone.tapButton('Back');
  await phone.tapButton('Edit profile');
  await capturer.captureScreen('edit-profile-full');
  await capturer.captureOfflineScreen('edit-profile-offline');

  await phone.fillField('Phone number (optional)', '555');
  await phone.tapButton('Save');
  await phone.expectText('Enter a full phone number');
  await capturer.captureScreen('edit-profile-invalid');
});

test("A team member's profile", async ({phone, capturer}) => {
  await phone.launchApp({login: LOGINS.teamMember});
  await phone.tapTab('Profile');
  await waitForGrid(phone);
  await capturer.captureScreen('profile-team-member');
});

test('A new profile', async ({phone, server, capturer}) => {
  const {login} = await createUser(server, LONG_PROFILE);
  await phone.launchApp({login});
  await phone.tapTab('Profile');
  await phone.expectText('Share your first look');
  await capturer.captureScreen('profile-empty');

  await phone.tapTab('Tagged');
  await phone.expectText('No tagged looks yet');
  await capturer.captureScreen('profile-tagged-empty');

  await phone.tapButton(/Following/);
  await phone.expectText('Not following anyone yet');
  await capturer.captureScreen('follow-list-empty');
});

test("Another user's profile", async ({phone, server, capturer}) => {
  const owner = await fetchUser(server, LOGINS.owner);
  await followUser(server, await createUser(server, LONG_PROFILE), owner);
  await phone.launchApp({login: LOGINS.client});
  await phone.tapTab('Profile');
  await waitForGrid(phone);
  await capturer.captureScreen('profile-client');

  await capturer.captureQueryStates('user-profile', {
    pathPattern: new RegExp(`^/users/${owner.id}$`),
    openScreen: () => phone.openLink(`preen://users/${owner.id}`),
  });
  await phone.expectButton('Book with Nora');
  await capturer.captureScreen('user-profile-full');

  await phone.tapButton(/Followers/);
  await phone.expectText(LONG_PROFILE.displayName);
  await capturer.captureScreen('follow-list-long-name');

  await phone.tapButton(/@maximiliana/);
  await phone.expectText('No posts yet');
  await capturer.captureScreen('user-profile-empty');

  await phone.tapButton('More options');
  await capturer.captureScreen('user-profile-menu-sheet');

  await phone.tapButton('Block account');
  await phone.tapButton('Block');
  await phone.expectButton('Unblock');
  await capturer.captureScreen('user-profile-blocked');
});
