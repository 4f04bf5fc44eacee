import {expect, it} from 'vitest';

import {
  NON_REFUNDABLE_START,
  REFUNDABLE_START,
} from '../support/accountDeletion.js';
import {
  createTestAppointment,
  createTestService,
  createTestTeamMember,
  createTestUser,
} from '../support/factories.js';
import {fetchBody} from '../support/requests.js';
import {createPastAppointment} from '../support/reviews.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

function createPaidAppointment(columns) {
  return createTestAppointment({
    depositCents: 2000,
    depositStatus: 'paid',
    ...columns,
  });
}

function fetchPreview(user) {
  return fetchBody(user, '/me/deletion-preview');
}

it('lists nothing for a client with only a past appointment', async () => {
  const {client} = await createPastAppointment({status: 'confirmed'});

  expect(await fetchPreview(client)).toEqual({
    asClient: {
      appointmentCount: 0,
      refundedDeposits: [],
      keptDeposits: [],
      keptDepositCount: 0,
    },
    asTeamMember: null,
    asOwner: null,
  });
});

it("totals a client's refunded and kept deposits by currency", async () => {
  const client = await createTestUser();
  for (const columns of [
    {start: REFUNDABLE_START, depositCents: 1000},
    {start: REFUNDABLE_START, depositCents: 500},
    {start: REFUNDABLE_START, depositCents: 700, currency: 'EUR'},
    {start: NON_REFUNDABLE_START, depositCents: 2000},
  ]) {
    const service = await createTestService();
    await createPaidAppointment({service, client, ...columns});
  }

  expect((await fetchPreview(client)).asClient).toEqual({
    appointmentCount: 4,
    refundedDeposits: [
      {currency: 'EUR', amountCents: 700},
      {currency: 'USD', amountCents: 1500},
    ],
    keptDeposits: [{currency: 'USD', amountCents: 2000}],
    keptDepositCount: 1,
  });
});

it("counts only a team member's own appointments", async () => {
  const service = await createTestService();
  const member = await createTestTeamMember({business: service.business});
  const start = REFUNDABLE_START;
  await createTestAppointment({service, start});
  await createTestAppointment({service, start, staffUserId: member.id});

  expect(await fetchPreview(member)).toMatchObject({
    asTeamMember: {businessName: 'Studio Juniper', appointmentCount: 1},
    asOwner: null,
  });
});

it("lists an owner's team, appointments and refunds", async () => {
  const service = await createTestService();
  const {business} = service;
  await createTestTeamMember({business});
  await createTestTeamMember({business, status: 'invited'});
  await createPaidAppointment({service, start: NON_REFUNDABLE_START});
  await createTestAppointment({
    service,
    start: REFUNDABLE_START,
    source: 'manual',
    clientUserId: null,
    guestName: 'Sam',
  });

  expect((await fetchPreview(business.owner)).asOwner).toEqual({
    businessName: 'Studio Juniper',
    teamMemberCount: 1,
    appointmentCount: 2,
    guestAppointmentCount: 1,
    refundedDeposits: [{currency: 'USD', amountCents: 2000}],
  });
});
