import {beforeEach, describe, expect, it} from 'vitest';

import {
  deleteTeamMember,
  fetchCalendar,
  patchTeamMember,
} from '../support/businessRequests.js';
import {
  buildDailyHours,
  createTestAppointment,
  createTestBlock,
  createTestBusiness,
  createTestService,
  createTestTeamMember,
} from '../support/factories.js';
import {listIds, sendRequest} from '../support/requests.js';
import {publishTestPost} from '../support/social.js';
import {freezeClock, setUpTestServer} from '../support/testServer.js';

setUpTestServer();

let service;
let business;
let member;

beforeEach(async () => {
  service = await createTestService();
  business = service.business;
  member = await createTestTeamMember({business});
});

function createAppointment(columns) {
  return createTestAppointment({
    service,
    start: '2027-03-02T15:00:00Z',
    ...columns,
  });
}

function createWeekBlock(staffUserId) {
  return createTestBlock({
    business,
    staffUserId,
    start: '2027-03-01T05:00:00Z',
    end: '2027-03-08T05:00:00Z',
  });
}

describe('calendar entries', () => {
  it("shows the owner every staff member's appointments and blocks", async () => {
    const appointment = await createAppointment({staffUserId: member.id});
    const block = await createWeekBlock(member.id);
    await createAppointment({service: await createTestService()});

    expect(await fetchCalendar(business)).toMatchObject({
      timezone: 'America/New_York',
      staff: [{staffUserId: business.ownerId}, {staffUserId: member.id}],
      appointments: [{id: appointment.id, client: {displayName: 'Kim Lee'}}],
      blocks: [{id: block.id}],
    });
  });

  it('shows a team member only their own calendar', async () => {
    const appointment = await createAppointment({staffUserId: member.id});
    await createAppointment();
    await createWeekBlock(business.ownerId);

    expect(await fetchCalendar(business, {user: member})).toMatchObject({
      staff: [{staffUserId: member.id}],
      appointments: [{id: appointment.id}],
      blocks: [],
    });
  });

  it.each([
    ['2027-03-01T23:00:00-05:00', 0],
    ['2027-03-01T23:30:00-05:00', 1],
    ['2027-03-02T23:30:00-05:00', 1],
    ['2027-03-03T00:00:00-05:00', 0],
  ])(
    'lists an appointment at %s %i times on 2027-03-02',
    async (start, expectedCount) => {
      await createAppointment({start});

      expect((await fetchCalendar(business)).appointments).toHaveLength(
        expectedCount,
      );
    },
  );

  it.each([
    [false, expect.objectContaining({thumbnail: expect.any(String)})],
    [true, null],
  ])(
    'sets lookPhoto for a post with deleted %s',
    async (deleted, expectedPhoto) => {
      const post = await publishTestPost({columns: {deleted}});
      await createAppointment({postId: post.id});

      const {appointments} = await fetchCalendar(business);

      expect(appointments[0].lookPhoto).toEqual(expectedPhoto);
    },
  );

  it('lists a hold until exactly holdExpiresAt', async () => {
    const holdExpiresAt = new Date('2027-03-01T12:10:00Z');
    await createAppointment({
      status: 'pending_payment',
      depositCents: 2000,
      holdExpiresAt,
    });
    expect((await fetchCalendar(business)).appointments).toHaveLength(1);

    freezeClock(holdExpiresAt);

    expect((await fetchCalendar(business)).appointments).toEqual([]);
  });

  it('lists cancelled appointments, but no unpaid hold, with includeCancelled', async () => {
    const appointment = await createAppointment({
      status: 'cancelled',
      depositCents: 2000,
      depositStatus: 'kept',
    });
    await createAppointment({status: 'cancelled', depositCents: 2000});

    const calendar = await fetchCalendar(business, {includeCancelled: true});

    expect(listIds(calendar.appointments)).toEqual([appointment.id]);
    expect((await fetchCalendar(business)).appointments).toEqual([]);
  });
});

describe('staff columns', () => {
  it("intersects a member's hours with the business's", async () => {
    await patchTeamMember(member, {hours: buildDailyHours('12:00', '20:00')});

    const {staff} = await fetchCalendar(business);

    expect(staff.map(column => column.workingIntervals)).toEqual([
      [{start: '2027-03-02T14:00:00.000Z', end: '2027-03-02T22:00:00.000Z'}],
      [{start: '2027-03-02T17:00:00.000Z', end: '2027-03-02T22:00:00.000Z'}],
    ]);
  });

  it('clips overnight hours to a daylight-saving day', async () => {
    const nightBusiness = await createTestBusiness({
      hours: buildDailyHours('22:00', '04:00'),
    });

    const {staff} = await fetchCalendar(nightBusiness, {date: '2027-03-14'});

    expect(staff[0].workingIntervals).toEqual([
      {start: '2027-03-14T05:00:00.000Z', end: '2027-03-14T08:00:00.000Z'},
      {start: '2027-03-15T02:00:00.000Z', end: '2027-03-15T04:00:00.000Z'},
    ]);
  });

  it("keeps a removed member's column only on dates with their appointments", async () => {
    await createAppointment({staffUserId: member.id});

    await deleteTeamMember(business, member);

    expect((await fetchCalendar(business)).staff[1]).toMatchObject({
      user: {id: member.id},
      isActive: false,
      workingIntervals: [],
    });
    expect(
      (await fetchCalendar(business, {date: '2027-03-03'})).staff,
    ).toHaveLength(1);
  });

  it("adds a column for deleted accounts' appointments", async () => {
    await createAppointment({staffUserId: null});

    expect((await fetchCalendar(business)).staff[2]).toMatchObject({
      staffUserId: null,
      user: null,
    });
  });
});

describe('GET /businesses/{id}/unassigned-appointments', () => {
  async function fetchPage(query) {
    const {body} = await sendRequest(
      'GET',
      `/businesses/${business.id}/unassigned-appointments`,
      {user: business.owner, query},
    );
    return body;
  }

  it('pages through the appointments of removed and deleted staff, soonest first', async () => {
    const laterAppointment = await createAppointment({
      staffUserId: null,
      start: '2027-03-09T15:00:00Z',
    });
    const soonerAppointment = await createAppointment({staffUserId: member.id});
    await deleteTeamMember(business, member);

    const firstPage = await fetchPage({limit: 1});
    const secondPage = await fetchPage({cursor: firstPage.nextCursor});

    expect(listIds(firstPage.items)).toEqual([soonerAppointment.id]);
    expect(listIds(secondPage.items)).toEqual([laterAppointment.id]);
  });

  it("omits past, cancelled and active staff's appointments", async () => {
    await createAppointment({staffUserId: null, start: '2027-02-26T15:00:00Z'});
    await createAppointment({staffUserId: null, status: 'cancelled'});
    await createAppointment({staffUserId: member.id});

    expect((await fetchPage()).items).toEqual([]);
  });
});
