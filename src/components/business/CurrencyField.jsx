import LIMITS from '../../api/limits.json';
import {getCurrencySymbol} from '../../format/priceInput';
import {OptionField} from '../form/OptionField';

export function formatCurrencyName(currency) {
  const symbol = getCurrencySymbol(currency);
  return symbol === currency ? currency : `${currency} (${symbol})`;
}

/** The form's `currency` field, for a business without services. */
export function CurrencyField({control}) {
  return (
    <OptionField
      control={control}
      name="currency"
      label="Currency"
      hint="It can't change once you have a service."
      options={Object.keys(LIMITS.currencies).map(currency => ({
        value: currency,
        title: formatCurrencyName(currency),
      }))}
    />
  );
}
