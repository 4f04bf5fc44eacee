import {createBookableBusiness} from '../factories/businesses.js';
import {
  createCompletedScenario,
  createUpcomingScenario,
} from '../factories/scenarios.js';
import {BUSINESS_PATH_PATTERN} from '../steps/business.js';
import {fetchDemoBusinessLink} from '../steps/provider.js';
import {LOGINS, test} from '../support/fixtures.js';
import {LONG_BUSINESS_NAME, LONG_SERVICE_NAME} from '../support/testData.js';

test('Provider for a client', async ({phone, server, capturer}) => {
  const link = await fetchDemoBusinessLink(server);
  await capturer.captureQueryStates('provider', {
    pathPattern: BUSINESS_PATH_PATTERN,
    openScreen: () => phone.launchApp({login: LOGINS.client, link}),
  });
  await phone.expectText('verified reviews');
  await capturer.captureScreen('provider-full');

  await capturer.captureOfflineScreen('provider-cached');

  for (const tabName of ['Looks', 'Team', 'About']) {
    await phone.tapTab(tabName);
    await capturer.captureScreen(`provider-${tabName.toLowerCase()}`);
  }
  await phone.findButton('Report this provider').scrollIntoViewIfNeeded();
  await capturer.captureScreen('provider-contact');

  await capturer.captureQueryStates('provider-reviews', {
    pathPattern: /\/reviews$/,
    openScreen: () => phone.tapTab('Reviews'),
  });
  await phone.expectText('Verified visit');
  await capturer.captureScreen('provider-reviews-full');

  await phone.tapFirstButton(/^Options for/);
  await capturer.captureScreen('review-menu-sheet');
  await phone.tapButton('Report review');
  await capturer.captureScreen('report-reason');
  await phone.tapButton(/^Spam/);
  await capturer.captureScreen('report-details');
  await phone.tapButton('Send report');
  await phone.expectText('Thanks for telling us');
  await capturer.captureScreen('report-result');
});

test("A provider's looks", async ({phone, server, capturer}) => {
  const link = `${await fetchDemoBusinessLink(server)}?tab=looks`;
  await capturer.captureQueryStates('provider-looks', {
    pathPattern: /^\/businesses\/.+\/posts$/,
    async openScreen() {
      await phone.launchApp({login: LOGINS.client, link});
      await phone.expectText('verified reviews');
    },
  });
});

test('Provider for its owner', async ({phone, server, capturer}) => {
  const link = await fetchDemoBusinessLink(server);
  await phone.launchApp({login: LOGINS.owner, link: `${link}?tab=reviews`});
  await phone.expectText('Verified visit');
  await capturer.captureScreen('provider-owner');

  await phone.tapFirstButton(/^Reply to/);
  await capturer.captureScreen('review-reply-sheet');
});

test('Provider that is new, unlisted or closed', async ({
  phone,
  server,
  capturer,
}) => {
  const {owner, business, service} = await createBookableBusiness(server, {
    business: {
      name: LONG_BUSINESS_NAME,
      categories: ['nails', 'makeup', 'massage_spa'],
    },
    service: {name: LONG_SERVICE_NAME, priceCents: 129_950},
  });
  const {login} = owner;
  const link = `preen://businesses/${business.id}`;
  await phone.launchApp({login: LOGINS.client, link});
  await phone.expectText('on Preen');
  await capturer.captureScreen('provider-long-name');
  for (const tabName of ['looks', 'reviews']) {
    await phone.tapTab(tabName);
    await phone.expectText(`No ${tabName} yet`);
    await capturer.captureScreen(`provider-${tabName}-empty`);
  }

  await server.sendRequest('PATCH', `/services/${service.id}`, {
    login,
    body: {active: false},
  });
  await phone.launchApp({login: LOGINS.client, link});
  await phone.expectText('No services yet');
  await capturer.captureScreen('provider-unlisted');
  await phone.launchApp({login, link});
  await phone.expectText("Clients can't book you yet");
  await capturer.captureScreen('provider-unlisted-owner');

  await server.sendRequest('DELETE', '/me', {login});
  await phone.launchApp({login: LOGINS.client, link});
  await phone.expectText('no longer on Preen');
  await capturer.captureScreen('provider-closed');
});

test('Write a review', async ({phone, server, capturer}) => {
  const {client, appointment} = await createCompletedScenario(server);
  await capturer.captureQueryStates('write-review', {
    pathPattern: /^\/bookings\/[^/]+$/,
    openScreen: () =>
      phone.launchApp({
        login: client.login,
        link: `preen://bookings/${appointment.id}/review`,
      }),
  });
  await phone.expectText('How was your visit?');
  await capturer.captureScreen('write-review-empty');

  await phone.tapButton('Post review');
  await capturer.captureScreen('write-review-invalid');

  await phone.selectOptions('4 stars');
  await phone.fillField(
    'Comment (optional)',
    'Rosa listened, and the cut has grown out beautifully.',
  );
  await capturer.captureScreen('write-review-full');

  await phone.tapButton('Post review');
  await phone.expectText('Thanks for your review');
  await capturer.captureScreen('write-review-result');
});

test('Write a review before the appointment', async ({
  phone,
  server,
  capturer,
}) => {
  const {client, appointment} = await createUpcomingScenario(server);
  await phone.launchApp({
    login: client.login,
    link: `preen://bookings/${appointment.id}/review`,
  });
  await phone.expectText('Nothing to review');
  await capturer.captureScreen('write-review-unavailable');
});
