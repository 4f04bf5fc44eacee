import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import {
  buildMessage,
  CURRENT_USER,
  renderChatThread,
  submitMessage,
} from '../../../test/renderChatThread';
import {pressButton} from '../../../test/userActions';
import {HOUR_MS} from '../../format/time';

function createSendHandler() {
  return jest.fn(({id, text}) => ({
    message: buildMessage(2, {
      id,
      text,
      senderId: CURRENT_USER.id,
      readAt: null,
    }),
  }));
}

/** Leaves one message waiting for its acknowledgement. Later attempts succeed. */
async function renderWithPendingMessage() {
  const handleSend = createSendHandler().mockReturnValueOnce(
    new Promise(() => {}),
  );
  const result = await renderChatThread({
    handlers: {'message:send': handleSend},
  });
  await submitMessage('Hello');
  await waitFor(() => expect(handleSend).toHaveBeenCalled());
  return {...result, handleSend};
}

it('sends trimmed text', async () => {
  const handleSend = createSendHandler();
  await renderChatThread({handlers: {'message:send': handleSend}});

  await submitMessage('  Hello\n');

  expect(await screen.findByText(/^Sent /)).toBeVisible();
  expect(handleSend.mock.lastCall[0].text).toBe('Hello');
});

it('clears the composer before the acknowledgement', async () => {
  await renderWithPendingMessage();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it('counts code points against the length limit', async () => {
  await renderChatThread();

  fireEvent.changeText(screen.getByLabelText('Message'), '💅'.repeat(4000));
  expect(screen.getByRole('button', {name: 'Send'})).toBeEnabled();

  fireEvent.changeText(screen.getByLabelText('Message'), '💅'.repeat(4001));
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  expect(screen.getByText('Too long to send · 4,001 / 4,000')).toBeVisible();
});

it('resends with the same id after a reconnection', async () => {
  const {handleSend, reconnectSocket} = await renderWithPendingMessage();
  expect(screen.getByText('Sending…')).toBeVisible();

  await reconnectSocket();

  await screen.findByText(/^Sent /);
  expect(handleSend.mock.calls[1]).toEqual(handleSend.mock.calls[0]);
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

it('waits for a tap before it resends an old message after a restart', async () => {
  const {handleSend} = await renderWithPendingMessage();
  screen.unmount();
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + HOUR_MS);
  await renderChatThread({handlers: {'message:send': handleSend}});
  nowSpy.mockRestore();
  expect(handleSend).toHaveBeenCalledTimes(1);

  await userEvent.press(screen.getByText('Not sent · Tap to retry'));

  expect(await screen.findByText(/^Sent /)).toBeVisible();
});

it('displays a message once if only its acknowledgement was lost', async () => {
  const {handleSend} = await renderWithPendingMessage();
  const {message} = handleSend(handleSend.mock.lastCall[0]);
  screen.unmount();

  await renderChatThread({messages: [message, buildMessage(1)]});

  expect(screen.getAllByText('Hello')).toHaveLength(1);
  expect(screen.getByText(/^Sent /)).toBeVisible();
});

describe('a rejected message', () => {
  beforeEach(async () => {
    await renderChatThread({
      handlers: {'message:send': () => ({error: {code: 'rate_limited'}})},
    });
    await submitMessage('Hello');
    await userEvent.press(await screen.findByText(/^Not sent/));
  });

  it('shows the reason', async () => {
    expect(await screen.findByText(/too often/)).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    await pressButton('Delete message');

    expect(screen.queryByText(/^Not sent/)).toBeNull();
  });
});
