import {describeViewer, listAllowedActions} from './allowedActions.js';
import {emitAppointmentChanged} from './appointmentEvents.js';
import {loadVisibleAppointment} from './appointmentQuery.js';
import {getAppointment} from './getAppointments.js';
import {lockAppointment} from './locks.js';
import {runTransaction} from '../../db/transaction.js';
import {ConflictError, ForbiddenError} from '../../http/errors.js';

// `requiredRole` is a key of describeViewer. `timingCode` is the error for a
// confirmed appointment. An appointment in `resultStatus` needs no change.
const ACTION_DEFINITIONS = {
  cancel: {timingCode: 'appointment_started', resultStatus: 'cancelled'},
  reschedule: {timingCode: 'reschedule_deadline_passed'},
  complete: {
    requiredRole: 'isStaff',
    timingCode: 'appointment_not_started',
    resultStatus: 'completed',
  },
  no_show: {
    requiredRole: 'isStaff',
    timingCode: 'appointment_not_started',
    resultStatus: 'no_show',
  },
  refund: {requiredRole: 'isOwner'},
};

function buildConflictError(action, {status, depositStatus}) {
  const {timingCode} = ACTION_DEFINITIONS[action];
  return new ConflictError(
    status === 'confirmed' && timingCode ? timingCode : 'action_not_allowed',
    `action ${action} is not allowed now (status ${status}, depositStatus ${depositStatus})`,
  );
}

/**
 * Locks the appointment, checks that the caller may perform `action`, and calls
 * `applyAction(tx, appointment, {viewer, now})`, which returns the changed
 * appointments unless that is just `appointment`. Returns the appointment's detail.
 */
export async function performAction(
  dependencies,
  {caller, appointmentId, action},
  applyAction,
) {
  const viewerId = caller.userId;
  const {requiredRole, resultStatus} = ACTION_DEFINITIONS[action];

  const changedAppointments = await runTransaction(
    dependencies.db,
    async tx => {
      const appointment = await lockAppointment(tx, appointmentId);
      const row = await loadVisibleAppointment(tx, {appointmentId, viewerId});
      const viewer = describeViewer(row, viewerId);
      const now = new Date();
      if (requiredRole && !viewer[requiredRole]) {
        throw new ForbiddenError(
          `The caller cannot perform ${action} on appointment ${appointmentId}`,
        );
      }
      if (row.status === resultStatus) {
        return [];
      }
      if (!listAllowedActions(row, {viewerId, now}).includes(action)) {
        throw buildConflictError(action, row);
      }
      return (
        (await applyAction(tx, appointment, {viewer, now})) ?? [appointment]
      );
    },
  );
  changedAppointments.forEach(changed =>
    emitAppointmentChanged(dependencies.io, changed),
  );
  return getAppointment(dependencies, {caller, appointmentId});
}
