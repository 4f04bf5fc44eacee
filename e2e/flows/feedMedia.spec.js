import {randomUUID} from 'node:crypto';

import {listFeedPosts} from '../factories/posts.js';
import {
  findPostCard,
  openFeed,
  scrollFeedBy,
  scrollToCard,
  tapCardButton,
} from '../steps/feed.js';
import {expect, test} from '../support/fixtures.js';

const POST_COUNT = 1000;
const PAGE_SIZE = 50;
const MAX_MOUNTED_POST_COUNT = 15;

function buildFeedPage(templates, startIndex) {
  const endIndex = startIndex + PAGE_SIZE;
  const items = Array.from({length: PAGE_SIZE}, (_, index) => ({
    ...templates[index % templates.length],
    id: randomUUID(),
    caption: `Look number ${startIndex + index + 1}.`,
  }));
  return {items, nextCursor: endIndex < POST_COUNT ? String(endIndex) : null};
}

/** Runs in the page. Scrolls `list` to `lastCaption`, and returns the peak number of cards. */
async function countPeakMountedPosts(list, lastCaption) {
  let peakCount = 0;
  new MutationObserver(() => {
    peakCount = Math.max(
      peakCount,
      list.querySelectorAll('[role=article]').length,
    );
  }).observe(list, {childList: true, subtree: true});
  while (!list.textContent.includes(lastCaption)) {
    list.scrollTop += 4 * list.clientHeight;
    await new Promise(requestAnimationFrame);
  }
  return peakCount;
}

async function dragBy(page, {x, y}) {
  await page.mouse.move(195, 400);
  await page.mouse.down();
  await page.mouse.move(195 + x, 400 + y, {steps: 10});
  await page.mouse.up();
}

async function pinchOutwards(page) {
  const session = await page.context().newCDPSession(page);
  for (const [index, offset] of [20, 35, 50, 65, 80, 95, 110].entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {x: 195, y: 420 - offset},
        {x: 195, y: 420 + offset},
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('scrolling 1,000 posts keeps at most 15 mounted, and loads no full-size photo', async ({
  phone,
  page,
  server,
}) => {
  test.slow();
  const templates = await listFeedPosts(server);
  const requestedUrls = [];
  page.on('request', request => requestedUrls.push(request.url()));
  await page.route(
    url => url.pathname === '/feed',
    route => {
      const cursor = new URL(route.request().url()).searchParams.get('cursor');
      return route.fulfill({json: buildFeedPage(templates, Number(cursor))});
    },
  );
  await openFeed(phone);
  await phone.expectText('Look number 1.');

  const peakCount = await page
    .getByTestId('feed')
    .evaluate(countPeakMountedPosts, `Look number ${POST_COUNT}.`);

  expect(peakCount).toBeGreaterThan(0);
  expect(peakCount).toBeLessThanOrEqual(MAX_MOUNTED_POST_COUNT);
  expect(requestedUrls.filter(url => url.endsWith('/full.jpg'))).toEqual([]);
});

test('a video plays only while its post is visible and the feed is focused', async ({
  phone,
  page,
}) => {
  const card = findPostCard(phone, 'Four sets');
  const video = page.locator('video');
  await page.emulateMedia({reducedMotion: 'no-preference'});
  await openFeed(phone);

  await scrollToCard(phone, card);
  await expect(video).toHaveJSProperty('paused', false);
  await expect(video).toHaveJSProperty('muted', true);
  await phone.tapButton('Turn sound on');
  await expect(video).toHaveJSProperty('muted', false);

  await tapCardButton(card, /^Comment/);
  await expect(video).toHaveJSProperty('paused', true);
  await expect(video).toBeHidden();
  await phone.tapButton('Back');
  await expect(video).toHaveJSProperty('paused', false);

  await scrollFeedBy(phone, 600);
  await expect(video).toHaveCount(0);
  await expect(card).toBeAttached();

  await scrollToCard(phone, card);
  await expect(video).toHaveJSProperty('muted', true);
});

test('under Reduce Motion a video plays only after a tap', async ({
  phone,
  page,
}) => {
  const video = page.locator('video');
  await openFeed(phone);
  await scrollToCard(phone, findPostCard(phone, 'Four sets'));

  await phone.tapButton('Video by June Park');

  // An autoplaying card would keep a second, paused video behind the viewer.
  await phone.expectButton('Pause video');
  await expect(video).toHaveCount(1);
  await expect(video).toHaveJSProperty('paused', false);
});

test('the viewer opens on the tapped photo, pages, and closes on a swipe down', async ({
  phone,
  page,
}) => {
  await openFeed(phone);
  await phone.findButton('Photo by Nora Lind, 2 of 3').scrollIntoViewIfNeeded();
  await phone.expectText('2 / 3');

  await phone.tapButton('Photo by Nora Lind, 2 of 3');
  await expect(page.getByRole('img', {name: 'Photo 2 of 3'})).toBeInViewport({
    ratio: 1,
  });
  await page.getByRole('img', {name: 'Photo 3 of 3'}).scrollIntoViewIfNeeded();
  await phone.expectText('3 of 3');

  await dragBy(page, {x: 0, y: 250});
  await phone.expectText('For you');
});

test('the viewer zooms on a pinch, pans, and resets on a double tap', async ({
  phone,
  page,
}) => {
  const photo = page.getByRole('img', {name: 'Photo 1 of 3'});
  const pollBounds = name =>
    expect.poll(async () => (await photo.boundingBox())[name]);
  await openFeed(phone);
  await phone.tapButton('Photo by Nora Lind, 1 of 3');
  await photo.hover();

  await pinchOutwards(page);
  await pollBounds('width').toBeGreaterThan(500);

  const {x} = await photo.boundingBox();
  await dragBy(page, {x: 100, y: 0});
  await pollBounds('x').toBeGreaterThan(x);

  await page.mouse.dblclick(195, 420);
  await pollBounds('width').toBe(390);
});
