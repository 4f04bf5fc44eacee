import {z} from '@hono/zod-openapi';
import {eq} from 'drizzle-orm';

import {TEST_CARDS} from './fakes/stripe/commands.js';
import {businesses} from '../src/db/schema/businesses.js';
import {payoutStatusSchema} from '../src/features/payments/schemas.js';
import {NotFoundError} from '../src/http/errors.js';
import {idParamsSchema} from '../src/http/schemas.js';

const PAYMENT_ROUTE_FIELDS = {
  access: 'public',
  params: z.object({paymentId: z.string().regex(/^[\w-]+$/)}),
  response: z.object({
    status: z.string(),
    amountCents: z.int(),
    refundedCents: z.int(),
  }),
};

const confirmationSchema = z.object({
  cardNumber: z
    .string()
    .overwrite(text => text.replace(/[\s-]/g, ''))
    .pipe(z.enum(Object.values(TEST_CARDS))),
  deferWebhook: z.boolean().default(false),
});

export function createDevPaymentRoutes(fakeStripe) {
  async function describePayment({paymentId}) {
    const {status, amountCents, refunds} = await fakeStripe.getPayment({
      paymentId,
    });
    const refundCount = refunds.filter(
      refund => refund.status === 'succeeded',
    ).length;
    return {status, amountCents, refundedCents: refundCount * amountCents};
  }

  return [
    {
      method: 'post',
      path: '/dev/businesses/{id}/complete-onboarding',
      operationId: 'completeOnboarding',
      summary: 'Finish the payout onboarding that an onboarding link began',
      access: 'public',
      params: idParamsSchema,
      response: payoutStatusSchema,
      async handle({db}, {params}) {
        const {id, stripeAccountId, canReceiveTransfers} = businesses;
        const selectStatus = () =>
          db
            .select({stripeAccountId, canReceiveTransfers})
            .from(businesses)
            .where(eq(id, params.id));
        const [business] = await selectStatus();
        if (!business?.stripeAccountId) {
          throw new NotFoundError('Stripe account of business', params.id);
        }
        await fakeStripe.deliverEvent(
          await fakeStripe.updateAccount({
            accountId: business.stripeAccountId,
            isOnboarded: true,
          }),
        );
        return (await selectStatus())[0];
      },
    },
    {
      method: 'post',
      path: '/dev/payments/{paymentId}/confirm',
      operationId: 'confirmPayment',
      summary:
        'Pay with a test card, and deliver the webhook unless it is deferred',
      ...PAYMENT_ROUTE_FIELDS,
      body: confirmationSchema,
      async handle(dependencies, {params, body}) {
        const event = await fakeStripe.confirmPayment({
          ...params,
          cardNumber: body.cardNumber,
        });
        if (!body.deferWebhook) {
          await fakeStripe.deliverEvent(event);
        }
        return describePayment(params);
      },
    },
    {
      method: 'post',
      path: '/dev/payments/{paymentId}/webhooks',
      operationId: 'deliverPaymentWebhooks',
      summary: "Deliver all of a payment's events, again if already sent",
      ...PAYMENT_ROUTE_FIELDS,
      async handle(dependencies, {params}) {
        const {events} = await fakeStripe.getPayment(params);
        for (const event of events) {
          await fakeStripe.deliverEvent(event);
        }
        return describePayment(params);
      },
    },
    {
      method: 'get',
      path: '/dev/payments/{paymentId}',
      operationId: 'getPayment',
      summary: "Get a payment's state at the fake Stripe",
      ...PAYMENT_ROUTE_FIELDS,
      handle: (dependencies, {params}) => describePayment(params),
    },
  ];
}
