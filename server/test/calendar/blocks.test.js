import {randomUUID} from 'node:crypto';

import {beforeEach, describe, expect, it} from 'vitest';

import {
  fetchCalendar,
  fetchTestDateSlots,
} from '../support/businessRequests.js';
import {
  createTestAppointment,
  createTestBlock,
  createTestBusiness,
  createTestService,
  createTestTeamMember,
} from '../support/factories.js';
import {
  countStatuses,
  sendConcurrently,
  sendRequest,
} from '../support/requests.js';
import {connectSocket, waitForEvent} from '../support/sockets.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

const BLOCK_INTERVAL = {
  start: '2027-03-02T15:00:00.000Z',
  end: '2027-03-02T16:00:00.000Z',
};

let service;
let member;

beforeEach(async () => {
  service = await createTestService();
  member = await createTestTeamMember({business: service.business});
});

function postBlock(fields) {
  return sendRequest('POST', '/blocks', {
    user: member,
    body: {staffUserId: member.id, note: 'Lunch', ...BLOCK_INTERVAL, ...fields},
  });
}

function sendBlockRequest(method, block, body) {
  return sendRequest(method, `/blocks/${block.id}`, {user: member, body});
}

describe('POST /blocks', () => {
  it('removes the slots that overlap the block', async () => {
    const {status, body} = await postBlock();

    expect(status).toBe(201);
    expect(body).toMatchObject({
      ...BLOCK_INTERVAL,
      note: 'Lunch',
      coveredAppointments: [],
    });
    expect(await fetchTestDateSlots(service, member)).toHaveLength(22);
  });

  it("lists the staff member's appointments that a multi-day block covers", async () => {
    const columns = {
      service,
      staffUserId: member.id,
      start: '2027-03-03T15:00:00Z',
    };
    const appointment = await createTestAppointment(columns);
    await createTestAppointment({...columns, status: 'cancelled'});
    await createTestAppointment({
      ...columns,
      staffUserId: service.business.ownerId,
    });
    await createTestAppointment({...columns, start: '2027-03-02T14:00:00Z'});

    const {body} = await postBlock({end: '2027-03-05T05:00:00Z'});

    expect(body.coveredAppointments).toMatchObject([
      {id: appointment.id, status: 'confirmed'},
    ]);
  });

  it('creates one block when concurrent requests repeat an id', async () => {
    const id = randomUUID();

    const responses = await sendConcurrently(4, () => postBlock({id}));

    expect(countStatuses(responses)).toEqual({201: 4});
    expect((await fetchCalendar(service.business)).blocks).toHaveLength(1);
  });

  it("returns 409 for the id of another calendar's block", async () => {
    const {id} = await createTestBlock({
      business: service.business,
      ...BLOCK_INTERVAL,
    });

    expect((await postBlock({id})).status).toBe(409);
  });

  it.each([
    [BLOCK_INTERVAL.start, 'invalid_range'],
    ['2029-03-02T15:00:00Z', 'block_too_long'],
  ])('rejects end %s with %s', async (end, expectedCode) => {
    expect((await postBlock({end})).body.error.fields).toEqual({
      end: expectedCode,
    });
  });
});

describe('/blocks/{id}', () => {
  it.each([[{}], [{note: null}], [{end: '2027-03-02T18:00:00.000Z'}]])(
    'changes only %j',
    async changes => {
      const {body: block} = await postBlock();

      const {body} = await sendBlockRequest('PATCH', block, changes);

      expect(body).toEqual({...block, ...changes});
    },
  );

  it('rejects a start after the stored end and keeps the block', async () => {
    const {body: block} = await postBlock();

    const {status} = await sendBlockRequest('PATCH', block, {
      start: '2027-03-02T17:00:00Z',
    });

    expect(status).toBe(422);
    expect((await sendBlockRequest('GET', block)).body).toEqual(block);
  });

  it('frees the slots of a deleted block', async () => {
    const {body: block} = await postBlock();

    await sendBlockRequest('DELETE', block);

    expect(await fetchTestDateSlots(service, member)).toHaveLength(29);
  });

  it("returns 404 for the member's block at a former business", async () => {
    const block = await createTestBlock({
      business: await createTestBusiness(),
      staffUserId: member.id,
      ...BLOCK_INTERVAL,
    });

    expect((await sendBlockRequest('GET', block)).status).toBe(404);
  });
});

it.each([
  ['creation', () => postBlock()],
  ['update', block => sendBlockRequest('PATCH', block, {note: 'Training'})],
  ['deletion', block => sendBlockRequest('DELETE', block)],
])(
  'emits block:changed to the staff member and the owner on %s',
  async (_, changeBlock) => {
    const {business} = service;
    const block = await createTestBlock({
      business,
      staffUserId: member.id,
      ...BLOCK_INTERVAL,
    });
    const sockets = [
      await connectSocket(member),
      await connectSocket(business.owner),
    ];
    const events = Promise.all(
      sockets.map(socket => waitForEvent(socket, 'block:changed')),
    );

    await changeBlock(block);

    expect(await events).toEqual([
      {businessId: business.id},
      {businessId: business.id},
    ]);
  },
);
