import {focusManager, onlineManager} from '@tanstack/react-query';
import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';

import {PostScreen} from './PostScreen';
import {buildFixture} from '../../../test/fixtures';
import {mockRoute, NETWORK_FAILURE} from '../../../test/mockApi';
import {buildPost} from '../../../test/postFixtures';
import {renderScreen} from '../../../test/renderScreen';
import {pressButton} from '../../../test/userActions';
import {moment} from '../../format/dates';

async function renderPost(overrides, {isAuthor} = {}) {
  const post = buildPost(overrides);
  mockRoute('GET /posts/{id}', post);
  const view = renderScreen(PostScreen, {
    params: {postId: post.id},
    currentUser: buildFixture('CurrentUser', isAuthor && {id: post.authorId}),
  });
  await screen.findByText('Nora Lind');
  return {post, ...view};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('opens Booking with the service, staff member, post and photo', async () => {
  const staffUserId = buildFixture('UserSummary').id;
  const {post, navigate} = await renderPost({service: {staffUserId}});

  await pressButton('Book this look');

  expect(navigate).toHaveBeenCalledWith('Booking', {
    businessId: post.service.businessId,
    serviceId: post.service.id,
    staffUserId,
    postId: post.id,
    lookUrl: post.coverUrls.thumbnail,
  });
});

it.each([
  [1, 'Next opening tomorrow, 10:30 AM'],
  [-1, '1 h at Studio Juniper'],
])('describes a nextSlot %i days from now', async (dayCount, expectedText) => {
  const nextSlot = moment
    .tz('America/New_York')
    .add(dayCount, 'days')
    .hour(10)
    .minute(30)
    .toISOString();
  await renderPost({
    service: {nextSlot, durationMin: 60, businessName: 'Studio Juniper'},
  });

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('likes on a double press, with haptic feedback', async () => {
  const {platform} = await renderPost();
  const photo = screen.getByRole('button', {name: 'Photo by Nora Lind'});

  fireEvent.press(photo);
  fireEvent.press(photo);

  expect(
    await screen.findByRole('button', {name: 'Unlike, 1 like'}),
  ).toBeVisible();
  expect(platform.haptics.playFeedback).toHaveBeenCalledWith('impact');
});

it('rolls back a failed like and says why', async () => {
  mockRoute('PUT /posts/{id}/like', NETWORK_FAILURE);
  await renderPost();

  await pressButton('Like, 0 likes');

  expect(await screen.findByText(/can't reach Preen/)).toBeVisible();
  expect(
    await screen.findByRole('button', {name: 'Like, 0 likes'}),
  ).toBeVisible();
});

describe('offline', () => {
  beforeEach(async () => {
    await renderPost({service: {}});
    act(() => onlineManager.setOnline(false));
  });

  it.each([
    ['Like, 0 likes', 'Connect to the internet to like posts.'],
    ['Follow Nora Lind', 'Connect to the internet to follow or unfollow.'],
  ])('explains why "%s" has no effect', async (name, expectedText) => {
    await pressButton(name);

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.getByRole('button', {name})).toBeVisible();
  });

  it('disables booking and gives the reason', () => {
    expect(screen.getByText('Connect to book')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Book this look'})).toBeDisabled();
  });
});

it('opens the profile of a tagged user whom the caption does not mention', async () => {
  const {post, navigate} = await renderPost({
    taggedUsers: [{handle: 'maya_r'}],
  });

  await userEvent.press(screen.getByRole('link', {name: '@maya_r'}));

  expect(navigate).toHaveBeenCalledWith('UserProfile', {
    userId: post.taggedUsers[0].id,
  });
});

it("deletes the author's post after confirmation, and goes back", async () => {
  const deletePost = mockRoute('DELETE /posts/{id}');
  const {navigate} = await renderPost({}, {isAuthor: true});

  await pressButton('Post options');
  await pressButton('Delete post');
  expect(deletePost).not.toHaveBeenCalled();
  await pressButton('Delete');

  expect(await screen.findByText('Post deleted')).toBeVisible();
  expect(navigate).toHaveBeenCalledWith('GO_BACK');
});

it('pauses a video while the app is in the background', async () => {
  await renderPost({mediaType: 'video'});

  await act(async () => focusManager.setFocused(false));
  expect(screen.getByTestId('video')).toHaveProp('isPaused', true);

  await act(async () => focusManager.setFocused(true));
  expect(screen.getByTestId('video')).toHaveProp('isPaused', false);
});

it('loads a video that failed offline again on reconnection', async () => {
  await renderPost({mediaType: 'video'});
  act(() => onlineManager.setOnline(false));
  act(() => screen.getByTestId('video').props.onError());
  expect(screen.getByText('Connect to play this video')).toBeVisible();

  await act(async () => onlineManager.setOnline(true));

  expect(await screen.findByTestId('video')).toBeOnTheScreen();
});
