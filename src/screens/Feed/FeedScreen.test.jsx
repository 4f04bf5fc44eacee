import {onlineManager} from '@tanstack/react-query';
import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';

import {FeedScreen} from './FeedScreen';
import {buildFixture, buildPage} from '../../../test/fixtures';
import {mockRoute} from '../../../test/mockApi';
import {buildPost} from '../../../test/postFixtures';
import {renderScreen} from '../../../test/renderScreen';
import {pressButton} from '../../../test/userActions';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('after a like', () => {
  async function likeSecondPost() {
    const posts = [0, 1, 2, 3].map(likeCount =>
      buildPost({likeCount: likeCount * 10}),
    );
    const listFeed = mockRoute('GET /feed', buildPage(posts));
    mockRoute('PUT /posts/{id}/like', {likeCount: 11});
    // Each render of a card renders its one image.
    const Image = jest.fn(() => null);
    renderScreen(FeedScreen, {platform: {Image}});
    await screen.findByRole('button', {name: 'Like, 30 likes'});
    Image.mockClear();

    await pressButton('Like, 10 likes');
    await screen.findByRole('button', {name: 'Unlike, 11 likes'});
    return {likedPost: posts[1], Image, listFeed};
  }

  it('renders only the liked card again', async () => {
    const {likedPost, Image} = await likeSecondPost();

    expect(Image.mock.calls.map(([{uri}]) => uri)).toEqual([
      likedPost.coverUrls.feed,
    ]);
  });

  it('does not refetch the feed', async () => {
    const {listFeed} = await likeSecondPost();

    expect(listFeed).toHaveBeenCalledTimes(1);
  });
});

describe('with two loaded pages', () => {
  async function renderTwoPages() {
    const firstPage = buildPage([buildPost()], 'second-page');
    const secondPage = buildPage([buildPost({caption: 'Copper curls'})]);
    const listFeed = mockRoute('GET /feed', ({query}) =>
      query.cursor ? secondPage : firstPage,
    );
    renderScreen(FeedScreen);
    await screen.findByText('Copper curls');
    listFeed.mockClear();
    return listFeed;
  }

  function setViewableIndex(index) {
    fireEvent(screen.getByTestId('feed'), 'viewableItemsChanged', {
      viewableItems: [{index}],
    });
  }

  it('does not refetch on reconnection', async () => {
    const listFeed = await renderTwoPages();

    await act(async () => onlineManager.setOnline(false));
    await act(async () => onlineManager.setOnline(true));

    expect(listFeed).not.toHaveBeenCalled();
  });

  it('drops the second page when the list returns to its top', async () => {
    const listFeed = await renderTwoPages();
    listFeed.mockReturnValue(new Promise(() => {}));

    setViewableIndex(1);
    setViewableIndex(0);
    await act(() => jest.runOnlyPendingTimersAsync());

    expect(screen.queryByText('Copper curls')).not.toBeOnTheScreen();
  });
});

it('offers the whole feed when a category is empty', async () => {
  mockRoute('GET /feed', ({query}) =>
    buildPage(
      query.category === 'tattoo' ? [] : [buildPost({caption: 'Copper curls'})],
    ),
  );
  renderScreen(FeedScreen);

  await userEvent.press(await screen.findByRole('radio', {name: 'Tattoo'}));
  await pressButton('See trending looks');

  expect(await screen.findByText('Copper curls')).toBeOnTheScreen();
});

it("shows a new user's follow of a suggested user on that user's post", async () => {
  const post = buildPost();
  mockRoute('GET /feed', buildPage([post]));
  mockRoute(
    'GET /feed/suggested-users',
    buildPage([buildFixture('UserListItem', post.author)]),
  );
  renderScreen(FeedScreen);
  await screen.findByText('People to follow');

  await userEvent.press(
    screen.getAllByRole('button', {name: 'Follow Nora Lind'})[1],
  );

  expect(
    await screen.findAllByRole('button', {name: 'Following Nora Lind'}),
  ).toHaveLength(2);
});

it('requests no suggestions for a user who follows five people', async () => {
  mockRoute('GET /feed', buildPage([buildPost()]));
  const listSuggestedUsers = mockRoute(
    'GET /feed/suggested-users',
    buildPage([]),
  );
  renderScreen(FeedScreen, {
    currentUser: buildFixture('CurrentUser', {followingCount: 5}),
  });

  await screen.findByText('Nora Lind');

  expect(listSuggestedUsers).not.toHaveBeenCalled();
});
