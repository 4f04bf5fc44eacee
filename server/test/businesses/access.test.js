import {beforeEach, expect, it} from 'vitest';

import {
  ACCESS_RULES,
  buildCalendarEntryBody,
  CALENDAR_ENTRY_RULES,
  READ_ONLY_RULES,
  SIGNED_IN_ROLES,
} from './accessRules.js';
import {TEST_DATE} from '../support/businessRequests.js';
import {
  createTestAppointment,
  createTestBlock,
  createTestBusiness,
  createTestService,
  createTestTeamMember,
  createTestUser,
} from '../support/factories.js';
import {sendRequest} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

beforeEach(async () => {
  await createTestUser({handle: 'new_member'});
});

async function createUserByRole(business) {
  return {
    owner: business.owner,
    teamMember: await createTestTeamMember({business}),
    invitedMember: await createTestTeamMember({business, status: 'invited'}),
    removedMember: await createTestTeamMember({business, status: 'removed'}),
    otherOwner: (await createTestBusiness()).owner,
    client: await createTestUser(),
  };
}

async function createFixture() {
  const service = await createTestService();
  const {business} = service;
  const userByRole = await createUserByRole(business);
  const {owner, teamMember, invitedMember, removedMember} = userByRole;
  const client = await createTestUser();
  const createBlock = staff =>
    createTestBlock({
      business,
      staffUserId: staff.id,
      start: '2027-03-02T15:00:00Z',
      end: '2027-03-02T16:00:00Z',
    });
  const createAppointment = (staff, columns) =>
    createTestAppointment({
      service,
      client,
      staffUserId: staff.id,
      start: '2027-03-01T11:30:00Z',
      ...columns,
    });

  const records = {
    business,
    service,
    ownerMembership: {id: owner.teamMemberId},
    membership: {id: teamMember.teamMemberId},
    invite: {id: invitedMember.teamMemberId},
    ownerBlock: await createBlock(owner),
    memberBlock: await createBlock(teamMember),
    ownerAppointment: await createAppointment(owner),
    memberAppointment: await createAppointment(teamMember),
    removedMemberAppointment: await createAppointment(removedMember),
    keptDepositAppointment: await createAppointment(teamMember, {
      status: 'cancelled',
      depositCents: 2000,
      depositStatus: 'kept',
    }),
  };
  return {userByRole, records};
}

/** Sends the request as each role and without a token. Returns the status by role. */
async function collectStatuses(route, buildBody) {
  const [method, pathTemplate] = route.split(' ');
  const statusByRole = {};
  let fixture = await createFixture();
  for (const role of [...SIGNED_IN_ROLES, 'anonymous']) {
    const {records, userByRole} = fixture;
    const pathname = pathTemplate.replace(
      /{(\w+)}/,
      (_, name) => records[name].id,
    );
    const {status} = await sendRequest(method, pathname, {
      user: userByRole[role],
      query: {startDate: TEST_DATE, endDate: TEST_DATE},
      body: buildBody?.(fixture),
    });
    statusByRole[role] = status;
    if (method !== 'GET' && status < 400) {
      fixture = await createFixture();
    }
  }
  return statusByRole;
}

/** Each override is `[roles, status]`. */
function buildExpectedStatuses(deniedStatus, ...overrides) {
  const entries = [[SIGNED_IN_ROLES, deniedStatus], ...overrides].flatMap(
    ([roles, status]) => roles.map(role => [role, status]),
  );
  return {...Object.fromEntries(entries), anonymous: 401};
}

it.each(ACCESS_RULES)(
  '%s allows only %j',
  async (route, allowedRoles, allowedStatus, deniedStatus, buildBody) => {
    expect(await collectStatuses(route, buildBody)).toEqual(
      buildExpectedStatuses(deniedStatus, [allowedRoles, allowedStatus]),
    );
  },
);

it.each(READ_ONLY_RULES)(
  '%s allows only %j',
  async (route, allowedRoles, allowedStatus, readOnlyRoles) => {
    expect(await collectStatuses(route)).toEqual(
      buildExpectedStatuses(
        404,
        [allowedRoles, allowedStatus],
        [readOnlyRoles, 403],
      ),
    );
  },
);

it.each(CALENDAR_ENTRY_RULES)(
  '%s on the calendar of %s allows only %j',
  async (route, staffRole, allowedRoles) => {
    const statusByRole = await collectStatuses(route, ({records, userByRole}) =>
      buildCalendarEntryBody({
        serviceId: records.service.id,
        staffUserId: userByRole[staffRole].id,
      }),
    );

    expect(statusByRole).toEqual(
      buildExpectedStatuses(403, [allowedRoles, 201]),
    );
  },
);

it.each([
  ['/blocks', 'invitedMember', 404],
  ['/blocks', 'removedMember', 404],
  ['/bookings/manual', 'invitedMember', 403],
  ['/bookings/manual', 'removedMember', 403],
])(
  'POST %s by %s for themselves returns %i',
  async (pathname, role, expectedStatus) => {
    const {records, userByRole} = await createFixture();
    const user = userByRole[role];

    const {status} = await sendRequest('POST', pathname, {
      user,
      body: buildCalendarEntryBody({
        serviceId: records.service.id,
        staffUserId: user.id,
      }),
    });

    expect(status).toBe(expectedStatus);
  },
);
