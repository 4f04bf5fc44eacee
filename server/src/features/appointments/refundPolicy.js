import {LIMITS} from '../../limits.js';
import {addMilliseconds, HOUR_MS} from '../../time.js';

const REFUND_CUTOFF_MS = LIMITS.refundCutoffHours * HOUR_MS;

export function calculateRefundDeadline(start) {
  return addMilliseconds(start, -REFUND_CUTOFF_MS);
}

/** Returns the refund for a cancellation at `now` by 'client' or 'staff'. */
export function calculateRefundCents(appointment, {cancelledBy, now}) {
  const isRefundable =
    cancelledBy === 'staff' || now <= appointment.refundDeadline;
  return appointment.depositStatus === 'paid' && isRefundable
    ? appointment.depositCents
    : 0;
}
