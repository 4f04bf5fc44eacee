import {randomUUID} from 'node:crypto';

import {beforeEach, describe, expect, it} from 'vitest';

import {
  createTestService,
  createTestTeamMember,
  createTestUserBlock,
} from '../support/factories.js';
import {countStatuses, sendConcurrently} from '../support/requests.js';
import {
  createTestReview,
  fetchReviewPage,
  postReply,
} from '../support/reviews.js';
import {
  freezeClock,
  setUpTestServer,
  TEST_START_TIME,
} from '../support/testServer.js';

setUpTestServer();

let service;
let business;

beforeEach(async () => {
  service = await createTestService();
  business = service.business;
});

async function createReviews(ratings) {
  const reviews = [];
  for (const [index, rating] of ratings.entries()) {
    reviews.push(await createTestReview({service, daysAgo: index + 1, rating}));
  }
  return reviews;
}

describe('list', () => {
  it('is ordered newest first', async () => {
    await createReviews([1, 2, 3]);

    const {items} = await fetchReviewPage(business);

    expect(items.map(review => review.rating)).toEqual([3, 2, 1]);
  });

  it('summarizes all reviews on the first page', async () => {
    await createReviews([5, 5, 3]);

    const {summary} = await fetchReviewPage(business, {limit: 1});

    expect(summary).toEqual({
      ratingAverage: 4.3,
      ratingCount: 3,
      distribution: [
        {rating: 5, reviewCount: 2},
        {rating: 4, reviewCount: 0},
        {rating: 3, reviewCount: 1},
        {rating: 2, reviewCount: 0},
        {rating: 1, reviewCount: 0},
      ],
    });
  });

  it('has no average without reviews', async () => {
    expect(await fetchReviewPage(business)).toMatchObject({
      items: [],
      summary: {ratingAverage: null, ratingCount: 0},
    });
  });

  it('pages through reviews that share one createdAt', async () => {
    freezeClock(TEST_START_TIME);
    await createReviews([1, 2, 3]);

    const firstPage = await fetchReviewPage(business, {limit: 2});
    const lastPage = await fetchReviewPage(business, {
      cursor: firstPage.nextCursor,
    });

    const reviews = [...firstPage.items, ...lastPage.items];
    expect(reviews.map(review => review.rating).sort()).toEqual([1, 2, 3]);
    expect(lastPage).toMatchObject({nextCursor: null, summary: null});
  });

  it('shows the review of a blocked user without its author', async () => {
    const [{appointment}] = await createReviews([2]);
    await createTestUserBlock({
      blocker: business.owner,
      blocked: appointment.client,
    });

    const {items} = await fetchReviewPage(business);

    expect(items).toMatchObject([{rating: 2, author: null}]);
  });

  it('returns not_found for an unknown business', async () => {
    const {error} = await fetchReviewPage({...business, id: randomUUID()});

    expect(error.code).toBe('not_found');
  });
});

describe('reply', () => {
  it('is offered to the owner', async () => {
    await createReviews([5]);

    expect((await fetchReviewPage(business)).items[0].canReply).toBe(true);
  });

  it('is listed with its review', async () => {
    const [review] = await createReviews([5]);

    await postReply(review, {user: business.owner, body: 'See you soon'});

    expect((await fetchReviewPage(business)).items).toMatchObject([
      {reply: 'See you soon', canReply: false},
    ]);
  });

  it('is accepted once among concurrent requests', async () => {
    const [review] = await createReviews([5]);

    const responses = await sendConcurrently(5, () =>
      postReply(review, {user: business.owner}),
    );

    expect(countStatuses(responses)).toEqual({201: 1, 409: 4});
  });

  it('returns 403 to a team member', async () => {
    const [review] = await createReviews([5]);
    const user = await createTestTeamMember({business});

    expect((await postReply(review, {user})).status).toBe(403);
  });

  it('rejects a blank body', async () => {
    const [review] = await createReviews([5]);

    const response = await postReply(review, {user: business.owner, body: ' '});

    expect(response.body.error.fields).toEqual({body: 'too_small'});
  });
});
