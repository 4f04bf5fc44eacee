import {z} from '@hono/zod-openapi';

import {PAGE_TEXT_BY_OUTCOME, renderOnboardingPage} from './onboardingPage.js';
import {createOnboardingLink, refreshPayoutStatus} from './payouts.js';
import {onboardingLinkSchema, payoutStatusSchema} from './schemas.js';
import {receiveWebhook} from './webhooks.js';
import {idParamsSchema} from '../../http/schemas.js';

export const paymentRoutes = [
  {
    method: 'post',
    path: '/businesses/{id}/stripe-onboarding-link',
    operationId: 'createOnboardingLink',
    summary: "Get a single-use link to Stripe's payout onboarding",
    params: idParamsSchema,
    response: onboardingLinkSchema,
    handle: (dependencies, {caller, params}) =>
      createOnboardingLink(dependencies, {caller, businessId: params.id}),
  },
  {
    method: 'post',
    path: '/businesses/{id}/payout-status/refresh',
    operationId: 'refreshPayoutStatus',
    summary: 'Ask Stripe whether the business can receive transfers',
    params: idParamsSchema,
    response: payoutStatusSchema,
    handle: (dependencies, {caller, params}) =>
      refreshPayoutStatus(dependencies, {caller, businessId: params.id}),
  },
  {
    method: 'get',
    path: '/stripe/onboarding/{outcome}',
    operationId: 'getOnboardingPage',
    summary: "Get the page that opens the app after Stripe's onboarding",
    access: 'public',
    params: z.object({outcome: z.enum(Object.keys(PAGE_TEXT_BY_OUTCOME))}),
    openApi: {
      responses: {
        200: {
          description: 'A page that opens the app',
          content: {'text/html': {schema: z.string()}},
        },
      },
    },
    handle: (dependencies, {params, context}) =>
      context.html(renderOnboardingPage(params.outcome)),
  },
  {
    method: 'post',
    path: '/stripe/webhook',
    operationId: 'receiveStripeWebhook',
    summary: 'Receive an event that Stripe has signed',
    access: 'public',
    handle: receiveWebhook,
  },
];
