import {fetchAppointment} from '../factories/appointments.js';
import {createUpcomingScenario} from '../factories/scenarios.js';
import {fetchUser} from '../factories/users.js';
import {launchSettings} from '../steps/settings.js';
import {signInWithCode} from '../steps/signIn.js';
import {expect, LOGINS, test} from '../support/fixtures.js';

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
  expect(await fetchAppointment(server, client, appointment)).toMatchObject({
    status: 'cancelled',
  });
});

test("signing out revokes the token and clears the phone's storage", async ({
  phone,
  page,
  server,
}) => {
  const profileRequest = page.waitForRequest(`${server.url}/me`);
  await launchSettings(phone, LOGINS.client);
  const {authorization} = (await profileRequest).headers();
  await expect.poll(() => phone.readStorage()).toContain('Maya Reed');

  await phone.tapButton('Sign out');
  await phone.expectText('Sign out?');
  await phone.tapButton('Sign out');
  await phone.expectButton('Send me a code');

  await expect
    .poll(() => fetch(`${server.url}/me`, {headers: {authorization}}))
    .toHaveProperty('status', 401);
  await expect.poll(() => phone.readStorage()).not.toContain('Maya Reed');
});

test('a client becomes a professional and switches back', async ({
  phone,
  server,
}) => {
  const login = LOGINS.client;
  const fetchRole = async () => (await fetchUser(server, login)).role;
  await launchSettings(phone, login);

  await phone.tapButton(/^List your business/);
  await phone.tapButton('Get started');
  await phone.expectText('About your business');
  expect(await fetchRole()).toBe('pro');

  await phone.tapButton('Close set-up');
  await phone.tapButton('Switch to a client account');
  await phone.tapButton('Switch');
  await phone.expectText('You now have a client account');
  expect(await fetchRole()).toBe('client');
});
