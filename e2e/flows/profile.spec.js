import {createUser} from '../support/factories.js';
import {createPost} from '../support/feed.js';
import {expect, LOGINS, test} from '../support/fixtures.js';
import {chooseFromLibrary, downloadPhotos} from '../support/newPost.js';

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

  await expect(phone.findButton('1 Follower')).toBeVisible();
  await phone.tapButton('Back');
  await phone.tapTab('Profile');
  await phone.tapButton('1 Following');
  await expect(phone.findButton('Following Rosa Vale')).toBeVisible();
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

  await expect(phone.findButton('Photo: Soft waves')).toBeVisible();
});

test('a user edits their profile', async ({phone, server}) => {
  const {login} = await createUser(server);
  await phone.launchApp({login});
  await phone.tapTab('Profile');
  await phone.tapButton('Edit profile');

  await chooseFromLibrary(
    phone,
    'Add a photo',
    await downloadPhotos(server, 1),
  );
  await phone.expectText('Change photo');
  await phone.fillField('Name', 'Kim Park');
  await phone.fillField('Handle', '@Kim_Park');
  await phone.fillField('Bio', 'Always growing out a fringe');
  await phone.fillField('Phone number (optional)', '(212) 555-0188');
  await phone.tapButton('Save');

  await expect(
    phone.page.getByRole('heading', {name: '@kim_park'}),
  ).toBeVisible();
  expect(await server.sendRequest('GET', '/me', {login})).toMatchObject({
    displayName: 'Kim Park',
    bio: 'Always growing out a fringe',
    phone: '+12125550188',
    avatarUrl: expect.any(String),
  });
});

test('clearing the bio keeps the avatar', async ({phone, server}) => {
  const login = LOGINS.client;
  const {avatarUrl} = await server.sendRequest('GET', '/me', {login});
  await phone.launchApp({login});
  await phone.tapTab('Profile');
  await phone.tapButton('Edit profile');

  await phone.fillField('Bio', '');
  await phone.tapButton('Save');

  await phone.expectText('Profile updated');
  expect(await server.sendRequest('GET', '/me', {login})).toMatchObject({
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
