import {beforeEach, describe, expect, it} from 'vitest';

import {
  deleteTeamMember,
  fetchTestDateSlots,
  patchTeamMember,
  postMembershipAction,
} from '../support/businessRequests.js';
import {
  buildDailyHours,
  createTestService,
  createTestTeamMember,
} from '../support/factories.js';
import {sendRequest} from '../support/requests.js';
import {connectSocket, waitForEvent} from '../support/sockets.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

let service;
let business;
let member;

beforeEach(async () => {
  service = await createTestService();
  business = service.business;
  member = await createTestTeamMember({business});
});

describe('GET /businesses/{id}/team-members', () => {
  async function fetchTeamPage(user, query) {
    const {body} = await sendRequest(
      'GET',
      `/businesses/${business.id}/team-members`,
      {user, query},
    );
    return body;
  }

  it('pages through the owner, members and invites, without former members', async () => {
    await createTestTeamMember({business, status: 'removed'});
    const invitee = await createTestTeamMember({business, status: 'invited'});

    const firstPage = await fetchTeamPage(business.owner, {limit: 2});
    const secondPage = await fetchTeamPage(business.owner, {
      cursor: firstPage.nextCursor,
    });

    expect(firstPage.items).toMatchObject([
      {isOwner: true},
      {userId: member.id, isOwner: false},
    ]);
    expect(secondPage).toMatchObject({
      items: [{userId: invitee.id}],
      nextCursor: null,
    });
  });

  it('returns only their own record to a team member', async () => {
    expect((await fetchTeamPage(member)).items).toMatchObject([
      {userId: member.id},
    ]);
  });
});

describe('PATCH /team-members/{id}', () => {
  it("limits slots to the member's hours within the business's", async () => {
    await patchTeamMember(member, {hours: buildDailyHours('07:00', '10:00')});

    expect(await fetchTestDateSlots(service, member)).toEqual([
      '2027-03-02T14:00:00.000Z',
    ]);
  });

  it("restores the business's hours when hours is null", async () => {
    await patchTeamMember(member, {hours: {}});

    await patchTeamMember(member, {hours: null}, business.owner);

    expect(await fetchTestDateSlots(service, member)).toHaveLength(29);
  });

  it('keeps hours when only serviceIds changes', async () => {
    const hours = buildDailyHours('10:00', '14:00');
    await patchTeamMember(member, {hours});

    const {body} = await patchTeamMember(member, {serviceIds: []});

    expect(body).toMatchObject({hours, serviceIds: []});
    expect(await fetchTestDateSlots(service, member)).toEqual([]);
  });

  it('reports invalid hours at the field', async () => {
    const {body} = await patchTeamMember(member, {
      hours: {2: [{start: '09:00', end: '25:00'}]},
    });

    expect(body.error.fields).toEqual({'hours.2.0.end': 'invalid_time'});
  });
});

describe.each([
  ['removal', target => deleteTeamMember(business, target)],
  ['leaving', target => postMembershipAction(target, 'leave')],
])('%s', (_, endMembership) => {
  it('ends the membership and its slots', async () => {
    await endMembership(member);

    const {body} = await sendRequest('GET', '/me', {user: member});
    expect(body.business).toBeNull();
    expect(await fetchTestDateSlots(service, member)).toEqual([]);
  });

  it('emits membership:changed to the member and the owner', async () => {
    const sockets = [
      await connectSocket(member),
      await connectSocket(business.owner),
    ];
    const events = Promise.all(
      sockets.map(socket => waitForEvent(socket, 'membership:changed')),
    );

    await endMembership(member);

    const expectedEvent = {
      teamMemberId: member.teamMemberId,
      businessId: business.id,
      userId: member.id,
      status: 'removed',
    };
    expect(await events).toEqual([expectedEvent, expectedEvent]);
  });

  it('returns 409 for the owner', async () => {
    const {body} = await endMembership(business.owner);

    expect(body.error.code).toBe('owner_cannot_leave');
  });
});
