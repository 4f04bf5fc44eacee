import {formatDayHours, formatOpenStateDetail} from './openingHours';

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-14T15:20:00Z')}));
afterEach(() => jest.useRealTimers());

it.each([
  [{isOpen: true, closesAt: '2027-01-15T00:00:00Z'}, 'until 7:00 PM'],
  [{isOpen: true, closesAt: '2027-01-15T07:00:00Z'}, 'until 2:00 AM'],
  [
    {isOpen: true, closesAt: '2027-01-16T22:00:00Z'},
    'until Saturday at 5:00 PM',
  ],
  [{isOpen: true, closesAt: null}, '24 hours'],
  [{opensAt: '2027-01-14T17:00:00Z'}, '· Opens at 12:00 PM'],
  [{opensAt: '2027-01-15T14:00:00Z'}, '· Opens tomorrow at 9:00 AM'],
  [{opensAt: '2027-01-18T14:00:00Z'}, '· Opens Monday at 9:00 AM'],
  [{opensAt: '2027-01-21T12:00:00Z'}, '· Opens Thu, Jan 21 at 7:00 AM'],
  [{opensAt: null}, null],
])('formats the open state %j as %j', (openState, expectedText) => {
  expect(formatOpenStateDetail(openState, 'America/New_York')).toBe(
    expectedText,
  );
});

it("labels a closing time outside the phone's time zone", () => {
  const openState = {isOpen: true, closesAt: '2027-01-15T00:00:00Z'};

  expect(formatOpenStateDetail(openState, 'America/Chicago')).toBe(
    'until 6:00 PM CST',
  );
});

it.each([
  [undefined, 'Closed'],
  [[{start: '00:00', end: '24:00'}], 'Open 24 hours'],
  [
    [
      {start: '09:00', end: '12:00'},
      {start: '18:00', end: '24:00'},
    ],
    '9:00 AM – 12:00 PM\n6:00 PM – 12:00 AM',
  ],
])('formats the intervals %j as %j', (intervals, expectedText) => {
  expect(formatDayHours(intervals)).toBe(expectedText);
});
