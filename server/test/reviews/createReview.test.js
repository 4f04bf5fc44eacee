import {expect, it} from 'vitest';

import {businesses} from '../../src/db/schema/businesses.js';
import {notifications} from '../../src/db/schema/notifications.js';
import {
  createTestService,
  createTestTeamMember,
  createTestUser,
  createTestUserBlock,
} from '../support/factories.js';
import {countStatuses, sendConcurrently} from '../support/requests.js';
import {
  createPastAppointment,
  createTestReview,
  postReview,
} from '../support/reviews.js';
import {
  freezeClock,
  setUpTestServer,
  testServer,
} from '../support/testServer.js';

setUpTestServer();

async function getRatingTotals() {
  const {ratingCount, ratingSum} = businesses;
  const [totals] = await testServer.db
    .select({ratingCount, ratingSum})
    .from(businesses);
  return totals;
}

it('returns the review with its author and service name', async () => {
  const appointment = await createPastAppointment();

  const response = await postReview(appointment, {rating: 4, body: ' Lovely '});

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    rating: 4,
    body: 'Lovely',
    author: {id: appointment.client.id},
    serviceName: 'Cut and finish',
    reply: null,
    canReply: false,
  });
});

it('notifies the owner', async () => {
  const service = await createTestService();

  const review = await createTestReview({service});

  expect(await testServer.db.select().from(notifications)).toMatchObject([
    {type: 'review', userId: service.business.ownerId, reviewId: review.id},
  ]);
});

it.each([
  {offsetMs: -1, expectedStatus: 409},
  {offsetMs: 0, expectedStatus: 201},
])(
  'returns $expectedStatus at $offsetMs ms from the end of a confirmed appointment',
  async ({offsetMs, expectedStatus}) => {
    const appointment = await createPastAppointment({status: 'confirmed'});
    freezeClock(appointment.end.getTime() + offsetMs);

    expect((await postReview(appointment)).status).toBe(expectedStatus);
  },
);

it.each(['cancelled', 'no_show'])('rejects a %s appointment', async status => {
  const response = await postReview(await createPastAppointment({status}));

  expect(response.body.error.code).toBe('review_not_allowed');
});

it("rejects a team member's review of their own business", async () => {
  const service = await createTestService();
  const client = await createTestTeamMember({business: service.business});

  const response = await postReview(
    await createPastAppointment({service, client}),
  );

  expect(response.body.error.code).toBe('review_not_allowed');
});

it("returns 403 to the appointment's staff", async () => {
  const service = await createTestService();
  const appointment = await createPastAppointment({service});

  const response = await postReview(appointment, {
    user: service.business.owner,
  });

  expect(response.status).toBe(403);
});

it('returns 404 to an unrelated user', async () => {
  const appointment = await createPastAppointment();

  const response = await postReview(appointment, {
    user: await createTestUser(),
  });

  expect(response.status).toBe(404);
});

it('accepts a review from a client whom the owner has blocked', async () => {
  const service = await createTestService();
  const appointment = await createPastAppointment({service});
  await createTestUserBlock({
    blocker: service.business.owner,
    blocked: appointment.client,
  });

  expect((await postReview(appointment, {rating: 1})).status).toBe(201);
});

it.each([0, 6, 4.5, '5', null])('rejects the rating %j', async rating => {
  const response = await postReview(await createPastAppointment(), {rating});

  expect(response.body.error.fields).toHaveProperty('rating');
});

it.each([
  {length: 1000, expectedStatus: 201},
  {length: 1001, expectedStatus: 422},
])(
  'returns $expectedStatus for a body of $length code points',
  async ({length, expectedStatus}) => {
    const response = await postReview(await createPastAppointment(), {
      body: '💅'.repeat(length),
    });

    expect(response.status).toBe(expectedStatus);
  },
);

it('rejects a second review of one appointment', async () => {
  const {appointment} = await createTestReview();

  const response = await postReview(appointment);

  expect(response.body.error.code).toBe('already_reviewed');
});

it('counts one of several concurrent reviews of one appointment', async () => {
  const appointment = await createPastAppointment();

  const responses = await sendConcurrently(10, () => postReview(appointment));

  expect(countStatuses(responses)).toEqual({201: 1, 409: 9});
  expect(await getRatingTotals()).toEqual({ratingCount: 1, ratingSum: 5});
});

it('counts every concurrent review of different appointments', async () => {
  const service = await createTestService();

  await sendConcurrently(20, index =>
    createTestReview({service, daysAgo: index + 1, rating: (index % 5) + 1}),
  );

  expect(await getRatingTotals()).toEqual({ratingCount: 20, ratingSum: 60});
});
