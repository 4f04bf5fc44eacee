import Stripe from 'stripe';

import {
  canReceiveTransfers,
  createAccount,
  createOnboardingLink,
} from './stripeAccounts.js';
import {convertRefund, parseWebhook} from './stripeEvents.js';
import {ApiError, UnavailableError} from '../http/errors.js';
import {SECOND_MS} from '../time.js';

// Two attempts fit within the app's 15 s request timeout.
const STRIPE_TIMEOUT_MS = 6 * SECOND_MS;
const STRIPE_RETRY_COUNT = 1;
const STRIPE_MAX_PAGE_SIZE = 100;

const REFUND_REJECTION_CODES = [
  'charge_disputed',
  'charge_not_refundable',
  'refund_disputed_payment',
];

async function createPayment(
  stripe,
  {idempotencyKey, appointmentId, accountId, amountCents, feeCents, currency},
) {
  const intent = await stripe.paymentIntents.create(
    {
      amount: amountCents,
      currency: currency.toLowerCase(),
      // Other payment methods can take longer than a hold to settle.
      allowed_payment_method_types: ['card'],
      // The default, automatic_async, reports success before the transfer exists.
      capture_method: 'automatic',
      on_behalf_of: accountId,
      transfer_data: {destination: accountId},
      application_fee_amount: feeCents || undefined,
      metadata: {appointmentId},
    },
    {idempotencyKey},
  );
  return {paymentId: intent.id, clientSecret: intent.client_secret};
}

/** Returns the payment's final status: 'canceled', or 'succeeded' if it was too late. */
async function cancelPayment(stripe, paymentId) {
  try {
    return (await stripe.paymentIntents.cancel(paymentId)).status;
  } catch (error) {
    if (error.code === 'payment_intent_unexpected_state') {
      const {status} = await stripe.paymentIntents.retrieve(paymentId);
      if (['canceled', 'succeeded'].includes(status)) {
        return status;
      }
    }
    throw error;
  }
}

/** Returns the payment's refunds, newest first. */
async function listRefunds(stripe, paymentId) {
  const {data} = await stripe.refunds.list({
    payment_intent: paymentId,
    limit: STRIPE_MAX_PAGE_SIZE,
  });
  return data.map(convertRefund);
}

async function getLatestRefund(stripe, paymentId) {
  const [refund] = await listRefunds(stripe, paymentId);
  return refund;
}

function retrieveIntentWithTransfer(stripe, paymentId) {
  return stripe.paymentIntents.retrieve(paymentId, {
    expand: ['latest_charge.transfer'],
  });
}

/**
 * Refunds in full, which Stripe does at most once for a charge. A fixed
 * idempotency key would add nothing, and would replay a failure for 24 hours.
 */
async function refundPayment(stripe, paymentId) {
  const intent = await retrieveIntentWithTransfer(stripe, paymentId);
  // After a dispute the operator already has the whole deposit back.
  const shouldReverseTransfer = !intent.latest_charge.transfer.reversed;
  try {
    return convertRefund(
      await stripe.refunds.create({
        payment_intent: paymentId,
        reverse_transfer: shouldReverseTransfer,
        refund_application_fee:
          shouldReverseTransfer && intent.application_fee_amount > 0,
      }),
    );
  } catch (error) {
    if (error.code === 'charge_already_refunded') {
      return getLatestRefund(stripe, paymentId);
    }
    if (REFUND_REJECTION_CODES.includes(error.code)) {
      return {id: null, status: 'failed'};
    }
    throw error;
  }
}

async function reverseTransfer(stripe, paymentId) {
  const intent = await retrieveIntentWithTransfer(stripe, paymentId);
  const {transfer} = intent.latest_charge;
  if (!transfer.reversed) {
    await stripe.transfers.createReversal(transfer.id);
  }
}

/**
 * The PaymentGateway on Stripe Connect. A failed call throws a 503
 * `payments_unavailable`. `clientOptions` go to the Stripe SDK.
 */
export function createStripePaymentGateway(
  {secretKey, webhookSecret},
  clientOptions,
) {
  const stripe = new Stripe(secretKey, {
    timeout: STRIPE_TIMEOUT_MS,
    maxNetworkRetries: STRIPE_RETRY_COUNT,
    telemetry: false,
    ...clientOptions,
  });
  const bindOperation = operation => input =>
    operation(stripe, input).catch(error => {
      throw error instanceof ApiError
        ? error
        : new UnavailableError('payments', error);
    });

  return {
    createAccount: bindOperation(createAccount),
    createOnboardingLink: bindOperation(createOnboardingLink),
    canReceiveTransfers: bindOperation(canReceiveTransfers),
    createPayment: bindOperation(createPayment),
    cancelPayment: bindOperation(cancelPayment),
    refundPayment: bindOperation(refundPayment),
    listRefunds: bindOperation(listRefunds),
    getLatestRefund: bindOperation(getLatestRefund),
    reverseTransfer: bindOperation(reverseTransfer),
    parseWebhook: request => parseWebhook(webhookSecret, request),
  };
}
