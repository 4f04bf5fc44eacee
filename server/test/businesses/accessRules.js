import {randomUUID} from 'node:crypto';

const OWNER = ['owner'];
const MEMBER = ['teamMember'];
const STAFF = ['owner', 'teamMember'];
const INVITEE = ['invitedMember'];
export const SIGNED_IN_ROLES = [
  ...STAFF,
  ...INVITEE,
  'removedMember',
  'otherOwner',
  'client',
];

const START = '2027-03-04T15:00:00Z';
const END = '2027-03-04T16:00:00Z';

function buildServiceBody() {
  return {name: 'Gloss', durationMin: 45, priceCents: 6000, depositCents: 0};
}

function buildInviteBody() {
  return {handle: 'new_member'};
}

function buildRescheduleBody({userByRole}) {
  return {start: START, staffUserId: userByRole.teamMember.id};
}

/**
 * Each row is `[route, allowedRoles, allowedStatus, deniedStatus, buildBody?]`.
 * A path parameter names a record of the fixture in access.test.js.
 */
export const ACCESS_RULES = [
  ['GET /businesses/{business}', SIGNED_IN_ROLES, 200],
  ['PATCH /businesses/{business}', OWNER, 200, 403],
  ['POST /businesses/{business}/services', OWNER, 201, 403, buildServiceBody],
  ['PATCH /services/{service}', OWNER, 200, 403, buildServiceBody],
  ['POST /businesses/{business}/stripe-onboarding-link', OWNER, 200, 403],
  ['POST /businesses/{business}/payout-status/refresh', OWNER, 200, 403],
  ['GET /businesses/{business}/team-members', STAFF, 200, 404],
  [
    'POST /businesses/{business}/team-members',
    OWNER,
    201,
    403,
    buildInviteBody,
  ],
  ['GET /team-members/{membership}', STAFF, 200, 404],
  ['GET /team-members/{invite}', [...OWNER, ...INVITEE], 200, 404],
  ['PATCH /team-members/{membership}', STAFF, 200, 404],
  ['PATCH /team-members/{ownerMembership}', OWNER, 200, 404],
  ['GET /businesses/{business}/calendar', STAFF, 200, 404],
  ['GET /businesses/{business}/unassigned-appointments', OWNER, 200, 404],
  ['GET /blocks/{memberBlock}', STAFF, 200, 404],
  ['GET /blocks/{ownerBlock}', OWNER, 200, 404],
  ['PATCH /blocks/{memberBlock}', STAFF, 200, 404],
  ['PATCH /blocks/{ownerBlock}', OWNER, 200, 404],
  ['DELETE /blocks/{memberBlock}', STAFF, 204, 404],
  ['DELETE /blocks/{ownerBlock}', OWNER, 204, 404],
  ...[
    ['memberAppointment', STAFF],
    ['ownerAppointment', OWNER],
    ['removedMemberAppointment', OWNER],
  ].flatMap(([name, roles]) => [
    [`GET /bookings/{${name}}`, roles, 200, 404],
    [`GET /bookings/{${name}}/slots`, roles, 200, 404],
    [`POST /bookings/{${name}}/complete`, roles, 200, 404],
    [`POST /bookings/{${name}}/no-show`, roles, 200, 404],
    [`POST /bookings/{${name}}/cancel`, roles, 200, 404],
    [
      `POST /bookings/{${name}}/reschedule`,
      roles,
      200,
      404,
      buildRescheduleBody,
    ],
  ]),
];

/**
 * Each row is `[route, allowedRoles, allowedStatus, readOnlyRoles]`.
 * `readOnlyRoles` see the record and get 403; other roles get 404.
 */
export const READ_ONLY_RULES = [
  ['POST /team-members/{invite}/accept', INVITEE, 200, OWNER],
  ['POST /team-members/{invite}/decline', INVITEE, 200, OWNER],
  ['PATCH /team-members/{invite}', OWNER, 200, INVITEE],
  ['POST /team-members/{membership}/leave', MEMBER, 200, OWNER],
  ['DELETE /team-members/{membership}', OWNER, 204, MEMBER],
  ['POST /bookings/{keptDepositAppointment}/refund', OWNER, 200, MEMBER],
];

/** Each row is `[route, role of staffUserId, allowedRoles]`. Other roles get 403. */
export const CALENDAR_ENTRY_RULES = [
  ['POST /blocks', 'teamMember', STAFF],
  ['POST /blocks', 'owner', OWNER],
  ['POST /bookings/manual', 'teamMember', STAFF],
  ['POST /bookings/manual', 'owner', OWNER],
];

/** A body that is valid both as a block and as a manual booking. */
export function buildCalendarEntryBody({serviceId, staffUserId}) {
  return {
    id: randomUUID(),
    serviceId,
    staffUserId,
    start: START,
    end: END,
    guestName: 'Sam',
  };
}
