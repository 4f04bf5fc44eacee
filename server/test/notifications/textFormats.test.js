import {expect, it} from 'vitest';

import {
  formatAppointmentTime,
  formatExcerpt,
} from '../../src/features/notifications/textFormats.js';

it('labels a zone that has no abbreviation with its offset', () => {
  expect(
    formatAppointmentTime(new Date('2027-03-04T19:00:00Z'), 'Asia/Dubai', null),
  ).toBe('Thu, Mar 4 at 11:00 PM GMT+04');
});

it('truncates an excerpt between grapheme clusters', () => {
  expect(formatExcerpt('💅🏽'.repeat(141))).toBe(`${'💅🏽'.repeat(140)}…`);
});
