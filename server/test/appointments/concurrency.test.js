import {randomUUID} from 'node:crypto';

import {describe, expect, it} from 'vitest';

import {appointments} from '../../src/db/schema/appointments.js';
import {
  buildInstant,
  createDepositService,
  createTestBooking,
  describeFailure,
  postAction,
  postBooking,
  postManualBooking,
} from '../support/bookings.js';
import {
  createTestService,
  createTestTeamMember,
  createTestUser,
} from '../support/factories.js';
import {countStatuses, sendConcurrently} from '../support/requests.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

describe('concurrent requests', () => {
  it('confirms exactly 3 of 200 requests for one time with 3 free staff', async () => {
    const service = await createTestService();
    await createTestTeamMember({business: service.business});
    await createTestTeamMember({business: service.business});
    const clients = await sendConcurrently(200, () => createTestUser());

    const responses = await sendConcurrently(200, index =>
      postBooking({service, client: clients[index]}),
    );

    expect(countStatuses(responses)).toEqual({201: 3, 409: 197});
  });

  it('creates one hold and one payment for repeats of one id', async () => {
    const service = await createDepositService();
    await createTestTeamMember({business: service.business});
    const request = {service, client: await createTestUser(), id: randomUUID()};

    const responses = await sendConcurrently(12, () => postBooking(request));

    const rows = await testServer.db.select().from(appointments);
    expect(rows).toMatchObject([
      {status: 'pending_payment', paymentId: expect.any(String)},
    ]);
    expect(responses.map(({body}) => body.paymentId)).toEqual(
      Array(12).fill(rows[0].paymentId),
    );
  });

  it('limits a client to 3 holds across businesses', async () => {
    const client = await createTestUser();
    const depositServices = await sendConcurrently(6, createDepositService);

    const responses = await sendConcurrently(6, index =>
      postBooking({service: depositServices[index], client}),
    );

    expect(
      responses.filter(({status}) => status !== 201).map(describeFailure),
    ).toEqual(Array(3).fill('409 too_many_holds'));
  });

  it('gives overlapping times to one of many bookings, manual bookings and reschedules', async () => {
    const service = await createTestService();
    const times = ['14:00', '14:15', '14:30', '14:45'];
    const bookings = await Promise.all(
      ['09:00', '10:00', '11:00', '12:00'].map(time =>
        createTestBooking({service, time}),
      ),
    );

    const responses = await Promise.all(
      times.flatMap((time, index) => [
        postAction(bookings[index], 'reschedule', {start: buildInstant(time)}),
        postBooking({service, time, client: bookings[index].client}),
        postManualBooking({service, time}),
      ]),
    );

    expect(responses.filter(({status}) => status < 300)).toHaveLength(1);
    expect(countStatuses(responses)[409]).toBe(11);
  });
});
