import {signInWithCode} from '../steps/signIn.js';
import {expect, LOGINS, test} from '../support/fixtures.js';

test('a new client signs up and reaches Discover', async ({phone, page}) => {
  await phone.launchApp();

  await signInWithCode(phone, 'zoe@example.com');
  await phone.tapButton(/I'm a client/);
  await phone.fillField('Your name', 'Zoë Quinn');
  await phone.expectText('@zoe_quinn is available.');
  await phone.tapButton('Continue');

  await expect(
    page.getByRole('tab', {name: 'Discover', selected: true}),
  ).toBeVisible();
});

test('a national phone number receives its code by SMS', async ({
  phone,
  server,
}) => {
  await phone.launchApp();

  await phone.fillField('E-mail or phone number', '(212) 555-0188');
  await phone.tapButton('Send me a code');
  await phone.expectText('Enter your code');

  expect(await server.listOutboxEntries('+12125550188')).toMatchObject([
    {channel: 'sms'},
  ]);
});

test('a session survives a restart', async ({phone, page}) => {
  await phone.launchApp();
  await signInWithCode(phone, LOGINS.client);
  await expect(page.getByRole('tab', {name: 'Discover'})).toBeVisible();

  await phone.restartApp();

  await expect(page.getByRole('tab', {name: 'Discover'})).toBeVisible();
});

test('a revoked session returns to Welcome', async ({phone, page, server}) => {
  const profileRequest = page.waitForRequest(`${server.url}/me`);
  await phone.launchApp({login: LOGINS.client});
  const {authorization} = (await profileRequest).headers();

  await fetch(`${server.url}/auth/session`, {
    method: 'DELETE',
    headers: {authorization},
  });

  await phone.expectButton('Send me a code');
});
