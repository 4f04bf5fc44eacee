import {enqueueJob} from '../../jobs/enqueueJob.js';

function enqueueAppointmentJob(tx, taskName, {appointmentId, runAt}) {
  return enqueueJob(
    tx,
    taskName,
    {appointmentId},
    {runAt, jobKey: `${taskName}:${appointmentId}`},
  );
}

export function enqueueHoldSettlement(tx, appointmentId, runAt) {
  return enqueueAppointmentJob(tx, 'settleHold', {appointmentId, runAt});
}

export function enqueueRefund(tx, appointmentId) {
  return enqueueAppointmentJob(tx, 'processRefund', {appointmentId});
}
