import {useWatch} from 'react-hook-form';

import {parseDurationInput} from './useServiceForm';
import LIMITS from '../../../api/limits.json';
import {formatPrice} from '../../../format/money';
import {parsePriceInput} from '../../../format/priceInput';
import {formatDuration} from '../../../format/time';
import {AmountField} from '../../form/AmountField';
import {PresetChips} from '../../form/PresetChips';
import {TextField} from '../../form/TextField';
import {createNameRules} from '../../form/validationRules';
import {CurrencyField} from '../CurrencyField';

const {minDurationMin, maxDurationMin} = LIMITS;

const DURATION_PRESETS = [30, 45, 60, 90, 120, 180].map(durationMin => ({
  label: formatDuration(durationMin),
  text: String(durationMin),
}));

const EXAMPLE_NAME_BY_CATEGORY = {
  hair: 'Cut and finish',
  barber: 'Skin fade',
  nails: 'Gel manicure',
  brows_lashes: 'Lash lift',
  makeup: 'Evening makeup',
  waxing: 'Full leg wax',
  massage_spa: 'Deep tissue massage',
  tattoo: 'Small tattoo',
  piercing: 'Lobe piercing',
};

function validateDuration(text) {
  const durationMin = parseDurationInput(text);
  return (
    (durationMin >= minDurationMin && durationMin <= maxDurationMin) ||
    `Enter whole minutes, from ${minDurationMin} to ${maxDurationMin}.`
  );
}

/** The name, duration and price fields of useServiceForm, and its currency until that is fixed. */
export function ServiceFields({form, business}) {
  const {control} = form;
  const [priceText, currency] = useWatch({
    control,
    name: ['priceCents', 'currency'],
  });
  const {amountCents} = parsePriceInput(priceText, currency);

  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Service name"
        placeholder={`For example, ${EXAMPLE_NAME_BY_CATEGORY[business.categories[0]]}`}
        rules={createNameRules("Enter the service's name.")}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('durationMin')}
      />
      <TextField
        control={control}
        name="durationMin"
        label="Duration in minutes"
        rules={{validate: validateDuration}}
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('priceCents')}
      />
      <PresetChips
        form={form}
        name="durationMin"
        label="Common durations"
        presets={DURATION_PRESETS}
      />
      <AmountField
        control={control}
        name="priceCents"
        label="Price"
        currency={currency}
        hint={
          amountCents !== undefined &&
          `Clients see ${formatPrice(amountCents, currency)}.`
        }
      />
      {!business.isCurrencyFixed && <CurrencyField control={control} />}
    </>
  );
}
