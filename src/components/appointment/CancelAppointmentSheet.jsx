import {formatServiceWithStaff} from '../../format/appointments';
import {formatPrice} from '../../format/money';
import {getFirstName} from '../../format/text';
import {formatDateTime} from '../../format/time';
import {useCancelAppointmentMutation} from '../../queries/appointments';
import {useCurrentUser} from '../../queries/currentUser';
import {ConfirmMutationSheet} from '../ConfirmMutationSheet';
import {Notice} from '../Notice';

function describeAppointment(appointment, isClient) {
  const {serviceName, client, guestName, start, business} = appointment;
  const subject = isClient
    ? formatServiceWithStaff(appointment)
    : `${serviceName} for ${client?.displayName ?? guestName ?? 'a client'}`;
  return `${subject}, ${formatDateTime(start, business.timezone, ' at ')}.`;
}

/** Returns Notice props, or null if the cancellation has no further consequence. */
function describeConsequence(appointment, isClient) {
  const {depositStatus, refundDeadline, business, client} = appointment;
  const deposit = formatPrice(appointment.depositCents, appointment.currency);
  if (!isClient) {
    return (
      client && {
        title:
          depositStatus === 'paid'
            ? `The ${deposit} deposit will be refunded.`
            : undefined,
        message: `We'll let ${getFirstName(client.displayName)} know.`,
      }
    );
  }
  if (appointment.status === 'pending_payment') {
    return {message: `You won't pay the ${deposit} deposit.`};
  }
  if (depositStatus !== 'paid') {
    return null;
  }
  if (appointment.cancellationRefundCents === 0) {
    return {
      tone: 'danger',
      title: `Your ${deposit} deposit won't be refunded.`,
      message: `Free cancellation ended ${formatDateTime(refundDeadline, business.timezone, ' at ')}.`,
    };
  }
  return {
    icon: 'shield-checkmark-outline',
    title: `Your ${deposit} deposit will be refunded.`,
    message: 'It goes back to the card you paid with.',
  };
}

/**
 * Asks before cancelling, and states what happens to the deposit. If the refund
 * has changed since `appointment` loaded, it stays open with the new consequence.
 */
export function CancelAppointmentSheet({appointment, ...sheetProps}) {
  const isClient = useCurrentUser().id === appointment.clientUserId;
  const cancelMutation = useCancelAppointmentMutation(appointment.id);
  const refundCents = appointment.cancellationRefundCents;
  const consequence =
    refundCents !== null && describeConsequence(appointment, isClient);

  return (
    <ConfirmMutationSheet
      title="Cancel this booking?"
      message={describeAppointment(appointment, isClient)}
      dismissLabel={isClient ? 'Keep my booking' : 'Keep booking'}
      confirmLabel="Cancel booking"
      mutation={cancelMutation}
      variables={{
        expectedStatus: appointment.status,
        expectedRefundCents: refundCents ?? 0,
      }}
      {...sheetProps}>
      {consequence && <Notice {...consequence} />}
    </ConfirmMutationSheet>
  );
}
