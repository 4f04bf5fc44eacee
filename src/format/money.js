import {getFormatter} from './locale';
import LIMITS from '../api/limits.json';

export function getFractionDigits(currency) {
  return LIMITS.currencies[currency].fractionDigits;
}

/** Formats an amount in minor units. A whole amount has no decimals: "$75", "$19.99". */
export function formatPrice(amountCents, currency) {
  const amount = amountCents / 10 ** getFractionDigits(currency);
  const digitCount = Number.isInteger(amount) ? 0 : getFractionDigits(currency);
  return getFormatter(Intl.NumberFormat, {
    style: 'currency',
    currency,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  }).format(amount);
}
