import {requestCode} from '../steps/signIn.js';
import {test} from '../support/fixtures.js';

test('Welcome', async ({phone, page, capturer}) => {
  await phone.launchApp();
  await phone.expectText('See the look');
  await capturer.captureScreen('welcome-empty');

  await phone.fillField('E-mail or phone number', 'maya@');
  await phone.tapButton('Send me a code');
  await phone.expectText('Enter a full e-mail address');
  await capturer.captureScreen('welcome-invalid');

  await phone.fillField('E-mail or phone number', 'maya@example.com');
  await capturer.captureScreen('welcome-full');

  await page.route('**/auth/request', route => route.abort());
  await phone.tapButton('Send me a code');
  await phone.expectText("We can't reach Preen");
  await capturer.captureScreen('welcome-error');

  await phone.setOffline(true);
  await capturer.captureScreen('welcome-offline');
});

test('Code', async ({phone, page, capturer}) => {
  async function enterWrongCode() {
    await Promise.all([
      page.waitForResponse('**/auth/verify'),
      phone.fillField('Sign-in code', '000000'),
    ]);
    await page.getByRole('alert').waitFor();
  }

  await phone.launchApp();
  await requestCode(phone, 'zoe@example.com');
  await capturer.captureScreen('code-empty');
  await capturer.captureOfflineScreen('code-offline');

  await phone.fillField('Sign-in code', '4821');
  await capturer.captureScreen('code-full');

  await enterWrongCode();
  await capturer.captureScreen('code-wrong');

  await page.route('**/auth/verify', route => route.abort(), {times: 1});
  await phone.fillField('Sign-in code', '123 456');
  await phone.expectButton('Retry');
  await capturer.captureScreen('code-unreachable');

  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await enterWrongCode();
  }
  await phone.expectText('Too many wrong codes');
  await capturer.captureScreen('code-locked');
});

test('Role choice and profile set-up', async ({phone, capturer}) => {
  await phone.launchApp({login: 'zoe@example.com'});
  await phone.expectText('How will you use Preen?');
  await capturer.captureScreen('role-choice-full');

  await phone.tapButton('Use another account');
  await capturer.captureScreen('sign-out-sheet');
  await phone.tapButton('Stay signed in');

  await phone.tapButton(/I'm a client/);
  await capturer.captureScreen('profile-setup-empty');

  await phone.tapButton('Continue');
  await capturer.captureScreen('profile-setup-invalid');

  await phone.fillField('Your name', 'Zoë Quinn');
  await phone.expectText('is available');
  await capturer.captureScreen('profile-setup-full');
  await capturer.captureOfflineScreen('profile-setup-offline');

  await phone.tapButton('Add a photo');
  await capturer.captureScreen('photo-source-sheet');
});
