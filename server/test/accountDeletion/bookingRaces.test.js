import {ne} from 'drizzle-orm';
import {expect, it} from 'vitest';

import {appointments} from '../../src/db/schema/appointments.js';
import {DAY_MS} from '../../src/time.js';
import {deleteMe, REFUNDABLE_START} from '../support/accountDeletion.js';
import {postBooking} from '../support/bookings.js';
import {
  createTestService,
  createTestTeamMember,
  createTestUser,
} from '../support/factories.js';
import {sendConcurrently} from '../support/requests.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

const ROUND_COUNT = 5;
const CONNECTION_COUNT = 4;

/** Books successive days on several connections, and returns each one's first failure. */
function bookUntilRejected({service, client, onBooked}) {
  let dayOffset = 0;
  return sendConcurrently(CONNECTION_COUNT, async () => {
    for (;;) {
      dayOffset += 1;
      const start = new Date(Date.parse(REFUNDABLE_START) + dayOffset * DAY_MS);
      const response = await postBooking({service, client, start});
      if (response.status !== 201) {
        return response;
      }
      onBooked();
    }
  });
}

it.each(['client', 'owner'])(
  'cancels or rejects every booking that races with the deletion of its %s',
  {repeats: ROUND_COUNT - 1},
  async role => {
    const service = await createTestService();
    await createTestTeamMember({business: service.business});
    const client = await createTestUser();
    const deletedUser = role === 'client' ? client : service.business.owner;
    let deletion;

    const rejections = await bookUntilRejected({
      service,
      client,
      onBooked() {
        deletion ??= deleteMe(deletedUser);
      },
    });

    expect((await deletion).status).toBe(204);
    expect(rejections.filter(({status}) => status >= 500)).toEqual([]);
    const isActive = ne(appointments.status, 'cancelled');
    expect(await testServer.db.$count(appointments, isActive)).toBe(0);
  },
);
