import {expect, LOGINS, test} from '../support/fixtures.js';
import {signInWithCode} from '../support/signIn.js';
import {
  createUpcomingScenario,
  launchSettings,
} from '../support/trustScenarios.js';

async function deleteAccount(phone, login) {
  await launchSettings(phone, login);
  await phone.tapButton('Delete account');
  await phone.expectText('1 upcoming appointment will be cancelled.');
  await phone.tapButton('Delete my account');
  await phone.tapButton('Delete for good');
  await phone.expectText('Your account has been deleted');
}

test('a client who deletes their account signs in as a new user', async ({
  phone,
  server,
}) => {
  const {client} = await createUpcomingScenario(server);

  await deleteAccount(phone, client.login);

  await signInWithCode(phone, client.login);
  await phone.expectText('How will you use Preen?');
});

test("an owner's deletion closes the business and cancels its appointments", async ({
  phone,
  server,
}) => {
  const {owner, business, client, appointment} =
    await createUpcomingScenario(server);
  const {login} = client;

  await deleteAccount(phone, owner.login);

  await phone.launchApp({login, link: `preen://businesses/${business.id}`});
  await phone.expectText('This provider is no longer on Preen.');
  expect(
    await server.sendRequest('GET', `/bookings/${appointment.id}`, {login}),
  ).toMatchObject({status: 'cancelled'});
});

test("signing out revokes the token and clears the phone's storage", async ({
  phone,
  page,
  server,
}) => {
  const profileRequest = page.waitForRequest(`${server.url}/me`);
  await launchSettings(phone, LOGINS.client);
  const {authorization} = (await profileRequest).headers();
  const readStorage = async () =>
    JSON.stringify(await page.context().storageState({indexedDB: true}));
  await expect.poll(readStorage).toContain('Maya Reed');

  await phone.tapButton('Sign out');
  await phone.expectText('Sign out?');
  await phone.tapButton('Sign out');
  await expect(phone.findButton('Send me a code')).toBeVisible();

  const {status} = await fetch(`${server.url}/me`, {headers: {authorization}});
  expect(status).toBe(401);
  await expect.poll(readStorage).not.toContain('Maya Reed');
});

test('a client becomes a professional and switches back', async ({
  phone,
  server,
}) => {
  const login = LOGINS.client;
  const getRole = async () =>
    (await server.sendRequest('GET', '/me', {login})).role;
  await launchSettings(phone, login);

  await phone.tapButton(/^List your business/);
  await phone.tapButton('Get started');
  await phone.expectText('About your business');
  expect(await getRole()).toBe('pro');

  await phone.tapButton('Close set-up');
  await phone.tapButton('Switch to a client account');
  await phone.tapButton('Switch');
  await phone.expectText('You now have a client account');
  expect(await getRole()).toBe('client');
});
