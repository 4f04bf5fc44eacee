import {performAction} from './performAction.js';
import {calculateRefundCents} from './refundPolicy.js';
import {
  cancelLockedAppointment,
  requestRefund,
  updateAppointment,
} from './transitions.js';
import {ConflictError} from '../../http/errors.js';

const DEPOSIT_STATUS_BY_OUTCOME = {completed: 'paid', no_show: 'kept'};

export function cancelAppointment(
  dependencies,
  {expectedStatus, expectedRefundCents, ...request},
) {
  return performAction(
    dependencies,
    {...request, action: 'cancel'},
    async (tx, appointment, {viewer, now}) => {
      // A hold and a non-refundable booking both refund 0, but only the booking costs a deposit.
      if (expectedStatus && expectedStatus !== appointment.status) {
        throw new ConflictError(
          'refund_changed',
          `expectedStatus (${expectedStatus}) differs from the status (${appointment.status})`,
        );
      }
      const refundCents = calculateRefundCents(appointment, {
        cancelledBy: viewer.party,
        now,
      });
      if (
        expectedRefundCents !== undefined &&
        expectedRefundCents !== refundCents
      ) {
        throw new ConflictError(
          'refund_changed',
          `expectedRefundCents (${expectedRefundCents}) differs from the refund (${refundCents})`,
        );
      }
      await cancelLockedAppointment(tx, appointment, {
        reason: viewer.party,
        actorUserId: request.caller.userId,
        now,
      });
    },
  );
}

function recordOutcome(tx, appointment, status) {
  // A correction never takes back a refund that the owner has made.
  const depositStatus = ['paid', 'kept'].includes(appointment.depositStatus)
    ? DEPOSIT_STATUS_BY_OUTCOME[status]
    : appointment.depositStatus;
  return updateAppointment(tx, appointment, {status, depositStatus});
}

export function completeAppointment(dependencies, request) {
  return performAction(
    dependencies,
    {...request, action: 'complete'},
    (tx, appointment) => recordOutcome(tx, appointment, 'completed'),
  );
}

export function markNoShow(dependencies, request) {
  return performAction(
    dependencies,
    {...request, action: 'no_show'},
    (tx, appointment) => recordOutcome(tx, appointment, 'no_show'),
  );
}

export function refundDeposit(dependencies, request) {
  return performAction(
    dependencies,
    {...request, action: 'refund'},
    requestRefund,
  );
}
