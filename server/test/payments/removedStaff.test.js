import {expect, it} from 'vitest';

import {
  createDepositService,
  createTestHold,
  listNotifiedUserIds,
  payDeposit,
} from '../support/bookings.js';
import {
  createTestTeamMember,
  removeTestTeamMember,
} from '../support/factories.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

it('notifies the owner of a paid hold whose staff member was removed', async () => {
  const service = await createDepositService();
  const member = await createTestTeamMember({business: service.business});
  const hold = await createTestHold({service, staffUserId: member.id});
  await removeTestTeamMember(member);

  await payDeposit(hold);

  expect(await listNotifiedUserIds(hold, 'booked')).toEqual(
    [hold.client.id, hold.owner.id].sort(),
  );
});
