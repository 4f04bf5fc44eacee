import {createPost, listFeedPosts} from '../factories/posts.js';
import {
  findPostCard,
  openFeed,
  scrollToCard,
  tapCardButton,
} from '../steps/feed.js';
import {expect, LOGINS, test} from '../support/fixtures.js';

const FIRST_CAPTION = 'Copper curls';

test('acceptance check 10: a like and an unlike move the count by one and back', async ({
  phone,
  server,
}) => {
  const [{id, likeCount}] = await listFeedPosts(server);
  const login = LOGINS.client;
  const fetchPost = () => server.sendRequest('GET', `/posts/${id}`, {login});
  const card = findPostCard(phone, FIRST_CAPTION);
  const likeButton = card.getByRole('button', {name: /^(Like|Unlike),/});
  await openFeed(phone);

  await likeButton.click();
  await expect(likeButton).toHaveAccessibleName(
    `Unlike, ${likeCount + 1} likes`,
  );
  await expect
    .poll(fetchPost)
    .toMatchObject({isLiked: true, likeCount: likeCount + 1});
  // A repeated request, as from a second phone, adds no row.
  expect(await server.sendRequest('PUT', `/posts/${id}/like`, {login})).toEqual(
    {likeCount: likeCount + 1},
  );

  await likeButton.click();
  await expect(likeButton).toHaveAccessibleName(`Like, ${likeCount} likes`);
  await expect.poll(fetchPost).toMatchObject({isLiked: false, likeCount});
});

test('a double tap on Post shows as a like in the feed', async ({
  phone,
  server,
}) => {
  const [post] = await listFeedPosts(server);
  await openFeed(phone);
  await phone.expectText(FIRST_CAPTION);
  await phone.openLink(`preen://posts/${post.id}`);
  await phone.expectButton('Back');

  await phone.findButton('Photo by Nora Lind, 1 of 3').dblclick();
  await phone.tapButton('Back');

  await phone.expectText('For you');
  await phone.expectButton(`Unlike, ${post.likeCount + 1} likes`);
});

test('a client comments, and the professional replies', async ({
  phone,
  secondPhone,
  server,
}) => {
  const [post] = await listFeedPosts(server);
  await openFeed(phone);
  await tapCardButton(findPostCard(phone, FIRST_CAPTION), /^View all/);
  await phone.fillField('Comment', 'How long does it take?');
  await phone.tapButton('Send comment');
  await phone.expectButton('Reply to Maya Reed');
  await expect(phone.page.getByRole('textbox')).toHaveValue('');
  await phone.tapButton('Back');
  await phone.expectText(`View all ${post.commentCount + 1} comments`);

  await secondPhone.launchApp({
    login: LOGINS.owner,
    link: `preen://posts/${post.id}/comments`,
  });
  await secondPhone.tapButton('Reply to Maya Reed');
  await secondPhone.page.keyboard.type('About an hour.');
  await secondPhone.tapButton('Send comment');
  await secondPhone.expectText('Did this look');

  await tapCardButton(findPostCard(phone, FIRST_CAPTION), /^View all/);
  await phone.expectText('@maya_r About an hour.');
  const {items} = await server.sendRequest('GET', '/notifications', {
    login: LOGINS.client,
  });
  expect(items[0]).toMatchObject({
    type: 'comment',
    actor: {handle: 'nora_lind'},
  });
});

test("a post's author deletes another user's comment", async ({
  phone,
  server,
}) => {
  const [post] = await listFeedPosts(server);
  await openFeed(phone, LOGINS.owner);
  await tapCardButton(findPostCard(phone, FIRST_CAPTION), /^View all/);

  await phone.tapFirstButton(/^Options for/);
  await phone.tapButton('Delete comment');
  await phone.tapButton('Delete');
  await phone.tapButton('Back');

  await expect(findPostCard(phone, FIRST_CAPTION)).toContainText(
    `View all ${post.commentCount - 1} comments`,
  );
});

test('an edited caption shows in the feed, and expands', async ({phone}) => {
  const card = findPostCard(phone, FIRST_CAPTION);
  await openFeed(phone, LOGINS.owner);
  await tapCardButton(card, 'Post options');
  await phone.tapButton('Edit caption');

  await phone.fillField('Caption', `${FIRST_CAPTION}\nForty pins\nNo spray`);
  await phone.tapButton('Save');

  await expect(card).toContainText('Forty pins');
  await expect(card).not.toContainText('No spray');
  await tapCardButton(card, 'Show the whole caption');
  await expect(card).toContainText('No spray');
});

test('a newer post appears at the top, but does not move a scrolled feed', async ({
  phone,
  server,
}) => {
  async function receivePost(caption) {
    await phone.setOffline(true);
    await phone.expectText('Offline');
    await createPost(server, {login: LOGINS.owner, caption});
    await phone.setOffline(false);
  }
  const videoCard = findPostCard(phone, 'Four sets');
  const videoPost = (await listFeedPosts(server)).find(
    post => post.mediaType === 'video',
  );
  // Autoplay shows when the list has registered the scroll.
  await phone.page.emulateMedia({reducedMotion: 'no-preference'});
  await openFeed(phone);
  await phone.expectText(FIRST_CAPTION);

  await receivePost('Soft layers');
  await expect(findPostCard(phone, 'Soft layers')).toBeInViewport({ratio: 0.9});

  await scrollToCard(phone, videoCard);
  await phone.expectButton('Turn sound on');
  // The like makes the refetch visible on the card.
  await server.sendRequest('PUT', `/posts/${videoPost.id}/like`, {
    login: LOGINS.client,
  });
  await receivePost('Blunt bob');
  await expect(phone.findButton(/^Unlike/)).toBeInViewport();
});

test('a tag opens its profile', async ({phone}) => {
  await openFeed(phone, LOGINS.soloProfessional);

  await findPostCard(phone, FIRST_CAPTION).getByRole('link').click();

  await phone.expectText('Maya Reed');
});

test("blocking a post's author removes the post", async ({phone}) => {
  const card = findPostCard(phone, FIRST_CAPTION);
  await openFeed(phone);

  await tapCardButton(card, 'Post options');
  await phone.tapButton('Block @nora_lind');
  await phone.tapButton('Block');

  await expect(findPostCard(phone, 'Hand-painted daisies')).toBeInViewport();
  await expect(card).toHaveCount(0);
});

test("Share gives a link to the post's public page", async ({phone}) => {
  await openFeed(phone);

  await tapCardButton(findPostCard(phone, FIRST_CAPTION), 'Share post');

  await expect.poll(() => phone.listExternalUrls()).toHaveLength(1);
  const [url] = await phone.listExternalUrls();
  const response = await fetch(url);
  expect(await response.text()).toContain(FIRST_CAPTION);
});

test('the feed opens offline after a restart', async ({phone}) => {
  const card = findPostCard(phone, FIRST_CAPTION);
  await openFeed(phone);
  await expect(card).toBeVisible();

  await phone.setOffline(true);
  await phone.restartApp();
  await phone.tapTab('Feed');

  await phone.expectText('Offline');
  await expect(
    card.getByRole('button', {name: 'Book this look'}),
  ).toBeDisabled();
});
