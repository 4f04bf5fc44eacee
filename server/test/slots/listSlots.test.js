import moment from 'moment-timezone';
import {describe, expect, it} from 'vitest';

import {fetchServiceSlots} from '../support/bookings.js';
import {
  buildDailyHours,
  createTestAppointment,
  createTestBlock,
  createTestBusiness,
  createTestService,
  createTestTeamMember,
} from '../support/factories.js';
import {sendRequest} from '../support/requests.js';
import {freezeClock, setUpTestServer} from '../support/testServer.js';

setUpTestServer();

const DATE = '2027-06-15';
const TEN_AM = '2027-06-15T14:00:00Z';

async function createServiceAt(businessColumns) {
  return createTestService({
    business: await createTestBusiness(businessColumns),
  });
}

function requestSlots(service, query) {
  return sendRequest('GET', `/services/${service.id}/slots`, {
    user: service.business.owner,
    query,
  });
}

function listInstants(service, date, staffUserId) {
  return fetchServiceSlots(service, {date, staffUserId});
}

async function listLocalTimes(service, date = DATE, staffUserId) {
  const instants = await listInstants(service, date, staffUserId);
  return instants.map(instant =>
    moment.tz(instant, 'America/New_York').format('HH:mm'),
  );
}

function summarizeSlots(slots) {
  return {count: slots.length, first: slots[0], last: slots.at(-1)};
}

describe('opening hours', () => {
  it('lists 29 slots from 09:00 to 16:00 on an empty day', async () => {
    const times = await listLocalTimes(await createTestService());

    expect(summarizeSlots(times)).toEqual({
      count: 29,
      first: '09:00',
      last: '16:00',
    });
  });

  it.each([
    ['2027-11-06', '2027-11-06T13:00:00.000Z'],
    ['2027-11-08', '2027-11-08T14:00:00.000Z'],
  ])('opens on %s at %s', async (date, expectedStart) => {
    const [firstSlot] = await listInstants(await createTestService(), date);

    expect(firstSlot).toBe(expectedStart);
  });

  it('steps in elapsed time when daylight saving starts', async () => {
    const service = await createServiceAt({
      hours: buildDailyHours('01:00', '04:00'),
    });

    expect(summarizeSlots(await listInstants(service, '2027-03-14'))).toEqual({
      count: 5,
      first: '2027-03-14T06:00:00.000Z',
      last: '2027-03-14T07:00:00.000Z',
    });
  });

  it('accepts 24:00 as a closing time', async () => {
    const service = await createServiceAt({
      hours: buildDailyHours('18:00', '24:00'),
    });

    expect(summarizeSlots(await listLocalTimes(service))).toEqual({
      count: 21,
      first: '18:00',
      last: '23:00',
    });
  });

  it.each([
    ['2027-06-18', {count: 8, first: '22:00', last: '23:45'}],
    ['2027-06-19', {count: 5, first: '00:00', last: '01:00'}],
  ])(
    "lists Friday's overnight slots that start on %s under that date",
    async (date, expectedSummary) => {
      const service = await createServiceAt({
        hours: {5: [{start: '22:00', end: '02:00'}]},
      });

      expect(summarizeSlots(await listLocalTimes(service, date))).toEqual(
        expectedSummary,
      );
    },
  );

  it("intersects staff hours with the business's", async () => {
    const service = await createTestService();
    const member = await createTestTeamMember({
      business: service.business,
      hours: buildDailyHours('14:00', '20:00'),
    });

    expect(
      summarizeSlots(await listLocalTimes(service, DATE, member.id)),
    ).toEqual({count: 9, first: '14:00', last: '16:00'});
  });
});

describe('busy time', () => {
  it('omits 09:15 to 10:45 for an appointment at 10:00', async () => {
    const service = await createTestService();
    await createTestAppointment({service, start: TEN_AM});

    const times = await listLocalTimes(service);

    expect(times).toHaveLength(22);
    expect(times.slice(0, 2)).toEqual(['09:00', '11:00']);
  });

  it('ignores a cancelled appointment', async () => {
    const service = await createTestService();
    await createTestAppointment({service, start: TEN_AM, status: 'cancelled'});

    expect(await listLocalTimes(service)).toContain('10:00');
  });

  it.each([
    ['2027-03-01T12:09:59.999Z', 22],
    ['2027-03-01T12:10:00.000Z', 29],
  ])(
    'lists at %s, with a hold until 12:10, %i slots',
    async (now, expectedCount) => {
      const service = await createTestService();
      await createTestAppointment({
        service,
        start: TEN_AM,
        status: 'pending_payment',
        holdExpiresAt: new Date('2027-03-01T12:10:00Z'),
      });
      freezeClock(now);

      expect(await listLocalTimes(service)).toHaveLength(expectedCount);
    },
  );

  it('omits a day inside a multi-day block', async () => {
    const service = await createTestService();
    await createTestBlock({
      business: service.business,
      start: '2027-06-01T00:00:00Z',
      end: '2027-07-01T00:00:00Z',
    });

    expect(await listLocalTimes(service)).toEqual([]);
  });

  it.each([
    ['active', 29],
    ['invited', 22],
    ['removed', 22],
  ])(
    'lists, with a busy owner and a free %s member, %i slots',
    async (status, expectedCount) => {
      const service = await createTestService();
      await createTestTeamMember({business: service.business, status});
      await createTestAppointment({service, start: TEN_AM});

      expect(await listLocalTimes(service)).toHaveLength(expectedCount);
    },
  );
});

describe('limits', () => {
  it('starts no sooner than minNoticeMinutes', async () => {
    const service = await createServiceAt({minNoticeMinutes: 120});
    freezeClock(TEN_AM);

    expect((await listLocalTimes(service))[0]).toBe('12:00');
  });

  it('ends 365 days ahead', async () => {
    const service = await createTestService();
    freezeClock(TEN_AM);

    expect((await listLocalTimes(service, '2028-06-14')).at(-1)).toBe('10:00');
  });

  it.each([
    ['2027-08-15', 200],
    ['2027-08-16', 422],
    ['2027-06-14', 422],
    ['2027-06-31', 422],
  ])(
    'answers a range from 2027-06-15 to %s with %i',
    async (endDate, expectedStatus) => {
      const response = await requestSlots(await createTestService(), {
        startDate: DATE,
        endDate,
      });

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('returns 404 for an inactive service', async () => {
    const response = await requestSlots(
      await createTestService({active: false}),
      {startDate: DATE, endDate: DATE},
    );

    expect(response.status).toBe(404);
  });
});
