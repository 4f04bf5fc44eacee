import {formatDeposit} from '../../format/appointments';

const TITLE_BY_CANCELLATION_REASON = {
  client: 'You cancelled this booking',
  staff: 'Your provider cancelled',
  payment_declined: 'Your card was declined',
  hold_expired: 'Your hold has expired',
};

function describeDeposit(appointment) {
  const {status, depositStatus} = appointment;
  const deposit = formatDeposit(appointment);
  return {
    none: "You haven't been charged.",
    kept:
      status === 'cancelled'
        ? `Your ${deposit} wasn't refunded, because free cancellation had ended.`
        : `Your ${deposit} wasn't refunded.`,
    refund_pending: `We're refunding your ${deposit}.`,
    refunded: `Your ${deposit} was refunded. It can take 5–10 business days to reach your card.`,
    refund_failed: `We couldn't refund your ${deposit}. Ask your provider to send it again.`,
  }[depositStatus];
}

/** Tells the client why a cancelled or missed appointment ended, and what became of the deposit. */
export function describeOutcome(appointment) {
  return {
    title:
      appointment.status === 'no_show'
        ? 'You missed this appointment'
        : TITLE_BY_CANCELLATION_REASON[appointment.cancellationReason],
    message: describeDeposit(appointment),
  };
}
