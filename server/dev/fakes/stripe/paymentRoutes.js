import {Hono} from 'hono';

import {buildPayment, createStripeId, StripeApiError} from './store.js';

function serializeIntent(payment) {
  return {
    id: payment.id,
    object: 'payment_intent',
    status: payment.status,
    amount: payment.amountCents,
    application_fee_amount: payment.feeCents || null,
    client_secret: `${payment.id}_secret_fake`,
    latest_charge:
      payment.status === 'succeeded'
        ? {
            transfer: {
              id: `tr_${payment.id}`,
              reversed: payment.isTransferReversed,
            },
          }
        : null,
  };
}

export function assertPayable({id, status}) {
  if (status !== 'requires_payment_method') {
    throw new StripeApiError(
      400,
      'payment_intent_unexpected_state',
      `PaymentIntent ${id} has status ${status}`,
    );
  }
}

async function createPayment(store, {form, idempotencyKey}) {
  const account = await store.accounts.getRecord(
    form['transfer_data[destination]'],
  );
  if (!account.isOnboarded) {
    throw new StripeApiError(
      400,
      'insufficient_capabilities_for_transfer',
      `Account ${account.id} cannot receive transfers`,
    );
  }
  if (!store.paymentByIdempotencyKey.has(idempotencyKey)) {
    const payment = buildPayment({
      id: createStripeId('pi'),
      amountCents: Number(form.amount),
      feeCents: Number(form.application_fee_amount ?? 0),
      parameters: form,
    });
    store.paymentByIdempotencyKey.set(
      idempotencyKey,
      store.payments.addRecord(payment),
    );
  }
  return store.paymentByIdempotencyKey.get(idempotencyKey);
}

function reverseTransfer(payment) {
  if (payment.isTransferReversed) {
    throw new StripeApiError(
      400,
      'transfer_already_reversed',
      `The transfer of ${payment.id} is already reversed`,
    );
  }
  payment.isTransferReversed = true;
}

export async function createRefund(store, form) {
  const payment = await store.payments.getRecord(form.payment_intent);
  if (payment.status !== 'succeeded') {
    throw new StripeApiError(
      400,
      'charge_not_refundable',
      `PaymentIntent ${payment.id} has no successful charge`,
    );
  }
  const remainingCents = payment.refunds
    .filter(refund => refund.status !== 'failed')
    .reduce((cents, refund) => cents - refund.amount, payment.amountCents);
  if (remainingCents === 0) {
    throw new StripeApiError(
      400,
      'charge_already_refunded',
      `PaymentIntent ${payment.id} is already refunded`,
    );
  }
  if (payment.isDisputed) {
    throw new StripeApiError(
      400,
      'charge_disputed',
      `PaymentIntent ${payment.id} is disputed`,
    );
  }
  if (form.reverse_transfer === 'true') {
    reverseTransfer(payment);
  }
  const refund = {
    id: createStripeId('re'),
    payment_intent: payment.id,
    amount: Number(form.amount ?? remainingCents),
    status: store.behavior.refundStatus ?? 'succeeded',
    parameters: form,
  };
  payment.refunds.unshift(refund);
  return refund;
}

/** The part of Stripe's payment API that the gateway calls. */
export function createPaymentRoutes(store) {
  const {payments} = store;
  return new Hono()
    .post('/v1/payment_intents', async context => {
      const payment = await createPayment(store, {
        form: await context.req.parseBody(),
        idempotencyKey: context.req.header('Idempotency-Key'),
      });
      return context.json(serializeIntent(payment));
    })
    .get('/v1/payment_intents/:id', async context =>
      context.json(
        serializeIntent(await payments.getRecord(context.req.param('id'))),
      ),
    )
    .post('/v1/payment_intents/:id/cancel', async context => {
      const payment = await payments.getRecord(context.req.param('id'));
      assertPayable(payment);
      payment.status = 'canceled';
      return context.json(serializeIntent(payment));
    })
    .post('/v1/refunds', async context =>
      context.json(await createRefund(store, await context.req.parseBody())),
    )
    .get('/v1/refunds', async context => {
      const {refunds} = await payments.getRecord(
        context.req.query('payment_intent'),
      );
      return context.json({object: 'list', data: refunds, has_more: false});
    })
    .post('/v1/transfers/:id/reversals', async context => {
      const payment = await payments.getRecord(
        context.req.param('id').slice('tr_'.length),
      );
      reverseTransfer(payment);
      return context.json({id: createStripeId('trr')});
    });
}
