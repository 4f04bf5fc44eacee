import {beforeEach, describe, expect, it} from 'vitest';

import {notifications} from '../../src/db/schema/notifications.js';
import {
  deleteTeamMember,
  fetchTestDateSlots,
  postMembershipAction,
} from '../support/businessRequests.js';
import {
  buildDailyHours,
  createTestBusiness,
  createTestService,
  createTestTeamMember,
  createTestUser,
  createTestUserBlock,
} from '../support/factories.js';
import {
  countStatuses,
  fetchAllIds,
  listIds,
  sendConcurrently,
  sendRequest,
} from '../support/requests.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

let service;
let business;
let user;

beforeEach(async () => {
  service = await createTestService();
  business = service.business;
  user = await createTestUser({handle: 'imani'});
});

function postInvite(fields, invitingBusiness = business) {
  return sendRequest(
    'POST',
    `/businesses/${invitingBusiness.id}/team-members`,
    {
      user: invitingBusiness.owner,
      body: {handle: user.handle, ...fields},
    },
  );
}

async function inviteUser(invitingBusiness) {
  const {body} = await postInvite({}, invitingBusiness);
  return {...user, teamMemberId: body.id};
}

function fetchInviteIds(invitee) {
  return fetchAllIds(invitee, '/me/team-invites');
}

describe('inviting', () => {
  it('invites a typed handle to all services and notifies the user', async () => {
    const {status, body} = await postInvite({handle: ' @Imani '});

    expect(status).toBe(201);
    expect(body).toMatchObject({
      userId: user.id,
      status: 'invited',
      serviceIds: [service.id],
    });
    expect(await fetchInviteIds(user)).toEqual([body.id]);
    expect(await testServer.db.select().from(notifications)).toMatchObject([
      {
        type: 'team_invite',
        userId: user.id,
        actorUserId: business.ownerId,
        teamMemberId: body.id,
      },
    ]);
  });

  it('assigns only serviceIds', async () => {
    const otherService = await createTestService({business});

    const {body} = await postInvite({serviceIds: [otherService.id]});

    expect(body.serviceIds).toEqual([otherService.id]);
  });

  it("lists the business's active services, assigned or not", async () => {
    const otherService = await createTestService({business});
    await createTestService({business, active: false});

    const {body} = await postInvite({serviceIds: [otherService.id]});

    expect(listIds(body.business.services)).toEqual([
      service.id,
      otherService.id,
    ]);
  });

  it("rejects another business's service and saves no invite", async () => {
    const foreignService = await createTestService();

    const {body} = await postInvite({serviceIds: [foreignService.id]});

    expect(body.error.fields).toEqual({serviceIds: 'unknown_service'});
    expect(await fetchInviteIds(user)).toEqual([]);
  });

  it('treats a user who has blocked the owner as an unknown handle', async () => {
    await createTestUserBlock({blocker: user, blocked: business.owner});

    const {body} = await postInvite();

    expect(body.error.fields).toEqual({handle: 'unknown_handle'});
  });

  it("rejects the owner's own handle", async () => {
    const {body} = await postInvite({handle: business.owner.handle});

    expect(body.error.code).toBe('already_in_team');
  });

  it("rejects another business's owner", async () => {
    const {owner} = await createTestBusiness();

    const {body} = await postInvite({handle: owner.handle});

    expect(body.error.code).toBe('invitee_owns_business');
  });

  it('creates one invite from concurrent requests', async () => {
    const responses = await sendConcurrently(4, () => postInvite());

    expect(countStatuses(responses)).toEqual({201: 1, 409: 3});
  });

  it("re-invites a former member with the business's hours", async () => {
    const {handle, teamMemberId} = await createTestTeamMember({
      business,
      status: 'removed',
      hours: buildDailyHours('10:00', '12:00'),
    });

    const {body} = await postInvite({handle});

    expect(body).toMatchObject({
      id: teamMemberId,
      status: 'invited',
      hours: null,
    });
  });

  it('keeps one notification after a decline and a second invite', async () => {
    await postMembershipAction(await inviteUser(), 'decline');

    await inviteUser();

    expect(await testServer.db.$count(notifications)).toBe(1);
  });
});

describe('answering', () => {
  it('makes a client who accepts a professional of the business', async () => {
    await postMembershipAction(await inviteUser(), 'accept');

    const {body} = await sendRequest('GET', '/me', {user});
    expect(body).toMatchObject({
      role: 'pro',
      business: {id: business.id, isOwner: false},
    });
  });

  it('offers slots with the invitee only after acceptance', async () => {
    const invitee = await inviteUser();
    expect(await fetchTestDateSlots(service, user)).toEqual([]);

    await postMembershipAction(invitee, 'accept');

    expect(await fetchTestDateSlots(service, user)).toHaveLength(29);
  });

  it('returns 200 for a repeated acceptance', async () => {
    const invitee = await inviteUser();

    const responses = await sendConcurrently(3, () =>
      postMembershipAction(invitee, 'accept'),
    );

    expect(countStatuses(responses)).toEqual({200: 3});
  });

  it('joins one business when two invites are accepted concurrently', async () => {
    const invitees = [
      await inviteUser(),
      await inviteUser(await createTestBusiness()),
    ];

    const responses = await sendConcurrently(2, index =>
      postMembershipAction(invitees[index], 'accept'),
    );

    expect(countStatuses(responses)).toEqual({200: 1, 409: 1});
  });

  it('rejects the acceptance of a withdrawn invite', async () => {
    const invitee = await inviteUser();
    await deleteTeamMember(business, invitee);

    const {body} = await postMembershipAction(invitee, 'accept');

    expect(body.error.code).toBe('invite_unavailable');
  });

  it("neither lists nor accepts a closed business's invite", async () => {
    const invitee = await createTestTeamMember({
      business: await createTestBusiness({closedAt: new Date()}),
      status: 'invited',
    });

    const {status} = await postMembershipAction(invitee, 'accept');

    expect(status).toBe(409);
    expect(await fetchInviteIds(invitee)).toEqual([]);
  });

  it('unlists a declined invite and keeps the role', async () => {
    const {body} = await postMembershipAction(await inviteUser(), 'decline');

    expect(body).toMatchObject({status: 'removed', user: {role: 'client'}});
    expect(await fetchInviteIds(user)).toEqual([]);
  });
});
