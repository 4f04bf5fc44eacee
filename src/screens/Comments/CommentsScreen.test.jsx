import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {CommentsScreen} from './CommentsScreen';
import {buildFixture, buildPage} from '../../../test/fixtures';
import {mockRoute, NETWORK_FAILURE} from '../../../test/mockApi';
import {renderScreen} from '../../../test/renderScreen';
import {pressButton} from '../../../test/userActions';

const comments = [
  buildFixture('Comment', {author: {displayName: 'Nora', handle: 'nora'}}),
  buildFixture('Comment', {author: {displayName: 'June', handle: 'june'}}),
];

async function renderComments() {
  mockRoute('GET /posts/{id}/comments', buildPage(comments));
  const createComment = mockRoute('POST /posts/{id}/comments', NETWORK_FAILURE);
  renderScreen(CommentsScreen, {params: {postId: comments[0].postId}});
  await screen.findByText('June');
  return {createComment, input: screen.getByLabelText('Comment')};
}

function enterText(input, text) {
  return act(async () => fireEvent.changeText(input, text));
}

async function sendFailingComment() {
  await pressButton('Send comment');
  await screen.findByText(/can't reach Preen/);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('clears the text once the comment is sent', async () => {
  const {createComment, input} = await renderComments();
  createComment.mockReturnValue(buildFixture('Comment'));
  await enterText(input, 'Lovely');

  await pressButton('Send comment');

  await waitFor(() => expect(input).toHaveDisplayValue(''));
});

it('keeps the text after a failure', async () => {
  const {input} = await renderComments();
  await enterText(input, 'Lovely');

  await sendFailingComment();

  expect(input).toHaveDisplayValue('Lovely');
});

it('repeats the same request on a retry', async () => {
  const {createComment, input} = await renderComments();
  await enterText(input, 'Lovely');

  await sendFailingComment();
  await sendFailingComment();

  const [[firstRequest], [secondRequest]] = createComment.mock.calls;
  expect(secondRequest.body).toEqual(firstRequest.body);
});

it('uses a new id when the text changes after a failure', async () => {
  const {createComment, input} = await renderComments();

  for (const text of ['Lovly', 'Lovely']) {
    await enterText(input, text);
    await sendFailingComment();
  }

  const [[firstRequest], [secondRequest]] = createComment.mock.calls;
  expect(secondRequest.body.id).not.toBe(firstRequest.body.id);
});

it('keeps the typed text when the reply moves to another comment', async () => {
  const {createComment, input} = await renderComments();
  await pressButton('Reply to Nora');
  await enterText(input, '@nora Thanks');

  await pressButton('Reply to June');
  await sendFailingComment();

  expect(createComment.mock.calls[0][0].body).toMatchObject({
    body: '@june Thanks',
    replyToCommentId: comments[1].id,
  });
});

it.each([
  [500, false],
  [501, true],
])('counts %i astral code points', async (length, isDisabled) => {
  const {input} = await renderComments();

  await enterText(input, '💅'.repeat(length));

  expect(screen.getByText(`${length} / 500`)).toBeVisible();
  expect(
    screen.getByRole('button', {name: 'Send comment', disabled: isDisabled}),
  ).toBeVisible();
});

it('offers Report but not Delete without canDelete', async () => {
  await renderComments();

  await pressButton("Options for Nora's comment");

  expect(await screen.findByText('Report comment')).toBeOnTheScreen();
  expect(screen.queryByText('Delete comment')).toBeNull();
});
