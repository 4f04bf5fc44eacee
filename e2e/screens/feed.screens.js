import {createBookableBusiness} from '../factories/businesses.js';
import {createComment, createPost, listFeedPosts} from '../factories/posts.js';
import {createUser} from '../factories/users.js';
import {
  findPostCard,
  openFeed,
  scrollFeedBy,
  scrollToCard,
  tapCardButton,
} from '../steps/feed.js';
import {expect, LOGINS, test} from '../support/fixtures.js';
import {
  LONG_BUSINESS_NAME,
  LONG_SERVICE_NAME,
  LONG_USER_NAME,
} from '../support/testData.js';

test('Feed', async ({phone, page, capturer}) => {
  const card = findPostCard(phone, 'Copper curls');
  await phone.launchApp({login: LOGINS.client});
  await capturer.captureQueryStates('feed', {
    pathPattern: /^\/feed$/,
    openScreen: () => phone.tapTab('Feed'),
  });
  await tapCardButton(card, /^Like/);
  await capturer.captureScreen('feed-full');

  await tapCardButton(card, 'Post options');
  await capturer.captureScreen('post-menu-sheet');
  await phone.tapButton('Remove my tag');
  await capturer.captureScreen('remove-tag-sheet');
  await phone.tapButton('Keep tag');

  await capturer.captureOfflineScreen('feed-cached');

  await scrollToCard(phone, findPostCard(phone, 'Four sets'));
  await capturer.captureScreen('feed-video-reduced-motion');
  await page.emulateMedia({reducedMotion: 'no-preference'});
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  await capturer.captureScreen('feed-video');
});

test('Feed for a new user', async ({phone, page, server, capturer}) => {
  const {login} = await createUser(server);
  await openFeed(phone, login);
  await phone.expectText('People to follow');
  await capturer.captureScreen('feed-new-user');
  await scrollFeedBy(phone, 480);
  await capturer.captureScreen('feed-suggestions');

  await page.route(
    url => url.pathname === '/feed',
    async route =>
      route.fulfill({
        response: await route.fetch(),
        json: {items: [], nextCursor: null},
      }),
  );
  await phone.selectOptions('Nails');
  await phone.expectText('No looks in Nails yet');
  await capturer.captureScreen('feed-empty-category');

  await phone.restartApp();
  await phone.tapTab('Feed');
  await phone.expectText('Your feed starts here');
  await capturer.captureScreen('feed-empty');
});

test('Post', async ({phone, server, capturer}) => {
  const {owner, service} = await createBookableBusiness(server, {
    business: {name: LONG_BUSINESS_NAME},
    service: {name: LONG_SERVICE_NAME},
  });
  const {login} = owner;
  await server.sendRequest('PATCH', '/me', {
    login,
    body: {displayName: LONG_USER_NAME},
  });
  const post = await createPost(server, {
    login,
    serviceId: service.id,
    caption: 'Three hours, two coffees and one very steady hand. '.repeat(5),
    taggedHandles: ['maya_r', 'june_park'],
  });
  const card = findPostCard(phone, 'Three hours');

  await openFeed(phone, login);
  await phone.expectText('Three hours');
  await capturer.captureScreen('feed-long-names');
  await scrollFeedBy(phone, 280);
  await capturer.captureScreen('feed-long-caption');

  await capturer.captureQueryStates('post', {
    pathPattern: /^\/posts\//,
    openScreen: () => phone.openLink(`preen://posts/${post.id}`),
  });
  await phone.expectText('0 bookings');
  await capturer.captureScreen('post-full');

  await tapCardButton(card, 'Post options');
  await phone.tapButton('Edit caption');
  await capturer.captureScreen('edit-caption-full');
  await capturer.captureOfflineScreen('edit-caption-offline');
  await phone.tapButton('Back');

  await tapCardButton(card, 'Post options');
  await phone.tapButton('Delete post');
  await capturer.captureScreen('delete-post-sheet');
  await phone.tapButton('Delete');
  await phone.expectText('Post deleted');
  await phone.openLink(`preen://posts/${post.id}`);
  await phone.expectText('No longer available');
  await capturer.captureScreen('post-missing');
});

test('Comments', async ({phone, page, server, capturer}) => {
  const [post] = await listFeedPosts(server);
  const commenter = await createUser(server, {
    displayName: LONG_USER_NAME,
    handle: 'maximiliana',
  });
  await createComment(server, {
    login: commenter.login,
    post,
    body: 'Would this hold on fine, shoulder-length hair?',
  });
  await createComment(server, {
    login: LOGINS.owner,
    post,
    body: '@maximiliana Yes! Come with day-old hair.',
  });
  const newPost = await createPost(server, {login: LOGINS.owner});

  await openFeed(phone);
  await capturer.captureQueryStates('comments', {
    pathPattern: /^\/posts\//,
    openScreen: () =>
      tapCardButton(findPostCard(phone, 'Copper curls'), /^Comment/),
  });
  await phone.expectText('Did this look');
  await capturer.captureScreen('comments-full');

  await phone.tapButton('Reply to Nora Lind');
  await page.keyboard.type('Thank you, it lasted through the whole wedding.');
  await page.route('**/comments', route => route.abort(), {times: 1});
  await phone.tapButton('Send comment');
  await phone.expectText("We can't reach Preen");
  await capturer.captureScreen('comments-reply-failed');

  await phone.tapButton('Send comment');
  await expect(page.getByRole('textbox')).toHaveValue('');
  await phone.fillField('Comment', 'So very good. '.repeat(37));
  await capturer.captureScreen('comments-too-long');

  await phone.tapButton("Options for Nora Lind's comment");
  await capturer.captureScreen('comment-menu-sheet');

  await phone.openLink(`preen://posts/${newPost.id}/comments`);
  await phone.expectText('No comments yet');
  await capturer.captureScreen('comments-empty');
});

test('Media viewer', async ({phone, page, capturer}) => {
  await openFeed(phone);
  await phone.tapButton('Photo by Nora Lind, 1 of 3');
  await phone.expectText('1 of 3');
  await capturer.captureScreen('media-viewer-full');
  await page.getByRole('img', {name: 'Photo 1 of 3'}).dblclick();
  await capturer.captureScreen('media-viewer-zoomed');
  await phone.tapButton('Close');

  await scrollToCard(phone, findPostCard(phone, 'Four sets'));
  await phone.tapButton('Video by June Park');
  await phone.tapButton('Pause video');
  await capturer.captureScreen('media-viewer-video');
});
