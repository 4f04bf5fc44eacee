import {fetchDemoBusinessLink} from '../steps/provider.js';
import {expect, LOGINS, test} from '../support/fixtures.js';

test('the tabs stay pinned while reviews page and when a shorter tab is selected', async ({
  phone,
  page,
  server,
}) => {
  const link = await fetchDemoBusinessLink(server);
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));
  const getTabBounds = () =>
    page.getByRole('tab', {name: 'Team'}).boundingBox();
  await phone.launchApp({login: LOGINS.client, link: `${link}?tab=reviews`});
  await phone.findText('Verified visit').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(requestUrls).toContainEqual(
      expect.stringContaining('/reviews?cursor='),
    );
  }).toPass();
  const pinnedBounds = await getTabBounds();
  await phone.tapTab('Team');

  await expect(phone.findButton('Book with Nora Lind')).toBeInViewport();
  expect(pinnedBounds.y).toBeGreaterThan(0);
  await expect.poll(getTabBounds).toMatchObject({y: pinnedBounds.y});
});
