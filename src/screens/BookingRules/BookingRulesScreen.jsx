import {useForm} from 'react-hook-form';

import {TimezoneField} from './TimezoneField';
import LIMITS from '../../api/limits.json';
import {
  CurrencyField,
  formatCurrencyName,
} from '../../components/business/CurrencyField';
import {OwnerScreen} from '../../components/business/OwnerScreen';
import {EditorForm} from '../../components/form/EditorForm';
import {Field} from '../../components/form/Field';
import {OptionField} from '../../components/form/OptionField';
import {Notice} from '../../components/Notice';
import {formatMinNotice} from '../../format/businessSettings';
import {useUpdateBusinessMutation} from '../../queries/businessSettings';

const NOTICE_PRESET_HOURS = [0, 0.5, 1, 2, 4, 12, 24, 48, 7 * 24, 14 * 24];

function listNoticeOptions(savedMinutes) {
  const values = new Set([
    ...NOTICE_PRESET_HOURS.map(hourCount => hourCount * 60),
    LIMITS.maxMinNoticeMinutes,
    savedMinutes,
  ]);
  return [...values]
    .sort((first, second) => first - second)
    .map(value => ({value, title: formatMinNotice(value)}));
}

function RulesForm({business}) {
  const {minNoticeMinutes, timezone, currency} = business;
  const updateMutation = useUpdateBusinessMutation(business.id);
  const form = useForm({defaultValues: {minNoticeMinutes, timezone, currency}});
  return (
    <EditorForm
      form={form}
      successMessage="Booking rules saved"
      onSubmit={updateMutation.mutateAsync}>
      <OptionField
        control={form.control}
        name="minNoticeMinutes"
        label="Minimum notice"
        hint="How far ahead clients must book. You can still add a walk-in at any time."
        options={listNoticeOptions(
          form.formState.defaultValues.minNoticeMinutes,
        )}
      />
      <TimezoneField
        control={form.control}
        countryCode={business.countryCode}
      />
      {business.isCurrencyFixed ? (
        <Field label="Currency">
          <Notice
            tone="neutral"
            icon="lock-closed-outline"
            title={formatCurrencyName(currency)}
            message="Fixed, because your services are priced in it."
          />
        </Field>
      ) : (
        <CurrencyField control={form.control} />
      )}
    </EditorForm>
  );
}

export function BookingRulesScreen() {
  return (
    <OwnerScreen title="Booking rules">
      {business => <RulesForm business={business} />}
    </OwnerScreen>
  );
}
