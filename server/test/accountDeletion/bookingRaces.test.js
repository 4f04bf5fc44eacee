import {ne} from 'drizzle-orm';
import {expect, it} from 'vitest';

import {appointments} from '../../src/db/schema/appointments.js';
import {suspendAccount} from '../../src/features/safety/suspension.js';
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

function countActiveAppointments() {
  return testServer.db.$count(
    appointments,
    ne(appointments.status, 'cancelled'),
  );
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
    expect(await countActiveAppointments()).toBe(0);
  },
);

it(
  'cancels or rejects every booking that races with the suspension of its owner',
  {repeats: ROUND_COUNT - 1},
  async () => {
    const service = await createTestService();
    await createTestTeamMember({business: service.business});
    let suspension;

    await bookUntilRejected({
      service,
      client: await createTestUser(),
      onBooked() {
        suspension ??= suspendAccount(testServer, service.business.owner);
      },
    });

    expect((await suspension).cancelledCount).toBeGreaterThan(0);
    expect(await countActiveAppointments()).toBe(0);
  },
);
