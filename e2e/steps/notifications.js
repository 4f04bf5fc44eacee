/** Resolves to the simulated system's `{displayedPushes, scheduledPushes}`. */
export function readNotificationCenter(phone) {
  return phone.page.evaluate(() => ({
    displayedPushes: [],
    scheduledPushes: [],
    ...JSON.parse(localStorage.getItem('notificationCenter')),
  }));
}

export function findPushBanner(phone, title) {
  return phone.page.locator(`.notification-banner[data-title="${title}"]`);
}

/** Resolves once the server has stored the phone's push token. */
export function waitForPushRegistration(phone) {
  return phone.page.waitForResponse(
    response =>
      response.url().endsWith('/me/push-token') &&
      response.request().method() === 'PUT',
  );
}
