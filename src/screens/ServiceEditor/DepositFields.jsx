import {useWatch} from 'react-hook-form';

import LIMITS from '../../api/limits.json';
import {PayoutsSheet} from '../../components/business/PayoutsSheet';
import {AmountField} from '../../components/form/AmountField';
import {PresetChips} from '../../components/form/PresetChips';
import {SwitchField} from '../../components/form/SwitchField';
import {Notice} from '../../components/Notice';
import {formatPrice} from '../../format/money';
import {formatPriceInput, parsePriceInput} from '../../format/priceInput';
import {useSheet} from '../../hooks/useSheet';

const PRESET_PERCENTAGES = [20, 30, 50, 100];

function DepositAmountField({form}) {
  const [priceText, depositText, currency] = useWatch({
    control: form.control,
    name: ['priceCents', 'depositCents', 'currency'],
  });
  const {minDepositCents} = LIMITS.currencies[currency];
  const priceCents = parsePriceInput(priceText, currency).amountCents;
  const depositCents = parsePriceInput(depositText, currency).amountCents;

  return (
    <>
      <AmountField
        control={form.control}
        name="depositCents"
        label="Deposit"
        currency={currency}
        hint={
          depositCents < priceCents &&
          `Clients pay the other ${formatPrice(priceCents - depositCents, currency)} in person.`
        }
        validateAmount={amountCents =>
          amountCents >= minDepositCents ||
          `A card payment must be at least ${formatPrice(minDepositCents, currency)}.`
        }
      />
      {priceCents > 0 && (
        <PresetChips
          form={form}
          name="depositCents"
          label="Share of the price"
          presets={PRESET_PERCENTAGES.map(percentage => ({
            label: `${percentage}%`,
            text: formatPriceInput(
              Math.round((priceCents * percentage) / 100),
              currency,
            ),
          }))}
        />
      )}
    </>
  );
}

/** A saved deposit stays editable while Stripe has paused payouts, so that it can be switched off. */
export function DepositFields({form, business, hasSavedDeposit}) {
  const payoutsSheet = useSheet();
  const hasDeposit = useWatch({control: form.control, name: 'hasDeposit'});
  const {canReceiveTransfers} = business;
  return (
    <>
      {!canReceiveTransfers && (
        <Notice
          tone={hasSavedDeposit ? 'warning' : 'brand'}
          icon="shield-checkmark-outline"
          message={
            hasSavedDeposit
              ? "Clients can't pay this deposit until payouts are set up again."
              : 'Set up payouts to ask for a deposit against no-shows.'
          }
          actionLabel="Set up"
          onActionPress={payoutsSheet.open}
        />
      )}
      {(canReceiveTransfers || hasSavedDeposit || hasDeposit) && (
        <SwitchField
          control={form.control}
          name="hasDeposit"
          title="Require a deposit"
          rules={{onChange: () => form.clearErrors('depositCents')}}
          subtitle="Yours to keep after a no-show or a late cancellation."
        />
      )}
      {hasDeposit && <DepositAmountField form={form} />}
      <PayoutsSheet
        {...payoutsSheet.props}
        business={business}
        doneLabel="Done"
        onDone={payoutsSheet.close}
      />
    </>
  );
}
