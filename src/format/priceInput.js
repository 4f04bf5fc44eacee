import {formatPrice, getFractionDigits} from './money';
import {formatNumber} from './numbers';
import LIMITS from '../api/limits.json';

// Inner groups of two digits are the Indian convention: 1,20,000.
const GROUPED_PATTERN =
  /^([1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
const UNGROUPED_PATTERN = /^(?=.*\d)(\d*)([.,]?)(\d*)$/;

function getDecimalSeparator() {
  return formatNumber(0.5, 1).includes(',') ? ',' : '.';
}

/** "$", "CA$" or "CHF", as the phone's locale writes it. */
export function getCurrencySymbol(currency) {
  return formatPrice(0, currency)
    .replace(formatNumber(0), '')
    .normalize('NFKC')
    .trim();
}

/** The editable text of an amount: "45", "19.99". */
export function formatPriceInput(amountCents, currency) {
  const digitCount = getFractionDigits(currency);
  const amount = amountCents / 10 ** digitCount;
  return amount
    .toFixed(Number.isInteger(amount) ? 0 : digitCount)
    .replace('.', getDecimalSeparator());
}

/** Leaves any other text in place, so that "€20" is not read as 20 dollars. */
function removeCurrencyMarks(text, currency) {
  const symbol = getCurrencySymbol(currency).toUpperCase();
  const marks = [currency, symbol, symbol.replace(/[A-Z ]/g, '')];
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/^[^\d.,]+|[^\d.,]+$/g, affix =>
      marks.includes(affix.trim()) ? '' : affix,
    )
    .trim();
}

/** Reads a typed amount as `{amountCents}`, or `{errorMessage}` for the user. */
export function parsePriceInput(text, currency) {
  const digitCount = getFractionDigits(currency);
  const numberText = removeCurrencyMarks(text, currency);
  const groupedMatch = numberText.match(GROUPED_PATTERN);
  const match = groupedMatch ?? numberText.match(UNGROUPED_PATTERN);
  if (!match) {
    return {
      errorMessage: `Enter an amount in ${currency}, like ${formatPriceInput(4550, currency)}.`,
    };
  }

  const [, integerText, separator, fractionDigits = ''] = match;
  const integerDigits = integerText.replace(/\D/g, '');
  // In en-US, "19.999" is as likely a mistyped 19.99 as a grouped 19999.
  const isAmbiguous =
    groupedMatch &&
    digitCount > 0 &&
    separator === getDecimalSeparator() &&
    numberText.length === integerDigits.length + 1;
  if (isAmbiguous) {
    return {
      errorMessage: `That could be read two ways. Type ${integerDigits} or ${numberText.slice(0, -1)}.`,
    };
  }
  if (Number(fractionDigits.slice(digitCount)) > 0) {
    return {
      errorMessage:
        digitCount === 0
          ? `Amounts in ${currency} have no decimals.`
          : `Use at most ${digitCount} decimals.`,
    };
  }

  const amountCents = Number(
    integerDigits + fractionDigits.padEnd(digitCount, '0').slice(0, digitCount),
  );
  if (amountCents > LIMITS.maxPriceCents) {
    return {
      errorMessage: `Enter ${formatPrice(LIMITS.maxPriceCents, currency)} or less.`,
    };
  }
  return {amountCents};
}
