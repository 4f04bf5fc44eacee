import {TextField} from './TextField';
import {getFractionDigits} from '../../format/money';
import {getCurrencySymbol, parsePriceInput} from '../../format/priceInput';

/** A TextField for money. `validateAmount(amountCents)` returns true or a message. */
export function AmountField({
  currency,
  validateAmount = () => true,
  ...fieldProps
}) {
  function validateText(text) {
    const {amountCents, errorMessage} = parsePriceInput(text, currency);
    return errorMessage ?? validateAmount(amountCents);
  }

  return (
    <TextField
      prefix={getCurrencySymbol(currency)}
      rules={{validate: validateText}}
      inputMode={getFractionDigits(currency) > 0 ? 'decimal' : 'numeric'}
      autoComplete="off"
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
