import {randomUUID} from 'node:crypto';

import {beforeEach, expect, it} from 'vitest';

import {fetchBusiness, patchTeamMember} from '../support/businessRequests.js';
import {
  createTestBusiness,
  createTestService,
  createTestTeamMember,
  createTestUser,
  createTestUserBlock,
} from '../support/factories.js';
import {listIds, sendRequest} from '../support/requests.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

let business;
let service;
let user;

beforeEach(async () => {
  business = await createTestBusiness({
    ratingSum: 14,
    ratingCount: 3,
    stripeAccountId: 'acct_1',
  });
  service = await createTestService({business});
  user = await createTestUser();
});

it('returns the profile that a client sees', async () => {
  expect(await fetchBusiness(business, {user})).toMatchObject({
    ratingAverage: 4.7,
    ratingCount: 3,
    distanceKm: null,
    shareUrl: `${testServer.url}/b/${business.id}`,
    isBookable: true,
    isFollowing: false,
    isOwner: false,
    canContactOwner: true,
  });
});

it('formats the phone number for display', async () => {
  const callableBusiness = await createTestBusiness({phone: '+17185550199'});

  expect(await fetchBusiness(callableBusiness, {user})).toMatchObject({
    formattedPhone: '(718) 555-0199',
  });
});

it('returns inactive services only to the owner', async () => {
  const inactiveService = await createTestService({business, active: false});

  expect(listIds((await fetchBusiness(business, {user})).services)).toEqual([
    service.id,
  ]);
  expect(listIds((await fetchBusiness(business)).services)).toEqual([
    service.id,
    inactiveService.id,
  ]);
});

it('omits invited, removed and suspended members', async () => {
  const member = await createTestTeamMember({business});
  await createTestTeamMember({business, status: 'invited'});
  await createTestTeamMember({business, status: 'removed'});
  await createTestTeamMember({business, suspendedAt: new Date()});

  const {staff, services} = await fetchBusiness(business, {user});

  expect(listIds(staff)).toEqual([business.ownerId, member.id]);
  expect(services[0].staffUserIds).toEqual([business.ownerId, member.id]);
});

it('gives the owner the payout status and checklist', async () => {
  const {payoutStatus, checklist} = await fetchBusiness(business);

  expect(payoutStatus).toBe('pending');
  expect(checklist.filter(({isDone}) => !isDone)).toMatchObject([
    {step: 'cover'},
    {step: 'description'},
  ]);
});

it('omits the staff step from the checklist of a business without services', async () => {
  const {checklist} = await fetchBusiness(await createTestBusiness());

  expect(checklist.map(({step}) => step)).not.toContain('staff');
});

it('adds the staff step to the checklist while a service has no staff', async () => {
  await patchTeamMember(business.owner, {serviceIds: []});

  const {checklist} = await fetchBusiness(business);

  expect(checklist).toContainEqual({
    step: 'staff',
    isRequired: false,
    isDone: false,
  });
});

it.each(['stripeAccountId', 'payoutStatus', 'checklist'])(
  'hides %s from a team member',
  async fieldName => {
    const member = await createTestTeamMember({business});

    const profile = await fetchBusiness(business, {user: member});

    expect(profile.id).toBe(business.id);
    expect(profile).not.toHaveProperty(fieldName);
  },
);

it('measures distanceKm from lat and lng', async () => {
  const {distanceKm} = await fetchBusiness(business, {
    user,
    query: {lat: business.lat + 0.1, lng: business.lng},
  });

  expect(distanceKm).toBeCloseTo(11.12);
});

it('sets isFollowing for a follower of the owner', async () => {
  await sendRequest('PUT', `/users/${business.ownerId}/follow`, {user});

  expect((await fetchBusiness(business, {user})).isFollowing).toBe(true);
});

it('is not bookable by a user whom the owner has blocked', async () => {
  await createTestUserBlock({blocker: business.owner, blocked: user});

  expect((await fetchBusiness(business, {user})).isBookable).toBe(false);
});

it.each([
  ['owner', 'user'],
  ['user', 'owner'],
])(
  'clears canContactOwner when the %s blocks the %s',
  async (blockerName, blockedName) => {
    const parties = {owner: business.owner, user};
    await createTestUserBlock({
      blocker: parties[blockerName],
      blocked: parties[blockedName],
    });

    expect((await fetchBusiness(business, {user})).canContactOwner).toBe(false);
  },
);

it('returns a closed business that has no owner', async () => {
  const closedBusiness = await createTestBusiness({
    ownerId: null,
    closedAt: new Date(),
  });

  expect(await fetchBusiness(closedBusiness, {user})).toMatchObject({
    isClosed: true,
    isBookable: false,
    canContactOwner: false,
    openState: {isOpen: false, opensAt: null},
  });
});

it('returns 404 for an unknown id', async () => {
  const {status} = await sendRequest('GET', `/businesses/${randomUUID()}`, {
    user,
  });

  expect(status).toBe(404);
});
