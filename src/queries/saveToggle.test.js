import {QueryClient} from '@tanstack/react-query';

import {saveFollowState} from './followState';
import {saveLikeState} from './posts';
import {buildFixture, buildPage} from '../../test/fixtures';
import {mockRoute, NETWORK_FAILURE} from '../../test/mockApi';
import {buildPost} from '../../test/postFixtures';

const post = buildPost({likeCount: 5});
const userId = post.authorId;
const FEED_KEY = ['posts', 'feed'];
const POST_KEY = ['posts', post.id];

let queryClient;

function buildList(item) {
  return {pages: [buildPage([item])], pageParams: [null]};
}

function getFirstItem(queryKey) {
  return queryClient.getQueryData(queryKey).pages[0].items[0];
}

function toggleLike(...values) {
  return Promise.allSettled(
    values.map(isLiked =>
      saveLikeState(queryClient, {postId: post.id, isLiked}),
    ),
  );
}

beforeEach(() => {
  queryClient = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity}},
  });
  queryClient.setQueryData(FEED_KEY, buildList(post));
  queryClient.setQueryData(POST_KEY, post);
});

describe('saveLikeState', () => {
  it('updates every cached copy before the response', () => {
    toggleLike(true);

    expect(getFirstItem(FEED_KEY)).toMatchObject({isLiked: true, likeCount: 6});
    expect(queryClient.getQueryData(POST_KEY).likeCount).toBe(6);
  });

  it('sends only the last of rapid toggles after the first', async () => {
    const likePost = mockRoute('PUT /posts/{id}/like', {likeCount: 6});
    const unlikePost = mockRoute('DELETE /posts/{id}/like', {likeCount: 5});

    await toggleLike(true, false, true, false, true, false);

    expect(likePost).toHaveBeenCalledTimes(1);
    expect(unlikePost).toHaveBeenCalledTimes(1);
    expect(getFirstItem(FEED_KEY)).toEqual(post);
  });

  it('restores the last saved value when a later toggle fails', async () => {
    mockRoute('PUT /posts/{id}/like', {likeCount: 6});
    mockRoute('DELETE /posts/{id}/like', NETWORK_FAILURE);

    const [result] = await toggleLike(true, false);

    expect(result.reason.code).toBe('network');
    expect(getFirstItem(FEED_KEY)).toMatchObject({isLiked: true, likeCount: 6});
  });

  it('keeps a like that a slower, earlier fetch lacks', async () => {
    mockRoute('PUT /posts/{id}/like', {likeCount: 6});
    let resolveFetch;
    const feedFetch = queryClient.query({
      queryKey: FEED_KEY,
      queryFn: () => new Promise(resolve => (resolveFetch = resolve)),
    });

    await toggleLike(true);
    resolveFetch(buildList(post));
    await feedFetch;

    expect(getFirstItem(FEED_KEY)).toMatchObject({isLiked: true, likeCount: 6});
  });

  it('accepts the value of a later fetch', async () => {
    mockRoute('PUT /posts/{id}/like', {likeCount: 6});
    await toggleLike(true);

    await queryClient.query({queryKey: POST_KEY, queryFn: () => post});

    expect(queryClient.getQueryData(POST_KEY).isLiked).toBe(false);
  });

  it('leaves an invalidated query invalidated', async () => {
    await queryClient.invalidateQueries({queryKey: FEED_KEY});

    toggleLike(true);

    expect(queryClient.getQueryState(FEED_KEY).isInvalidated).toBe(true);
  });
});

describe('saveFollowState', () => {
  const userFields = {id: userId, followerCount: 2};

  function followAuthor() {
    return saveFollowState(queryClient, {
      currentUserId: 'current-user-id',
      userId,
      isFollowing: true,
    });
  }

  function expectFollowState({isFollowing, followerCount}) {
    expect(getFirstItem(FEED_KEY).isFollowingAuthor).toBe(isFollowing);
    expect(queryClient.getQueryData(['businesses'])).toMatchObject({
      isFollowing,
    });
    for (const user of [
      getFirstItem(['follows']),
      queryClient.getQueryData(['users']),
    ]) {
      expect(user).toMatchObject({isFollowing, followerCount});
    }
  }

  beforeEach(() => {
    queryClient.setQueryData(['users'], buildFixture('User', userFields));
    queryClient.setQueryData(
      ['follows'],
      buildList(buildFixture('UserListItem', userFields)),
    );
    queryClient.setQueryData(
      ['businesses'],
      buildFixture('Business', {ownerId: userId}),
    );
  });

  it('updates posts, users, lists and businesses before the response', () => {
    followAuthor();

    expectFollowState({isFollowing: true, followerCount: 3});
  });

  it('restores them after a failure', async () => {
    mockRoute('PUT /users/{id}/follow', NETWORK_FAILURE);

    await expect(followAuthor()).rejects.toMatchObject({code: 'network'});

    expectFollowState({isFollowing: false, followerCount: 2});
  });
});
