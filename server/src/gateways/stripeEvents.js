import Stripe from 'stripe';

import {ApiError} from '../http/errors.js';

const FINAL_REFUND_STATUSES = {
  succeeded: 'succeeded',
  failed: 'failed',
  canceled: 'failed',
};

/** Returns `{id, amountCents, status}`, where `status` is pending, succeeded or failed. */
export function convertRefund({id, amount, status}) {
  return {
    id,
    amountCents: amount,
    status: FINAL_REFUND_STATUSES[status] ?? 'pending',
  };
}

function convertEvent({type, data}) {
  switch (type) {
    case 'payment_intent.succeeded':
      return {type: 'paymentSucceeded', paymentId: data.object.id};
    case 'payment_intent.payment_failed':
      return {type: 'paymentFailed', paymentId: data.object.id};
    // charge.dispute.created also reports inquiries, which withdraw no funds.
    case 'charge.dispute.funds_withdrawn':
      return {type: 'paymentDisputed', paymentId: data.object.payment_intent};
    case 'refund.created':
    case 'refund.updated':
    case 'refund.failed':
      return {
        type: 'refundUpdated',
        paymentId: data.object.payment_intent,
        refund: convertRefund(data.object),
      };
    case 'account.updated':
      return {type: 'accountUpdated', accountId: data.object.id};
    default:
      return null;
  }
}

// The SDK reports some malformed headers with a plain Error, so any error is a mismatch.
function verifyEvent({payload, signature}, secret) {
  try {
    return Stripe.webhooks.constructEvent(payload, signature, secret);
  } catch {
    return null;
  }
}

/**
 * Verifies the raw `payload` and returns its event, or null for an unused type.
 * `webhookSecret` lists, comma-separated, the secret of each Stripe endpoint.
 */
export function parseWebhook(webhookSecret, request) {
  const event = webhookSecret
    .match(/[^\s,]+/g)
    .map(secret => verifyEvent(request, secret))
    .find(Boolean);
  if (!event) {
    throw new ApiError(
      400,
      'invalid_signature',
      'Stripe-Signature does not match the body',
    );
  }
  return convertEvent(event);
}
