import {z} from '@hono/zod-openapi';

export const onboardingLinkSchema = z
  .object({url: z.url()})
  .openapi('OnboardingLink');

export const payoutStatusSchema = z
  .object({
    stripeAccountId: z.string().nullable(),
    canReceiveTransfers: z.boolean(),
  })
  .openapi('PayoutStatus');
