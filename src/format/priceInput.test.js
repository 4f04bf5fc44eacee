import {setLocale} from './locale';
import {formatPriceInput, parsePriceInput} from './priceInput';
import {TEST_LOCALE} from '../../test/testLocale';

afterEach(() => setLocale(TEST_LOCALE));

it.each([
  ['19.99', 'USD', 1999],
  ['19,99', 'USD', 1999],
  ['19.9', 'USD', 1990],
  ['$20', 'USD', 2000],
  [' 20 usd ', 'USD', 2000],
  ['$20', 'CAD', 2000],
  ['20.', 'USD', 2000],
  ['.50', 'USD', 50],
  ['0', 'USD', 0],
  ['1,200', 'USD', 120_000],
  ['1,200.50', 'USD', 120_050],
  ['1.200,50', 'EUR', 120_050],
  ['1\u202f200,50\u00a0€', 'EUR', 120_050],
  ["1'200.50", 'CHF', 120_050],
  ['1,20,000', 'INR', 12_000_000],
  ['4500', 'JPY', 4500],
  ['4.500', 'JPY', 4500],
  ['￥４，５００', 'JPY', 4500],
])('parses %j in %s as %i', (text, currency, amountCents) => {
  expect(parsePriceInput(text, currency)).toEqual({amountCents});
});

it.each([
  ['', 'USD', 'Enter an amount in USD, like 45.50.'],
  ['-20', 'USD', 'Enter an amount in USD, like 45.50.'],
  ['€20', 'USD', 'Enter an amount in USD, like 45.50.'],
  ['2k', 'USD', 'Enter an amount in USD, like 45.50.'],
  ['20 30', 'USD', 'Enter an amount in USD, like 45.50.'],
  ['1,200,50', 'USD', 'Enter an amount in USD, like 45.50.'],
  ['19.999', 'USD', 'That could be read two ways. Type 19999 or 19.99.'],
  ['0.125', 'USD', 'Use at most 2 decimals.'],
  ['45.50', 'JPY', 'Amounts in JPY have no decimals.'],
  ['1000000', 'USD', 'Enter $999,999.99 or less.'],
])('rejects %j in %s', (text, currency, errorMessage) => {
  expect(parsePriceInput(text, currency)).toEqual({errorMessage});
});

it("reads a single separator before three digits by the phone's locale", () => {
  setLocale({...TEST_LOCALE, languageTag: 'de-DE'});

  expect(parsePriceInput('1.200', 'EUR')).toEqual({amountCents: 120_000});
  expect(parsePriceInput('1,200', 'EUR').errorMessage).toMatch('two ways');
});

it.each([
  ['en-US', 4500, 'USD', '45'],
  ['de-DE', 120_050, 'EUR', '1200,50'],
  ['ja-JP', 4500, 'JPY', '4500'],
])('formats editable text in %s', (languageTag, cents, currency, expected) => {
  setLocale({...TEST_LOCALE, languageTag});

  expect(formatPriceInput(cents, currency)).toBe(expected);
});
