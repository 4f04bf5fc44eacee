import {LOGINS, test} from '../support/fixtures.js';

function isThreadListUrl({pathname}) {
  return pathname === '/threads';
}

test('Recovery from a render error', async ({phone, page, capturer}) => {
  // A thread without members or messages makes its row throw.
  await page.route(isThreadListUrl, route =>
    route.fulfill({json: {items: [{id: 'malformed'}], nextCursor: null}}),
  );
  await phone.launchApp({login: LOGINS.client});
  await phone.tapTab('Chats');
  await phone.expectText('Something went wrong');
  await capturer.captureScreen('recovery-full');

  await page.unroute(isThreadListUrl);
  await phone.tapButton('Restart Preen');
  await phone.tapTab('Chats');
  await phone.expectButton(/^Nora Lind/);
});
