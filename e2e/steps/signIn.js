export async function requestCode(phone, identifier) {
  await phone.fillField('E-mail or phone number', identifier);
  await phone.tapButton('Send me a code');
  await phone.expectText('Enter your code');
}

/** Signs in from Welcome, as a user does. */
export async function signInWithCode(phone, identifier) {
  await requestCode(phone, identifier);
  await phone.fillField(
    'Sign-in code',
    await phone.server.readSignInCode(identifier),
  );
}
