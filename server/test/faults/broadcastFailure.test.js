import {expect, it, onTestFinished} from 'vitest';

import {emitToUsers} from '../../src/realtime/rooms.js';
import {createTestUser} from '../support/factories.js';
import {connectSocket, waitForEvent} from '../support/sockets.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

const MAX_NOTIFY_BYTES = 8000;

setUpTestServer();

// Vitest also fails the run on an unhandled rejection.
it('delivers a large broadcast locally when its attachment cannot be stored', async () => {
  const {db, io} = testServer.dependencies;
  const user = await createTestUser();
  const event = waitForEvent(await connectSocket(user), 'message:new');
  const payload = {text: 'a'.repeat(MAX_NOTIFY_BYTES)};
  await db.execute(
    'alter table socket_io_attachments add constraint rejects_rows check (false)',
  );
  onTestFinished(() =>
    db.execute(
      'alter table socket_io_attachments drop constraint rejects_rows',
    ),
  );

  emitToUsers(io, [user.id], 'message:new', payload);

  expect(await event).toEqual(payload);
});
