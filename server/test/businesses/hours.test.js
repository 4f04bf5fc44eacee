import {describe, expect, it} from 'vitest';

import {fetchBusiness, patchBusiness} from '../support/businessRequests.js';
import {
  buildDailyHours,
  createTestBusiness,
  createTestService,
} from '../support/factories.js';
import {freezeClock, setUpTestServer} from '../support/testServer.js';

setUpTestServer();

function parseIntervals(text) {
  return text.split(' ').map(interval => {
    const [start, end] = interval.split('-');
    return {start, end};
  });
}

async function patchHours(hours) {
  return (await patchBusiness(await createTestBusiness(), {hours})).body;
}

describe('hours', () => {
  it('accepts touching, overnight and whole-day intervals', async () => {
    const hours = {
      0: parseIntervals('00:00-24:00'),
      5: parseIntervals('09:00-12:00 12:00-17:00 22:00-02:00'),
      6: parseIntervals('02:00-00:00'),
    };

    expect((await patchHours(hours)).hours).toEqual(hours);
  });

  it('pads times and sorts intervals', async () => {
    const {hours} = await patchHours({
      1: parseIntervals('13:00-17:00 9:00-12:00'),
    });

    expect(hours).toEqual({1: parseIntervals('09:00-12:00 13:00-17:00')});
  });

  it.each([
    [{1: parseIntervals('24:00-02:00')}, {'hours.1.0.start': 'invalid_time'}],
    [
      {1: parseIntervals('09:00-17:60 10:00-5pm')},
      {'hours.1.0.end': 'invalid_time', 'hours.1.1.end': 'invalid_time'},
    ],
    [{1: parseIntervals('09:00-09:00')}, {'hours.1.0.end': 'empty_interval'}],
    [
      {1: parseIntervals('12:00-17:00 09:00-13:00')},
      {'hours.1.0.start': 'overlapping_interval'},
    ],
    [
      {6: parseIntervals('22:00-02:00'), 0: parseIntervals('01:00-05:00')},
      {'hours.0.0.start': 'overlapping_interval'},
    ],
    [{1: [{start: '09:00'}]}, {'hours.1.0.end': 'invalid_type'}],
    [{1: [null]}, {'hours.1.0': 'invalid_type'}],
    [{7: []}, {hours: 'unrecognized_keys'}],
  ])('rejects %j', async (hours, expectedFields) => {
    expect((await patchHours(hours)).error.fields).toEqual(expectedFields);
  });

  it('unlists a business whose hours become empty', async () => {
    const {business} = await createTestService();

    const {body} = await patchBusiness(business, {hours: {1: []}});

    expect(body.isListed).toBe(false);
  });
});

describe('openState', () => {
  const mondayHours = {1: parseIntervals('09:00-17:00')};

  it.each([
    [
      'before opening',
      mondayHours,
      '2027-03-01T12:00:00Z',
      {opensAt: '2027-03-01T14:00:00.000Z'},
    ],
    [
      'at opening',
      mondayHours,
      '2027-03-01T14:00:00Z',
      {isOpen: true, closesAt: '2027-03-01T22:00:00.000Z'},
    ],
    [
      'at closing, before daylight saving',
      mondayHours,
      '2027-03-08T22:00:00Z',
      {opensAt: '2027-03-15T13:00:00.000Z'},
    ],
    [
      'after midnight in overnight hours',
      {1: parseIntervals('22:00-02:00')},
      '2027-03-02T06:00:00Z',
      {isOpen: true, closesAt: '2027-03-02T07:00:00.000Z'},
    ],
    [
      'for hours that never close',
      buildDailyHours('00:00', '24:00'),
      '2027-03-01T12:00:00Z',
      {isOpen: true},
    ],
    ['without hours', {}, '2027-03-01T12:00:00Z', {}],
  ])('gives the next change %s', async (_, hours, now, expectedState) => {
    const business = await createTestBusiness({hours});
    freezeClock(now);

    const {openState} = await fetchBusiness(business);

    expect(openState).toEqual({
      isOpen: false,
      opensAt: null,
      closesAt: null,
      ...expectedState,
    });
  });
});
