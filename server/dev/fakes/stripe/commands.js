import {assertPayable, createRefund} from './paymentRoutes.js';
import {createStripeId} from './store.js';

export const TEST_CARDS = {
  succeeding: '4242424242424242',
  declined: '4000000000000002',
};

function buildEvent(type, object) {
  return {
    id: createStripeId('evt'),
    object: 'event',
    type,
    data: {object: {...object}},
  };
}

function recordEvent(payment, type, object) {
  const event = buildEvent(type, object);
  payment.events.push(event);
  return event;
}

/**
 * What cardholders, banks, operators and outages do to Stripe. A command that
 * causes a webhook event returns it, and its caller decides when to deliver it.
 */
export const COMMANDS = {
  /**
   * `outage` is 'unavailable' (no request is processed) or 'response_lost' (each
   * is processed, then fails). `refundStatus` is the status of new refunds.
   */
  setBehavior(store, {outage, refundStatus}) {
    store.behavior = {outage, refundStatus};
    return store.behavior;
  },

  async updateAccount({accounts}, {accountId, isOnboarded}) {
    const account = await accounts.getRecord(accountId);
    account.isOnboarded = isOnboarded;
    return buildEvent('account.updated', {id: accountId});
  },

  getPayment: ({payments}, {paymentId}) => payments.getRecord(paymentId),

  async confirmPayment({payments}, {paymentId, cardNumber}) {
    const payment = await payments.getRecord(paymentId);
    assertPayable(payment);
    if (cardNumber !== TEST_CARDS.succeeding) {
      return recordEvent(payment, 'payment_intent.payment_failed', {
        id: paymentId,
      });
    }
    payment.status = 'succeeded';
    return recordEvent(payment, 'payment_intent.succeeded', {id: paymentId});
  },

  /** Without `amountCents`, it refunds all that remains. */
  async refundInDashboard(store, {paymentId, amountCents}) {
    const refund = await createRefund(store, {
      payment_intent: paymentId,
      amount: amountCents,
    });
    const payment = await store.payments.getRecord(paymentId);
    return recordEvent(payment, 'refund.created', refund);
  },

  async updateLatestRefund({payments}, {paymentId, status}) {
    const payment = await payments.getRecord(paymentId);
    const [refund] = payment.refunds;
    refund.status = status;
    return recordEvent(
      payment,
      status === 'failed' ? 'refund.failed' : 'refund.updated',
      refund,
    );
  },

  async winDispute({payments}, {paymentId}) {
    const payment = await payments.getRecord(paymentId);
    payment.isDisputed = false;
    return payment;
  },

  async disputePayment({payments}, {paymentId}) {
    const payment = await payments.getRecord(paymentId);
    payment.isDisputed = true;
    return recordEvent(payment, 'charge.dispute.funds_withdrawn', {
      id: createStripeId('dp'),
      payment_intent: paymentId,
    });
  },
};
