import {getCustomerName} from '../../format/appointments';
import {formatPrice} from '../../format/money';
import {useStaffActionMutation} from '../../queries/calendar';
import {ConfirmMutationSheet} from '../ConfirmMutationSheet';

export function RefundDepositSheet({appointment, ...sheetProps}) {
  const refundMutation = useStaffActionMutation(appointment.id, 'refund');
  const deposit = formatPrice(appointment.depositCents, appointment.currency);
  return (
    <ConfirmMutationSheet
      title="Refund this deposit?"
      message={`${getCustomerName(appointment)} gets ${deposit} back on the card they paid with. This can't be undone.`}
      dismissLabel="Keep the deposit"
      confirmLabel={`Refund ${deposit}`}
      mutation={refundMutation}

      {...sheetProps}
    />
  );
}
