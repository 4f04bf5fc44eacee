import {expect, it} from 'vitest';

import {formatPrice, getDefaultCurrency} from '../../src/currencies.js';

it.each([
  ['US', 'USD'],
  ['GB', 'GBP'],
  ['DE', 'EUR'],
  ['LI', 'CHF'],
  ['JP', 'JPY'],
  ['EC', 'USD'],
])('defaults country %s to %s', (countryCode, expectedCurrency) => {
  expect(getDefaultCurrency(countryCode)).toBe(expectedCurrency);
});

it.each([
  [2000, 'USD', '$20'],
  [1990, 'EUR', '€19.90'],
  [5000, 'JPY', '¥5,000'],
])('formats %i %s as %s', (amountCents, currency, expectedText) => {
  expect(formatPrice(amountCents, currency)).toBe(expectedText);
});
