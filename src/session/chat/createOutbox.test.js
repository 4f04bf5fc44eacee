import {QueryClient} from '@tanstack/react-query';
import {waitFor} from '@testing-library/react-native';

import {createOutbox} from './createOutbox';
import {loadPersistentStore} from './loadPersistentStore';
import {buildFixture} from '../../../test/fixtures';
import {startSocketServer} from '../../../test/socketServer';

const THREAD_ID = buildFixture('Thread').id;

let handleSend;
let outbox;
let socket;
let store;

beforeEach(async () => {
  // The first attempt is lost: the server neither stores nor acknowledges it.
  handleSend = jest
    .fn(payload => ({message: buildFixture('Message', payload)}))
    .mockReturnValueOnce(new Promise(() => {}));
  ({socket} = await startSocketServer({'message:send': handleSend}));
  store = await loadPersistentStore('unsentMessages', []);
  outbox = createOutbox({store, socket, queryClient: new QueryClient()});
});

function sendText(text) {
  outbox.sendMessage({threadId: THREAD_ID, text, asset: null});
}

async function disconnectDuringFirstAttempt() {
  await waitFor(() => expect(handleSend).toHaveBeenCalled());
  socket.disconnect();
  await waitFor(() => expect(store.getState()[0].error).not.toBeNull());
}

async function reconnectAndListStoredTexts() {
  socket.once('connect', outbox.resendInterruptedMessages).connect();
  await waitFor(() => expect(store.getState()).toEqual([]));
  return handleSend.mock.calls.slice(1).map(([{text}]) => text);
}

it('resends an interrupted message before those queued behind it', async () => {
  ['First', 'Second', 'Third'].forEach(sendText);

  await disconnectDuringFirstAttempt();

  expect(await reconnectAndListStoredTexts()).toEqual([
    'First',
    'Second',
    'Third',
  ]);
});

it('resends an interrupted message before one sent while disconnected', async () => {
  sendText('First');
  await disconnectDuringFirstAttempt();

  sendText('Second');

  expect(await reconnectAndListStoredTexts()).toEqual(['First', 'Second']);
});
