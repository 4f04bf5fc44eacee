import {focusManager} from '@tanstack/react-query';
import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import {ChatThreadScreen} from './ChatThreadScreen';
import {buildPage} from '../../../test/fixtures';
import {buildErrorResponse, mockRoute} from '../../../test/mockApi';
import {
  buildMessage,
  CURRENT_USER,
  renderChatThread,
  THREAD,
} from '../../../test/renderChatThread';
import {renderScreen} from '../../../test/renderScreen';
import {pressButton} from '../../../test/userActions';

function listDisplayedTexts() {
  return screen
    .getAllByText(/^Message \d/)
    .map(element => element.props.children);
}

function scrollToMessage(message) {
  fireEvent(screen.getByTestId('message-list'), 'viewableItemsChanged', {
    viewableItems: [{item: {message}}],
  });
}

describe('catching up', () => {
  const [first, second, third] = [1, 2, 3].map(sequence =>
    buildMessage(sequence),
  );

  it('fetches the messages in a sequence gap', async () => {
    const {emitServerEvent} = await renderChatThread({messages: [first]});
    const listMessages = mockRoute(
      'GET /threads/{id}/messages',
      buildPage([second, third]),
    );

    await emitServerEvent('message:new', third);

    await screen.findByText('Message 2');
    expect(listMessages.mock.lastCall[0].query.after).toBe(first.id);
    expect(listDisplayedTexts()).toEqual([
      'Message 3',
      'Message 2',
      'Message 1',
    ]);
  });

  it('follows nextCursor after a reconnection', async () => {
    const {reconnectSocket} = await renderChatThread({messages: [first]});
    mockRoute('GET /threads/{id}/messages', ({query}) =>
      query.cursor ? buildPage([third]) : buildPage([second], 'cursor'),
    );

    await reconnectSocket();

    await screen.findByText('Message 3');
    expect(listDisplayedTexts()).toHaveLength(3);
  });

  it('recovers a missed read receipt on return to the foreground', async () => {
    const readMessage = buildMessage(2, {senderId: CURRENT_USER.id});
    await renderChatThread({messages: [{...readMessage, readAt: null}, first]});
    act(() => focusManager.setFocused(false));
    mockRoute('GET /threads/{id}/messages', buildPage([readMessage]));

    act(() => focusManager.setFocused(true));

    expect(await screen.findByText(/^Read /)).toBeVisible();
  });
});

describe('read receipts', () => {
  const [first, second] = [1, 2].map(sequence =>
    buildMessage(sequence, {readAt: null}),
  );

  it('reports only the newest message on screen', async () => {
    const {socket} = await renderChatThread({messages: [second, first]});
    const emit = jest.spyOn(socket, 'emit');

    scrollToMessage(first);

    expect(emit.mock.calls).toEqual([
      ['message:read', {threadId: THREAD.id, messageId: first.id}],
    ]);
  });

  it('waits until the app is in the foreground', async () => {
    const {socket} = await renderChatThread({messages: [first]});
    const emit = jest.spyOn(socket, 'emit');
    act(() => focusManager.setFocused(false));
    scrollToMessage(first);
    expect(emit).not.toHaveBeenCalled();

    act(() => focusManager.setFocused(true));

    await waitFor(() => expect(emit).toHaveBeenCalledTimes(1));
  });
});

it('opens the thread of a userId', async () => {
  const openThread = mockRoute('POST /threads', THREAD);

  await renderChatThread({params: {userId: THREAD.otherMember.id}});

  expect(openThread.mock.lastCall[0].body).toEqual({
    userId: THREAD.otherMember.id,
  });
});

it('opens an image in MediaViewer', async () => {
  const message = buildMessage(1, {
    text: null,
    image: {width: 800, height: 600},
  });
  const {navigate} = await renderChatThread({messages: [message]});

  await pressButton(/Nora Lind: Photo/);

  expect(navigate.mock.lastCall).toMatchObject([
    'MediaViewer',
    {items: [{type: 'photo', url: message.image.urls.full}]},
  ]);
});

it('reports a message', async () => {
  const message = buildMessage(1);
  const createReport = mockRoute('POST /reports', () => new Promise(() => {}));
  await renderChatThread({messages: [message]});

  await pressButton(/Nora Lind: Message 1/);
  await userEvent.press(await screen.findByText('Report message'));
  await userEvent.press(await screen.findByText('Spam or a scam'));
  await userEvent.press(await screen.findByText('Send report'));

  await waitFor(() =>
    expect(createReport.mock.lastCall[0].body).toMatchObject({
      subjectType: 'message',
      subjectId: message.id,
    }),
  );
});

it('does not reveal that the other member has blocked the user', async () => {
  await renderChatThread({thread: {...THREAD, canMessage: false}});

  expect(screen.getByText("You can't message this account.")).toBeVisible();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it('offers to go back if the other member is hidden from the user', async () => {
  mockRoute('POST /threads', buildErrorResponse(404, 'not_found'));
  const {navigate} = renderScreen(ChatThreadScreen, {
    params: {userId: THREAD.otherMember.id},
  });
  await screen.findByText("You can't message this account");

  await pressButton('Go back');

  expect(navigate).toHaveBeenCalledWith('GO_BACK');
});
