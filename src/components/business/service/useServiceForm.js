import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {v4 as generateUuid} from 'uuid';

import {formatPriceInput, parsePriceInput} from '../../../format/priceInput';
import {
  useSaveServiceMutation,
  useUpdateBusinessMutation,
} from '../../../queries/businessSettings';

/** Reads "90" or "90 min". Anything else gives NaN. */
export function parseDurationInput(text) {
  const match = text.normalize('NFKC').match(/^\s*(\d+)\s*(m[a-z.]*)?\s*$/i);
  return Number(match?.[1]);
}

// durationMin, priceCents and depositCents hold the typed text. They have the
// server's names so that its field errors reach them.
function buildDefaultValues({currency, staff}, service) {
  if (!service) {
    return {
      name: '',
      durationMin: '60',
      priceCents: '',
      hasDeposit: false,
      depositCents: '',
      staffUserIds: staff.length === 1 ? [staff[0].id] : [],
      active: true,
      currency,
    };
  }
  const hasDeposit = service.depositCents > 0;
  return {
    name: service.name,
    durationMin: String(service.durationMin),
    priceCents: formatPriceInput(service.priceCents, currency),
    hasDeposit,
    depositCents: hasDeposit
      ? formatPriceInput(service.depositCents, currency)
      : '',
    staffUserIds: service.staffUserIds,
    active: service.active,
    currency,
  };
}

function buildServiceInput({staff}, values) {
  const parseAmount = text =>
    parsePriceInput(text, values.currency).amountCents;
  return {
    name: values.name.trim(),
    durationMin: parseDurationInput(values.durationMin),
    priceCents: parseAmount(values.priceCents),
    depositCents: values.hasDeposit ? parseAmount(values.depositCents) : 0,
    // Omits anyone who left the team while the form was open.
    staffUserIds: values.staffUserIds.filter(userId =>
      staff.some(({id}) => id === userId),
    ),
    active: values.active,
  };
}

/** Returns `{form, saveService}` for `service`, or for a new service without one. */
export function useServiceForm(business, service) {
  const [serviceId] = useState(() => service?.id ?? generateUuid());
  const form = useForm({defaultValues: buildDefaultValues(business, service)});
  const updateBusinessMutation = useUpdateBusinessMutation(business.id);
  const saveMutation = useSaveServiceMutation(business.id, {isNew: !service});

  async function saveService(values) {
    if (values.currency !== business.currency) {
      await updateBusinessMutation.mutateAsync({currency: values.currency});
    }
    await saveMutation.mutateAsync({
      id: serviceId,
      ...buildServiceInput(business, values),
    });
  }

  return {form, saveService};
}
