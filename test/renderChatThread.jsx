import {act, fireEvent, screen} from '@testing-library/react-native';

import {buildFixture, buildPage} from './fixtures';
import {mockRoute} from './mockApi';
import {renderScreen} from './renderScreen';
import {startSocketServer} from './socketServer';
import {pressButton} from './userActions';
import {ChatThreadScreen} from '../src/screens/ChatThread/ChatThreadScreen';
import {ChatProvider} from '../src/session/chat/ChatProvider';

export const CURRENT_USER = buildFixture('CurrentUser');
const OTHER_MEMBER = buildFixture('ThreadMember', {displayName: 'Nora Lind'});
export const THREAD = buildFixture('Thread', {
  memberIds: [CURRENT_USER.id, OTHER_MEMBER.id],
  otherMember: OTHER_MEMBER,
  canMessage: true,
});

/** By default, a read message from the other member. */
export function buildMessage(sequence, overrides) {
  return buildFixture('Message', {
    threadId: THREAD.id,
    senderId: OTHER_MEMBER.id,
    sequence,
    text: `Message ${sequence}`,
    readAt: '2027-01-14T19:01:00.000Z',
    ...overrides,
  });
}

function ChatThreadWithProvider(screenProps) {
  return (
    <ChatProvider>
      <ChatThreadScreen {...screenProps} />
    </ChatProvider>
  );
}

/** Renders THREAD with `messages`, against a socket server with `handlers`. */
export async function renderChatThread({
  messages = [buildMessage(1)],
  handlers,
  thread = THREAD,
  params = {threadId: THREAD.id},
} = {}) {
  mockRoute('GET /threads/{id}', thread);
  mockRoute('GET /threads/{id}/messages', buildPage(messages));
  const {server, socket} = await startSocketServer(handlers);
  const result = renderScreen(ChatThreadWithProvider, {
    params,
    currentUser: CURRENT_USER,
    socket,
  });
  await screen.findByTestId('message-list');

  function waitForEvent(eventName, triggerEvent) {
    return act(
      () =>
        new Promise(resolve => {
          socket.once(eventName, resolve);
          triggerEvent();
        }),
    );
  }

  return {
    ...result,
    emitServerEvent: (eventName, payload) =>
      waitForEvent(eventName, () => server.emit(eventName, payload)),
    async reconnectSocket() {
      await waitForEvent('disconnect', () => socket.disconnect());
      await waitForEvent('connect', () => socket.connect());
    },
  };
}

export async function submitMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Send');
}
