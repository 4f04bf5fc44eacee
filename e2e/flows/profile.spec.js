import {createPost} from '../factories/posts.js';
import {createUser, fetchUser} from '../factories/users.js';
import {chooseDemoPhotos} from '../steps/media.js';
import {expect, LOGINS, test} from '../support/fixtures.js';

/** Signs in a new user on the profile of Rosa Vale, who has one post. */
async function openOtherProfile(phone) {
  const viewer = await createUser(phone.server);
  const {id, login} = await createUser(phone.server, {
    displayName: 'Rosa Vale',
  });
  await createPost(phone.server, {login, caption: 'Soft waves'});
  await phone.launchApp({login: viewer.login, link: `preen://users/${id}`});
}

test('following a user updates both counts and the list', async ({phone}) => {
  await openOtherProfile(phone);

  await phone.tapButton('Follow Rosa Vale');

  await phone.expectButton('1 Follower');
  await phone.tapButton('Back');
  await phone.tapTab('Profile');
  await phone.tapButton('1 Following');
  await phone.expectButton('Following Rosa Vale');
});

test('unblocking a user shows their posts again', async ({phone}) => {
  await openOtherProfile(phone);
  await phone.tapButton('More options');
  await phone.tapButton('Block account');
  await phone.tapButton('Block');
  await phone.expectText('You blocked Rosa');

  await phone.tapButton('Unblock');
  await phone.expectText('Unblock Rosa Vale?');
  await phone.tapButton('Unblock');

  await phone.expectButton('Photo: Soft waves');
});

test('a user edits their profile', async ({phone, server}) => {
  const {login} = await createUser(server);
  await phone.launchApp({login});
  await phone.tapTab('Profile');
  await phone.tapButton('Edit profile');

  await chooseDemoPhotos(phone, 'Add a photo');
  await phone.expectText('Change photo');
  await phone.fillField('Name', 'Kim Park');
  await phone.fillField('Handle', '@Kim_Park');
  await phone.fillField('Bio', 'Always growing out a fringe');
  await phone.fillField('Phone number (optional)', '(212) 555-0188');
  await phone.tapButton('Save');

  await expect(
    phone.page.getByRole('heading', {name: '@kim_park'}),
  ).toBeVisible();
  expect(await fetchUser(server, login)).toMatchObject({
    displayName: 'Kim Park',
    bio: 'Always growing out a fringe',
    phone: '+12125550188',
    avatarUrl: expect.any(String),
  });
});

test('clearing the bio keeps the avatar', async ({phone, server}) => {
  const login = LOGINS.client;
  const {avatarUrl} = await fetchUser(server, login);
  await phone.launchApp({login});
  await phone.tapTab('Profile');
  await phone.tapButton('Edit profile');

  await phone.fillField('Bio', '');
  await phone.tapButton('Save');

  await phone.expectText('Profile updated');
  expect(await fetchUser(server, login)).toMatchObject({
    bio: null,
    avatarUrl,
  });
});

test('a user removes their own tag', async ({phone, server}) => {
  const {login, handle} = await createUser(server);
  await createPost(server, {
    login: LOGINS.owner,
    caption: 'Soft waves',
    taggedHandles: [handle],
  });
  await phone.launchApp({login});
  await phone.tapTab('Profile');
  await phone.tapTab('Tagged');
  await phone.tapButton('Photo: Soft waves');

  await phone.tapButton('Post options');
  await phone.tapButton('Remove my tag');
  await phone.tapButton('Remove tag');
  await phone.tapButton('Back');

  await phone.expectText('No tagged looks yet');
});
