import fc from 'fast-check';
import {expect, it} from 'vitest';

import {formatInstant} from '../../src/time.js';

it('formats an instant as toISOString does', () => {
  const dateArbitrary = fc.date({
    min: new Date('1999-01-01'),
    max: new Date('2101-01-01'),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(dateArbitrary, date => {
      expect(formatInstant(date)).toBe(date.toISOString());
    }),
    {seed: 1, numRuns: 1000},
  );
});
