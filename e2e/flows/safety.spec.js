import {createBookableBusiness} from '../factories/businesses.js';
import {fetchDemoBusinessLink} from '../steps/provider.js';
import {expect, LOGINS, test} from '../support/fixtures.js';

test("blocking an owner removes their business's Message button until they are unblocked", async ({
  phone,
  server,
}) => {
  const {business} = await createBookableBusiness(server);
  await phone.launchApp({
    login: LOGINS.client,
    link: `preen://businesses/${business.id}?tab=team`,
  });

  await phone.tapButton(/^Rosa Vale/);
  await phone.tapButton('More options');
  await phone.tapButton(/^Block/);
  await phone.expectText('Block Rosa Vale?');
  await phone.tapButton('Block');
  await phone.expectText('Rosa Vale is blocked');
  await phone.tapButton('Back');
  await phone.expectButton('Book with Rosa Vale');
  await expect(phone.findButton('Message')).toBeHidden();

  await phone.openLink('preen://settings');
  await phone.tapButton('Blocked accounts');
  await phone.tapButton('Unblock Rosa Vale');
  await phone.tapButton('Unblock');
  await phone.expectText("You haven't blocked anyone");

  await phone.openLink(`preen://businesses/${business.id}`);
  await phone.expectButton('Message');
});

test('a client reports a review', async ({phone, page, server}) => {
  const link = await fetchDemoBusinessLink(server);
  await phone.launchApp({login: LOGINS.client, link: `${link}?tab=reviews`});

  await phone.tapFirstButton(/^Options for the review/);
  await phone.tapButton('Report review');
  await phone.tapButton(/^Spam or a scam/);
  await phone.fillField('Details (optional)', 'An advert.');
  const reportResponse = page.waitForResponse(`${server.url}/reports`);
  await phone.tapButton('Send report');

  await phone.expectText('Thanks for telling us');
  expect(await (await reportResponse).json()).toMatchObject({
    subjectType: 'review',
    reason: 'spam',
    details: 'An advert.',
  });
});
