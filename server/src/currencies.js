/**
 * The currencies that a business can use. `fractionDigits` is the exponent of
 * the minor unit, and `minDepositCents` is Stripe's minimum charge in that unit:
 * https://docs.stripe.com/currencies#minimum-and-maximum-charge-amounts
 */
export const CURRENCIES = {
  AED: {fractionDigits: 2, minDepositCents: 200},
  AUD: {fractionDigits: 2, minDepositCents: 50},
  BRL: {fractionDigits: 2, minDepositCents: 50},
  CAD: {fractionDigits: 2, minDepositCents: 50},
  CHF: {fractionDigits: 2, minDepositCents: 50},
  CZK: {fractionDigits: 2, minDepositCents: 1500},
  DKK: {fractionDigits: 2, minDepositCents: 250},
  EUR: {fractionDigits: 2, minDepositCents: 50},
  GBP: {fractionDigits: 2, minDepositCents: 30},
  HKD: {fractionDigits: 2, minDepositCents: 400},
  HUF: {fractionDigits: 2, minDepositCents: 17_500},
  INR: {fractionDigits: 2, minDepositCents: 50},
  JPY: {fractionDigits: 0, minDepositCents: 50},
  MXN: {fractionDigits: 2, minDepositCents: 1000},
  MYR: {fractionDigits: 2, minDepositCents: 200},
  NOK: {fractionDigits: 2, minDepositCents: 300},
  NZD: {fractionDigits: 2, minDepositCents: 50},
  PLN: {fractionDigits: 2, minDepositCents: 200},
  RON: {fractionDigits: 2, minDepositCents: 200},
  SEK: {fractionDigits: 2, minDepositCents: 300},
  SGD: {fractionDigits: 2, minDepositCents: 50},
  THB: {fractionDigits: 2, minDepositCents: 1000},
  USD: {fractionDigits: 2, minDepositCents: 50},
};

const EURO_COUNTRY_CODES =
  `AD AT AX BE BG BL CY DE EE ES FI FR GF GP GR HR IE IT
  LT LU LV MC ME MF MQ MT NL PM PT RE SI SK SM VA XK YT`.split(/\s+/);

const SHARED_CURRENCY_BY_COUNTRY = {
  ...Object.fromEntries(EURO_COUNTRY_CODES.map(code => [code, 'EUR'])),
  FO: 'DKK',
  GG: 'GBP',
  GL: 'DKK',
  IM: 'GBP',
  JE: 'GBP',
  LI: 'CHF',
};

/** Returns the currency of `countryCode`, or USD if CURRENCIES lacks it. */
export function getDefaultCurrency(countryCode) {
  // The ISO 4217 code of a national currency starts with its country's code.
  const nationalCurrency = Object.keys(CURRENCIES).find(
    currency => currency.slice(0, 2) === countryCode,
  );
  return SHARED_CURRENCY_BY_COUNTRY[countryCode] ?? nationalCurrency ?? 'USD';
}

/** Formats minor units as "$19.99". A whole amount has no fraction: "$20". */
export function formatPrice(amountCents, currency) {
  const {fractionDigits} = CURRENCIES[currency];
  return new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigits,
    trailingZeroDisplay: 'stripIfInteger',
  }).format(amountCents / 10 ** fractionDigits);
}
