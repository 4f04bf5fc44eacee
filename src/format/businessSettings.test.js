import {
  formatMinNotice,
  formatOpenWeekdays,
  formatTimezoneRegion,
} from './businessSettings';

it.each([
  [[], 'No hours set'],
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  [[0, 5, 6], 'Fri – Sun'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
])('formats open weekdays %j as %j', (weekdays, expectedText) => {
  const hours = Object.fromEntries(
    weekdays.map(weekday => [weekday, [{start: '09:00', end: '17:00'}]]),
  );

  expect(formatOpenWeekdays(hours)).toBe(expectedText);
});

it.each([
  [0, 'No notice needed'],
  [90, '1 h 30 min ahead'],
  [2880, '2 days ahead'],
])('formats a notice of %i minutes as %j', (minutes, expectedText) => {
  expect(formatMinNotice(minutes)).toBe(expectedText);
});

it.each([
  ['America/New_York', 'America'],
  ['America/Argentina/San_Juan', 'Argentina'],
  ['America/North_Dakota/Center', 'North Dakota'],
  ['UTC', undefined],
])('formats the region of %s as %s', (timezone, expectedText) => {
  expect(formatTimezoneRegion(timezone)).toBe(expectedText);
});
