import {eq} from 'drizzle-orm';

import {notifyOtherParties, notifyUsers} from './appointmentEvents.js';
import {calculateRefundCents} from './refundPolicy.js';
import {appointments} from '../../db/schema/appointments.js';
import {createReminders, deleteReminders} from '../notifications/reminders.js';
import {enqueueHoldSettlement, enqueueRefund} from '../payments/paymentJobs.js';

// Each function takes an appointment that `tx` has locked or inserted.

export async function updateAppointment(tx, appointment, columns) {
  await tx
    .update(appointments)
    .set(columns)
    .where(eq(appointments.id, appointment.id));
}

/** Creates the notifications and reminders of a newly confirmed appointment. */
export async function announceConfirmation(tx, appointment) {
  const {id, clientUserId, staffUserId} = appointment;
  await notifyUsers(tx, [clientUserId, staffUserId], {
    type: 'booked',
    actorUserId: clientUserId,
    appointmentId: id,
  });
  await createReminders(tx, appointment);
}

export async function requestRefund(tx, appointment) {
  await updateAppointment(tx, appointment, {
    depositStatus: 'refund_pending',
    refundId: null,
  });
  await enqueueRefund(tx, appointment.id);
}

/**
 * Cancels a hold or a confirmed appointment under the refund policy, and
 * ignores any other. `reason` is a value of cancellationReasonEnum. Call
 * emitAppointmentChanged after the commit.
 */
export async function cancelLockedAppointment(
  tx,
  appointment,
  {reason, actorUserId = null, now = new Date()},
) {
  const isHold = appointment.status === 'pending_payment';
  if (!isHold && appointment.status !== 'confirmed') {
    return;
  }
  await updateAppointment(tx, appointment, {
    status: 'cancelled',
    cancellationReason: reason,
  });
  await deleteReminders(tx, appointment.id);

  if (appointment.paymentClientSecret) {
    await enqueueHoldSettlement(tx, appointment.id);
  } else if (
    calculateRefundCents(appointment, {cancelledBy: reason, now}) > 0
  ) {
    await requestRefund(tx, appointment);
  } else if (appointment.depositStatus === 'paid') {
    await updateAppointment(tx, appointment, {depositStatus: 'kept'});
  }

  // Nobody was told of a hold, so only its cancellation by staff is announced.
  if (!isHold || reason === 'staff') {
    await notifyOtherParties(tx, appointment, {type: 'cancelled', actorUserId});
  }
}
