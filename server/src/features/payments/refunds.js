import {and, eq, inArray} from 'drizzle-orm';

import {changeDeposit} from './changeDeposit.js';
import {recordPaymentSuccess} from './paymentOutcomes.js';
import {appointments} from '../../db/schema/appointments.js';
import {notifyUsers} from '../appointments/appointmentEvents.js';
import {updateAppointment} from '../appointments/transitions.js';

const DEPOSIT_STATUS_BY_REFUND_STATUS = {
  pending: 'refund_pending',
  succeeded: 'refunded',
  failed: 'refund_failed',
};

// One refund only moves forward, from pending to succeeded to failed.
function isOutdated(refund, {refundId, depositStatus}) {
  if (depositStatus === 'refunded') {
    return refund.id !== refundId || refund.status !== 'failed';
  }
  return depositStatus === 'refund_failed' && refund.id === refundId;
}

function recordRefund(dependencies, condition, refund) {
  return changeDeposit(dependencies, condition, async (tx, appointment) => {
    if (isOutdated(refund, appointment)) {
      return;
    }
    await updateAppointment(tx, appointment, {
      refundId: refund.id,
      depositStatus: DEPOSIT_STATUS_BY_REFUND_STATUS[refund.status],
    });
    if (refund.status === 'succeeded') {
      await notifyUsers(tx, [appointment.clientUserId], {
        type: 'refunded',
        appointmentId: appointment.id,
      });
    } else if (refund.status === 'failed') {
      await notifyUsers(tx, [appointment.clientUserId, appointment.ownerId], {
        type: 'refund_failed',
        appointmentId: appointment.id,
      });
    }
  });
}

// A partial refund leaves the status as it is, and a cancellation refunds the rest.
async function recordExternalRefund(dependencies, {paymentId, depositCents}) {
  const refunds = (
    await dependencies.paymentGateway.listRefunds(paymentId)
  ).filter(refund => refund.status !== 'failed');
  const refundedCents = refunds.reduce(
    (sum, refund) => sum + refund.amountCents,
    0,
  );
  if (refundedCents < depositCents) {
    return;
  }
  // The event of the payment may arrive after the event of its refund.
  await recordPaymentSuccess(dependencies, paymentId);
  await recordRefund(
    dependencies,
    and(
      eq(appointments.paymentId, paymentId),
      inArray(appointments.depositStatus, ['paid', 'kept', 'refund_failed']),
    ),
    refunds[0],
  );
}

/** Applies an event of the stored refund, or of one made in Stripe's dashboard. */
export async function recordRefundUpdate(dependencies, {paymentId, refund}) {
  const hasPaymentId = eq(appointments.paymentId, paymentId);
  const [deposit] = await dependencies.db
    .select({
      depositCents: appointments.depositCents,
      refundId: appointments.refundId,
    })
    .from(appointments)
    .where(hasPaymentId);
  if (deposit?.refundId === refund.id) {
    await recordRefund(
      dependencies,
      and(hasPaymentId, eq(appointments.refundId, refund.id)),
      refund,
    );
  } else if (deposit) {
    await recordExternalRefund(dependencies, {paymentId, ...deposit});
  }
}

/** Creates the refund that an appointment is owed, or polls one that is pending at Stripe. */
export async function processRefund(dependencies, {appointmentId}) {
  const {db, paymentGateway} = dependencies;
  const hasId = eq(appointments.id, appointmentId);
  const [deposit] = await db
    .select({
      paymentId: appointments.paymentId,
      refundId: appointments.refundId,
    })
    .from(appointments)
    .where(and(hasId, eq(appointments.depositStatus, 'refund_pending')));
  if (!deposit) {
    return;
  }
  const refund = deposit.refundId
    ? await paymentGateway.getLatestRefund(deposit.paymentId)
    : await paymentGateway.refundPayment(deposit.paymentId);
  await recordRefund(dependencies, hasId, refund);
}

/** Takes a disputed deposit back from the business, because Stripe debits the operator. */
export async function reverseDisputedTransfer(
  {db, paymentGateway},
  {paymentId},
) {
  const depositCount = await db.$count(
    appointments,
    eq(appointments.paymentId, paymentId),
  );
  if (depositCount > 0) {
    await paymentGateway.reverseTransfer(paymentId);
  }
}
