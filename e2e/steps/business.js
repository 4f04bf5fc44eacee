export const BUSINESS_SETTINGS_LINK = 'preen://business-settings';
export const TEAM_INVITES_LINK = 'preen://team-invites';
export const BUSINESS_PATH_PATTERN = /^\/businesses\/[^/]+$/;

export function launchBusinessSettings(phone, login) {
  return phone.launchApp({login, link: BUSINESS_SETTINGS_LINK});
}

export async function openTeam(phone, login) {
  await launchBusinessSettings(phone, login);
  await phone.tapButton(/^Team/);
}

/** Opens the time picker of the button `buttonName` and picks `time`, such as "1:30 PM". */
export async function pickTime(phone, buttonName, time) {
  await phone.tapButton(buttonName);
  await phone.selectOptions(...time.split(/ |(?=:)/));
  await phone.tapButton(`Set to ${time}`);
}

export async function fillBusinessDetails(phone, {name, address}) {
  await phone.fillField('Business name', name);
  await phone.toggleCheckbox('Nails');
  await phone.fillField('Business phone', '(718) 555-0123');
  await phone.fillField('Address', address);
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
