import {formatDate, getLocalDate, getWeekStart} from './dates';
import {setLocale} from './locale';
import {formatPrice} from './money';
import {formatCount, formatDistance} from './numbers';
import {getInitials} from './text';
import {
  formatDateTime,
  formatDuration,
  formatTimeAgo,
  formatWallClockTime,
  formatZonedTime,
  HOUR_MS,
} from './time';
import {TEST_LOCALE} from '../../test/testLocale';

const NEW_YORK = 'America/New_York';
const TWO_PM = '2027-01-14T19:00:00Z';
const GERMAN_LOCALE = {
  languageTag: 'de-DE',
  timezone: 'Europe/Berlin',
  uses24HourClock: true,
};

it.each([
  [7500, 'USD', '$75'],
  [1999, 'USD', '$19.99'],
  [1950, 'USD', '$19.50'],
  [5000, 'JPY', '¥5,000'],
])('formats %i minor units of %s as %s', (amountCents, currency, expected) => {
  expect(formatPrice(amountCents, currency)).toBe(expected);
});

it("formats a price in the phone's locale", () => {
  setLocale(GERMAN_LOCALE);

  expect(formatPrice(1999, 'EUR')).toBe('19,99\u00a0€');
});

it("formats a date in the phone's locale", () => {
  setLocale(GERMAN_LOCALE);

  expect(formatDate('2027-01-14', 'long')).toBe('Donnerstag, 14. Januar');
});

it("omits the zone label in the phone's own zone", () => {
  expect(formatDateTime(TWO_PM, NEW_YORK)).toBe('Thu, Jan 14 · 2:00 PM');
});

it.each([
  [GERMAN_LOCALE, NEW_YORK, '14:00 EST'],
  [TEST_LOCALE, 'Asia/Kathmandu', '12:45 AM GMT+05:45'],
])('labels a time on a phone with %j for %s', (locale, timezone, expected) => {
  setLocale(locale);

  expect(formatZonedTime(TWO_PM, timezone)).toBe(expected);
});

it.each([
  ['2027-11-07T04:45:00Z', '12:45 AM'],
  ['2027-11-07T05:00:00Z', '1:00 AM EDT'],
  ['2027-11-07T06:00:00Z', '1:00 AM EST'],
  ['2027-11-07T06:45:00Z', '1:45 AM EST'],
  ['2027-11-07T07:00:00Z', '2:00 AM'],
  ['2027-03-14T07:00:00Z', '3:00 AM'],
])(
  'formats %s, near a daylight saving transition, as %s',
  (instant, expected) => {
    expect(formatZonedTime(instant, NEW_YORK)).toBe(expected);
  },
);

it("takes an instant's date from the business's zone", () => {
  expect(getLocalDate('2027-01-15T03:00:00Z', NEW_YORK)).toBe('2027-01-14');
});

it("starts a Sunday's week on the previous Monday", () => {
  expect(getWeekStart('2027-01-17')).toBe('2027-01-11');
});

it('formats the closing time 24:00 as midnight', () => {
  expect(formatWallClockTime('24:00')).toBe('12:00 AM');
});

it.each([
  [45, '45 min'],
  [60, '1 h'],
  [150, '2 h 30 min'],
])('formats %i minutes as %s', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});

it.each([
  [0, 'Just now'],
  [2, '2 h ago'],
  [50, '2 d ago'],
])('formats %i hours ago as %s', (hourCount, expected) => {
  expect(formatTimeAgo(Date.now() - hourCount * HOUR_MS)).toBe(expected);
});

it.each([
  [0.01, '0.1 km'],
  [1.24, '1.2 km'],
  [12.6, '13 km'],
])('formats %f km as %s', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});

it.each([
  [1, '1 review'],
  [2310, '2,310 reviews'],
])('formats a count of %i as %s', (count, expected) => {
  expect(formatCount(count, 'review')).toBe(expected);
});

it('takes whole code points for initials', () => {
  expect(getInitials('💅 june park')).toBe('💅J');
});
