export async function launchSettings(phone, login) {
  await phone.launchApp({login, link: 'preen://settings'});
  await phone.expectText(`Signed in as ${login}`);
}
