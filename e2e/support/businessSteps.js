export const BUSINESS_SETTINGS_LINK = 'preen://business-settings';
export const TEAM_INVITES_LINK = 'preen://team-invites';

/** Taps the radio button, checkbox or switch called `name`. */
export function tapControl(phone, role, name) {
  return phone.page.getByRole(role, {name, exact: true}).click();
}

/** Opens the time picker of the button `buttonName` and picks `time`, such as "1:30 PM". */
export async function pickTime(phone, buttonName, time) {
  await phone.tapButton(buttonName);
  for (const name of time.split(/ |(?=:)/)) {
    await tapControl(phone, 'radio', name);
  }
  await phone.tapButton(`Set to ${time}`);
}

export async function fillBusinessDetails(phone, {name, address}) {
  await phone.fillField('Business name', name);
  await tapControl(phone, 'checkbox', 'Nails');
  await phone.fillField('Business phone', '(718) 555-0123');
  await phone.fillField('Address', address);
}

export function inviteUser(server, {owner, business, user}) {
  return server.sendRequest('POST', `/businesses/${business.id}/team-members`, {
    login: owner.login,
    body: {handle: user.handle},
  });
}

/** Starts Stripe's onboarding from the open Payouts sheet, and leaves it unfinished. */
export async function startPayoutOnboarding(phone) {
  const [stripePage] = await Promise.all([
    phone.page.waitForEvent('popup'),
    phone.page.waitForResponse('**/payout-status/refresh'),
    phone.tapButton('Continue with Stripe'),
  ]);
  await stripePage.close();
  await phone.expectText('Not ready for deposits yet');
}

export function completePayoutOnboarding(server, business) {
  return server.sendRequest(
    'POST',
    `/dev/businesses/${business.id}/complete-onboarding`,
  );
}
