import {and, lte, sql} from 'drizzle-orm';

import {enqueueHoldSettlement, enqueueRefund} from './paymentJobs.js';
import {isHoldUnsettled, settleHold} from './paymentOutcomes.js';
import {processRefund, reverseDisputedTransfer} from './refunds.js';
import {appointments} from '../../db/schema/appointments.js';
import {MINUTE_MS} from '../../time.js';

/** Enqueues overdue work again, which polls pending refunds and overrides a long backoff. */
async function reconcileDeposits({db}) {
  const selectIds = condition =>
    db.select({id: appointments.id}).from(appointments).where(condition);

  for (const {id} of await selectIds(
    and(isHoldUnsettled, lte(appointments.holdExpiresAt, new Date())),
  )) {
    await enqueueHoldSettlement(db, id);
  }
  for (const {id} of await selectIds(sql`deposit_status = 'refund_pending'`)) {
    await enqueueRefund(db, id);
  }
}

export const paymentTasks = {
  settleHold: {run: settleHold},
  processRefund: {run: processRefund},
  reverseDisputedTransfer: {run: reverseDisputedTransfer},
  reconcileDeposits: {run: reconcileDeposits, intervalMs: MINUTE_MS},
};
