import {eq} from 'drizzle-orm';
import {beforeEach, describe, expect, it} from 'vitest';

import {teamMemberServices} from '../../src/db/schema/businesses.js';
import {posts} from '../../src/db/schema/posts.js';
import {
  createListedBusiness,
  listAllNearby,
  requestNearby,
} from '../support/discovery.js';
import {
  createTestService,
  createTestTeamMember,
  createTestUser,
  createTestUserBlock,
} from '../support/factories.js';
import {insertTestPost} from '../support/social.js';
import {setClock, setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

let user;
let service;
beforeEach(async () => {
  user = await createTestUser();
  service = await createTestService();
});

function createLinkedPost(columns) {
  return insertTestPost({
    authorId: service.business.ownerId,
    staffUserId: service.business.ownerId,
    serviceId: service.id,
    ...columns,
  });
}

async function listPostIds(query) {
  const items = await listAllNearby('/trending-posts', user, query);
  return items.map(item => item.id);
}

describe('GET /trending-posts', () => {
  it('returns a post with the service to book', async () => {
    const post = await createLinkedPost();

    expect(await listAllNearby('/trending-posts', user)).toMatchObject([
      {
        id: post.id,
        coverUrls: {thumbnail: `${testServer.url}/media/photo/thumbnail.jpg`},
        service: {
          id: service.id,
          name: 'Cut and finish',
          priceCents: 7500,
          currency: 'USD',
          businessId: service.businessId,
          businessName: 'Studio Juniper',
          staffUserId: service.business.ownerId,
        },
      },
    ]);
  });

  it('ranks a trending post above those up to a week newer', async () => {
    const trendingAt = new Date('2027-02-28');
    const oldTrendingPost = await createLinkedPost({
      createdAt: new Date('2027-01-01'),
      trendingAt,
    });
    const trendingPost = await createLinkedPost({
      createdAt: new Date('2027-02-25'),
      trendingAt,
    });
    const newPost = await createLinkedPost();

    expect(await listPostIds({limit: 1})).toEqual([
      trendingPost.id,
      newPost.id,
      oldTrendingPost.id,
    ]);
  });

  it('does not skip a post that starts to trend between pages', async () => {
    const olderPost = await createLinkedPost({
      createdAt: new Date('2027-02-28'),
    });
    await createLinkedPost();
    const {body} = await requestNearby('/trending-posts', user, {limit: 1});

    setClock('2027-03-01T13:00:00Z');
    await testServer.db
      .update(posts)
      .set({trendingAt: new Date()})
      .where(eq(posts.id, olderPost.id));

    expect(await listPostIds({cursor: body.nextCursor})).toEqual([
      olderPost.id,
    ]);
  });

  it("filters by the post's category, or else its business's", async () => {
    const hairPost = await createLinkedPost({
      category: 'hair',
      createdAt: new Date('2027-02-28'),
    });
    const uncategorizedPost = await createLinkedPost();
    await createLinkedPost({category: 'makeup'});

    expect(await listPostIds({category: 'hair'})).toEqual([
      uncategorizedPost.id,
      hairPost.id,
    ]);
    expect(await listPostIds({category: 'nails'})).toEqual([]);
  });

  it('omits a post with no bookable service nearby', async () => {
    const inactiveService = await createTestService({
      business: service.business,
      active: false,
    });
    const distantBusiness = await createListedBusiness({lat: 42});
    const unlistedBusiness = await createListedBusiness({hours: {}});
    for (const serviceId of [
      null,
      inactiveService.id,
      distantBusiness.services[0].id,
      unlistedBusiness.services[0].id,
    ]) {
      await createLinkedPost({serviceId});
    }

    expect(await listPostIds()).toEqual([]);
  });

  it('omits a post whose service has no staff', async () => {
    await createLinkedPost();
    await testServer.db.delete(teamMemberServices);

    expect(await listPostIds()).toEqual([]);
  });

  it('omits deleted posts, and suspended and blocked authors', async () => {
    const suspendedUser = await createTestUser({suspendedAt: new Date()});
    const blockedUser = await createTestUser();
    await createTestUserBlock({blocker: user, blocked: blockedUser});
    await createLinkedPost({deleted: true});
    await createLinkedPost({authorId: suspendedUser.id});
    await createLinkedPost({authorId: blockedUser.id});

    expect(await listPostIds()).toEqual([]);
  });

  it("omits a client's post when the owner has blocked the caller", async () => {
    await createLinkedPost({authorId: (await createTestUser()).id});
    await createTestUserBlock({blocker: service.business.owner, blocked: user});

    expect(await listPostIds()).toEqual([]);
  });

  it('returns a null staffUserId after that member is removed', async () => {
    const member = await createTestTeamMember({
      business: service.business,
      status: 'removed',
    });
    await createLinkedPost({staffUserId: member.id});

    const [item] = await listAllNearby('/trending-posts', user);

    expect(item.service.staffUserId).toBeNull();
  });
});
