import {and, eq, isNotNull, sql} from 'drizzle-orm';

import {changeDeposit} from './changeDeposit.js';
import {appointments} from '../../db/schema/appointments.js';
import {findResponsibleStaffId} from '../appointments/appointmentEvents.js';
import {
  announceConfirmation,
  cancelLockedAppointment,
  requestRefund,
  updateAppointment,
} from '../appointments/transitions.js';

/** SQL condition that a hold is pending, or that its PaymentIntent can still be paid. */
export const isHoldUnsettled = sql`(${appointments.status} = 'pending_payment' or ${appointments.paymentClientSecret} is not null)`;

async function applyCapturedDeposit(tx, hold) {
  if (hold.status === 'pending_payment' && hold.end > new Date()) {
    await updateAppointment(tx, hold, {
      status: 'confirmed',
      depositStatus: 'paid',
      holdExpiresAt: null,
      paymentClientSecret: null,
    });
    // The staff member may have left the team during the hold.
    const staffUserId = await findResponsibleStaffId(tx, hold);
    await announceConfirmation(tx, {...hold, staffUserId});
    return;
  }
  await closeHold(tx, hold, 'hold_expired');
  await requestRefund(tx, hold);
}

async function closeHold(tx, hold, reason) {
  await updateAppointment(tx, hold, {paymentClientSecret: null});
  await cancelLockedAppointment(
    tx,
    {...hold, paymentClientSecret: null},
    {reason},
  );
}

/** Confirms the hold, or refunds the deposit if the hold is cancelled or its time has passed. */
export function recordPaymentSuccess(dependencies, paymentId) {
  return changeDeposit(
    dependencies,
    and(
      eq(appointments.paymentId, paymentId),
      isNotNull(appointments.holdExpiresAt),
      eq(appointments.depositStatus, 'none'),
    ),
    applyCapturedDeposit,
  );
}

// Stripe decides first: the payment may have succeeded, with its webhook late.
async function settlePayment(dependencies, {condition, reason}) {
  const {db, paymentGateway} = dependencies;
  const [hold] = await db
    .select({id: appointments.id, paymentId: appointments.paymentId})
    .from(appointments)
    .where(and(condition, isHoldUnsettled));
  if (!hold) {
    return;
  }
  const {id, paymentId} = hold;
  if (
    paymentId &&
    (await paymentGateway.cancelPayment(paymentId)) === 'succeeded'
  ) {
    await recordPaymentSuccess(dependencies, paymentId);
    return;
  }
  await changeDeposit(
    dependencies,
    and(eq(appointments.id, id), isHoldUnsettled),
    (tx, locked) => closeHold(tx, locked, reason),
  );
}

export function recordPaymentFailure(dependencies, paymentId) {
  return settlePayment(dependencies, {
    condition: eq(appointments.paymentId, paymentId),
    reason: 'payment_declined',
  });
}

/** Ends a hold that has expired or was cancelled, together with its PaymentIntent. */
export function settleHold(dependencies, {appointmentId}) {
  return settlePayment(dependencies, {
    condition: sql`id = ${appointmentId} and (status = 'cancelled' or hold_expires_at <= ${new Date()})`,
    reason: 'hold_expired',
  });
}
