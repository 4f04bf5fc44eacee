import {eq} from 'drizzle-orm';
import {beforeEach, describe, expect, it} from 'vitest';

import {
  businesses,
  services,
  teamMembers,
  teamMemberServices,
} from '../../src/db/schema/businesses.js';
import {
  createTestAppointment,
  createTestService,
  createTestTeamMember,
  createTestUser,
  createTestUserBlock,
  updateRow,
} from '../support/factories.js';
import {fetchAllIds} from '../support/requests.js';
import {fetchPost, publishTestPost, sendPost} from '../support/social.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

const PAST_START = '2027-02-20T15:00:00Z';

let service;
let business;
beforeEach(async () => {
  service = await createTestService();
  business = service.business;
});

function publishLinkedPost(author) {
  return publishTestPost({author, serviceId: service.id});
}

describe('linking a service', () => {
  it("shows the price and the author's next slot", async () => {
    await createTestTeamMember({business});
    await createTestAppointment({service, start: '2027-03-01T14:00:00Z'});

    const post = await publishLinkedPost(business.owner);

    expect(post.service).toEqual({
      id: service.id,
      name: 'Cut and finish',
      priceCents: 7500,
      depositCents: 0,
      currency: 'USD',
      durationMin: 60,
      businessId: business.id,
      businessName: 'Studio Juniper',
      timezone: 'America/New_York',
      staffUserId: business.ownerId,
      nextSlot: '2027-03-01T15:00:00.000Z',
    });
  });

  it("takes staffUserId from a client's latest completed appointment", async () => {
    const member = await createTestTeamMember({business});
    const {client} = await createTestAppointment({
      service,
      start: PAST_START,
      status: 'completed',
      staffUserId: member.id,
    });
    await createTestAppointment({
      service,
      client,
      start: '2027-01-20T15:00:00Z',
      status: 'completed',
    });

    const post = await publishLinkedPost(client);

    expect(post.service.staffUserId).toBe(member.id);
  });

  it.each(['confirmed', 'no_show', 'cancelled'])(
    'rejects a client whose appointment is %s',
    async status => {
      const {client} = await createTestAppointment({
        service,
        start: PAST_START,
        status,
      });

      const response = await sendPost(client, {serviceId: service.id});

      expect(response.body.error.fields).toEqual({
        serviceId: 'service_not_linkable',
      });
    },
  );

  it.each(['invited', 'removed'])(
    'rejects a team member who is %s',
    async status => {
      const member = await createTestTeamMember({business, status});

      const response = await sendPost(member, {serviceId: service.id});

      expect(response.status).toBe(422);
    },
  );

  it('lists only the active services that the caller performs', async () => {
    await createTestService({business, active: false});
    const member = await createTestTeamMember({business});
    await createTestService({business});

    expect(await fetchAllIds(member, '/me/linkable-services')).toEqual([
      service.id,
    ]);
  });
});

describe("a post's service", () => {
  it('offers any staff once its staff member has left', async () => {
    const member = await createTestTeamMember({business});
    const post = await publishLinkedPost(member);

    await updateRow(teamMembers, member.teamMemberId, {status: 'removed'});

    expect((await fetchPost(post)).service).toMatchObject({
      staffUserId: null,
      nextSlot: '2027-03-01T14:00:00.000Z',
    });
  });

  it.each([
    ['it is inactive', () => updateRow(services, service.id, {active: false})],
    [
      'the business is unlisted',
      () => updateRow(businesses, business.id, {isListed: false}),
    ],
    [
      'nobody performs it',
      () =>
        testServer.db
          .delete(teamMemberServices)
          .where(eq(teamMemberServices.serviceId, service.id)),
    ],
    [
      'the owner has blocked the viewer',
      viewer => createTestUserBlock({blocker: business.owner, blocked: viewer}),
    ],
  ])('is null when %s', async (_, preventBooking) => {
    const post = await publishLinkedPost(
      await createTestTeamMember({business}),
    );
    const viewer = await createTestUser();

    await preventBooking(viewer);

    expect((await fetchPost(post, viewer)).service).toBeNull();
  });
});

describe('bookingCount', () => {
  it('excludes holds and cancelled appointments', async () => {
    const post = await publishLinkedPost(business.owner);
    const statuses = ['confirmed', 'completed', 'pending_payment', 'cancelled'];
    for (const [index, status] of statuses.entries()) {
      await createTestAppointment({
        service,
        start: `2027-03-0${index + 2}T15:00:00Z`,
        status,
        postId: post.id,
      });
    }

    expect((await fetchPost(post)).bookingCount).toBe(2);
  });

  it('is null for anyone but the author', async () => {
    const post = await publishLinkedPost(business.owner);

    expect(
      (await fetchPost(post, await createTestUser())).bookingCount,
    ).toBeNull();
  });
});
